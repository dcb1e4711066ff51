export default async function stopServer() {
  await globalThis.previewServer.close();
}

import path from 'node:path';
import {createServer} from 'vite';

export default async function startServer({rootDir}) {
  // Vite passes NODE_ENV to the page, where Jest's value would put libraries into their test mode.
  process.env.NODE_ENV = 'development';
  const server = await createServer({
    configFile: path.join(rootDir, 'dev/vite.config.mts'),
    // A separate cache leaves the dependencies of a running `npm run dev` intact.
    cacheDir: path.join(rootDir, 'node_modules/.vite-browser-tests'),
    logLevel: 'warn',
    server: {host: '127.0.0.1', port: 0, hmr: false, watch: null},
  });
  await server.listen();
  globalThis.previewServer = server;
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
}

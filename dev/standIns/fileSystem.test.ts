import {createHeadlessPlatform} from './createHeadlessPlatform';

function createFixture() {
  const {platform, simulator} = createHeadlessPlatform();
  return {fileSystem: platform.fileSystem, root: platform.fileSystem.documentDirectory, simulator};
}

test('a write needs an existing parent directory', async () => {
  const {fileSystem, root} = createFixture();
  await expect(fileSystem.writeText(`${root}/missing/a.txt`, 'a')).rejects.toThrow('ENOENT');
});

test.each(['relative.txt', 'file:///app/documents/a.txt', '/app/documents/../a.txt'])(
  'rejects the path %s',
  async path => {
    await expect(createFixture().fileSystem.writeText(path, 'a')).rejects.toThrow('EINVAL');
  },
);

test('reads a byte range of appended UTF-8 text', async () => {
  const {fileSystem, root} = createFixture();
  await fileSystem.writeText(`${root}/a.txt`, 'ñ');
  await fileSystem.appendText(`${root}/a.txt`, 'abc');
  expect(atob(await fileSystem.readBase64(`${root}/a.txt`, {position: 2, length: 3}))).toBe('abc');
});

test.each([
  {position: 0, length: 0},
  {position: -1, length: 1},
  {position: 2, length: 2},
])('rejects the range %j of a 3-byte file', async range => {
  const {fileSystem, root} = createFixture();
  await fileSystem.writeBase64(`${root}/a.txt`, 'YW\nJj\n');
  await expect(fileSystem.readBase64(`${root}/a.txt`, range)).rejects.toThrow('for 3 bytes');
});

test('a moved directory replaces its target', async () => {
  const {fileSystem, root, simulator} = createFixture();
  for (const name of ['source', 'target']) {
    await fileSystem.makeDirectory(`${root}/${name}`);
    await fileSystem.writeText(`${root}/${name}/${name}.txt`, name);
  }
  await fileSystem.movePath(`${root}/source`, `${root}/target`);
  expect(simulator.disk.listFilesRecursively(root)).toEqual([`${root}/target/source.txt`]);
});

test('a write beyond the free space fails and leaves a truncated file', async () => {
  const {fileSystem, root, simulator} = createFixture();
  simulator.setFreeSpace(2);
  await expect(fileSystem.writeText(`${root}/a.txt`, 'abc')).rejects.toMatchObject({
    code: 'storageFull',
  });
  expect(await fileSystem.getFileSize(`${root}/a.txt`)).toBe(2);
});

test('removing a file frees its space', async () => {
  const {fileSystem, root, simulator} = createFixture();
  await fileSystem.writeText(`${root}/a.txt`, 'abc');
  simulator.setStorageFull(true);
  await fileSystem.removePath(`${root}/a.txt`);
  expect(await fileSystem.getFreeSpace()).toBe(3);
});

test('after a scheduled crash, calls have no effect until the restart', async () => {
  const {fileSystem, root, simulator} = createFixture();
  simulator.scheduleFault('crash', 1);
  await fileSystem.writeText(`${root}/a.txt`, 'a');
  await expect(fileSystem.removePath(`${root}/a.txt`)).rejects.toThrow('Simulated crash');
  simulator.restartApp();
  expect(await fileSystem.pathExists(`${root}/a.txt`)).toBe(true);
});

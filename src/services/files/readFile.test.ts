import {createTestContext} from '../../../tests/support/createTestContext';
import {DecodingError, readFileText} from './readFile';

async function readAsText(bytes: Buffer, encoding = 'utf-8') {
  const {fileSystem} = (await createTestContext()).platform;
  const path = `${fileSystem.cacheDirectory}/text`;
  await fileSystem.writeBase64(path, bytes.toString('base64'));
  return readFileText(fileSystem, {path, byteLength: bytes.length}, encoding);
}

test('joins a character that spans two chunks', async () => {
  const text = await readAsText(Buffer.from(`${'a'.repeat(999_999)}ñ`));

  expect(text.slice(-2)).toBe('añ');
});

test.each(['utf-8', 'utf-16le'] as const)('removes the byte order mark of %s', async encoding => {
  expect(await readAsText(Buffer.from('\ufeffaño', encoding), encoding)).toBe('año');
});

test.each([
  ['a Latin-1 letter', [0x61, 0xf1, 0x6f]],
  ['an incomplete last character', [0x61, 0xc3]],
])('rejects %s in UTF-8', async (_description, bytes) => {
  await expect(readAsText(Buffer.from(bytes))).rejects.toThrow(DecodingError);
});

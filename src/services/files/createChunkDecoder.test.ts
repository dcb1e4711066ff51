import fc from 'fast-check';
import {createChunkDecoder} from './createChunkDecoder';

function decodeChunks(encoding: string, chunks: (Uint8Array | number[])[]) {
  const decodeChunk = createChunkDecoder(encoding);
  return chunks.map(chunk => decodeChunk(Buffer.from(chunk).toString('base64'))).join('');
}

test('decodes UTF-8 that is split at any byte', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), suffix => {
      const text = `%41+ñ€🏠\ufeff${suffix}`;
      const bytes = Buffer.from(text);
      for (let index = 1; index < bytes.length; index += 1) {
        expect(decodeChunks('utf-8', [bytes.subarray(0, index), bytes.subarray(index)])).toBe(text);
      }
    }),
    {seed: 1},
  );
});

test.each(['utf-8', 'utf-16le'] as const)('removes the byte order mark of %s', encoding => {
  expect(decodeChunks(encoding, [Buffer.from('\ufeffaño', encoding)])).toBe('año');
});

test.each([
  ['a Latin-1 letter', [0x61, 0xf1, 0x6f]],
  ['a lone continuation byte', [0x80]],
  ['an overlong sequence', [0xc0, 0xaf]],
  ['an encoded surrogate', [0xed, 0xa0, 0x80]],
])('rejects %s in UTF-8', (_, bytes) => {
  expect(() => decodeChunks('utf-8', [bytes])).toThrow();
});

import {strToU8} from 'fflate';
import type {ImageSize} from '@/platform/imageProcessor';
import {concatenateBytes} from '../core/concatenateBytes';

const MARKER = {
  startOfImage: 0xd8,
  jfifHeader: 0xe0,
  comment: 0xfe,
  quantizationTable: 0xdb,
  startOfFrame: 0xc0,
  huffmanTable: 0xc4,
  startOfScan: 0xda,
  endOfImage: 0xd9,
};
const BLOCK_SIZE = 8;
const BITS_PER_BLOCK = 2;
/** One code of length 1, for symbol 0: "no DC difference" or "end of block". */
const SINGLE_CODE_TABLE = [1, ...new Array<number>(15).fill(0), 0];

function encodeUint16(value: number): number[] {
  return [value >> 8, value & 0xff];
}

function encodeSegment(marker: number, payload: number[]): number[] {
  return [0xff, marker, ...encodeUint16(payload.length + 2), ...payload];
}

/** Returns a valid, uniformly grey baseline JPEG. `comment` makes its bytes distinct. */
export function generateJpeg({width, height}: ImageSize, comment = ''): Uint8Array {
  const blockCount = Math.ceil(width / BLOCK_SIZE) * Math.ceil(height / BLOCK_SIZE);
  const frameHeader = [8, ...encodeUint16(height), ...encodeUint16(width), 1, 1, 0x11, 0];
  return concatenateBytes([
    [0xff, MARKER.startOfImage],
    encodeSegment(MARKER.jfifHeader, [...strToU8('JFIF\0'), 1, 1, 0, 0, 1, 0, 1, 0, 0]),
    encodeSegment(MARKER.comment, [...strToU8(comment)]),
    encodeSegment(MARKER.quantizationTable, [0, ...new Array<number>(64).fill(1)]),
    encodeSegment(MARKER.startOfFrame, frameHeader),
    encodeSegment(MARKER.huffmanTable, [0x00, ...SINGLE_CODE_TABLE, 0x10, ...SINGLE_CODE_TABLE]),
    encodeSegment(MARKER.startOfScan, [1, 1, 0, 0, 63, 0]),
    new Uint8Array(Math.ceil((blockCount * BITS_PER_BLOCK) / 8)),
    [0xff, MARKER.endOfImage],
  ]);
}

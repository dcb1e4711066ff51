import {strToU8, zlibSync} from 'fflate';
import type {ImageSize} from '@/platform/imageProcessor';
import {concatenateBytes} from '../core/concatenateBytes';
import {computeCrc32} from './computeCrc32';

export type RgbColor = [red: number, green: number, blue: number];

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const BIT_DEPTH = 1;
const PALETTE_COLOR_TYPE = 3;

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map(shift => (value >>> shift) & 0xff);
}

function encodeChunk(type: string, payload: ArrayLike<number>): Uint8Array {
  const body = concatenateBytes([strToU8(type), payload]);
  return concatenateBytes([encodeUint32(payload.length), body, encodeUint32(computeCrc32(body))]);
}

/** Returns a valid PNG of one colour. */
export function generatePng(
  {width, height}: ImageSize,
  color: RgbColor = [232, 230, 224],
): Uint8Array {
  const dimensions = [...encodeUint32(width), ...encodeUint32(height)];
  const scanlineLength = 1 + Math.ceil(width / 8);
  return concatenateBytes([
    SIGNATURE,
    encodeChunk('IHDR', [...dimensions, BIT_DEPTH, PALETTE_COLOR_TYPE, 0, 0, 0]),
    encodeChunk('PLTE', color),
    encodeChunk('IDAT', zlibSync(new Uint8Array(scanlineLength * height))),
    encodeChunk('IEND', []),
  ]);
}

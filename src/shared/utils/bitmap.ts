import type { DisplaySize } from '../types/displaySize';
import { decodeBase64, encodeBase64 } from './base64';

/** 1 bit per pixel, row-major, most significant bit first, without row padding. */
export interface Bitmap extends DisplaySize {
  bytes: Uint8Array;
}

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point, DisplaySize {}

export function getBitmapByteLength({ width, height }: DisplaySize): number {
  return Math.ceil((width * height) / 8);
}

export function createBitmap({ width, height }: DisplaySize): Bitmap {
  return {
    width,
    height,
    bytes: new Uint8Array(getBitmapByteLength({ width, height })),
  };
}

export function cloneBitmap(bitmap: Bitmap): Bitmap {
  return { ...bitmap, bytes: bitmap.bytes.slice() };
}

export function decodeBitmap(
  pixels: string,
  { width, height }: DisplaySize,
): Bitmap {
  return { width, height, bytes: decodeBase64(pixels) };
}

export function encodeBitmap(bitmap: Bitmap): string {
  return encodeBase64(bitmap.bytes);
}

export function isInBounds(size: DisplaySize, x: number, y: number): boolean {
  return x >= 0 && y >= 0 && x < size.width && y < size.height;
}

/** A pixel outside the bitmap is unlit. */
export function getPixel(bitmap: Bitmap, x: number, y: number): boolean {
  const pixelIndex = y * bitmap.width + x;
  return (
    isInBounds(bitmap, x, y) &&
    (bitmap.bytes[pixelIndex >> 3] & (0x80 >> (pixelIndex & 7))) !== 0
  );
}

/** Mutates `bitmap`. A pixel outside the bitmap is ignored. */
export function setPixel(
  bitmap: Bitmap,
  x: number,
  y: number,
  isLit: boolean,
): void {
  if (!isInBounds(bitmap, x, y)) {
    return;
  }
  const pixelIndex = y * bitmap.width + x;
  const mask = 0x80 >> (pixelIndex & 7);
  if (isLit) {
    bitmap.bytes[pixelIndex >> 3] |= mask;
  } else {
    bitmap.bytes[pixelIndex >> 3] &= ~mask;
  }
}

import { decode, encode } from 'base-64';

/** For short inputs such as a bitmap or a packet: each byte becomes a call argument. */
export function encodeBase64(bytes: Uint8Array): string {
  return encode(String.fromCharCode(...bytes));
}

export function decodeBase64(text: string): Uint8Array {
  const binaryString = decode(text);
  const bytes = new Uint8Array(binaryString.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = binaryString.charCodeAt(index);
  }
  return bytes;
}

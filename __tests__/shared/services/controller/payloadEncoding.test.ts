import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { Encoding } from '@wegbaken/contracts/controller';
import fc from 'fast-check';
import { Inflate } from 'fflate';
import { decompressData } from '../../../../src/shared/services/controller/payloadEncoding';
import { prepareUpload } from '../../../../src/shared/services/controller/uploadPayload';
import { SOLID_CONTENT } from './support/fixtures';

function deflateZeros(length) {
  return new Uint8Array(deflateRawSync(new Uint8Array(length)));
}

it('compresses uploads to a stream that zlib inflates', () => {
  const { rawPayload, deflatedPayload } = prepareUpload(SOLID_CONTENT);

  expect(new Uint8Array(inflateRawSync(deflatedPayload))).toEqual(rawPayload);
});

it("inflates zlib's stream of exactly maxLength bytes", () => {
  expect(decompressData(deflateZeros(1000), Encoding.DEFLATE, 1000)).toEqual(
    new Uint8Array(1000),
  );
});

it.each([
  ['inflated data above maxLength', deflateZeros(1001), Encoding.DEFLATE],
  ['raw data above maxLength', new Uint8Array(1001), Encoding.RAW],
  ['a truncated stream', deflateZeros(1000).subarray(0, 5), Encoding.DEFLATE],
  ['a reserved block type', Uint8Array.of(0x07), Encoding.DEFLATE],
  ['an unknown encoding', new Uint8Array(10), 7],
])('rejects %s', (_, data, encoding) => {
  expect(decompressData(data, encoding, 1000)).toBeNull();
});

it('stops inflating a 30 MB stream after its first slice', () => {
  const pushSpy = jest.spyOn(Inflate.prototype, 'push');

  decompressData(deflateZeros(30_000_000), Encoding.DEFLATE, 34_800);

  expect(pushSpy).toHaveBeenCalledTimes(1);
});

it('returns at most maxLength bytes for arbitrary input', () => {
  const property = fc.property(
    fc.uint8Array({ maxLength: 600, size: 'max' }),
    data => {
      expect(
        decompressData(data, Encoding.DEFLATE, 20)?.length ?? 0,
      ).toBeLessThanOrEqual(20);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});

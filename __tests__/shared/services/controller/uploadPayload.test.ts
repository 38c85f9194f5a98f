import fc from 'fast-check';
import {
  decodeUploadPayload,
  encodeUploadPayload,
} from '../../../../src/shared/services/controller/uploadPayload';
import { DISPLAY_SIZES } from '../../../../src/shared/types/displaySize';
import { createNoiseContent, SOLID_CONTENT } from './support/fixtures';

const SIZE = { width: 48, height: 48 };
const [SOLID_FRAME] = SOLID_CONTENT.frames;

it.each([
  [48, 48, 17_520],
  [64, 32, 15_600],
  [96, 48, 34_800],
])(
  'encodes 60 frames of %i×%i in %i bytes',
  (width, height, expectedLength) => {
    const { frames } = createNoiseContent('Noise', 60, { width, height });

    expect(encodeUploadPayload(frames)).toHaveLength(expectedLength);
  },
);

it('starts each frame with its little-endian index and duration', () => {
  const payload = encodeUploadPayload([
    SOLID_FRAME,
    { ...SOLID_FRAME, index: 1, durationMs: 5000 },
  ]);

  expect([...payload.subarray(292, 297)]).toEqual([
    0x01, 0x00, 0x88, 0x13, 0xff,
  ]);
});

it('round-trips any frames', () => {
  const property = fc.property(
    fc.string(),
    fc.integer({ min: 1, max: 60 }),
    fc.constantFrom(...DISPLAY_SIZES),
    (name, frameCount, size) => {
      const { frames } = createNoiseContent(name, frameCount, size);

      expect(decodeUploadPayload(encodeUploadPayload(frames), size)).toEqual(
        frames,
      );
    },
  );

  fc.assert(property, { seed: 1, numRuns: 30 });
});

it.each([
  ['no frame', []],
  ['61 frames', createNoiseContent('Noise', 61).frames],
  [
    'a frame of another size',
    createNoiseContent('Noise', 1, { width: 64, height: 32 }).frames,
  ],
  ['a wrong frame index', [{ ...SOLID_FRAME, index: 1 }]],
  ['an unsupported duration', [{ ...SOLID_FRAME, durationMs: 1 }]],
])('rejects a payload with %s', (_, frames) => {
  expect(decodeUploadPayload(encodeUploadPayload(frames), SIZE)).toBeNull();
});

it('rejects arbitrary bytes', () => {
  const bytes = fc.oneof(
    fc.uint8Array({ maxLength: 900, size: 'max' }),
    fc.uint8Array({ minLength: 584, maxLength: 584 }),
  );
  const property = fc.property(bytes, payload => {
    expect(decodeUploadPayload(payload, SIZE)).toBeNull();
  });

  fc.assert(property, { seed: 1 });
});

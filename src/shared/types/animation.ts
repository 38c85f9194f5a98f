import { timestampSchema } from '@wegbaken/contracts/api';
import { z } from 'zod';
import { type DisplaySize, isSupportedSize } from './displaySize';

export const MAX_FRAME_COUNT = 60;
export const MAX_NAME_LENGTH = 40;
export const FRAME_DURATIONS_MS = [
  100, 250, 500, 1000, 2000, 3000, 5000,
] as const;

export const frameDurationSchema = z.literal(FRAME_DURATIONS_MS);
export type FrameDurationMs = z.infer<typeof frameDurationSchema>;

/** Base64 bitmap: 1 bit per pixel, row-major. */
export const pixelsSchema = z.string().regex(/^[A-Za-z0-9+/]*={0,2}$/);

const frameSchema = z.object({
  index: z.int(),
  durationMs: frameDurationSchema,
  pixels: pixelsSchema,
});
export type Frame = z.infer<typeof frameSchema>;

export function isBitmapOfSize(
  pixels: string,
  { width, height }: DisplaySize,
): boolean {
  const paddingLength =
    Number(pixels.endsWith('=')) + Number(pixels.endsWith('=='));
  return pixels.length * 6 - paddingLength * 8 === width * height;
}

/** The frames for one display size. */
export const frameSequenceSchema = z
  .object({
    width: z.int(),
    height: z.int(),
    frames: z.array(frameSchema).min(1).max(MAX_FRAME_COUNT),
  })
  .refine(isSupportedSize, 'width and height are not a supported display size')
  .refine(
    ({ frames }) => frames.every((frame, index) => frame.index === index),
    'frame.index does not match its index in frames',
  )
  .refine(
    ({ width, height, frames }) =>
      frames.every(({ pixels }) => isBitmapOfSize(pixels, { width, height })),
    'frame.pixels does not hold width × height bits',
  );
export type FrameSequence = z.infer<typeof frameSequenceSchema>;

/** Anything that a display can show: an animation, a system image or quick text. */
export const displayContentSchema = frameSequenceSchema.safeExtend({
  id: z.string(),
  name: z.string(),
});
export type DisplayContent = z.infer<typeof displayContentSchema>;

export const animationSchema = displayContentSchema.safeExtend({
  id: z.uuid(),
  ownerId: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  isSystem: z.boolean(),
});
export type Animation = z.infer<typeof animationSchema>;

/** What a grid shows of an animation or system image, without its frames. */
export interface ContentSummary extends DisplaySize {
  /** An animation's UUID, or a system image's id, which its three sizes share. */
  id: string;
  name: string;
  frameCount: number;
  /** Base64 bitmap of one representative frame. */
  thumbnailPixels: string;
  isSystem: boolean;
}

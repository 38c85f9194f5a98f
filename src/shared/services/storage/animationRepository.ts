import { timestampSchema } from '@wegbaken/contracts/api';
import { z } from 'zod';
import {
  type Animation,
  animationSchema,
  isBitmapOfSize,
  pixelsSchema,
} from '../../types/animation';
import { isSupportedSize } from '../../types/displaySize';
import { summarizeContent } from '../../utils/contentSummary';
import type { RecordStorage } from './recordStorage';

const animationSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    width: z.int(),
    height: z.int(),
    frameCount: z.int(),
    thumbnailPixels: pixelsSchema,
    isSystem: z.boolean(),
    updatedAt: timestampSchema,
  })
  .refine(
    summary =>
      isSupportedSize(summary) &&
      isBitmapOfSize(summary.thumbnailPixels, summary),
    'thumbnailPixels is not a bitmap of a supported width and height',
  );
export type AnimationSummary = z.infer<typeof animationSummarySchema>;

export interface AnimationIndex {
  /** Most recently updated first. */
  summaries: AnimationSummary[];
  /** Animations of which neither the record nor the summary can be read. */
  unreadableIds: string[];
}

/**
 * Each animation has one record, and a summary record that caches what a grid shows.
 * The summary is removed before the animation changes, so an interrupted operation leaves it
 * missing rather than stale, and `readIndex` rebuilds it.
 */
export interface AnimationRepository {
  ownerId: string;
  readIndex(): Promise<AnimationIndex>;
  readAnimation(id: string): Promise<Animation | null>;
  writeAnimation(animation: Animation): Promise<AnimationSummary>;
  /** Never rejects: a failed write goes to `onSummaryWriteError`. */
  rebuildSummary(animation: Animation): Promise<AnimationSummary>;
  removeAnimation(id: string): Promise<void>;
}

export function createAnimationRepository(
  records: RecordStorage,
  ownerId: string,
  onSummaryWriteError: (error: unknown) => void,
): AnimationRepository {
  const animationKeyPrefix = `animation/${ownerId}/`;
  const summaryKeyPrefix = `animationSummary/${ownerId}/`;

  async function readAnimation(id: string): Promise<Animation | null> {
    const animation = await records.readRecord(
      animationKeyPrefix + id,
      animationSchema,
    );
    return animation?.id === id ? animation : null;
  }

  async function rebuildSummary(
    animation: Animation,
  ): Promise<AnimationSummary> {
    const summary = {
      ...summarizeContent(animation, { isSystem: false }),
      updatedAt: animation.updatedAt,
    };
    await records
      .writeRecord(summaryKeyPrefix + animation.id, summary)
      .catch(onSummaryWriteError);
    return summary;
  }

  async function readSummary(id: string): Promise<AnimationSummary | null> {
    const summary = await records.readRecord(
      summaryKeyPrefix + id,
      animationSummarySchema,
    );
    if (summary?.id === id) {
      return summary;
    }
    const animation = await readAnimation(id);
    return animation && rebuildSummary(animation);
  }

  return {
    ownerId,
    readAnimation,
    rebuildSummary,

    async readIndex() {
      const keys = await records.listKeys(animationKeyPrefix);
      const ids = keys.map(key => key.slice(animationKeyPrefix.length));
      const summaries = await Promise.all(ids.map(readSummary));
      return {
        summaries: summaries
          .filter(summary => summary !== null)
          .sort(
            (first, second) =>
              Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
          ),
        unreadableIds: ids.filter((_, index) => summaries[index] === null),
      };
    },

    async writeAnimation(animation) {
      // An invalid record would replace a readable one with one that cannot be read back.
      const validAnimation = animationSchema.parse(animation);
      await records.removeRecord(summaryKeyPrefix + animation.id);
      await records.writeRecord(
        animationKeyPrefix + animation.id,
        validAnimation,
      );
      return rebuildSummary(validAnimation);
    },

    async removeAnimation(id) {
      await records.removeRecord(summaryKeyPrefix + id);
      await records.removeRecord(animationKeyPrefix + id);
    },
  };
}

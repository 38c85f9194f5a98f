import { z } from 'zod';
import { displayContentSchema } from './animation';

/** Neither a UUID nor a system image id contains a colon. */
export const QUICK_TEXT_ID_PREFIX = 'text:';

export const recentEntrySchema = z.object({
  id: z.string(),
  width: z.int(),
  height: z.int(),
  /** Null for an animation or system image, which is looked up by `id` so that edits apply. */
  quickText: displayContentSchema.nullable(),
});
export type RecentEntry = z.infer<typeof recentEntrySchema>;

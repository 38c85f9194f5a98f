import { z } from 'zod';
import { frameSequenceSchema, MAX_NAME_LENGTH } from './animation';
import { formatSize } from './displaySize';

function isUnique(values: string[]): boolean {
  return new Set(values).size === values.length;
}

const imageNameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

const systemImageSchema = z.object({
  /** The English name in kebab case, such as `arrow-left`. */
  id: z.string().regex(/^[a-z0-9-]{1,32}$/),
  names: z.object({ en: imageNameSchema, nl: imageNameSchema }),
  /** The side to which the image sends traffic. */
  direction: z.enum(['left', 'right']).nullable(),
  variants: z
    .array(frameSequenceSchema)
    .min(1)
    .refine(
      variants => isUnique(variants.map(formatSize)),
      'variants repeats a display size',
    ),
});
export type SystemImage = z.infer<typeof systemImageSchema>;

export const catalogueSchema = z.object({
  version: z.int().min(1),
  images: z
    .array(systemImageSchema)
    .refine(
      images => isUnique(images.map(image => image.id)),
      'images repeats an id',
    ),
});
export type Catalogue = z.infer<typeof catalogueSchema>;

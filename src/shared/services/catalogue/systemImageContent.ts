import type { ContentSummary, DisplayContent } from '../../types/animation';
import type { Catalogue, SystemImage } from '../../types/catalogue';
import {
  DISPLAY_SIZES,
  type DisplaySize,
  isSameSize,
} from '../../types/displaySize';
import type { Language } from '../../types/language';
import { summarizeContent } from '../../utils/contentSummary';

function findVariantContent(
  { id, names, variants }: SystemImage,
  size: DisplaySize,
  language: Language,
): DisplayContent | null {
  const variant = variants.find(candidate => isSameSize(candidate, size));
  return variant ? { ...variant, id, name: names[language] } : null;
}

export function findSystemImageContent(
  catalogue: Catalogue,
  imageId: string,
  size: DisplaySize,
  language: Language,
): DisplayContent | null {
  const image = catalogue.images.find(({ id }) => id === imageId);
  return image ? findVariantContent(image, size, language) : null;
}

/** Returns one summary per image and size, by size and then in catalogue order. */
export function listSystemImageSummaries(
  catalogue: Catalogue,
  language: Language,
): ContentSummary[] {
  return DISPLAY_SIZES.flatMap(size =>
    catalogue.images.map(image => findVariantContent(image, size, language)),
  )
    .filter(content => content !== null)
    .map(content => summarizeContent(content, { isSystem: true }));
}

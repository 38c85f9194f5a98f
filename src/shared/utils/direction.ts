import type { Frame } from '../types/animation';
import type { Catalogue, SystemImage } from '../types/catalogue';
import type { Arrow } from '../types/status';

export type Direction = SystemImage['direction'];

function hasSamePixels(first: Frame[], second: Frame[]): boolean {
  return (
    first.length === second.length &&
    first.every((frame, index) => frame.pixels === second[index].pixels)
  );
}

/** Returns where a system image, or a user's unchanged copy of one, sends traffic. */
export function findContentDirection(
  catalogue: Catalogue,
  content: { id: string; frames: Frame[] | null } | null,
): Direction {
  if (content === null) {
    return null;
  }
  const image = catalogue.images.find(
    ({ id, variants }) =>
      id === content.id ||
      variants.some(({ frames }) =>
        hasSamePixels(frames, content.frames ?? []),
      ),
  );
  return image?.direction ?? null;
}

export function hasDirectionConflict(
  contentDirection: Direction,
  arrow: Arrow,
): boolean {
  return (
    contentDirection !== null && arrow !== 'none' && arrow !== contentDirection
  );
}

import { v5 as createUuid } from 'uuid';

/** Returns a base64 bitmap that starts with `prefix` and is otherwise unlit. */
export function createPixels(
  prefix,
  { width, height } = { width: 48, height: 48 },
) {
  const unlitPixels = Buffer.alloc((width * height) / 8).toString('base64');
  return prefix + unlitPixels.slice(prefix.length);
}

/** Returns content with one frame per pixel prefix, and an id that is derived from `name`. */
export function createContent(
  name,
  { width = 48, height = 48, pixelPrefixes = ['/'] } = {},
) {
  return {
    id: createUuid(name, createUuid.URL),
    name,
    width,
    height,
    frames: pixelPrefixes.map((prefix, index) => ({
      index,
      durationMs: 500,
      pixels: createPixels(prefix, { width, height }),
    })),
  };
}

/** Returns a system image with one variant. */
export function createSystemImage(id, name, variantOptions = {}) {
  const { width, height, frames } = createContent(name, variantOptions);
  return {
    id,
    names: { en: name, nl: name },
    direction: null,
    variants: [{ width, height, frames }],
  };
}

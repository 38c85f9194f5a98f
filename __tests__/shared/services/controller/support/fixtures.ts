import { createHash } from 'node:crypto';

/** Returns content that does not compress, seeded by `name`. */
export function createNoiseContent(
  name,
  frameCount = 20,
  { width = 48, height = 48 } = {},
) {
  const frames = Array.from({ length: frameCount }, (_, index) => ({
    index,
    durationMs: 250,
    pixels: createHash('shake256', { outputLength: (width * height) / 8 })
      .update(`${name} ${index}`)
      .digest('base64'),
  }));
  return { id: name.toLowerCase(), name, width, height, frames };
}

export const SOLID_CONTENT = {
  id: 'solid',
  name: 'Solid',
  width: 48,
  height: 48,
  frames: [{ index: 0, durationMs: 1000, pixels: '/'.repeat(384) }],
};

export function createCatalogue(version, imageOverrides = {}) {
  const { width, height, frames } = createNoiseContent(`Catalogue ${version}`);
  const image = {
    id: 'detour',
    names: { en: 'Detour', nl: 'Omleiding' },
    direction: 'left',
    variants: [{ width, height, frames }],
    ...imageOverrides,
  };
  return { version, images: [image] };
}

/** 5,840 bytes: 33 chunks at MTU 185. */
export const NOISE_CONTENT = createNoiseContent('Noise');

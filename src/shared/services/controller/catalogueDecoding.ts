import * as wire from '@wegbaken/contracts/controller';
import { type Catalogue, catalogueSchema } from '../../types/catalogue';
import { decodeUploadPayload } from './uploadPayload';
import { decodeEnum, WIRE_ARROWS } from './wireEnums';

/** The limit of an encoded Catalogue message, before compression. */
export const MAX_CATALOGUE_LENGTH = 512 * 1024;

/** Returns null when `bytes` is malformed or any image is invalid. */
export function decodeCatalogue(bytes: Uint8Array): Catalogue | null {
  const message = wire.decodeMessage(wire.Catalogue, bytes);
  if (message === null) {
    return null;
  }
  const images = message.images.map(image => ({
    id: image.id,
    names: { en: image.nameEn, nl: image.nameNl },
    direction:
      image.direction === wire.Arrow.NONE
        ? null
        : decodeEnum(WIRE_ARROWS, image.direction),
    variants: image.variants.map(({ width, height, payload }) => ({
      width,
      height,
      frames: decodeUploadPayload(payload, { width, height }),
    })),
  }));
  return (
    catalogueSchema.safeParse({ version: message.version, images }).data ?? null
  );
}

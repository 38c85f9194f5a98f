import type { FrameSequence } from '../../types/animation';
import type { Catalogue, SystemImage } from '../../types/catalogue';
import { isSameSize } from '../../types/displaySize';

/** A controller can offer an image in its own size only, which must not remove the other sizes. */
function listRetainedVariants(
  olderImage: SystemImage,
  newerImage: SystemImage,
): FrameSequence[] {
  return olderImage.variants.filter(
    olderVariant =>
      !newerImage.variants.some(variant => isSameSize(variant, olderVariant)),
  );
}

/** Merges by image id. The highest version wins, and bundled images keep their order. */
export function mergeCatalogues(
  bundledCatalogue: Catalogue,
  downloads: readonly Catalogue[],
): Catalogue {
  const catalogues = [...downloads, bundledCatalogue].sort(
    (first, second) => first.version - second.version,
  );
  const imagesById = new Map(
    bundledCatalogue.images.map(image => [image.id, image]),
  );
  for (const image of catalogues.flatMap(catalogue => catalogue.images)) {
    const olderImage = imagesById.get(image.id) ?? image;
    imagesById.set(image.id, {
      ...image,
      variants: [...image.variants, ...listRetainedVariants(olderImage, image)],
    });
  }
  return {
    version: Math.max(...catalogues.map(catalogue => catalogue.version)),
    images: [...imagesById.values()],
  };
}

function isImageReplaced(image: SystemImage, catalogue: Catalogue): boolean {
  const newerImage = catalogue.images.find(({ id }) => id === image.id);
  return (
    newerImage !== undefined &&
    listRetainedVariants(image, newerImage).length === 0
  );
}

/** Returns what remains of `downloads` without the images that `newDownload` replaces in every size. */
export function omitReplacedImages(
  downloads: readonly Catalogue[],
  newDownload: Catalogue,
): Catalogue[] {
  return downloads
    .map(({ version, images }) => ({
      version,
      images: images.filter(
        image =>
          version > newDownload.version || !isImageReplaced(image, newDownload),
      ),
    }))
    .filter(({ images }) => images.length > 0);
}

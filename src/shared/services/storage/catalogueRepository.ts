import { z } from 'zod';
import { type Catalogue, catalogueSchema } from '../../types/catalogue';
import type { RecordStorage } from './recordStorage';

const MANIFEST_KEY = 'catalogueManifest';
const IMAGE_KEY_PREFIX = 'catalogueImage/';

const systemImageSchema = catalogueSchema.shape.images.element;

const manifestEntrySchema = z.object({
  version: z.int(),
  imageKeys: z.array(z.string()),
});
type ManifestEntry = z.infer<typeof manifestEntrySchema>;

export interface StoredDownloads {
  downloads: Catalogue[];
  /** False when an image that the manifest lists cannot be read. */
  isComplete: boolean;
}

/**
 * Each image has its own record, because Android cannot read back a value above about 2 MB.
 * Only the images in the manifest count, so writing it commits a download in one step.
 */
export interface CatalogueRepository {
  readDownloads(): Promise<StoredDownloads>;
  /** Stores `download`, and keeps only `retainedDownloads` of the stored ones. */
  writeDownload(
    download: Catalogue,
    retainedDownloads: readonly Catalogue[],
  ): Promise<void>;
  /** Removes the image records that are not in `downloads`. */
  removeOtherImages(downloads: readonly Catalogue[]): Promise<void>;
}

function getImageKey(version: number, imageId: string): string {
  return `${IMAGE_KEY_PREFIX}${version}/${imageId}`;
}

function listImageKeys({ version, images }: Catalogue): string[] {
  return images.map(image => getImageKey(version, image.id));
}

export function createCatalogueRepository(
  records: RecordStorage,
): CatalogueRepository {
  async function readDownload({
    version,
    imageKeys,
  }: ManifestEntry): Promise<Catalogue> {
    const images = await Promise.all(
      imageKeys.map(key => records.readRecord(key, systemImageSchema)),
    );
    return { version, images: images.filter(image => image !== null) };
  }

  return {
    async readDownloads() {
      const manifest =
        (await records.readRecord(MANIFEST_KEY, manifestEntrySchema.array())) ??
        [];
      const downloads = await Promise.all(manifest.map(readDownload));
      return {
        downloads,
        isComplete: manifest.every(
          ({ imageKeys }, index) =>
            imageKeys.length === downloads[index].images.length,
        ),
      };
    },

    async writeDownload(download, retainedDownloads) {
      for (const image of download.images) {
        await records.writeRecord(
          getImageKey(download.version, image.id),
          image,
        );
      }
      const manifest: ManifestEntry[] = [...retainedDownloads, download].map(
        catalogue => ({
          version: catalogue.version,
          imageKeys: listImageKeys(catalogue),
        }),
      );
      await records.writeRecord(MANIFEST_KEY, manifest);
    },

    async removeOtherImages(downloads) {
      const retainedKeys = new Set(downloads.flatMap(listImageKeys));
      const keys = await records.listKeys(IMAGE_KEY_PREFIX);
      await Promise.all(
        keys
          .filter(key => !retainedKeys.has(key))
          .map(key => records.removeRecord(key)),
      );
    },
  };
}

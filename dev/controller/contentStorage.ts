import type { Catalogue } from '../../src/shared/types/catalogue';
import { encodeCatalogue, encodeDownloadFile } from './downloadFiles';
import type { DisplayedContent } from './vehicleState';

const CACHE_CAPACITY = 16;

/** The upload cache and the files that phones download. */
export interface ContentStorage {
  findCachedContent(hash: string): DisplayedContent | undefined;
  /** Evicts the least recently shown content beyond the cache's capacity. */
  cacheContent(content: DisplayedContent): void;
  clearCache(): void;
  getContentFile(content: DisplayedContent): Uint8Array;
  getCatalogueVersion(): number;
  getCatalogueFile(): Uint8Array | null;
  setCatalogue(catalogue: Catalogue): void;
}

export function createContentStorage(): ContentStorage {
  const fileByContent = new WeakMap<DisplayedContent, Uint8Array>();
  let cachedContents: DisplayedContent[] = [];
  let catalogueVersion = 0;
  let catalogueFile: Uint8Array | null = null;

  return {
    findCachedContent: hash =>
      cachedContents.find(content => content.hash === hash),
    cacheContent(content) {
      const otherContents = cachedContents.filter(
        ({ hash }) => hash !== content.hash,
      );
      cachedContents = [content, ...otherContents].slice(0, CACHE_CAPACITY);
    },
    clearCache() {
      cachedContents = [];
    },
    getContentFile(content) {
      const file =
        fileByContent.get(content) ?? encodeDownloadFile(content.rawPayload);
      fileByContent.set(content, file);
      return file;
    },
    getCatalogueVersion: () => catalogueVersion,
    getCatalogueFile: () => catalogueFile,
    setCatalogue(catalogue) {
      catalogueVersion = catalogue.version;
      catalogueFile = encodeDownloadFile(encodeCatalogue(catalogue));
    },
  };
}

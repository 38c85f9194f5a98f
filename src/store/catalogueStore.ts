import { createStore, type StoreApi } from 'zustand/vanilla';
import { getBundledCatalogue } from '../shared/services/catalogue/bundledCatalogue';
import {
  mergeCatalogues,
  omitReplacedImages,
} from '../shared/services/catalogue/mergeCatalogues';
import {
  createCatalogueRepository,
  type StoredDownloads,
} from '../shared/services/storage/catalogueRepository';
import type { RecordStorage } from '../shared/services/storage/recordStorage';
import type { Catalogue } from '../shared/types/catalogue';
import type { ControllerClient } from '../shared/types/controllerClient';
import { createTaskQueue } from '../shared/utils/taskQueue';
import type { FeedbackStore } from './feedbackStore';

export interface CatalogueState {
  /** The bundled catalogue, merged with the stored downloads once those are loaded. */
  catalogue: Catalogue;
  /** Reads storage on the first call only. */
  loadCatalogue(): Promise<void>;
  /** Downloads, stores and merges the controller's catalogue if it is newer. Never rejects. */
  updateCatalogue(client: ControllerClient): Promise<void>;
}

export type CatalogueStore = StoreApi<CatalogueState>;

interface Dependencies {
  records: RecordStorage;
  feedback: FeedbackStore;
}

export function createCatalogueStore({
  records,
  feedback,
}: Dependencies): CatalogueStore {
  const { reportError, showWriteError } = feedback.getState();
  const repository = createCatalogueRepository(records);
  const bundledCatalogue = getBundledCatalogue();
  const enqueueUpdate = createTaskQueue();
  let currentDownloads: StoredDownloads = { downloads: [], isComplete: true };
  let loadPromise: Promise<void> | undefined;

  function applyDownloads(storedDownloads: StoredDownloads): void {
    currentDownloads = storedDownloads;
    if (currentDownloads.downloads.length > 0) {
      store.setState({
        catalogue: mergeCatalogues(
          bundledCatalogue,
          currentDownloads.downloads,
        ),
      });
    }
  }

  /** Incomplete downloads do not count, so that the next connection repairs them. */
  function isNewerVersion(version: number): boolean {
    const { catalogue } = store.getState();
    return (
      version >
      (currentDownloads.isComplete ? catalogue : bundledCatalogue).version
    );
  }

  async function saveDownload(download: Catalogue): Promise<void> {
    const retainedDownloads = omitReplacedImages(
      currentDownloads.downloads,
      download,
    );
    try {
      await repository.writeDownload(download, retainedDownloads);
      applyDownloads({
        downloads: [...retainedDownloads, download],
        isComplete: true,
      });
    } catch (error) {
      showWriteError(error);
    }
    await repository
      .removeOtherImages(currentDownloads.downloads)
      .catch(reportError);
  }

  const store = createStore<CatalogueState>((_, get) => ({
    catalogue: bundledCatalogue,

    loadCatalogue() {
      loadPromise ??= repository.readDownloads().then(applyDownloads);
      return loadPromise;
    },

    updateCatalogue(client) {
      return enqueueUpdate(async () => {
        await get().loadCatalogue();
        if (!isNewerVersion(client.info.catalogueVersion)) {
          return;
        }
        const download = await client.readCatalogue();
        if (download !== null && isNewerVersion(download.version)) {
          await saveDownload(download);
        }
      });
    },
  }));

  return store;
}

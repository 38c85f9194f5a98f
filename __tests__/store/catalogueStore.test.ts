import { getBundledCatalogue } from '../../src/shared/services/catalogue/bundledCatalogue';
import { createCatalogueStore } from '../../src/store/catalogueStore';
import { createSystemImage } from '../support/animations';
import {
  createStorageFixture,
  failWritesAfter,
} from '../support/storageFixture';

const BUNDLED = getBundledCatalogue();
const DOWNLOAD = {
  version: 100,
  images: [
    createSystemImage('arrow-left', 'New arrow'),
    createSystemImage('detour', 'Detour'),
  ],
};

function createClient(download, catalogueVersion = download.version) {
  return {
    info: { catalogueVersion },
    readCatalogue: jest.fn().mockResolvedValue(download),
  };
}

function createCatalogueFixture(storedItems = new Map()) {
  const fixture = createStorageFixture(storedItems);
  const store = createCatalogueStore(fixture);
  return {
    ...fixture,
    actions: store.getState(),
    getCatalogue: () => store.getState().catalogue,
    findImageName: imageId =>
      store.getState().catalogue.images.find(({ id }) => id === imageId)?.names
        .en,
  };
}

async function createUpdatedFixture() {
  const fixture = createCatalogueFixture();
  await fixture.actions.updateCatalogue(createClient(DOWNLOAD));
  return fixture;
}

async function restartStore({ storage }) {
  const fixture = createCatalogueFixture(storage.items);
  await fixture.actions.loadCatalogue();
  return fixture;
}

describe('updateCatalogue', () => {
  it.each([
    ['replaces an image with the same id', 'arrow-left', 'New arrow'],
    ['adds a new image', 'detour', 'Detour'],
    ['keeps an image that the download lacks', 'arrow-right', 'Arrow right'],
  ])('%s', async (_, imageId, expectedName) => {
    const { findImageName } = await createUpdatedFixture();

    expect(findImageName(imageId)).toBe(expectedName);
  });

  it('keeps the merged catalogue across a restart', async () => {
    const fixture = await createUpdatedFixture();

    const { getCatalogue } = await restartStore(fixture);

    expect(getCatalogue()).toEqual(fixture.getCatalogue());
  });

  it('does not download the bundled version', async () => {
    const client = createClient(BUNDLED);

    await createCatalogueFixture().actions.updateCatalogue(client);

    expect(client.readCatalogue).not.toHaveBeenCalled();
  });

  it('does not download a version that is stored but not loaded yet', async () => {
    const { storage } = await createUpdatedFixture();
    const client = createClient(DOWNLOAD);

    await createCatalogueFixture(storage.items).actions.updateCatalogue(client);

    expect(client.readCatalogue).not.toHaveBeenCalled();
  });

  it('changes nothing when the download fails', async () => {
    const { actions, getCatalogue } = createCatalogueFixture();

    await actions.updateCatalogue(createClient(null, 100));

    expect(getCatalogue()).toBe(BUNDLED);
  });

  it('ignores a download that is older than its handshake announced', async () => {
    const { actions, findImageName } = await createUpdatedFixture();

    await actions.updateCatalogue(
      createClient(
        { version: 99, images: [createSystemImage('fog', 'Fog')] },
        101,
      ),
    );

    expect(findImageName('fog')).toBeUndefined();
  });

  it.each([0, 1, 2])(
    'changes nothing when storage fails after %i writes',
    async successCount => {
      const fixture = await createUpdatedFixture();
      const expectedCatalogue = fixture.getCatalogue();
      const images = [
        createSystemImage('detour', 'Diversion'),
        createSystemImage('fog', 'Fog'),
      ];
      failWritesAfter(fixture.storage, successCount);

      await fixture.actions.updateCatalogue(
        createClient({ version: 101, images }),
      );

      expect(fixture.getCatalogue()).toBe(expectedCatalogue);
      expect((await restartStore(fixture)).getCatalogue()).toEqual(
        expectedCatalogue,
      );
    },
  );

  it('shows an error when the download cannot be stored', async () => {
    const { actions, feedback, storage } = createCatalogueFixture();
    failWritesAfter(storage, 0);

    await actions.updateCatalogue(createClient(DOWNLOAD));

    expect(feedback.getState().toast.tone).toBe('error');
  });

  it('stores only the newest version of each downloaded image', async () => {
    const { actions, records } = await createUpdatedFixture();

    await actions.updateCatalogue(
      createClient({
        version: 101,
        images: [createSystemImage('detour', 'Diversion')],
      }),
    );

    expect(await records.listKeys('catalogueImage/')).toEqual([
      'catalogueImage/100/arrow-left',
      'catalogueImage/101/detour',
    ]);
  });

  it('stores a 2.4 MB catalogue in values below 100 kB', async () => {
    const { actions, storage } = createCatalogueFixture();
    const largestVariant = {
      width: 96,
      height: 48,
      pixelPrefixes: Array(60).fill('/'),
    };
    const images = Array.from({ length: 50 }, (_, index) =>
      createSystemImage(`image-${index}`, 'Image', largestVariant),
    );

    await actions.updateCatalogue(createClient({ version: 100, images }));

    const values = [...storage.items.values()];
    expect(values.join('').length).toBeGreaterThan(2_400_000);
    expect(Math.max(...values.map(value => value.length))).toBeLessThan(
      100_000,
    );
  });
});

describe('a corrupt record', () => {
  it('of one image hides no other downloaded image', async () => {
    const fixture = await createUpdatedFixture();
    fixture.storage.items.set('catalogueImage/100/arrow-left', '{');

    const { findImageName } = await restartStore(fixture);

    expect(['arrow-left', 'detour'].map(findImageName)).toEqual([
      'Arrow left',
      'Detour',
    ]);
  });

  it.each(['catalogueImage/100/detour', 'catalogueManifest'])(
    'at %s is repaired by the next connection',
    async key => {
      const { storage } = await createUpdatedFixture();
      storage.items.set(key, '{');
      const fixture = await restartStore({ storage });

      await fixture.actions.updateCatalogue(createClient(DOWNLOAD));

      expect((await restartStore(fixture)).findImageName('detour')).toBe(
        'Detour',
      );
    },
  );
});

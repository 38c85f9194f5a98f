import { ResultCode } from '@wegbaken/contracts/controller';
import { getBundledCatalogue } from '../../../../src/shared/services/catalogue/bundledCatalogue';
import { computeContentHash } from '../../../../src/shared/services/controller/uploadPayload';
import { AMBER_ON } from '../../../support/commands';
import { OK } from '../../../support/outcomes';
import { createInjector } from '../../../support/packetFaults';
import { trackPromise } from '../../../support/promises';
import {
  createCatalogue,
  createNoiseContent,
  NOISE_CONTENT,
  SOLID_CONTENT,
} from './support/fixtures';
import { connectClient } from './support/testLink';

/** Returns a link on which a catalogue download has read 2 of its 7 pages. */
async function startSlowDownload() {
  const link = await connectClient();
  link.controller.setCatalogue(createCatalogue(2));
  link.setInjector(createInjector('response', { type: 'delay', delayMs: 100 }));
  const catalogue = trackPromise(link.client.readCatalogue());
  await jest.advanceTimersByTimeAsync(250);
  return { link, catalogue };
}

describe('readContent', () => {
  it.each([
    ['compressible', SOLID_CONTENT],
    ['the largest', createNoiseContent('Noise', 60)],
  ])('reads back %s content', async (_, content) => {
    const { client, controller } = await connectClient();
    controller.showContent(content);

    expect(
      await client.readContent(computeContentHash(content.frames)),
    ).toEqual(content.frames);
  });

  it.each([
    ['is blank', null],
    ['shows other content', createNoiseContent('Other', 1)],
  ])('returns null when the display %s', async (_, displayedContent) => {
    const { client, controller } = await connectClient();
    controller.showContent(displayedContent);

    expect(
      await client.readContent(computeContentHash(SOLID_CONTENT.frames)),
    ).toBeNull();
  });
});

describe('readCatalogue', () => {
  it.each([23, 517])(
    'reads the whole bundled catalogue at MTU %i',
    async mtu => {
      const { client, controller } = await connectClient({ mtu });
      controller.setCatalogue(getBundledCatalogue());

      expect(await client.readCatalogue()).toEqual(getBundledCatalogue());
    },
  );

  it('repeats the request for a lost page', async () => {
    const { client, controller, setInjector } = await connectClient();
    controller.setCatalogue(createCatalogue(2));
    setInjector(
      createInjector('response', { type: 'drop' }, index => index === 8),
    );

    const catalogue = trackPromise(client.readCatalogue());
    await jest.advanceTimersByTimeAsync(1000);

    expect(catalogue.value).toEqual(createCatalogue(2));
  });

  it('lets a command finish in one round trip', async () => {
    const { link, catalogue } = await startSlowDownload();

    const outcome = trackPromise(link.client.sendCommand(AMBER_ON));
    await jest.advanceTimersByTimeAsync(100);

    expect([outcome.value, catalogue.value]).toEqual([OK, 'pending']);
  });

  it.each([
    ['the link drops', link => link.transport.disconnectAll()],
    [
      'the controller goes silent',
      link => link.setInjector(() => ({ type: 'drop' })),
    ],
    [
      'the catalogue is replaced',
      link => link.controller.setCatalogue(createCatalogue(3)),
    ],
  ])('returns null when %s between pages', async (_, interruptDownload) => {
    const { link, catalogue } = await startSlowDownload();

    interruptDownload(link);
    await jest.advanceTimersByTimeAsync(6000);

    expect(catalogue.value).toBeNull();
  });

  it('pauses for an upload that outlasts the request timeout', async () => {
    const link = await connectClient();
    link.controller.setCatalogue(createCatalogue(2));
    link.setInjector(
      createInjector('upload', { type: 'delay', delayMs: 3000 }),
    );
    link.showContent(NOISE_CONTENT);

    const catalogue = trackPromise(link.client.readCatalogue());
    await jest.advanceTimersByTimeAsync(6000);
    const requestTypesDuringUpload = link.getRequestTypes();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(requestTypesDuringUpload).toEqual(['showContent']);
    expect(catalogue.value).toEqual(createCatalogue(2));
  });

  it('returns null when the controller has no catalogue', async () => {
    const { client } = await connectClient();

    expect(await client.readCatalogue()).toBeNull();
  });

  it.each([
    [
      'announces a file above the limit',
      { totalLength: 600_000, data: new Uint8Array(960) },
    ],
    ['is empty', { totalLength: 5000, data: new Uint8Array(0) }],
    ['is longer than its file', { totalLength: 10, data: new Uint8Array(20) }],
  ])('returns null at once when the first page %s', async (_, page) => {
    const link = await connectClient();
    link.setInjector(() => ({ type: 'drop' }));
    const catalogue = trackPromise(link.client.readCatalogue());
    await jest.advanceTimersByTimeAsync(0);

    link.injectResponse({
      requestId: 3,
      result: ResultCode.OK,
      body: { $case: 'page', value: page },
    });
    await jest.advanceTimersByTimeAsync(0);

    expect(catalogue.value).toBeNull();
  });
});

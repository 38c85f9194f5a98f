import { decodeChunk } from '@wegbaken/contracts/controller';
import { BLANK } from '../../../support/commands';
import { createRefusal, OK, TIMEOUT } from '../../../support/outcomes';
import { createInjector, dropChunksFrom } from '../../../support/packetFaults';
import { trackPromise } from '../../../support/promises';
import {
  createNoiseContent,
  NOISE_CONTENT,
  SOLID_CONTENT,
} from './support/fixtures';
import { connectClient } from './support/testLink';

it('resends from the gap without waiting for a timer', async () => {
  const link = await connectClient();
  link.setInjector(
    createInjector('upload', { type: 'drop' }, index => index === 1),
  );

  await link.showContent(createNoiseContent('Noise', 2));

  const offsets = link
    .getPackets('upload')
    .map(packet => decodeChunk(packet).offset);
  expect(offsets.slice(-3)).toEqual([179, 358, 537]);
});

it.each([
  ['the first chunk is lost', 'upload', { type: 'drop' }, index => index === 0],
  ['the last chunk is lost', 'upload', { type: 'drop' }, index => index === 32],
  ['a whole window is lost', 'upload', { type: 'drop' }, index => index < 12],
  [
    'every fifth chunk is lost',
    'upload',
    { type: 'drop' },
    index => index % 5 === 4,
  ],
  [
    'every third chunk is truncated',
    'upload',
    { type: 'truncate', length: 50 },
    index => index % 3 === 2,
  ],
  ['every chunk is duplicated', 'upload', { type: 'duplicate' }, () => true],
  [
    'a chunk is late',
    'upload',
    { type: 'delay', delayMs: 50 },
    index => index === 5,
  ],
  [
    'a write stalls',
    'upload',
    { type: 'stall', durationMs: 1000 },
    index => index === 5,
  ],
  [
    'three progress reports are lost',
    'response',
    { type: 'drop' },
    index => index < 3,
  ],
  [
    'every response is duplicated',
    'response',
    { type: 'duplicate', delayMs: 10 },
    () => true,
  ],
  [
    'the confirmation is lost',
    'response',
    { type: 'drop' },
    index => index === 8,
  ],
])('is confirmed when %s', async (_, characteristic, fault, isSelected) => {
  const link = await connectClient();
  link.setInjector(createInjector(characteristic, fault, isSelected));

  const outcome = trackPromise(link.showContent(NOISE_CONTENT));
  await jest.advanceTimersByTimeAsync(3000);

  expect(outcome.value).toEqual(OK);
});

it('does not time out while it makes progress', async () => {
  const link = await connectClient();
  link.setInjector(
    createInjector('response', { type: 'delay', delayMs: 4000 }),
  );

  const outcome = trackPromise(link.showContent(NOISE_CONTENT));
  await jest.advanceTimersByTimeAsync(30_000);

  expect(outcome.value).toEqual(OK);
});

it('times out after 5 s without progress', async () => {
  const link = await connectClient();
  link.setInjector(dropChunksFrom(10));

  const outcome = trackPromise(link.showContent(NOISE_CONTENT));
  await jest.advanceTimersByTimeAsync(5000);

  expect(outcome.value).toEqual(TIMEOUT);
});

it('ignores progress beyond what it wrote', async () => {
  const link = await connectClient();
  const onProgress = jest.fn();
  link.setInjector(dropChunksFrom(0));
  link.showContent(NOISE_CONTENT, onProgress);
  await jest.advanceTimersByTimeAsync(0);

  link.injectResponse({
    requestId: 3,
    body: {
      $case: 'uploadProgress',
      value: { receivedLength: 5000, hasGap: false },
    },
  });

  expect(onProgress).not.toHaveBeenCalled();
});

describe('when the link drops at the last chunk', () => {
  async function interruptUpload() {
    const link = await connectClient();
    await link.showContent(SOLID_CONTENT);
    link.setInjector(
      createInjector('upload', { type: 'disconnect' }, index => index === 32),
    );
    return {
      controller: link.controller,
      outcome: await link.showContent(NOISE_CONTENT),
    };
  }

  it('does not report success', async () => {
    const { outcome } = await interruptUpload();

    expect(outcome).toEqual(TIMEOUT);
  });

  it('leaves the old content showing', async () => {
    const { controller } = await interruptUpload();

    expect(controller.getState().content).toMatchObject(SOLID_CONTENT);
  });
});

it.each([
  ['Blank', 'CANCELLED', link => link.client.sendCommand(BLANK)],
  ['a newer Send', 'CANCELLED', link => link.showContent(SOLID_CONTENT)],
  [
    'the cab panel',
    'SUPERSEDED',
    link => link.controller.showContent(SOLID_CONTENT),
  ],
  [
    'another phone',
    'SUPERSEDED',
    async ({ controller }) =>
      (await connectClient({ controller })).showContent(SOLID_CONTENT),
  ],
])('is ended by %s as %s', async (_, expectedReasonCode, changeDisplay) => {
  const link = await connectClient();
  link.setInjector(dropChunksFrom(10));
  const outcome = link.showContent(NOISE_CONTENT);
  await jest.advanceTimersByTimeAsync(0);
  link.setInjector();

  await changeDisplay(link);

  expect(await outcome).toEqual(createRefusal(expectedReasonCode));
});

it('keeps the display blank when the chunks of a cancelled upload arrive late', async () => {
  const link = await connectClient();
  link.setInjector(createInjector('upload', { type: 'delay', delayMs: 100 }));
  link.showContent(SOLID_CONTENT);
  await jest.advanceTimersByTimeAsync(0);

  await link.client.sendCommand(BLANK);
  await jest.advanceTimersByTimeAsync(1000);

  expect(link.controller.getState().content).toBeNull();
});

it('resends a lost last chunk after 100 ms on a fast link', async () => {
  const link = await connectClient();
  link.setInjector(
    createInjector('upload', { type: 'drop' }, index => index === 32),
  );

  const outcome = trackPromise(link.showContent(NOISE_CONTENT));
  await jest.advanceTimersByTimeAsync(100);

  expect(outcome.value).toEqual(OK);
});

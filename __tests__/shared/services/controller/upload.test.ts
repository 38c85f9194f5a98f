import { Encoding } from '@wegbaken/contracts/controller';
import { createFakeControllers } from '../../../../dev/controller/fakeFleet';
import { computeContentHash } from '../../../../src/shared/services/controller/uploadPayload';
import { BLANK } from '../../../support/commands';
import { createRefusal } from '../../../support/outcomes';
import { dropChunksFrom } from '../../../support/packetFaults';
import {
  createNoiseContent,
  NOISE_CONTENT,
  SOLID_CONTENT,
} from './support/fixtures';
import { connectClient } from './support/testLink';

it.each([
  [0, 23],
  [1, 185],
  [2, 247],
  [2, 517],
])(
  'shows 60 frames on controller %i at MTU %i',
  async (controllerIndex, mtu) => {
    const controller = createFakeControllers()[controllerIndex];
    const content = createNoiseContent('Noise', 60, controller.displaySize);
    const link = await connectClient({ controller, mtu });

    await link.showContent(content);

    expect(controller.getState().content).toMatchObject(content);
  },
);

it('reports the content in the status before it resolves', async () => {
  const link = await connectClient();

  await link.showContent(NOISE_CONTENT);

  expect(link.statuses.at(-1)).toMatchObject({
    displayOn: true,
    displayContentId: 'noise',
    contentName: 'Noise',
    contentHash: computeContentHash(NOISE_CONTENT.frames),
  });
});

it('reports the acknowledged fraction, and 1 at the confirmation', async () => {
  const link = await connectClient({ mtu: 23 });
  const fractions = [];

  await link.showContent(createNoiseContent('Noise', 1), fraction =>
    fractions.push(fraction),
  );

  expect(fractions).toEqual([68 / 292, 136 / 292, 204 / 292, 272 / 292, 1]);
});

it.each([
  [
    'DEFLATE when that is shorter',
    SOLID_CONTENT,
    [Encoding.DEFLATE],
    Encoding.DEFLATE,
  ],
  [
    'raw bytes when DEFLATE is longer',
    NOISE_CONTENT,
    [Encoding.DEFLATE],
    Encoding.RAW,
  ],
  [
    'raw bytes when the controller lacks DEFLATE',
    SOLID_CONTENT,
    [],
    Encoding.RAW,
  ],
])('sends %s', async (_, content, encodings, expectedEncoding) => {
  const link = await connectClient({
    controller: createFakeControllers({ properties: { encodings } })[0],
  });

  await link.showContent(content);

  expect(link.getRequests()[0].body.value.encoding).toBe(expectedEncoding);
});

it('refuses content of another size', async () => {
  const link = await connectClient();

  const outcome = await link.showContent(
    createNoiseContent('Wide', 1, { width: 96, height: 48 }),
  );

  expect(outcome).toEqual(createRefusal('SIZE_MISMATCH'));
});

it.each([
  [4, 4],
  [1000, 12],
])(
  'for an upload window of %i writes %i unacknowledged chunks',
  async (uploadWindow, expectedChunkCount) => {
    const link = await connectClient({
      controller: createFakeControllers({ properties: { uploadWindow } })[0],
    });
    link.setInjector(dropChunksFrom(0));

    link.showContent(NOISE_CONTENT);
    await jest.advanceTimersByTimeAsync(0);

    expect(link.getPackets('upload')).toHaveLength(expectedChunkCount);
  },
);

it('shows cached content under its new name without any chunk', async () => {
  const link = await connectClient();
  await link.showContent(NOISE_CONTENT);
  await link.client.sendCommand(BLANK);
  link.setInjector(dropChunksFrom(0));

  await link.showContent({ ...NOISE_CONTENT, name: 'Renamed' });

  expect(link.controller.getState().content).toMatchObject({
    name: 'Renamed',
    frames: NOISE_CONTENT.frames,
  });
});

import {
  advanceTime,
  connectVehicle,
  createConnectedApp,
  createSignedInApp,
} from '../support/createTestApp';
import { dropAllPackets } from '../support/packetFaults';
import { getConnection } from '../support/storeQueries';
import { getSystemImage } from '../support/systemImages';

function getDisplay(app) {
  return app.stores.display.getState();
}

function getPreviewFrames(app) {
  return getDisplay(app).framesByContentHash.get(
    app.stores.status.getState().snapshot.contentHash,
  );
}

async function chooseAndSend(app, content, durationMs = undefined) {
  getDisplay(app).chooseContent(content);
  getDisplay(app).sendContent(content);
  await advanceTime(durationMs);
}

it('reads back content that was on the display before the connection', async () => {
  const app = await createSignedInApp();
  app.controller.showContent(getSystemImage('queue'));

  await connectVehicle(app);

  expect(getPreviewFrames(app)).toEqual(getSystemImage('queue').frames);
});

it('reads back other frames that have the id of content sent earlier', async () => {
  const app = await createConnectedApp();
  await chooseAndSend(app, getSystemImage('accident'));

  app.controller.showContent({ ...getSystemImage('queue'), id: 'accident' });
  await advanceTime();

  expect(getPreviewFrames(app)).toEqual(getSystemImage('queue').frames);
});

it('repeats a read-back that failed', async () => {
  const app = await createConnectedApp();
  jest
    .spyOn(getConnection(app).client, 'readContent')
    .mockResolvedValueOnce(null);

  app.controller.showContent(getSystemImage('queue'));
  await advanceTime(5100);

  expect(getPreviewFrames(app)).toEqual(getSystemImage('queue').frames);
});

it('does not read back content that it sent', async () => {
  const app = await createConnectedApp();
  const readContent = jest.spyOn(getConnection(app).client, 'readContent');

  await chooseAndSend(app, getSystemImage('accident'));

  expect(readContent).not.toHaveBeenCalled();
});

it('completes the progress of a confirmed upload', async () => {
  const app = await createConnectedApp();

  await chooseAndSend(app, getSystemImage('accident'));

  expect(getDisplay(app)).toMatchObject({
    uploadProgress: 1,
    uploadingContent: null,
    chosenContent: null,
  });
});

it('keeps the chosen content when its upload times out', async () => {
  const app = await createConnectedApp();
  dropAllPackets(app);

  await chooseAndSend(app, getSystemImage('accident'), 5100);

  expect(getDisplay(app)).toMatchObject({
    uploadingContent: null,
    chosenContent: { id: 'accident' },
  });
});

it('drops the chosen content on a switch to another vehicle', async () => {
  const app = await createConnectedApp();
  getDisplay(app).chooseContent(getSystemImage('accident'));

  await connectVehicle(app, app.controllers[1]);

  expect(getDisplay(app).chosenContent).toBeNull();
});

it('encodes content when it is chosen, so that Send reads no pixels', async () => {
  const app = await createConnectedApp();
  const image = getSystemImage('lane-closed');
  const getPixels = jest.fn(() => image.frames[0].pixels);
  const frame = Object.defineProperty({ ...image.frames[0] }, 'pixels', {
    get: getPixels,
  });
  const content = { ...image, frames: [frame] };
  getDisplay(app).chooseContent(content);
  await advanceTime();
  getPixels.mockClear();

  getDisplay(app).sendContent(content);

  expect(getPixels).not.toHaveBeenCalled();
});

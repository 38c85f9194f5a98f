import { getBoundingBox, openNewAnimation } from '../../dev/server/editorPage';
import {
  DISPLAY_SIZE,
  listLitPixels,
} from '../features/editor/support/testEditor';
import { getVehicleState, openPreview } from './support/openPreview';

/** Longer than the delay after which a thumbnail starts its drag. */
const LONG_PRESS_MS = 800;

async function openEditor() {
  const preview = await openPreview();
  await preview.signIn();
  return {
    ...preview,
    ...(await openNewAnimation(preview, 'Arrow L', DISPLAY_SIZE)),
  };
}

async function getFrameCentre(page, frameLabel) {
  const { x, y, width, height } = await getBoundingBox(
    page.getByRole('radio', { name: frameLabel }),
  );
  return [x + width / 2, y + height / 2];
}

async function dragFrame({ page }, frameLabel, targetFrameLabel) {
  const targetCentre = await getFrameCentre(page, targetFrameLabel);
  await page.mouse.move(...(await getFrameCentre(page, frameLabel)));
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(...targetCentre, { steps: 20 });
  await page.mouse.up();
}

/** Spreads two fingers around `position` to four times their distance, and lifts them one at a time. */
async function pinchAround({ page }, { x, y }) {
  const session = await page.context().newCDPSession(page);
  const createTouchPoints = distance => [
    { id: 0, x: x - distance, y },
    { id: 1, x: x + distance, y },
  ];
  const events = [
    { type: 'touchStart', touchPoints: createTouchPoints(20).slice(0, 1) },
    { type: 'touchStart', touchPoints: createTouchPoints(20) },
    { type: 'touchMove', touchPoints: createTouchPoints(50) },
    { type: 'touchMove', touchPoints: createTouchPoints(80) },
    { type: 'touchEnd', touchPoints: createTouchPoints(80).slice(1) },
    { type: 'touchEnd', touchPoints: [] },
  ];
  for (const event of events) {
    await session.send('Input.dispatchTouchEvent', event);
  }
}

/** Returns the frames that the fake controller ends up showing. */
async function saveReloadAndSend(editor) {
  const { page } = editor;
  await editor.pressButton('Save');
  await page.getByRole('button', { name: /^Arrow L,/ }).waitFor();
  await page.reload();
  await editor.connectVehicle();
  await editor.chooseContent('Arrow L');
  await editor.pressButton('Send');
  await page.getByText('48×48 · on display').waitFor();
  const { content } = await getVehicleState(editor);
  return content.frames.map(frame => ({
    durationMs: frame.durationMs,
    litPixels: listLitPixels(frame),
  }));
}

async function drawAndReorderFrames(editor) {
  await editor.drawStroke([2, 0], [0, 2], [2, 4]);
  await editor.pressButton('Add frame');
  await editor.selectInterval('250 ms');
  await editor.drawStroke([47, 47]);
  await editor.pressButton('Add frame');
  await editor.selectInterval('2 s');
  await editor.drawStroke([20, 30], [23, 30]);
  await dragFrame(editor, 'Frame 1, 500 ms', 'Frame 3, 2 s');
  await editor.page.getByRole('radio', { name: 'Frame 3, 500 ms' }).waitFor();
}

it('sends exactly the drawn and reordered frames after a save and a reload', async () => {
  const editor = await openEditor();
  await drawAndReorderFrames(editor);

  const displayedFrames = await saveReloadAndSend(editor);

  expect(displayedFrames).toEqual([
    { durationMs: 250, litPixels: ['47,47'] },
    { durationMs: 2000, litPixels: ['20,30', '21,30', '22,30', '23,30'] },
    { durationMs: 500, litPixels: ['2,0', '1,1', '0,2', '1,3', '2,4'] },
  ]);
});

it('logs no warning or error to the console', async () => {
  const editor = await openEditor();
  await drawAndReorderFrames(editor);

  await saveReloadAndSend(editor);

  expect(editor.consoleProblems).toEqual([]);
});

it('draws nothing during a pinch, and the pixel under the pointer after it', async () => {
  const editor = await openEditor();
  await pinchAround(editor, await editor.getPixelPosition([16, 30]));
  await editor.page.getByText('400%').waitFor();
  await editor.drawStroke([18, 27]);

  const displayedFrames = await saveReloadAndSend(editor);

  expect(displayedFrames).toEqual([{ durationMs: 500, litPixels: ['18,27'] }]);
});

import { screen } from '@testing-library/react-native';
import { renderSignedInApp } from '../../support/renderApp';
import {
  advanceTimeAndRender,
  getOpenAlert,
  pressButton,
  selectOption,
  typeText,
} from '../../support/screenActions';
import { getSystemImage } from '../../support/systemImages';
import {
  countCanvasPixels,
  drawStroke,
  emitTouch,
  insertText,
  listFrameLabels,
  openNewAnimation,
  readSavedFrames,
} from './support/editorScreen';
import { listLitPixels } from './support/testEditor';

let app;

beforeEach(async () => {
  app = await renderSignedInApp();
  await openNewAnimation('Arrow L');
});

async function saveAndListLitPixels() {
  await pressButton('Save');
  const frames = await readSavedFrames(app, 'Arrow L');
  return frames.map(listLitPixels);
}

describe('drawing', () => {
  it('undoes and redoes whole strokes', async () => {
    await drawStroke([0, 0], [9, 0]);
    await drawStroke([0, 5], [3, 5]);

    await pressButton('Undo');
    await pressButton('Undo');
    await pressButton('Redo');

    expect(countCanvasPixels()).toBe(10);
  });

  it('removes a stroke that the system cancels', () => {
    emitTouch('down', [0, 0]);
    emitTouch('move', [9, 0]);

    emitTouch('cancel', [9, 0]);

    expect(countCanvasPixels()).toBe(0);
  });

  it('fills the inside of a rectangle', async () => {
    await pressButton('Shape', 'radio');
    await pressButton('Rectangle', 'radio');
    await drawStroke([10, 10], [19, 14]);

    await pressButton('Fill', 'radio');
    await drawStroke([12, 12]);

    expect(countCanvasPixels()).toBe(50);
  });

  it('draws the magnified pixel after Zoom in', async () => {
    await pressButton('Zoom', 'radio');
    await pressButton('Zoom in');
    await pressButton('Pen', 'radio');

    await drawStroke([0, 47]);

    expect(await saveAndListLitPixels()).toEqual([['12,35']]);
  });

  it.each([
    ['Mirror left-right', '46,2'],
    ['Mirror top-bottom', '1,45'],
  ])('applies %s to the frame', async (label, expectedPixel) => {
    await drawStroke([1, 2]);

    await pressButton('More');
    await pressButton(label);

    expect(await saveAndListLitPixels()).toEqual([[expectedPixel]]);
  });
});

describe('stamps', () => {
  it('inserts every pixel of a system image', async () => {
    await pressButton('Image');
    await pressButton(/^Arrow left,/);

    await pressButton('Apply');

    expect(countCanvasPixels()).toBe(
      listLitPixels(getSystemImage('arrow-left').frames[0]).length,
    );
  });

  it('applies text where it was dragged and nudged to', async () => {
    await insertText('E');

    await drawStroke([47, 47], [0, 0]);
    await pressButton('One pixel right');
    await pressButton('Apply');

    const [[firstLitPixel]] = await saveAndListLitPixels();
    expect(firstLitPixel).toBe('1,0');
  });

  it('zooms out to show inserted text', async () => {
    await pressButton('Zoom', 'radio');
    await pressButton('Zoom in');

    await insertText('FILE');
    await pressButton('Apply');

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  });

  it('keeps text pending when another frame is selected', async () => {
    await insertText('FILE');

    await pressButton('Add frame');
    await pressButton(/^Frame 1,/, 'radio');

    expect(countCanvasPixels()).toBe(0);
    expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
  });

  it.each([
    [
      'RIJSTROOKAFZETTING',
      'This text does not fit on the display. Use fewer or shorter words.',
    ],
    ['FILE 🚧', 'The display cannot show “🚧”. Remove or replace it.'],
    [' ', 'Type some text.'],
  ])('refuses the text "%s" with its reason', async (text, expectedMessage) => {
    await insertText(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('asks before closing the sheet discards typed text', async () => {
    await pressButton('Text');
    await typeText('Sign text', 'FILE');

    await pressButton('Close');

    expect(getOpenAlert(app).buttons.map(button => button.label)).toEqual([
      'Cancel',
      'Discard',
    ]);
  });
});

describe('with frames of 500 ms and 2 s', () => {
  beforeEach(async () => {
    await drawStroke([0, 0]);
    await pressButton('Duplicate frame');
    await drawStroke([5, 5]);
    await selectOption('Interval', '2 s');
  });

  it('plays each frame for its interval, in a loop', async () => {
    await pressButton('Play');
    const firstCount = countCanvasPixels();
    await advanceTimeAndRender(400);
    await advanceTimeAndRender(1999);
    const secondCount = countCanvasPixels();
    await advanceTimeAndRender(1);

    expect([firstCount, secondCount, countCanvasPixels()]).toEqual([1, 2, 1]);
  });

  it.each([
    ['Move earlier', ['Frame 1, 2 s', 'Frame 2, 500 ms']],
    ['Use 2 s for all frames', ['Frame 1, 2 s', 'Frame 2, 2 s']],
  ])('applies the frame option "%s"', async (label, expectedFrameLabels) => {
    await pressButton('Frame options');

    await pressButton(label);

    expect(listFrameLabels()).toEqual(expectedFrameLabels);
  });

  it('deletes frames down to the last one', async () => {
    await pressButton('Delete frame');

    expect(listFrameLabels()).toEqual(['Frame 1, 500 ms']);
    expect(screen.getByRole('button', { name: 'Delete frame' })).toBeDisabled();
  });
});

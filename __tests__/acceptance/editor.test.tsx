import { screen } from '@testing-library/react-native';
import { AnimationPreview } from '../../src/shared/components/AnimationPreview';
import {
  drawStroke,
  openNewAnimation,
  openSavedAnimation,
  readSavedFrames,
} from '../features/editor/support/editorScreen';
import { listLitPixels } from '../features/editor/support/testEditor';
import { createContent } from '../support/animations';
import { listCellLabels, renderLibrary } from '../support/libraryScreen';
import { renderConnectedApp, renderSignedInApp } from '../support/renderApp';
import {
  advanceTimeAndRender,
  chooseContent,
  openTab,
  pressButton,
  selectOption,
} from '../support/screenActions';

/** Ends on Library. */
async function createArrowAnimation() {
  await openNewAnimation('Arrow L');
  await drawStroke([12, 22], [10, 24], [12, 26]);
  await pressButton('Add frame');
  await selectOption('Interval', '250 ms');
  await pressButton('Save');
}

it('check 2: a new animation appears in the grid with its 2 frames', async () => {
  await renderSignedInApp();

  await createArrowAnimation();

  expect(listCellLabels()).toEqual(['Arrow L, 48×48, 2 frames']);
});

it('check 2: a new animation is stored with the drawn pixels and the chosen interval', async () => {
  const app = await renderSignedInApp();

  await createArrowAnimation();

  const frames = await readSavedFrames(app, 'Arrow L');
  expect(frames.map(listLitPixels)).toEqual([
    ['12,22', '11,23', '10,24', '11,25', '12,26'],
    [],
  ]);
  expect(frames.map(frame => frame.durationMs)).toEqual([500, 250]);
});

it('check 4: Add frame and Duplicate frame are disabled at 60 frames', async () => {
  await renderLibrary([
    createContent('Long', { pixelPrefixes: Array(59).fill('/') }),
  ]);
  await openSavedAnimation('Long');

  await pressButton('Add frame');

  expect(screen.getByText('Frame 2 of 60')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add frame' })).toBeDisabled();
  expect(
    screen.getByRole('button', { name: 'Duplicate frame' }),
  ).toBeDisabled();
});

describe('with "Arrow L" chosen for a 48×48 display', () => {
  let app;

  beforeEach(async () => {
    app = await renderConnectedApp();
    await createArrowAnimation();
    await openTab('Control');
    await chooseContent('Arrow L');
  });

  it('check 6: Send shows a progress bar during the upload', async () => {
    app.bleTransport.setFaultInjector(() => ({ type: 'delay', delayMs: 80 }));

    await pressButton('Send');

    expect(
      screen.getByRole('progressbar', { name: 'Sending Arrow L' }),
    ).toBeOnTheScreen();
  });

  it('check 6: the progress bar completes with the upload', async () => {
    app.bleTransport.setFaultInjector(() => ({ type: 'delay', delayMs: 80 }));
    await pressButton('Send');

    await advanceTimeAndRender(1000);

    expect(app.stores.display.getState().uploadProgress).toBe(1);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('check 6: Send updates the display and its preview', async () => {
    const expectedFrames = await readSavedFrames(app, 'Arrow L');

    await pressButton('Send');

    expect(app.controller.getState().content.frames).toEqual(expectedFrames);
    expect(screen.UNSAFE_getByType(AnimationPreview).props.frames).toEqual(
      expectedFrames,
    );
    expect(screen.getByText('48×48 · on display')).toBeOnTheScreen();
  });

  it('check 6: Status shows "Arrow L" after Send', async () => {
    await pressButton('Send');

    await openTab('Status');

    expect(screen.getByText('Arrow L')).toBeVisible();
  });
});

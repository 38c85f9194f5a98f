import { screen } from '@testing-library/react-native';
import { createContent } from '../../support/animations';
import { listCellLabels, saveAnimations } from '../../support/libraryScreen';
import { renderSignedInApp } from '../../support/renderApp';
import {
  answerAlert,
  getOpenAlert,
  pressButton,
  selectOption,
} from '../../support/screenActions';
import {
  countCanvasPixels,
  drawStroke,
  insertText,
  openNewAnimation,
  queryCanvas,
  readSavedFrames,
} from './support/editorScreen';
import { listLitPixels } from './support/testEditor';

let app;

beforeEach(async () => {
  app = await renderSignedInApp();
  await openNewAnimation('Arrow L');
});

it('closes on Back without an alert when nothing changed', async () => {
  await pressButton('Back');

  expect(queryCanvas()).toBeNull();
});

it('refuses to save a single blank frame', async () => {
  await pressButton('Save');

  expect(screen.getByText(/^The only frame is empty/)).toBeOnTheScreen();
  expect(queryCanvas()).toBeOnTheScreen();
});

describe('Back with unsaved changes', () => {
  beforeEach(async () => {
    await drawStroke([0, 0], [4, 0]);
    await pressButton('Back');
  });

  it('keeps the drawing on Cancel', async () => {
    await answerAlert(app, 'Cancel');

    expect(countCanvasPixels()).toBe(5);
  });

  it.each([
    ['Discard', []],
    ['Save', ['Arrow L, 48×48, 1 frame']],
  ])(
    'returns to Library without a draft on %s',
    async (answer, expectedCellLabels) => {
      await answerAlert(app, answer);

      expect(queryCanvas()).toBeNull();
      expect(listCellLabels()).toEqual(expectedCellLabels);
      expect(screen.queryByText('Unsaved draft')).toBeNull();
    },
  );
});

describe('a failed write', () => {
  beforeEach(async () => {
    await drawStroke([0, 0], [4, 0]);
    jest
      .spyOn(app.storage, 'setItem')
      .mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Save');
  });

  it('shows an error', () => {
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  it('keeps the drawing', () => {
    expect(countCanvasPixels()).toBe(5);
  });

  it('can be retried', async () => {
    await pressButton('Save');

    expect(listCellLabels()).toEqual(['Arrow L, 48×48, 1 frame']);
  });
});

it('offers a free name when another animation has taken the name', async () => {
  await drawStroke([0, 0]);
  await saveAnimations(app, [createContent('arrow l')]);

  await pressButton('Save');
  await pressButton('Save');

  expect(listCellLabels()).toEqual([
    'Arrow L (2), 48×48, 1 frame',
    'arrow l, 48×48, 1 frame',
  ]);
});

describe('with pending text', () => {
  it('counts the text as an unsaved change', async () => {
    await insertText('E');

    await pressButton('Back');

    expect(getOpenAlert(app).title).toBe('Save changes?');
  });

  it('saves the text on Apply', async () => {
    await insertText('E');
    await pressButton('Save');

    await answerAlert(app, 'Apply');

    expect(listCellLabels()).toEqual(['Arrow L, 48×48, 1 frame']);
  });

  it('saves only the drawing on Leave out', async () => {
    await drawStroke([0, 0]);
    await insertText('E');
    await pressButton('Save');

    await answerAlert(app, 'Leave out');

    const [frame] = await readSavedFrames(app, 'Arrow L');
    expect(listLitPixels(frame)).toEqual(['0,0']);
  });

  it('keeps the text pending on Cancel', async () => {
    await insertText('E');
    await pressButton('Save');

    await answerAlert(app, 'Cancel');

    expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
  });
});

it.each([
  ['Use 250 ms', [250, 250]],
  ['Save anyway', [100, 100]],
])(
  'warns about rapid flashing, and on "%s" saves intervals %j',
  async (answer, expectedDurationsMs) => {
    await pressButton('More');
    await pressButton('Invert');
    await selectOption('Interval', '100 ms');
    await pressButton('Add frame');
    await pressButton('Save');

    await answerAlert(app, answer);

    const frames = await readSavedFrames(app, 'Arrow L');
    expect(frames.map(frame => frame.durationMs)).toEqual(expectedDurationsMs);
  },
);

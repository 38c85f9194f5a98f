import { screen } from '@testing-library/react-native';
import { createContent } from '../../support/animations';
import {
  countPreviewPixels,
  listCellLabels,
  longPressCell,
  renderLibrary,
} from '../../support/libraryScreen';
import { renderConnectedApp } from '../../support/renderApp';
import {
  advanceTimeAndRender,
  answerAlert,
  getOpenAlert,
  openTab,
  pressButton,
  selectOption,
  typeText,
} from '../../support/screenActions';
import { failWritesAfter } from '../../support/storageFixture';

const DETOUR = createContent('Detour');
const DETOUR_LABEL = 'Detour, 48×48, 1 frame';
const ARROW_LABEL = 'Arrow left, 48×48, 2 frames';

function listButtonLabels() {
  return screen
    .getAllByRole('button')
    .map(button => button.props.accessibilityLabel);
}

async function chooseAction(actionLabel) {
  await pressButton('Options for Detour');
  await pressButton(actionLabel);
}

async function renameAnimation(name) {
  await chooseAction('Rename');
  await typeText('Name', name);
  await pressButton('Save');
}

describe('an own animation', () => {
  it('opens in the Editor on a tap', async () => {
    await renderLibrary([DETOUR]);

    await pressButton(DETOUR_LABEL);

    expect(screen.getByRole('button', { name: 'Add frame' })).toBeOnTheScreen();
  });

  it('offers Duplicate, Rename and Delete on a long press', async () => {
    await renderLibrary([DETOUR]);

    await longPressCell(DETOUR_LABEL);

    expect(listButtonLabels()).toEqual([
      'Close',
      'Duplicate',
      'Rename',
      'Delete',
    ]);
  });

  it('is duplicated under the first free name', async () => {
    await renderLibrary([DETOUR]);

    await chooseAction('Duplicate');

    expect(listCellLabels()).toEqual([
      'Detour (2), 48×48, 1 frame',
      DETOUR_LABEL,
    ]);
  });

  it('is named in an error when its frames cannot be read', async () => {
    const app = await renderLibrary([DETOUR]);
    const { userId } = app.stores.session.getState().session;
    await app.storage.setItem(`animation/${userId}/${DETOUR.id}`, '{');

    await chooseAction('Duplicate');

    expect(screen.getByText(/^“Detour” cannot be read/)).toBeOnTheScreen();
  });

  it.each([
    ['is deleted after confirmation', 'Delete', []],
    ['stays when the deletion is cancelled', 'Cancel', [DETOUR_LABEL]],
  ])('%s', async (_, answer, expectedLabels) => {
    const app = await renderLibrary([DETOUR]);
    await chooseAction('Delete');

    await answerAlert(app, answer);

    expect(listCellLabels()).toEqual(expectedLabels);
  });

  it('keeps translation syntax in its name as text', async () => {
    const app = await renderLibrary([
      createContent('$t(common.save) {{name}} $&'),
    ]);

    await pressButton(/^Options for/);
    await pressButton('Delete');

    expect(getOpenAlert(app).title).toBe(
      'Delete “$t(common.save) {{name}} $&”?',
    );
  });
});

describe('Rename', () => {
  it('accepts the same name in another case', async () => {
    await renderLibrary([DETOUR]);

    await renameAnimation('DETOUR');

    expect(listCellLabels()).toEqual(['DETOUR, 48×48, 1 frame']);
  });

  it.each([
    [' ', 'Enter a name.'],
    ['a'.repeat(41), 'Use at most 40 characters.'],
    ['fog', 'You already have an animation with this name.'],
  ])('refuses "%s"', async (name, expectedMessage) => {
    await renderLibrary([DETOUR, createContent('Fog')]);

    await renameAnimation(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows a failed write beside the typed name', async () => {
    const app = await renderLibrary([DETOUR]);
    failWritesAfter(app.storage, 0);

    await renameAnimation('Diversion');

    expect(
      screen.getByText(/^The animation could not be saved/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Diversion');
  });
});

describe('a system image', () => {
  beforeEach(async () => {
    await renderLibrary();
    await pressButton('System images', 'radio');
  });

  it('offers only Duplicate on a long press', async () => {
    await longPressCell(ARROW_LABEL);

    expect(listButtonLabels()).toEqual(['Close', 'Duplicate']);
  });

  it('plays in a preview on a tap', async () => {
    await pressButton(ARROW_LABEL);
    const firstLitCount = countPreviewPixels();

    await advanceTimeAndRender(1000);

    expect(firstLitCount).toBeGreaterThan(0);
    expect(countPreviewPixels()).toBe(0);
  });

  it('is duplicated into My animations', async () => {
    await pressButton(ARROW_LABEL);

    await pressButton('Duplicate');

    expect(listCellLabels()).toEqual([ARROW_LABEL]);
  });
});

describe('the new-animation sheet', () => {
  it('opens the Editor with the name and size', async () => {
    await renderLibrary();
    await pressButton('New animation');
    await typeText('Name', ' Detour ');
    await selectOption('Display size', '96×48');

    await pressButton('Create');

    expect(screen.getByRole('heading', { name: 'Detour' })).toBeOnTheScreen();
    expect(screen.getByText(/^96×48/)).toBeOnTheScreen();
  });

  it('defaults to the size of the connected display', async () => {
    await renderConnectedApp({ controllerIndex: 2 });
    await openTab('Library');
    await selectOption('Size filter', 'All sizes');
    await pressButton('New animation');
    await typeText('Name', 'Detour');

    await pressButton('Create');

    expect(screen.getByText(/^96×48/)).toBeOnTheScreen();
  });

  it('asks before it discards a typed name', async () => {
    const app = await renderLibrary();
    await pressButton('New animation');
    await typeText('Name', 'Detour');

    await pressButton('Close');
    await answerAlert(app, 'Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Detour');
  });
});

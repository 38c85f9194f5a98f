import { screen } from '@testing-library/react-native';
import { createContent } from '../../support/animations';
import {
  listCellLabels,
  renderLibrary,
  saveAnimations,
} from '../../support/libraryScreen';
import {
  renderConnectedApp,
  renderRestartedApp,
  renderSignedInApp,
} from '../../support/renderApp';
import {
  answerAlert,
  applyChange,
  openTab,
  pressButton,
  selectOption,
  typeText,
} from '../../support/screenActions';

const SQUARE = createContent('Eén strook');
const WIDE = createContent('Omleiding', { width: 96 });
const SQUARE_LABEL = 'Eén strook, 48×48, 1 frame';
const WIDE_LABEL = 'Omleiding, 96×48, 1 frame';

describe('the size filter', () => {
  it('limits the grid to one size', async () => {
    await renderLibrary([SQUARE, WIDE]);

    await selectOption('Size filter', '96×48');

    expect(listCellLabels()).toEqual([WIDE_LABEL]);
  });

  it('starts at the size of the last used display', async () => {
    const app = await renderConnectedApp({ controllerIndex: 2 });
    await saveAnimations(app, [SQUARE, WIDE]);
    await renderRestartedApp(app);

    await openTab('Library');

    expect(listCellLabels()).toEqual([WIDE_LABEL]);
  });

  it('offers the animations that it hides', async () => {
    await renderLibrary([SQUARE, WIDE]);
    await selectOption('Size filter', '96×48');

    await pressButton('Show 1 more in another size');

    expect(listCellLabels()).toEqual([WIDE_LABEL, SQUARE_LABEL]);
  });

  it('shows the hidden count when it hides every animation', async () => {
    await renderLibrary([SQUARE, WIDE]);

    await selectOption('Size filter', '64×32');

    expect(
      screen.getByText('The size filter hides 2 items.'),
    ).toBeOnTheScreen();
  });

  it('is cleared when an animation of another size is saved', async () => {
    const app = await renderLibrary([SQUARE]);
    await selectOption('Size filter', '48×48');

    await saveAnimations(app, [WIDE]);

    expect(listCellLabels()).toEqual([WIDE_LABEL, SQUARE_LABEL]);
  });
});

describe('search', () => {
  it('finds an animation by a part of its name', async () => {
    await renderLibrary([SQUARE, WIDE]);

    await typeText('Search', 'EEN');

    expect(listCellLabels()).toEqual([SQUARE_LABEL]);
  });

  it('is cleared when it would hide a saved animation', async () => {
    const app = await renderLibrary([SQUARE]);
    await typeText('Search', 'strook');

    await saveAnimations(app, [WIDE]);

    expect(listCellLabels()).toEqual([WIDE_LABEL, SQUARE_LABEL]);
  });
});

describe('the grid', () => {
  it('renders only the first rows of 120 system images', async () => {
    await renderLibrary();

    await pressButton('System images', 'radio');

    expect(listCellLabels()).toHaveLength(18);
  });

  it('names system images in the chosen language', async () => {
    const app = await renderLibrary();
    await pressButton('System images', 'radio');

    await applyChange(() => app.stores.settings.getState().setLanguage('nl'));

    expect(
      screen.getByRole('button', { name: /^Pijl links, 48×48/ }),
    ).toBeOnTheScreen();
  });
});

describe('storage errors', () => {
  async function renderWithUnreadableAnimation() {
    const app = await renderSignedInApp();
    const { userId } = app.stores.session.getState().session;
    await app.storage.setItem(`animation/${userId}/${WIDE.id}`, '{');
    await openTab('Library');
    return app;
  }

  it('reports an unreadable animation', async () => {
    await renderWithUnreadableAnimation();

    expect(screen.getByText('1 animation cannot be read')).toBeOnTheScreen();
  });

  it('stops reporting an unreadable animation once the user deletes it', async () => {
    const app = await renderWithUnreadableAnimation();

    await pressButton('Delete');
    await answerAlert(app, 'Delete');

    expect(screen.queryByText('1 animation cannot be read')).toBeNull();
  });

  it('offers a retry when the library cannot be loaded', async () => {
    const app = await renderRestartedApp(await renderLibrary([SQUARE]));
    jest
      .spyOn(app.storage, 'getAllKeys')
      .mockRejectedValueOnce(new Error('database locked'));
    await openTab('Library');

    await pressButton('Try again');

    expect(listCellLabels()).toEqual([SQUARE_LABEL]);
  });
});

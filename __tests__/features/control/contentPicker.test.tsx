import { screen } from '@testing-library/react-native';
import { countEncodedLitPixels } from '../../../src/shared/utils/contentSummary';
import { createContent } from '../../support/animations';
import {
  countPreviewPixels,
  listCellLabels,
  saveAnimations,
} from '../../support/libraryScreen';
import { renderConnectedApp } from '../../support/renderApp';
import {
  advanceTimeAndRender,
  applyChange,
  chooseContent,
  pressButton,
  typeText,
} from '../../support/screenActions';

const DETOUR = createContent('Detour');

function listSectionTitles() {
  return screen
    .getAllByText(/^(Recently sent|My animations|System images)$/)
    .map(title => title.props.children);
}

function getDisplayedContent(app) {
  return app.controller.getState().content;
}

async function sendContent(name) {
  await chooseContent(name);
  await pressButton('Send');
}

async function typeQuickText(text) {
  await pressButton('Choose content');
  await pressButton('Quick text');
  await typeText('Text for the display', text);
}

describe('the content picker', () => {
  it('lists recent content, own animations and system images in one list', async () => {
    await saveAnimations(await renderConnectedApp(), [DETOUR]);
    await sendContent('Danger');

    await pressButton('Choose content');

    expect(listCellLabels().slice(0, 3)).toEqual([
      'Danger, 48×48, 1 frame',
      'Detour, 48×48, 1 frame',
      'Arrow left, 48×48, 2 frames',
    ]);
  });

  it('drops a deleted animation from recent content', async () => {
    const app = await renderConnectedApp();
    await saveAnimations(app, [DETOUR]);
    await sendContent('Detour');
    await applyChange(() =>
      app.stores.library.getState().deleteAnimation(DETOUR.id),
    );

    await pressButton('Choose content');

    expect(listSectionTitles()).toEqual(['System images']);
  });

  it('hides recent content of another size', async () => {
    const app = await renderConnectedApp();
    const wideText = { ...createContent('FILE', { width: 96 }), id: 'text:1' };
    await applyChange(() =>
      app.stores.recentContent.getState().addRecentContent(wideText),
    );

    await pressButton('Choose content');

    expect(listSectionTitles()).toEqual(['System images']);
  });

  it('lists a recent image once in search results', async () => {
    await renderConnectedApp();
    await sendContent('Danger');
    await pressButton('Choose content');

    await typeText('Search', 'danger');

    expect(listCellLabels()).toEqual(['Danger, 48×48, 1 frame']);
  });

  it('still lists system images when the library cannot be loaded', async () => {
    const app = await renderConnectedApp();
    jest
      .spyOn(app.storage, 'getAllKeys')
      .mockRejectedValue(new Error('database locked'));

    await pressButton('Choose content');

    expect(listCellLabels()).toContain('Arrow left, 48×48, 2 frames');
  });
});

describe('the content picker with 7 own animations', () => {
  beforeEach(async () => {
    const contents = [...'ABCDEFG'].map(name => createContent(name));
    await saveAnimations(await renderConnectedApp(), contents);
    await pressButton('Choose content');
  });

  it('starts the system images after the sixth', () => {
    expect(listCellLabels()[6]).toBe('Arrow left, 48×48, 2 frames');
  });

  it('shows the seventh on request', async () => {
    await pressButton('Show all 7 animations');

    expect(listCellLabels()[6]).toBe('A, 48×48, 1 frame');
  });
});

describe('quick text', () => {
  it('puts the previewed text on the display with one Send', async () => {
    const app = await renderConnectedApp();
    await typeQuickText('RITSEN');
    const previewLitCount = countPreviewPixels();

    await pressButton('Send');

    const { name, frames } = getDisplayedContent(app);
    expect(name).toBe('RITSEN');
    expect(countEncodedLitPixels(frames[0].pixels)).toBe(previewLitCount);
  });

  it.each([
    ['RIJSTROOKAFSLUITING', /does not fit on the display/],
    ['FILE 🚧', /cannot show “🚧”/],
  ])('refuses "%s" with a message', async (text, expectedMessage) => {
    await renderConnectedApp();

    await typeQuickText(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('previews the second phase after 2 s', async () => {
    await renderConnectedApp({ controllerIndex: 1 });
    await typeQuickText(
      'ONGEVAL RECHTER STROOK DICHT RITSEN VANAF HIER VOLG DE BORDEN',
    );
    const firstPhaseLitCount = countPreviewPixels();

    await advanceTimeAndRender(2000);

    expect(countPreviewPixels()).not.toBe(firstPhaseLitCount);
  });

  it('can be sent again from recent content', async () => {
    const app = await renderConnectedApp();
    await typeQuickText('RITSEN');
    await pressButton('Send');
    await sendContent('Danger');

    await sendContent('RITSEN');

    expect(getDisplayedContent(app).name).toBe('RITSEN');
  });

  it('starts from a search query without results, in upper case', async () => {
    await renderConnectedApp();
    await pressButton('Choose content');
    await typeText('Search', 'ritsen');

    await pressButton('Use as quick text');

    expect(screen.getByLabelText('Text for the display')).toHaveDisplayValue(
      'RITSEN',
    );
  });
});

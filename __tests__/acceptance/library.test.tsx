import { screen } from '@testing-library/react-native';
import { createContent } from '../support/animations';
import {
  listCellLabels,
  renderLibrary,
  saveAnimations,
} from '../support/libraryScreen';
import { renderConnectedApp } from '../support/renderApp';
import { pressButton, typeText } from '../support/screenActions';

it('check 1: My animations shows the empty message after a fresh install', async () => {
  await renderLibrary();

  expect(screen.getByText('No animations yet — create one')).toBeVisible();
});

it('check 1: System images lists a 48×48 item after a fresh install', async () => {
  await renderLibrary();

  await pressButton('System images', 'radio');

  expect(listCellLabels()).toContain('Arrow left, 48×48, 2 frames');
});

it('check 3: creating "arrow l" beside "Arrow L" shows a duplicate-name error', async () => {
  await renderLibrary([createContent('Arrow L')]);

  await pressButton('New animation');
  await typeText('Name', 'arrow l');
  await pressButton('Create');

  expect(
    screen.getByText('You already have an animation with this name.'),
  ).toBeOnTheScreen();
});

describe('connected to a 64×32 controller', () => {
  beforeEach(async () => {
    const app = await renderConnectedApp({ controllerIndex: 1 });
    await saveAnimations(app, [
      createContent('Chevrons square'),
      createContent('Chevrons wide', { width: 64, height: 32 }),
    ]);
  });

  it('check 5: the Display picker hides all 48×48 items', async () => {
    await pressButton('Choose content');

    const listedSizes = listCellLabels().map(label => label.split(', ').at(-2));
    expect(new Set(listedSizes)).toEqual(new Set(['64×32']));
  });

  it('check 5: a search in the Display picker finds no 48×48 items', async () => {
    await pressButton('Choose content');

    await typeText('Search', 'chevrons');

    expect(listCellLabels()).toEqual([
      'Chevrons wide, 64×32, 1 frame',
      'Chevrons left, 64×32, 4 frames',
      'Chevrons right, 64×32, 4 frames',
    ]);
  });
});

import { screen } from '@testing-library/react-native';
import { Card } from '../../../src/shared/components/Card';
import { renderConnectedApp } from '../../support/renderApp';
import {
  advanceTimeAndRender,
  applyChange,
  openTab,
} from '../../support/screenActions';
import { getSystemImage } from '../../support/systemImages';

function getCardElements() {
  return screen.UNSAFE_getAllByType(Card).map(card => card.findAll(() => true));
}

/** A render gives an element a new props object, which identifies the cards that rendered. */
async function countRenderedCards(runAction) {
  const previousProps = new Set(
    getCardElements()
      .flat()
      .map(element => element.props),
  );
  await runAction();
  return getCardElements().filter(elements =>
    elements.some(element => !previousProps.has(element.props)),
  ).length;
}

it.each(['Control', 'Status'])(
  'renders no card on %s for an unchanged status',
  async tabName => {
    const { controller } = await renderConnectedApp();
    await applyChange(() =>
      controller.showContent(getSystemImage('lane-closed')),
    );
    await openTab(tabName);
    await advanceTimeAndRender();

    expect(await countRenderedCards(() => advanceTimeAndRender(30_000))).toBe(
      0,
    );
  },
);

it('renders one card on Control for a changed signal', async () => {
  const { controller } = await renderConnectedApp();
  const signals = { amber: true, arrow: 'none' };

  expect(
    await countRenderedCards(() =>
      applyChange(() => controller.updateState({ signals })),
    ),
  ).toBe(1);
});

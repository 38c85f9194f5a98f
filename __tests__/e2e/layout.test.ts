import { SMALL_PHONE } from '../../dev/server/previewPage';
import { openConnectedPreview } from './support/openPreview';

function getButtonBox({ page }, name) {
  return page.getByRole('button', { name, exact: true }).boundingBox();
}

it.each(['en', 'nl'])(
  'shows mast, display and signals without scrolling at 390×844 in language %s',
  async language => {
    const preview = await openConnectedPreview({ language });

    const signalBox = await getButtonBox(preview, preview.t('signals.allOff'));
    const tabBarBox = await preview.page.getByRole('tablist').boundingBox();

    expect(signalBox.y + signalBox.height).toBeLessThan(tabBarBox.y);
  },
);

it('keeps the signals in position when content and warnings appear', async () => {
  const preview = await openConnectedPreview();
  const initialBox = await getButtonBox(preview, 'All off');

  await preview.chooseContent('Lane closed');
  await preview.evaluateFakes(({ controllers }) =>
    controllers[0].updateState({ mastState: 'fault', parkingBrake: false }),
  );
  await preview.page.getByText('Parking brake off').waitFor();

  expect(await getButtonBox(preview, 'All off')).toEqual(initialBox);
});

it('keeps the mast buttons in position when Control scrolls on a small phone', async () => {
  const preview = await openConnectedPreview({ phone: SMALL_PHONE });
  const initialBox = await getButtonBox(preview, 'Lower');

  await preview.pressButton('Save');

  expect(await getButtonBox(preview, 'Lower')).toEqual(initialBox);
});

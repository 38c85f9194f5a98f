import { getSystemImage } from '../support/systemImages';
import { getVehicleState, openConnectedPreview } from './support/openPreview';

async function runPreset(preview, presetName, finalMastText) {
  await preview.pressButton(presetName);
  await preview.pressButton('Start');
  await preview.page.getByText(finalMastText, { exact: true }).waitFor();
}

function getChanges(preview) {
  return preview.evaluateFakes(({ backend }) => backend.getChanges());
}

it('runs the "Accident" preset in two taps', async () => {
  const preview = await openConnectedPreview();

  await runPreset(preview, 'Accident', 'Up');

  expect(await getVehicleState(preview)).toMatchObject({
    signals: { amber: true },
    content: { frames: getSystemImage('accident').frames },
    mastState: 'up',
  });
  expect(await getChanges(preview)).toMatchObject([
    { incidentStatus: 'onScene' },
  ]);
});

it('runs the "Pack up" preset in two more taps', async () => {
  const preview = await openConnectedPreview();
  await runPreset(preview, 'Accident', 'Up');

  await runPreset(preview, 'Pack up', 'Down');

  expect(await getVehicleState(preview)).toMatchObject({
    content: null,
    mastState: 'down',
  });
  expect(await getChanges(preview)).toMatchObject([
    { incidentStatus: 'onScene' },
    { incidentStatus: 'cleared' },
  ]);
});

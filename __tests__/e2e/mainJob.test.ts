import { getSystemImage } from '../support/systemImages';
import { getVehicleState, openConnectedPreview } from './support/openPreview';

async function runMainJob() {
  const preview = await openConnectedPreview();
  const { page } = preview;
  await preview.pressButton('Raise');
  await page
    .getByRole('alertdialog', { name: 'Raise mast?' })
    .getByRole('button', { name: 'Raise' })
    .click();
  await page.getByText('Up', { exact: true }).waitFor();
  await preview.chooseContent('Arrow left');
  await preview.pressButton('Send');
  await page.getByText('48×48 · on display').waitFor();
  await page.getByRole('switch', { name: 'Amber' }).click();
  await page.getByRole('switch', { name: 'Amber', checked: true }).waitFor();
  return preview;
}

it('signs in, connects, raises the mast, shows "Arrow left" and switches amber on', async () => {
  const preview = await runMainJob();

  expect(await getVehicleState(preview)).toMatchObject({
    mastState: 'up',
    signals: { amber: true },
    content: { frames: getSystemImage('arrow-left').frames },
  });
});

it('logs no warning or error to the console', async () => {
  const preview = await runMainJob();

  expect(preview.consoleProblems).toEqual([]);
});

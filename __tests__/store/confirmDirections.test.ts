import { confirmDirections } from '../../src/store/confirmDirections';
import { ARROW_LEFT } from '../support/commands';
import { createConnectedApp } from '../support/createTestApp';
import { getSystemImage } from '../support/systemImages';

it('asks about an arrow that opposes an image that is still uploading', async () => {
  const { alerts, stores } = await createConnectedApp();
  stores.display.getState().sendContent(getSystemImage('pass-left'));

  confirmDirections(stores, { arrow: 'right' });

  expect(alerts.openAlert$.value.message).toBe(
    'The image would point left and the arrow right.',
  );
});

it('asks about an image that opposes an unacknowledged arrow', async () => {
  const { alerts, stores } = await createConnectedApp();
  stores.command.getState().sendCommand(ARROW_LEFT);

  confirmDirections(stores, { content: getSystemImage('pass-right') });

  expect(alerts.openAlert$.value.message).toBe(
    'The image would point right and the arrow left.',
  );
});

it('resolves without asking when image and arrow point the same way', async () => {
  const { stores } = await createConnectedApp();

  expect(
    await confirmDirections(stores, {
      content: getSystemImage('pass-left'),
      arrow: 'left',
    }),
  ).toBe(true);
});

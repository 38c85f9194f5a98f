import type { Scenario } from './scenario';

const captureVehicles: Scenario = async ({
  captureScreen,
  evaluateFakes,
  openTab,
  page,
  pressButton,
  signIn,
  t,
}) => {
  await evaluateFakes(({ controllers }) =>
    controllers.forEach(controller => controller.setMode('drop')),
  );
  await signIn();
  await captureScreen('searching');
  await page.getByText(t('vehicles.empty')).waitFor();
  await captureScreen('empty');
  await evaluateFakes(({ bleTransport }) =>
    bleTransport.setUnavailableReason('permissionDenied'),
  );
  await captureScreen('permission-denied');
  await evaluateFakes(({ bleTransport }) =>
    bleTransport.setUnavailableReason('locationOff'),
  );
  await pressButton(t('common.retry'));
  await captureScreen('location-off');
  await evaluateFakes(({ bleTransport }) =>
    bleTransport.setUnavailableReason('poweredOff'),
  );
  await pressButton(t('common.retry'));
  await captureScreen('bluetooth-off');
  await evaluateFakes(({ bleTransport }) =>
    bleTransport.setUnavailableReason('unsupported'),
  );
  await captureScreen('unsupported');
  await openTab('Control');
  await captureScreen('control-disconnected');
  await openTab('Status');
  await captureScreen('status-disconnected');
};

const captureControl: Scenario = async ({
  captureScreen,
  evaluateFakes,
  page,
  pressButton,
  t,
  ...preview
}) => {
  await preview.signIn();
  await preview.connectVehicle();
  await captureScreen('idle');
  await pressButton(t('mast.raise.label'));
  await captureScreen('raise-question');
  await pressButton(t('mast.raise.label'));
  await captureScreen('rising');
  await preview.chooseContent(t('presets.builtIn.pass-left'));
  await pressButton(t('common.send'));
  await page.getByRole('switch', { name: t('signals.amber') }).click();
  await page.getByRole('switch', { name: t('commands.arrow.left') }).click();
  await page.getByLabel(t('incident.title')).selectOption('onScene');
  await pressButton(t('common.save'));
  await preview.chooseContent(t('presets.builtIn.accident'));
  await page.getByText(t('mast.states.up'), { exact: true }).waitFor();
  await captureScreen('chosen');
  await page.getByRole('switch', { name: t('commands.arrow.right') }).click();
  await captureScreen('direction-question');
  await pressButton(t('common.cancel'));
  await evaluateFakes(({ controllers }) =>
    controllers[0].setMode('neverAcknowledge'),
  );
  await pressButton(t('common.send'));
  await pressButton(t('signals.allOff'));
  await captureScreen('pending');
  await page.getByText(t('commands.timeout')).waitFor();
  await captureScreen('timeout');
};

const captureWarnings: Scenario = async ({
  captureScreen,
  evaluateFakes,
  openTab,
  page,
  pressButton,
  t,
  ...preview
}) => {
  await preview.signIn();
  await preview.connectVehicle('Inspection 22');
  await preview.chooseContent(t('presets.builtIn.accident'));
  await pressButton(t('common.send'));
  await captureScreen('mast-down');
  await evaluateFakes(({ backend }) => backend.setMode('offline'));
  await page.getByLabel(t('incident.title')).selectOption('working');
  await pressButton(t('common.save'));
  await page.getByText(t('incident.delayed')).click();
  await page
    .getByText(t('incident.waiting', { count: 1 }))
    .scrollIntoViewIfNeeded();
  await captureScreen('report-waiting');
  await openTab('Status');
  await evaluateFakes(({ controllers }) => controllers[2].moveMast('raise'));
  await captureScreen('stop-banner');
  await evaluateFakes(({ controllers }) =>
    controllers[2].updateState({
      parkingBrake: false,
      batteryVolts: 11.2,
      mastState: 'fault',
    }),
  );
  await captureScreen('status');
  await openTab('Control');
  await captureScreen('control');
};

const captureConnection: Scenario = async ({
  captureScreen,
  evaluateFakes,
  openTab,
  page,
  t,
  ...preview
}) => {
  await preview.signIn();
  await preview.connectVehicle();
  await preview.chooseContent(t('presets.builtIn.accident'));
  await preview.pressButton(t('common.send'));
  await openTab('Vehicles');
  await captureScreen('vehicles');
  await openTab('Status');
  await captureScreen('status-live');
  await openTab('Control');
  await evaluateFakes(({ controllers }) => controllers[0].setMode('drop'));
  await captureScreen('lost');
  await page
    .getByText(t('connection.failures.reconnectFailed.title'))
    .waitFor();
  await captureScreen('failed');
  await openTab('Status');
  await captureScreen('status-stale');
};

export const vehicleScenarios: Record<string, Scenario> = {
  vehicles: captureVehicles,
  control: captureControl,
  warnings: captureWarnings,
  connection: captureConnection,
};

import type { Scenario } from './scenario';

const captureSignIn: Scenario = async ({
  captureScreen,
  evaluateFakes,
  page,
  pressButton,
  t,
  ...preview
}) => {
  await page.getByText('Wegbaken', { exact: true }).waitFor();
  await captureScreen('empty');
  await pressButton(t('signIn.submit'));
  await captureScreen('invalid');
  await evaluateFakes(({ backend }) => backend.setMode('refuse'));
  await preview.signIn();
  await captureScreen('refused');
  await evaluateFakes(({ backend }) => backend.setMode('offline'));
  await preview.signIn();
  await captureScreen('offline');
  await evaluateFakes(({ backend }) => backend.setMode('accept'));
  await preview.signIn();
  await preview.openTab('Settings');
  await evaluateFakes(({ backend, device }) => {
    backend.revokeAllSessions();
    device.isOnline$.next(false);
    device.isOnline$.next(true);
  });
  await captureScreen('expired');
};

const captureSettings: Scenario = async ({
  captureScreen,
  evaluateFakes,
  openTab,
  page,
  pressButton,
  t,
  ...preview
}) => {
  await preview.signIn('admin');
  await openTab('Settings');
  await captureScreen('disconnected');
  await pressButton(t('commandLog.title'));
  await captureScreen('log-empty');
  await pressButton(t('common.back'));
  await pressButton(t('about.title'));
  await captureScreen('about');
  await page
    .getByRole('button', { name: /, MIT$/ })
    .first()
    .click();
  await captureScreen('licence');
  await pressButton(t('common.close'));
  await pressButton(t('common.back'));

  await openTab('Vehicles');
  await preview.connectVehicle();
  await openTab('Settings');
  await captureScreen('admin');
  await page.getByLabel(t('plate.newPlate')).fill('ab-12');
  await pressButton(t('common.send'));
  await captureScreen('plate-invalid');
  await evaluateFakes(({ backend }) => backend.setMode('offline'));
  await page.getByLabel(t('plate.newPlate')).fill('ab-12-cd');
  await pressButton(t('common.send'));
  await captureScreen('plate-offline');
  await evaluateFakes(({ backend, controllers }) => {
    backend.setMode('accept');
    controllers[0].setMode('refuse');
  });
  await pressButton(t('common.send'));
  await captureScreen('plate-backend-only');
  await pressButton(t('commandLog.title'));
  await captureScreen('log');
  await pressButton(t('common.back'));
  await pressButton(t('settings.signOut'));
  await captureScreen('sign-out');
};

const captureCrash: Scenario = async ({
  captureScreen,
  consoleProblems,
  ...preview
}) => {
  await preview.signIn();
  // Control calls this service in an effect, so without it the error boundary takes over.
  await preview.evaluateFakes(({ device }) =>
    Reflect.deleteProperty(device, 'setKeepAwake'),
  );
  await preview.pressButton(/^Inspection 14,/);
  await captureScreen('retry');
  consoleProblems.splice(0);
};

export const accountScenarios: Record<string, Scenario> = {
  'sign-in': captureSignIn,
  settings: captureSettings,
  crash: captureCrash,
};

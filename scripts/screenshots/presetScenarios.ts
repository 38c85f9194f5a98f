import type { Scenario } from './scenario';

const capturePresetRun: Scenario = async ({
  captureScreen,
  evaluateFakes,
  pressButton,
  t,
  ...preview
}) => {
  await preview.signIn();
  await preview.connectVehicle();
  await pressButton(t('presets.builtIn.accident'));
  await captureScreen('sheet');
  await evaluateFakes(({ controllers }) =>
    controllers[0].updateState({ parkingBrake: false }),
  );
  await captureScreen('sheet-brake-off');
  await pressButton(t('presets.start'));
  await captureScreen('failed-step');
  await evaluateFakes(({ controllers }) =>
    controllers[0].updateState({ parkingBrake: true }),
  );
  await pressButton(t('presets.retry'));
  await pressButton(t('mast.raise.label'));
  await captureScreen('complete');
  await pressButton(t('presets.builtIn.pack-up'));
  await captureScreen('pack-up');
};

const captureOwnPresets: Scenario = async ({
  captureScreen,
  page,
  pressButton,
  t,
  ...preview
}) => {
  await preview.signIn();
  await preview.connectVehicle();
  await preview.openTab('Settings');
  await pressButton(t('presets.title'));
  await captureScreen('empty');
  await pressButton(t('presets.create'));
  await pressButton(t('common.save'));
  await captureScreen('invalid');
  await page.getByLabel(t('presets.name'), { exact: true }).fill('A12');
  await page
    .getByRole('combobox', { name: t('presets.controls.display') })
    .selectOption('choose');
  await captureScreen('content');
  await pressButton(new RegExp(`^${t('commands.arrow.left')},`));
  await pressButton(t('common.save'));
  await pressButton(t('presets.saveCurrentState'));
  await page.getByLabel(t('presets.name'), { exact: true }).fill('Depot');
  await captureScreen('form');
  await pressButton(t('common.save'));
  await captureScreen('list');
};

export const presetScenarios: Record<string, Scenario> = {
  'preset-run': capturePresetRun,
  'own-presets': captureOwnPresets,
};

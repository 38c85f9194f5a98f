import type { Locator } from 'playwright-core';
import type { Scenario, ScenarioContext } from './scenario';

function fillField(
  { page }: ScenarioContext,
  label: string,
  text: string,
): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

async function selectSizeFilter(
  { page, t }: ScenarioContext,
  label: string,
): Promise<void> {
  await page.getByLabel(t('library.sizeFilter.label')).selectOption({ label });
}

function openSystemImages({ page, t }: ScenarioContext): Promise<void> {
  return page
    .getByRole('radio', { name: t('library.segments.system') })
    .click();
}

function locateCell({ page }: ScenarioContext, cellIndex: number): Locator {
  return page.getByRole('button', { name: /, \d+×\d+, / }).nth(cellIndex);
}

/** Ends on My animations. */
async function duplicateSystemImage(
  context: ScenarioContext,
  sizeLabel: string,
  cellIndex: number,
): Promise<void> {
  const { page, pressButton, t } = context;
  await openSystemImages(context);
  await selectSizeFilter(context, sizeLabel);
  await locateCell(context, cellIndex).click();
  await pressButton(t('library.actions.duplicate'));
  await page
    .getByRole('radio', { name: t('library.segments.own'), checked: true })
    .waitFor();
}

async function captureSystemImages(context: ScenarioContext): Promise<void> {
  const { captureScreen, openTab, pressButton, signIn, t } = context;
  await signIn();
  await openTab('Library');
  await openSystemImages(context);
  await captureScreen('grid');
  await locateCell(context, 4).click();
  await captureScreen('preview');
  await pressButton(t('common.close'));
  await selectSizeFilter(context, '96×48');
  await fillField(context, t('library.search.label'), 'in');
  await context.page.mouse.move(100, 400);
  await context.page.mouse.wheel(0, 5000);
  await captureScreen('last-row');
  await fillField(context, t('library.search.label'), 'xyz');
  await captureScreen('no-results');
}

async function captureOwnAnimations(context: ScenarioContext): Promise<void> {
  const { captureScreen, openTab, pressButton, signIn, t } = context;
  await signIn();
  await openTab('Library');
  await captureScreen('empty');
  await duplicateSystemImage(context, '64×32', 4);
  await duplicateSystemImage(context, '48×48', 0);
  await duplicateSystemImage(context, '48×48', 17);
  await captureScreen('duplicated');
  await selectSizeFilter(context, '96×48');
  await captureScreen('hidden-by-filter');
  await pressButton(t('library.sizeFilter.showAll'));
  await locateCell(context, 0).hover();
  await context.page.mouse.down();
  await context.page.getByRole('dialog').waitFor();
  await captureScreen('menu');
  await context.page.mouse.up();
  await pressButton(t('library.actions.rename'));
  await fillField(
    context,
    t('library.name.label'),
    'Omleiding A12 richting Utrecht via afrit 14',
  );
  await pressButton(t('common.save'));
  await captureScreen('rename-error');
  await fillField(
    context,
    t('library.name.label'),
    'Omleiding A12 richting Utrecht, afrit 14',
  );
  await pressButton(t('common.save'));
  await captureScreen('grid');
  await pressButton(t('library.newAnimation.title'));
  await captureScreen('new');
}

async function captureStorageErrors(context: ScenarioContext): Promise<void> {
  const {
    captureScreen,
    evaluateFakes,
    openTab,
    page,
    pressButton,
    signIn,
    t,
  } = context;
  await signIn();
  await openTab('Library');
  await duplicateSystemImage(context, '48×48', 0);
  await evaluateFakes(async ({ storage }) => {
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith('animation')) {
        await storage.setItem(key, 'corrupt');
      }
    }
  });
  await duplicateSystemImage(context, '48×48', 1);
  await page.reload();
  await openTab('Vehicles');
  await evaluateFakes(({ errorReporter, storage }) => {
    // The errors that follow are expected, and must not count as console problems.
    errorReporter.reportError = console.info;
    const { getAllKeys } = storage;
    storage.getAllKeys = () => {
      storage.getAllKeys = getAllKeys;
      return Promise.reject(new Error('database locked'));
    };
  });
  await openTab('Library');
  await captureScreen('load-failed');
  await pressButton(t('common.retry'));
  await captureScreen('unreadable');
}

async function capturePicker(context: ScenarioContext): Promise<void> {
  const { captureScreen, connectVehicle, openTab, pressButton, signIn, t } =
    context;
  const textLabel = t('library.quickText.label');
  await signIn();
  await connectVehicle('Inspection 22');
  await openTab('Library');
  await duplicateSystemImage(context, '96×48', 4);
  await openTab('Control');
  await pressButton(t('display.choose'));
  await fillField(context, t('library.search.label'), 'ritsen');
  await captureScreen('no-results');
  await pressButton(t('library.quickText.title'));
  await captureScreen('quick-text-empty');
  await fillField(context, textLabel, 'RIJSTROOKAFSLUITING '.repeat(7));
  await captureScreen('quick-text-too-long');
  await fillField(context, textLabel, 'RITSEN VANAF HIER');
  await captureScreen('quick-text');
  await pressButton(t('common.send'));
  await pressButton(t('display.choose'));
  await captureScreen('recent');
}

export const libraryScenarios: Record<string, Scenario> = {
  'system-images': captureSystemImages,
  'my-animations': captureOwnAnimations,
  'library-errors': captureStorageErrors,
  picker: capturePicker,
};

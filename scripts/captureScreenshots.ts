import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../dev/server/chromium';
import {
  openPreviewPage,
  type PhoneModel,
  REGULAR_PHONE,
  SMALL_PHONE,
} from '../dev/server/previewPage';
import { acquirePreview } from '../dev/server/previewProcess';
import type { Language } from '../src/shared/types/language';
import { accountScenarios } from './screenshots/accountScenarios';
import { editorScenarios } from './screenshots/editorScenarios';
import { libraryScenarios } from './screenshots/libraryScenarios';
import { presetScenarios } from './screenshots/presetScenarios';
import type { Scenario } from './screenshots/scenario';
import { vehicleScenarios } from './screenshots/vehicleScenarios';

const OUTPUT_DIRECTORY = path.join(__dirname, '../build/screenshots');

/** Lets a sheet or toast finish its entrance. */
const ANIMATION_DELAY_MS = 400;

const SCENARIOS: Record<string, Scenario> = {
  ...accountScenarios,
  ...vehicleScenarios,
  ...presetScenarios,
  ...libraryScenarios,
  ...editorScenarios,
};

const VARIANTS: Record<string, { language: Language; phone: PhoneModel }> = {
  'en-390': { language: 'en', phone: REGULAR_PHONE },
  'en-360': { language: 'en', phone: SMALL_PHONE },
  'nl-390': { language: 'nl', phone: REGULAR_PHONE },
  'nl-360': { language: 'nl', phone: SMALL_PHONE },
};

async function runScenario(
  browser: Browser,
  url: string,
  scenarioName: string,
  variantName: string,
): Promise<void> {
  const preview = await openPreviewPage(browser, {
    url,
    ...VARIANTS[variantName],
  });
  await SCENARIOS[scenarioName]({
    ...preview,
    async captureScreen(stateName) {
      await preview.page.waitForTimeout(ANIMATION_DELAY_MS);
      await preview.page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          variantName,
          `${scenarioName}-${stateName}.png`,
        ),
      });
    },
  });
  await preview.page.close();
  console.log(`Captured ${scenarioName} as ${variantName}`);
  for (const problem of preview.consoleProblems) {
    console.error(`  Console: ${problem}`);
    process.exitCode = 1;
  }
}

/** `--scenario` and `--variant` can be repeated, and default to all. */
async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: {
      scenario: {
        type: 'string',
        multiple: true,
        default: Object.keys(SCENARIOS),
      },
      variant: {
        type: 'string',
        multiple: true,
        default: Object.keys(VARIANTS),
      },
    },
  });
  const browser = await launchChromium();
  const preview = await acquirePreview();
  try {
    for (const scenarioName of values.scenario) {
      await Promise.all(
        values.variant.map(variantName =>
          runScenario(browser, preview.url, scenarioName, variantName),
        ),
      );
    }
  } finally {
    preview.stop();
    await browser.close();
  }
}

captureScreenshots();

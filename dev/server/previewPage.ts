import type { TFunction } from 'i18next';
import type { Browser, JSHandle, Page, ViewportSize } from 'playwright-core';
import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/shared/types/language';
import type { TabParamList } from '../../src/shared/types/navigation';
import type { FakeServices } from '../createFakeServices';
import testAccounts from '../testAccounts.json';

export interface PhoneModel {
  viewport: ViewportSize;
  /** The status bar and the home indicator. */
  insets: { top: number; bottom: number };
}

export const REGULAR_PHONE: PhoneModel = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
export const SMALL_PHONE: PhoneModel = {
  viewport: { width: 360, height: 640 },
  insets: { top: 24, bottom: 0 },
};

interface PreviewPageOptions {
  url: string;
  language?: Language;
  phone?: PhoneModel;
}

/** The preview in a browser page, with the steps that tests and screenshots share. */
export interface PreviewPage {
  page: Page;
  t: TFunction;
  /** Every warning, error and uncaught exception so far. */
  consoleProblems: string[];
  /** Runs `action` inside the page, so it cannot use variables from outside. */
  evaluateFakes<Result>(
    action: (services: FakeServices) => Result,
  ): Promise<Result>;
  /** Presses the button in the topmost alert, sheet or screen. */
  pressButton(name: string | RegExp): Promise<void>;
  openTab(name: keyof TabParamList): Promise<void>;
  signIn(role?: 'inspector' | 'admin'): Promise<void>;
  /** From Vehicles to Control. */
  connectVehicle(controllerName?: string): Promise<void>;
  /** On Control: chooses content by name in the picker. */
  chooseContent(contentName: string): Promise<void>;
}

export async function openPreviewPage(
  browser: Browser,
  { url, language = 'en', phone = REGULAR_PHONE }: PreviewPageOptions,
): Promise<PreviewPage> {
  const { t } = createI18n(language);
  const page = await browser.newPage({
    viewport: phone.viewport,
    locale: language,
    deviceScaleFactor: 2,
  });
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
    insets: phone.insets,
  });

  const consoleProblems: string[] = [];
  page.on('pageerror', error => consoleProblems.push(error.message));
  page.on('console', message => {
    if (message.type() === 'warning' || message.type() === 'error') {
      consoleProblems.push(message.text());
    }
  });
  await page.goto(url);

  async function pressButton(name: string | RegExp): Promise<void> {
    await page.getByRole('button', { name, exact: true }).last().click();
  }

  return {
    page,
    t,
    consoleProblems,
    pressButton,

    async evaluateFakes(action) {
      const services: JSHandle<FakeServices> =
        await page.evaluateHandle('fakeServices');
      return services.evaluate(action);
    },

    openTab: name => page.getByRole('tab', { name: t(`tabs.${name}`) }).click(),

    async signIn(role = 'inspector') {
      const [{ email, password }] = testAccounts.filter(
        ({ isAdmin }) => isAdmin === (role === 'admin'),
      );
      await page.getByLabel(t('signIn.email'), { exact: true }).fill(email);
      await page
        .getByLabel(t('signIn.password'), { exact: true })
        .fill(password);
      await pressButton(t('signIn.submit'));
    },

    async connectVehicle(controllerName = 'Inspection 14') {
      await pressButton(new RegExp(`^${controllerName},`));
      await page.getByRole('button', { name: t('display.choose') }).waitFor();
    },

    async chooseContent(contentName) {
      await pressButton(t('display.choose'));
      await page.getByRole('dialog').locator('input').first().fill(contentName);
      await pressButton(new RegExp(`^${contentName},`));
    },
  };
}

import { launchChromium } from '../../../dev/server/chromium';
import { openPreviewPage } from '../../../dev/server/previewPage';

let browser;

beforeEach(async () => {
  browser = await launchChromium();
});

afterEach(() => browser.close());

/** Opens a fresh install at Sign-in. */
export function openPreview(options = {}) {
  return openPreviewPage(browser, { url: process.env.PREVIEW_URL, ...options });
}

/** Ends on Control, connected to the 48×48 vehicle. */
export async function openConnectedPreview(options = {}) {
  const preview = await openPreview(options);
  await preview.signIn();
  await preview.connectVehicle();
  return preview;
}

export function getVehicleState(preview) {
  return preview.evaluateFakes(({ controllers }) => controllers[0].getState());
}

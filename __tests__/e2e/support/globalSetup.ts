import checkDatabaseServer from '../../../backend/__tests__/support/globalSetup';
import { findChromium } from '../../../dev/server/chromium';
import { acquirePreview } from '../../../dev/server/previewProcess';

export default async function startSharedPreview() {
  // Both checks exit the process, so they run before there is a preview to leave behind.
  await checkDatabaseServer();
  try {
    findChromium();
  } catch (error) {
    // Jest would print a thrown error with its stack.
    console.error(error.message);
    process.exit(1);
  }
  globalThis.sharedPreview = await acquirePreview();
  process.env.PREVIEW_URL = globalThis.sharedPreview.url;
}

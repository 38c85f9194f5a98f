import { dropDatabase, getDatabaseServerUrl } from '../../dev/server/databases';
import { createDevApiKey } from '../../dev/server/devBackend';
import { spawnPreview } from '../../dev/server/previewProcess';
import { openConnectedPreview } from './support/openPreview';

const DATABASE_URL = getDatabaseServerUrl();
const DEV_DATABASE_NAME = `wegbaken_e2e_${process.pid}`;

let previewProcess;

beforeAll(async () => {
  previewProcess = await spawnPreview({ DATABASE_URL, DEV_DATABASE_NAME });
});

afterAll(async () => {
  previewProcess.stop();
  await dropDatabase(DATABASE_URL, DEV_DATABASE_NAME);
});

async function readChangeFeed() {
  const apiKey = await createDevApiKey(DATABASE_URL, DEV_DATABASE_NAME);
  const response = await fetch(`${previewProcess.url}/api/changes`, {
    headers: { Authorization: `Bearer ${apiKey}` },
  });
  return response.json();
}

it('saves "working" to the change feed of the real backend', async () => {
  const { page, pressButton } = await openConnectedPreview({
    url: previewProcess.url,
  });

  await page.getByLabel('Incident status').selectOption('Working');
  await pressButton('Save');
  await page.getByText('Vehicle and incident system: working').waitFor();

  expect(await readChangeFeed()).toMatchObject({
    changes: [{ controllerId: 'WB-0014', incidentStatus: 'working' }],
  });
});

import { startDevBackend } from './devBackend';
import { startPreviewServer } from './previewServer';

const DEFAULT_PORT = 8090;

async function startPreview(): Promise<void> {
  const { DATABASE_URL, DEV_DATABASE_NAME, PREVIEW_PORT } = process.env;
  const backend = DATABASE_URL
    ? await startDevBackend(DATABASE_URL, DEV_DATABASE_NAME)
    : null;
  console.log(
    backend === null
      ? 'Backend: fake (set DATABASE_URL for the real one)'
      : `Backend: real, on PostgreSQL, at ${backend.url}`,
  );
  console.log('Building the preview…');
  const url = await startPreviewServer(
    Number(PREVIEW_PORT ?? DEFAULT_PORT),
    backend?.url ?? null,
  );
  console.log(`Preview: ${url}`);
}

startPreview().catch((error: Error) => {
  console.error(`Cannot start the preview: ${error.message}`);
  process.exit(1);
});

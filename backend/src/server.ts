import closeWithGrace from 'close-with-grace';
import { createApp } from './app';
import { readServerConfig } from './config';
import { exitWithError } from './utils/exitWithError';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function startServer(): Promise<void> {
  const config = readServerConfig(process.env);
  const app = createApp(config);

  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger: app.log },
    async ({ err, signal }) => {
      if (err) {
        app.log.error({ err }, 'shutting down after an unhandled error');
      } else {
        app.log.info({ signal }, 'shutting down');
      }
      await app.close();
    },
  );

  try {
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (cause) {
    throw new Error(
      `Cannot listen on HOST ${config.HOST} and PORT ${config.PORT}`,
      { cause },
    );
  }
}

startServer().catch(exitWithError);

import Config from 'react-native-config';

interface AppConfig {
  backendUrl: string;
  sentryDsn: string | null;
}

/** Throws only in a debug build: a release without BACKEND_URL fails to build. */
export function readConfig(): AppConfig {
  if (!Config.BACKEND_URL) {
    throw new Error(
      'BACKEND_URL is not set; copy .env.example to .env and rebuild the app',
    );
  }
  return {
    backendUrl: Config.BACKEND_URL,
    sentryDsn: Config.SENTRY_DSN || null,
  };
}

import * as Sentry from '@sentry/react-native';
import { version } from '../../package.json';
import type { ErrorReporter } from '../shared/types/services';
import { sanitizeEvent } from './sanitizeEvent';

/** Reports to Sentry, uncaught errors included, or to the device log when `dsn` is null. */
export function createErrorReporter(dsn: string | null): ErrorReporter {
  if (dsn === null) {
    return { reportError: error => console.error(error) };
  }

  Sentry.init({
    dsn,
    release: `nl.wegbaken.app@${version}`,
    // The native SDKs send their events without calling beforeSend, and native exception
    // messages can hold BLE payloads and stored values.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    defaultIntegrations: [
      Sentry.reactNativeErrorHandlersIntegration({ patchGlobalPromise: false }),
      Sentry.dedupeIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.debugMetaIntegration(),
    ],
    beforeSend: (event, hint) => sanitizeEvent(event, hint.originalException),
  });

  return { reportError: error => Sentry.captureException(error) };
}

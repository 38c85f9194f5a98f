import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';
import { BleTransportError } from '../shared/types/bleTransport';

const BUNDLE_FILENAMES = [
  'app:///index.android.bundle',
  'app:///main.jsbundle',
];
const ERROR_CLASS_PATTERN = /^[A-Za-z]*Error$/;

/**
 * Sentry parses frames from `error.stack`, which starts with the message, so a line of the
 * message can be parsed as a frame. The source map restores the function names.
 */
function sanitizeFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(({ filename = '' }) => BUNDLE_FILENAMES.includes(filename))
    .map(({ filename, lineno, colno }) => ({
      filename,
      lineno,
      colno,
      in_app: true,
    }));
}

function sanitizeException(
  { type = '', mechanism, stacktrace }: Exception,
  error: unknown,
): Exception {
  return {
    type: ERROR_CLASS_PATTERN.test(type) ? type : 'Error',
    value: error instanceof BleTransportError ? error.code : undefined,
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: { frames: sanitizeFrames(stacktrace?.frames ?? []) },
  };
}

/**
 * Builds a new event from an allow-list of fields. Error messages are not on it: they can
 * quote a password, which no pattern can recognise.
 */
export function sanitizeEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    debug_meta: {
      images: event.debug_meta?.images?.filter(({ code_file = '' }) =>
        BUNDLE_FILENAMES.includes(code_file),
      ),
    },
    exception: {
      values: event.exception?.values?.map(exception =>
        sanitizeException(exception, error),
      ),
    },
  };
}

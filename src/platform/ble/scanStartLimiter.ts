import { Platform } from 'react-native';
import { type Observable, of, timer } from 'rxjs';

// Android allows 5 scan starts per 30 s. The extra second covers the latency of the native call.
const MAX_START_COUNT = 5;
const WINDOW_MS = 31_000;

interface ScanStartLimiter {
  recordStart(): void;
  /** Emits synchronously when a start is allowed already. */
  waitUntilStartAllowed(): Observable<unknown>;
}

export function createScanStartLimiter(): ScanStartLimiter {
  let startTimesMs: number[] = [];

  function getDelayMs(): number {
    if (Platform.OS !== 'android' || startTimesMs.length < MAX_START_COUNT) {
      return 0;
    }
    // The minimum bounds the delay when the clock is set back.
    return Math.min(startTimesMs[0] + WINDOW_MS - Date.now(), WINDOW_MS);
  }

  return {
    recordStart() {
      startTimesMs = [...startTimesMs, Date.now()].slice(-MAX_START_COUNT);
    },
    waitUntilStartAllowed() {
      const delayMs = getDelayMs();
      return delayMs > 0 ? timer(delayMs) : of(0);
    },
  };
}

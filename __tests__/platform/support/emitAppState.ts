import { AppState } from 'react-native';

/** Calls the listener that was added last. */
export function emitAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
}

import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AccessibilityInfo, Linking, Platform, Vibration } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { findBestLanguageTag } from 'react-native-localize';
import { distinctUntilChanged, Observable } from 'rxjs';
import { version } from '../../package.json';
import { languageSchema } from '../shared/types/language';
import type { Device, HapticKind } from '../shared/types/services';
import { isForeground$ } from './foreground';

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

// Three long pulses. Android alternates pause and pulse durations; iOS takes
// only the pauses, and its pulses last 400 ms.
const ALARM_PATTERN_MS =
  Platform.OS === 'android' ? [0, 600, 200, 600, 200, 600] : [0, 800, 800];

const isOnline$ = new Observable<boolean>(subscriber =>
  // isConnected is null while the network type is unknown.
  NetInfo.addEventListener(({ isConnected }) =>
    subscriber.next(isConnected !== false),
  ),
).pipe(distinctUntilChanged());

function triggerHaptic(kind: HapticKind): void {
  if (kind === 'alarm') {
    Vibration.vibrate(ALARM_PATTERN_MS);
    return;
  }
  HapticFeedback.trigger(
    kind === 'success' ? 'notificationSuccess' : 'notificationError',
  );
}

export function createDevice(): Device {
  // By default NetInfo polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    appVersion: version,
    preferredLanguage:
      findBestLanguageTag(languageSchema.options)?.languageTag ?? 'en',
    isForeground$,
    isOnline$,
    triggerHaptic,
    announceText: text => AccessibilityInfo.announceForAccessibility(text),
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
    // iOS has a public link only to the app's own settings page.
    openSystemSettings: page =>
      Platform.OS === 'android' && page !== 'app'
        ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
        : Linking.openSettings(),
  };
}

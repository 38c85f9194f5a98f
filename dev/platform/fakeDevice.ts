import { BehaviorSubject } from 'rxjs';
import { version } from '../../package.json';
import type { Language } from '../../src/shared/types/language';
import type { Device, HapticKind } from '../../src/shared/types/services';

export interface FakeDevice extends Device {
  isForeground$: BehaviorSubject<boolean>;
  isOnline$: BehaviorSubject<boolean>;
  isKeepAwakeEnabled: boolean;
  haptics: HapticKind[];
  announcements: string[];
  openedSettingsPages: string[];
}

export function createFakeDevice(
  preferredLanguage: Language = 'en',
): FakeDevice {
  const device: FakeDevice = {
    appVersion: version,
    preferredLanguage,
    isForeground$: new BehaviorSubject(true),
    isOnline$: new BehaviorSubject(true),
    isKeepAwakeEnabled: false,
    haptics: [],
    announcements: [],
    openedSettingsPages: [],
    triggerHaptic(kind) {
      device.haptics.push(kind);
    },
    announceText(text) {
      device.announcements.push(text);
    },
    setKeepAwake(isEnabled) {
      device.isKeepAwakeEnabled = isEnabled;
    },
    async openSystemSettings(page) {
      device.openedSettingsPages.push(page);
    },
  };
  return device;
}

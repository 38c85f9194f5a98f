import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device, Services } from '../shared/types/services';

export interface DeviceState extends Pick<
  Device,
  'announceText' | 'appVersion' | 'openSystemSettings' | 'setKeepAwake'
> {
  isForeground: boolean;
  isOnline: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore({
  device,
}: Pick<Services, 'device'>): DeviceStore {
  const store = createStore<DeviceState>(() => ({
    appVersion: device.appVersion,
    isForeground: true,
    isOnline: true,
    announceText: text => device.announceText(text),
    openSystemSettings: page => device.openSystemSettings(page),
    setKeepAwake: isEnabled => device.setKeepAwake(isEnabled),
  }));
  device.isForeground$.subscribe(isForeground =>
    store.setState({ isForeground }),
  );
  device.isOnline$.subscribe(isOnline => store.setState({ isOnline }));
  return store;
}

/** Calls `listener` when the app returns to the foreground or the phone comes back online. */
export function subscribeToResume(
  device: DeviceStore,
  listener: () => void,
): void {
  device.subscribe((state, previousState) => {
    if (
      (state.isForeground && !previousState.isForeground) ||
      (state.isOnline && !previousState.isOnline)
    ) {
      listener();
    }
  });
}

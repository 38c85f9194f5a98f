import './support/mockNativeModules';
import {
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Vibration,
} from 'react-native';
import { createDevice } from '../../src/platform/device';
import { describeOnPlatform } from './support/describeOnPlatform';
import { emitAppState } from './support/emitAppState';
import { recordObservable } from './support/recordObservable';

it.each([
  ['inactive', [true]],
  ['background', [true, false]],
])(
  'after app state %s, isForeground$ has emitted %j',
  async (appState, expectedValues) => {
    const foreground = await recordObservable(createDevice().isForeground$);

    emitAppState(appState);

    expect(foreground.values).toEqual(expectedValues);
  },
);

it('emits the current connectivity, then each change', async () => {
  const online = await recordObservable(createDevice().isOnline$);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'none',
    isConnected: false,
  });

  expect(online.values).toEqual([true, false]);
});

it('requests no reachability URL', async () => {
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response());

  await recordObservable(createDevice().isOnline$);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchMock).not.toHaveBeenCalled();
});

it.each([
  [['nl'], 'nl'],
  [['fy', 'nl', 'en'], 'nl'],
  [['de'], 'en'],
])('for phone languages %j prefers %s', (languageCodes, expectedLanguage) => {
  NativeModules.RNLocalize.getLocales.mockReturnValueOnce(
    languageCodes.map(languageCode => ({
      languageCode,
      languageTag: `${languageCode}-NL`,
    })),
  );

  expect(createDevice().preferredLanguage).toBe(expectedLanguage);
});

it.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays the %s haptic as %s', (kind, expectedType) => {
  createDevice().triggerHaptic(kind);

  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(
    expectedType,
    expect.anything(),
  );
});

it.each([
  [true, 'activate'],
  [false, 'deactivate'],
])('setKeepAwake(%s) calls %s', (isEnabled, methodName) => {
  createDevice().setKeepAwake(isEnabled);

  expect(
    NativeModules.ReactNativeKCKeepAwake[methodName],
  ).toHaveBeenCalledTimes(1);
});

describeOnPlatform('android', () => {
  it('vibrates for 3 × 600 ms for an alarm', () => {
    createDevice().triggerHaptic('alarm');

    expect(Vibration.vibrate).toHaveBeenCalledWith([
      0, 600, 200, 600, 200, 600,
    ]);
  });

  it.each([
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])('opens the %s settings', async (page, expectedAction) => {
    await createDevice().openSystemSettings(page);

    expect(Linking.sendIntent).toHaveBeenLastCalledWith(expectedAction);
  });

  it("opens the app's settings", async () => {
    await createDevice().openSystemSettings('app');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('ios', () => {
  it('vibrates three times, 800 ms apart, for an alarm', () => {
    createDevice().triggerHaptic('alarm');

    expect(Vibration.vibrate).toHaveBeenCalledWith([0, 800, 800]);
  });

  it("opens the app's settings for Bluetooth", async () => {
    await createDevice().openSystemSettings('bluetooth');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

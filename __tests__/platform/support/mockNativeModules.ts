import { NativeModules } from 'react-native';

// The libraries look these up while they load, so a test imports this module first.
Object.assign(NativeModules, {
  BlePlx: { createClient: jest.fn() },
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  RNAsyncStorage: {
    getKeys: jest.fn(async () => []),
    getValues: jest.fn(async () => []),
    removeValues: jest.fn(async () => {}),
  },
  RNCConfigModule: {
    getConfig: () => ({
      config: { BACKEND_URL: 'https://backend.invalid', SENTRY_DSN: '' },
    }),
  },
  RNCNetInfo: {
    addListener: jest.fn(),
    configure: jest.fn(),
    getCurrentState: async () => ({ type: 'cellular', isConnected: true }),
    removeListeners: jest.fn(),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(async () => false),
    resetGenericPasswordForOptions: jest.fn(async () => true),
    setGenericPasswordForOptions: jest.fn(async ({ service }) => ({ service })),
  },
  RNLocalize: {
    getLocales: jest.fn(() => [{ languageCode: 'en', languageTag: 'en-GB' }]),
  },
  RNSentry: { initNativeSdk: jest.fn() },
});

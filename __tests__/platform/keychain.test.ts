import './support/mockNativeModules';
import { NativeModules } from 'react-native';
import { createKeychain } from '../../src/platform/keychain';

const {
  getGenericPasswordForOptions,
  resetGenericPasswordForOptions,
  setGenericPasswordForOptions,
} = NativeModules.RNKeychainManager;

it('stores the key for this device only, without user authentication', async () => {
  await createKeychain().setPrivateKey('00ff');

  expect(setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'ed25519',
    '00ff',
  );
});

it('rejects when the keychain does not store the key', async () => {
  setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(createKeychain().setPrivateKey('00ff')).rejects.toThrow(
    'Keychain write failed',
  );
});

it.each([
  [{ username: 'ed25519', password: '00ff' }, '00ff'],
  [false, null],
])('reads native result %j as %j', async (nativeResult, expectedKey) => {
  getGenericPasswordForOptions.mockResolvedValueOnce(nativeResult);

  expect(await createKeychain().getPrivateKey()).toBe(expectedKey);
});

it('removes the key', async () => {
  await createKeychain().removePrivateKey();

  expect(resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: 'nl.wegbaken.app.signing-key',
  });
});

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../shared/types/services';

const SERVICE_NAME = 'nl.wegbaken.app.signing-key';
const ACCOUNT_NAME = 'ed25519';

export function createKeychain(): Keychain {
  return {
    async getPrivateKey() {
      const credentials = await getGenericPassword({ service: SERVICE_NAME });
      return credentials ? credentials.password : null;
    },

    async setPrivateKey(privateKeyHex) {
      const result = await setGenericPassword(ACCOUNT_NAME, privateKeyHex, {
        service: SERVICE_NAME,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`Keychain write failed for service ${SERVICE_NAME}`);
      }
    },

    async removePrivateKey() {
      await resetGenericPassword({ service: SERVICE_NAME });
    },
  };
}

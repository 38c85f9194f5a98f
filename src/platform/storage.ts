import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../shared/types/services';

export function createStorage(databaseName: string): KeyValueStorage {
  return createAsyncStorage(databaseName);
}

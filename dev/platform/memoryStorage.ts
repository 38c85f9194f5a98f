import type { KeyValueStorage } from '../../src/shared/types/services';

export interface MemoryStorage extends KeyValueStorage {
  items: Map<string, string>;
}

export function createMemoryStorage(): MemoryStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

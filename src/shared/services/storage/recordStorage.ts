import { z } from 'zod';
import type { KeyValueStorage } from '../../types/services';
import { createTaskQueue, type EnqueueTask } from '../../utils/taskQueue';

const SCHEMA_VERSION = 1;
const BACKUP_KEY_PREFIX = 'unreadable/';

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  data: z.unknown(),
});

/** Versioned JSON records. Operations on one key run in call order. */
export interface RecordStorage {
  /** Resolves with null for a missing record, and for an unreadable one, which it reports. */
  readRecord<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null>;
  /** Reads the readable records whose key starts with `keyPrefix`, in key order. */
  readRecords<Data>(
    keyPrefix: string,
    schema: z.ZodType<Data>,
  ): Promise<Data[]>;
  writeRecord(key: string, data: unknown): Promise<void>;
  removeRecord(key: string): Promise<void>;
  listKeys(keyPrefix: string): Promise<string[]>;
}

export function createRecordStorage(
  storage: KeyValueStorage,
  onUnreadableRecord: (key: string) => void,
): RecordStorage {
  const unreadableKeys = new Set<string>();
  const queuesByKey = new Map<string, EnqueueTask>();

  function enqueueOperation<Result>(
    key: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const enqueueTask = queuesByKey.get(key) ?? createTaskQueue();
    queuesByKey.set(key, enqueueTask);
    return enqueueTask(operation);
  }

  /** Copies an unreadable record to a backup key before its own key is reused. */
  async function backUpUnreadableRecord(key: string): Promise<void> {
    if (!unreadableKeys.has(key)) {
      return;
    }
    const text = await storage.getItem(key);
    if (text !== null) {
      await storage.setItem(`${BACKUP_KEY_PREFIX}${Date.now()}/${key}`, text);
    }
    unreadableKeys.delete(key);
  }

  function readRecord<Data>(
    key: string,
    schema: z.ZodType<Data>,
  ): Promise<Data | null> {
    return enqueueOperation(key, async () => {
      try {
        const text = await storage.getItem(key);
        return text === null
          ? null
          : schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
      } catch {
        // The caught error is not passed on, because it can quote the stored text.
        if (!unreadableKeys.has(key)) {
          unreadableKeys.add(key);
          onUnreadableRecord(key);
        }
        return null;
      }
    });
  }

  async function listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(keyPrefix)).sort();
  }

  return {
    readRecord,
    listKeys,

    async readRecords(keyPrefix, schema) {
      const keys = await listKeys(keyPrefix);
      const records = await Promise.all(
        keys.map(key => readRecord(key, schema)),
      );
      return records.filter(record => record !== null);
    },

    writeRecord(key, data) {
      return enqueueOperation(key, async () => {
        await backUpUnreadableRecord(key);
        await storage.setItem(
          key,
          JSON.stringify({ schemaVersion: SCHEMA_VERSION, data }),
        );
      });
    },

    removeRecord(key) {
      return enqueueOperation(key, async () => {
        await backUpUnreadableRecord(key);
        await storage.removeItem(key);
      });
    },
  };
}

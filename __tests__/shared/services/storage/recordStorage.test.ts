import { z } from 'zod';
import { createMemoryStorage } from '../../../../dev/platform/memoryStorage';
import { createRecordStorage } from '../../../../src/shared/services/storage/recordStorage';
import { resolveAfter } from '../../../support/promises';

function createRecords(items = {}) {
  const storage = createMemoryStorage();
  Object.entries(items).forEach(([key, text]) => storage.items.set(key, text));
  const onUnreadableRecord = jest.fn();
  return {
    storage,
    onUnreadableRecord,
    records: createRecordStorage(storage, onUnreadableRecord),
  };
}

it('stores a record with its schema version', async () => {
  const { records, storage } = createRecords();

  await records.writeRecord('language', 'nl');

  expect(storage.items.get('language')).toBe('{"schemaVersion":1,"data":"nl"}');
});

it.each([
  ['malformed JSON', '{"schemaV'],
  ['a newer schema version', '{"schemaVersion":2,"data":"nl"}'],
  ['data of another type', '{"schemaVersion":1,"data":7}'],
])('reports a record with %s', async (_, text) => {
  const { records, onUnreadableRecord } = createRecords({ language: text });

  await records.readRecord('language', z.string());

  expect(onUnreadableRecord).toHaveBeenCalledTimes(1);
});

it('reads the other records beside an unreadable one', async () => {
  const { records } = createRecords({
    'notes/1': 'corrupt',
    'notes/2': '{"schemaVersion":1,"data":"second"}',
  });

  expect(await records.readRecords('notes/', z.string())).toEqual(['second']);
});

it.each(['writeRecord', 'removeRecord'])(
  'keeps a copy of an unreadable record before %s',
  async methodName => {
    const { records, storage } = createRecords({ language: 'corrupt' });
    await records.readRecord('language', z.string());

    await records[methodName]('language', 'en');

    expect([...storage.items.values()]).toContain('corrupt');
  },
);

it('applies writes to one key in call order when the first is slow', async () => {
  const { records, storage } = createRecords();
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
    await resolveAfter(50);
    storage.items.set(key, text);
  });

  records.writeRecord('language', 'nl');
  records.writeRecord('language', 'en');
  await jest.advanceTimersByTimeAsync(50);

  expect(await records.readRecord('language', z.string())).toBe('en');
});

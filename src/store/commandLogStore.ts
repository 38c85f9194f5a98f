import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStorage } from '../shared/services/storage/recordStorage';
import {
  type Command,
  type CommandLogEntry,
  commandLogEntrySchema,
  type CommandOutcome,
} from '../shared/types/command';
import type { Controller } from '../shared/types/controller';
import type { FeedbackStore } from './feedbackStore';
import { observeStore } from './observeStore';
import { selectUserId, type SessionStore } from './sessionStore';

/** Per user. Older entries are deleted. */
export const MAX_LOG_ENTRY_COUNT = 500;

interface NewEntry extends Pick<CommandLogEntry, 'id' | 'recipient'> {
  controller: Controller;
  command: Command;
}

export interface CommandLogState {
  /** The signed-in user's entries, newest first. */
  entries: CommandLogEntry[];
  isLoaded: boolean;
  /** Replaces an earlier entry with the same id. */
  addEntry(entry: NewEntry): void;
  recordOutcome(entryId: string, outcome: CommandOutcome): Promise<void>;
}

export type CommandLogStore = StoreApi<CommandLogState>;

interface Dependencies {
  records: RecordStorage;
  session: SessionStore;
  feedback: FeedbackStore;
}

export function createCommandLogStore({
  records,
  session,
  feedback,
}: Dependencies): CommandLogStore {
  const { reportError, showWriteError } = feedback.getState();
  let loadOperation = Promise.resolve();

  /** Each entry has its own key, so that a write costs the same however long the log is. */
  function getKeyPrefix(): string {
    return `commandLog/${selectUserId(session.getState())}/`;
  }

  function writeEntry(entry: CommandLogEntry): void {
    records.writeRecord(getKeyPrefix() + entry.id, entry).catch(showWriteError);
  }

  function setEntries(entries: CommandLogEntry[]): void {
    store.setState({ entries: entries.slice(0, MAX_LOG_ENTRY_COUNT) });
    for (const { id } of entries.slice(MAX_LOG_ENTRY_COUNT)) {
      records.removeRecord(getKeyPrefix() + id).catch(showWriteError);
    }
  }

  function updateEntry(entryId: string, outcome: CommandOutcome): void {
    const { entries } = store.getState();
    const entry = entries.find(({ id }) => id === entryId);
    if (entry !== undefined) {
      const updatedEntry = {
        ...entry,
        result: outcome.result,
        message: outcome.result === 'refused' ? outcome.reasonCode : null,
      };
      setEntries(
        entries.map(candidate =>
          candidate === entry ? updatedEntry : candidate,
        ),
      );
      writeEntry(updatedEntry);
    }
  }

  async function loadEntries(): Promise<void> {
    const keyPrefix = getKeyPrefix();
    const storedEntries = await records.readRecords(
      keyPrefix,
      commandLogEntrySchema,
    );
    if (keyPrefix !== getKeyPrefix()) {
      return;
    }
    const newEntries = store.getState().entries;
    const earlierEntries = storedEntries.filter(
      ({ id }) => !newEntries.some(entry => entry.id === id),
    );
    // Ids are version 7 UUIDs, so key order is chronological.
    setEntries([...newEntries, ...earlierEntries.reverse()]);
    store.setState({ isLoaded: true });
    // The app ended before these commands did.
    for (const { id } of earlierEntries.filter(
      ({ result }) => result === 'pending',
    )) {
      updateEntry(id, { result: 'timeout' });
    }
  }

  const store = createStore<CommandLogState>((_set, get) => ({
    entries: [],
    isLoaded: false,

    addEntry({ id, recipient, controller, command }) {
      const entry: CommandLogEntry = {
        ...command,
        id,
        recipient,
        controllerId: controller.serialNumber,
        controllerName: controller.name,
        sentAt: new Date().toISOString(),
        result: 'pending',
        message: null,
      };
      setEntries([entry, ...get().entries.filter(other => other.id !== id)]);
      writeEntry(entry);
    },

    async recordOutcome(entryId, outcome) {
      await loadOperation;
      updateEntry(entryId, outcome);
    },
  }));

  observeStore(session, selectUserId).subscribe(userId => {
    store.setState({ entries: [], isLoaded: false });
    if (userId !== null) {
      loadOperation = loadEntries().catch(reportError);
    }
  });

  return store;
}

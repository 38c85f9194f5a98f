import { createFakeBackend } from '../../../dev/backend/fakeBackend';
import { createBackendClient } from '../../../src/shared/services/backend/createBackendClient';
import { startTestBackend } from './testBackend';

async function startFakeBackend() {
  const { adapter, getChanges } = createFakeBackend();
  return {
    client: createBackendClient({
      baseUrl: 'https://backend.invalid',
      adapter,
    }),
    getChanges,
    stop() {},
  };
}

/** The `describe.each` table of the contract suite. */
export const BACKEND_IMPLEMENTATIONS = [
  ['real', startTestBackend],
  ['fake', startFakeBackend],
];

export async function getControllerChanges(backend, controllerId) {
  const changes = await backend.getChanges();
  return changes.filter(change => change.controllerId === controllerId);
}

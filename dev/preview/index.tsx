import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createStorage } from '../../src/platform/storage';
import { createBackendClient } from '../../src/shared/services/backend/createBackendClient';
import { createStores } from '../../src/store/createStores';
import { createFakeServices } from '../createFakeServices';
import { AlertDialog } from './AlertDialog';
import { PreviewPanel } from './PreviewPanel';

function renderInto(elementId: string, node: ReactNode): void {
  const element = document.getElementById(elementId);
  if (element === null) {
    throw new Error(`index.html has no element with id "${elementId}"`);
  }
  createRoot(element).render(node);
}

const hasRealBackend = document.documentElement.dataset.backend === 'real';
const fakeServices = createFakeServices({
  storage: createStorage(
    hasRealBackend ? 'wegbaken-real-backend' : 'wegbaken-fake-backend',
  ),
  language: navigator.language.startsWith('nl') ? 'nl' : 'en',
});
const backendClient = hasRealBackend
  ? createBackendClient({ baseUrl: window.location.origin })
  : fakeServices.backendClient;

const stores = createStores({ ...fakeServices, backendClient });

// Browser tests and the screenshot script operate the fakes through this global.
Object.assign(window, { fakeServices });

renderInto('app', <App stores={stores} />);
renderInto('alert', <AlertDialog alerts={fakeServices.alerts} />);
renderInto(
  'panel',
  <PreviewPanel
    services={fakeServices}
    connection={stores.connection}
    hasRealBackend={hasRealBackend}
  />,
);

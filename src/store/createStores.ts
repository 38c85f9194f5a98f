import { createI18n } from '../i18n/createI18n';
import { createRecordStorage } from '../shared/services/storage/recordStorage';
import type { Services } from '../shared/types/services';
import { bindSessionToVehicle } from './bindSessionToVehicle';
import { type CatalogueStore, createCatalogueStore } from './catalogueStore';
import { type CommandLogStore, createCommandLogStore } from './commandLogStore';
import { type CommandStore, createCommandStore } from './commandStore';
import { type ConnectionStore, createConnectionStore } from './connectionStore';
import {
  type ControllerRecordStore,
  createControllerRecordStore,
} from './controllerRecordStore';
import { createCredentialsProvider } from './credentialsProvider';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { createDisplayStore, type DisplayStore } from './displayStore';
import { createDraftStore, type DraftStore } from './draftStore';
import { createFeedbackStore, type FeedbackStore } from './feedbackStore';
import { createIncidentStore, type IncidentStore } from './incidentStore';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { createMastStore, type MastStore } from './mastStore';
import { observeStore } from './observeStore';
import { createPlateStore, type PlateStore } from './plateStore';
import { createPresetRunStore, type PresetRunStore } from './presetRunStore';
import { createPresetStore, type PresetStore } from './presetStore';
import {
  createRecentContentStore,
  type RecentContentStore,
} from './recentContentStore';
import {
  createReportQueueStore,
  type ReportQueueStore,
} from './reportQueueStore';
import { createScanStore, type ScanStore } from './scanStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createStatusStore, type StatusStore } from './statusStore';

export interface Stores {
  catalogue: CatalogueStore;
  command: CommandStore;
  commandLog: CommandLogStore;
  connection: ConnectionStore;
  controllerRecord: ControllerRecordStore;
  device: DeviceStore;
  display: DisplayStore;
  draft: DraftStore;
  feedback: FeedbackStore;
  incident: IncidentStore;
  library: LibraryStore;
  mast: MastStore;
  plate: PlateStore;
  preset: PresetStore;
  presetRun: PresetRunStore;
  recentContent: RecentContentStore;
  reportQueue: ReportQueueStore;
  scan: ScanStore;
  session: SessionStore;
  settings: SettingsStore;
  status: StatusStore;
}

/** Creates every store in dependency order, and starts restoring the stored state. */
export function createStores(services: Services): Stores {
  const i18n = createI18n(services.device.preferredLanguage);
  const feedback = createFeedbackStore(services, i18n);
  const records = createRecordStorage(
    services.storage,
    feedback.getState().showUnreadableRecord,
  );
  const device = createDeviceStore(services);
  const settings = createSettingsStore({ i18n, records, feedback });
  const session = createSessionStore(services, { records, device, feedback });

  const userDataDependencies = { records, session, feedback };
  const credentialsProvider = createCredentialsProvider(
    services,
    userDataDependencies,
  );
  const commandLog = createCommandLogStore(userDataDependencies);
  const draft = createDraftStore(userDataDependencies);
  const library = createLibraryStore(userDataDependencies);
  const preset = createPresetStore(userDataDependencies);
  const recentContent = createRecentContentStore(userDataDependencies);
  const catalogue = createCatalogueStore({ records, feedback });

  const scan = createScanStore(services);
  const connection = createConnectionStore(services, {
    records,
    credentialsProvider,
    feedback,
  });
  const status = createStatusStore(services, { records, connection, feedback });
  const command = createCommandStore({
    connection,
    status,
    commandLog,
    feedback,
  });
  const display = createDisplayStore({
    connection,
    status,
    command,
    recentContent,
  });

  const controllerRecord = createControllerRecordStore(services, {
    session,
    connection,
    device,
  });
  const reportQueue = createReportQueueStore(services, {
    ...userDataDependencies,
    device,
    controllerRecord,
    commandLog,
  });
  const incident = createIncidentStore({
    session,
    connection,
    status,
    command,
    commandLog,
    reportQueue,
  });
  const plate = createPlateStore(services, {
    session,
    connection,
    command,
    commandLog,
    controllerRecord,
  });
  const presetRun = createPresetRunStore({
    connection,
    status,
    command,
    display,
    incident,
    reportQueue,
  });
  const mast = createMastStore({
    connection,
    status,
    command,
    presetRun,
    feedback,
  });

  bindSessionToVehicle({ session, connection, mast, presetRun });
  observeStore(connection, state => state.client).subscribe(client => {
    if (client !== null) {
      catalogue.getState().updateCatalogue(client);
    }
  });

  // The session comes last, because the first screen appears once it is restored.
  Promise.all([
    settings.getState().restoreLanguage(),
    connection.getState().restoreLastUsedController(),
    status.getState().restoreSnapshot(),
  ]).then(session.getState().restoreSession);

  return {
    catalogue,
    command,
    commandLog,
    connection,
    controllerRecord,
    device,
    display,
    draft,
    feedback,
    incident,
    library,
    mast,
    plate,
    preset,
    presetRun,
    recentContent,
    reportQueue,
    scan,
    session,
    settings,
    status,
  };
}

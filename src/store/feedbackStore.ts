import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalizedText } from '../shared/types/language';
import type { Alerts, Confirmation, Services } from '../shared/types/services';

/** A full disk fails every background write, and their toasts must not hide a command's. */
const WRITE_ERROR_INTERVAL_MS = 60_000;

export interface Toast {
  tone: 'success' | 'warning' | 'error';
  text: string;
}

export interface FeedbackState {
  /** The visible toast. */
  toast: Toast | null;
  /** Shows a toast with its haptic, and announces it to screen readers. */
  showToast(tone: Toast['tone'], getText: LocalizedText): void;
  dismissToast(): void;
  /** The success haptic and announcement, for a result that the screen already shows. */
  announceSuccess(getText: LocalizedText): void;
  /** The error haptic and announcement, for a failure that the screen already shows. */
  announceFailure(getText: LocalizedText): void;
  announceAlarm(getText: LocalizedText): void;
  /** The rejection handler for a storage write that no screen awaits. */
  showWriteError(error: unknown): void;
  showUnreadableRecord(): void;
  showAlert: Alerts['showAlert'];
  /** Shows a native alert with Cancel, and resolves with whether the user confirmed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** While a handler is set, each confirmation has a Stop button, because an alert blocks the screen's own. */
  setStopHandler(handler: (() => void) | null): void;
  reportError(error: unknown): void;
}

export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore(
  {
    alerts,
    device,
    errorReporter,
  }: Pick<Services, 'alerts' | 'device' | 'errorReporter'>,
  { t }: I18n,
): FeedbackStore {
  let lastWriteErrorAtMs = -Infinity;
  let stopHandler: (() => void) | null = null;

  return createStore<FeedbackState>((set, get) => ({
    toast: null,

    showToast(tone, getText) {
      set({ toast: { tone, text: getText(t) } });
      if (tone === 'success') {
        get().announceSuccess(getText);
      } else {
        get().announceFailure(getText);
      }
    },

    dismissToast: () => set({ toast: null }),

    announceSuccess(getText) {
      device.triggerHaptic('success');
      device.announceText(getText(t));
    },

    announceFailure(getText) {
      device.triggerHaptic('error');
      device.announceText(getText(t));
    },

    announceAlarm(getText) {
      device.triggerHaptic('alarm');
      device.announceText(getText(t));
    },

    showWriteError(error) {
      if (
        Math.abs(Date.now() - lastWriteErrorAtMs) >= WRITE_ERROR_INTERVAL_MS
      ) {
        lastWriteErrorAtMs = Date.now();
        errorReporter.reportError(error);
        get().showToast('error', () => t('storage.writeFailed'));
      }
    },

    showUnreadableRecord() {
      errorReporter.reportError(new Error('A stored record is unreadable'));
      get().showToast('warning', () => t('storage.unreadableRecord'));
    },

    showAlert: options => alerts.showAlert(options),

    async requestConfirmation({ title, message, confirmLabel, isDestructive }) {
      const onStop = stopHandler;
      const answer = await alerts.showAlert({
        title,
        message,
        buttons: [
          ...(onStop
            ? [{ value: 'stop' as const, label: t('commands.mast.stop') }]
            : []),
          { value: 'cancel', label: t('common.cancel'), style: 'cancel' },
          {
            value: 'confirm',
            label: confirmLabel,
            style: isDestructive ? 'destructive' : undefined,
          },
        ],
      });
      if (answer === 'stop') {
        onStop?.();
      }
      return answer === 'confirm';
    },

    setStopHandler(handler) {
      stopHandler = handler;
    },

    reportError: error => errorReporter.reportError(error),
  }));
}

import { BehaviorSubject } from 'rxjs';
import type { AlertOptions, Alerts } from '../../src/shared/types/services';

export interface OpenAlert extends AlertOptions<string> {
  pressButton(label: string): void;
  dismiss(): void;
}

export interface FakeAlerts extends Alerts {
  openAlert$: BehaviorSubject<OpenAlert | null>;
}

/** As on Android, a new alert dismisses the open one. */
export function createFakeAlerts(): FakeAlerts {
  const openAlert$ = new BehaviorSubject<OpenAlert | null>(null);

  function showAlert<Value extends string>(
    options: AlertOptions<Value>,
  ): Promise<Value | null> {
    openAlert$.value?.dismiss();
    return new Promise(resolve => {
      function closeAlert(value: Value | null): void {
        openAlert$.next(null);
        resolve(value);
      }

      function pressButton(label: string): void {
        const button = options.buttons.find(
          candidate => candidate.label === label,
        );
        if (!button) {
          throw new Error(
            `Alert "${options.title}" has no button with label "${label}"`,
          );
        }
        closeAlert(button.value);
      }

      openAlert$.next({
        ...options,
        pressButton,
        dismiss: () => closeAlert(null),
      });
    });
  }

  return { openAlert$, showAlert };
}

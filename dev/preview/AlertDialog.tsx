import type { ReactElement } from 'react';
import type { FakeAlerts } from '../platform/fakeAlerts';
import { useSubjectValue } from './useSubjectValue';

interface AlertDialogProps {
  alerts: FakeAlerts;
}

/** Draws the alert that a phone would show natively. */
export function AlertDialog({ alerts }: AlertDialogProps): ReactElement | null {
  const openAlert = useSubjectValue(alerts.openAlert$);
  if (openAlert === null) {
    return null;
  }
  return (
    <div className="alert-backdrop">
      <section
        className="alert"
        role="alertdialog"
        aria-label={openAlert.title}
      >
        <h2>{openAlert.title}</h2>
        <p>{openAlert.message}</p>
        <div>
          {openAlert.buttons.map(({ label, style }) => (
            <button
              key={label}
              className={style}
              onClick={() => openAlert.pressButton(label)}
            >
              {label}
            </button>
          ))}
        </div>
      </section>
    </div>
  );
}

import { combineLatest, filter } from 'rxjs';
import type { ConnectionStore } from './connectionStore';
import type { MastStore } from './mastStore';
import { observeStore } from './observeStore';
import type { PresetRunStore } from './presetRunStore';
import { selectUserId, type SessionStore } from './sessionStore';

interface Dependencies {
  session: SessionStore;
  connection: ConnectionStore;
  mast: MastStore;
  presetRun: PresetRunStore;
}

/** A session's end disconnects the vehicle. An expired session ends only once the mast has stopped. */
export function bindSessionToVehicle({
  session,
  connection,
  mast,
  presetRun,
}: Dependencies): void {
  observeStore(session, selectUserId).subscribe(() => {
    connection.getState().disconnect();
    presetRun.getState().dismissRun();
  });

  combineLatest({
    isExpired: observeStore(
      session,
      state => state.isExpired && state.session !== null,
    ),
    mayBeMoving: observeStore(mast, state => state.mayBeMoving),
  })
    .pipe(filter(({ isExpired, mayBeMoving }) => isExpired && !mayBeMoving))
    .subscribe(() => session.getState().clearSession());
}

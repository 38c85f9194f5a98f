import { combineLatest, filter } from 'rxjs';
import { isMastMoving } from '../shared/types/status';
import {
  type ConnectionStore,
  selectActiveController,
} from './connectionStore';
import { observeStore } from './observeStore';
import { selectUserId, type SessionStore } from './sessionStore';
import type { StatusStore } from './statusStore';

interface Dependencies {
  session: SessionStore;
  connection: ConnectionStore;
  status: StatusStore;
}

/** A session's end disconnects the vehicle. An expired session ends only once the mast is at rest. */
export function bindSessionToVehicle({
  session,
  connection,
  status,
}: Dependencies): void {
  observeStore(session, selectUserId).subscribe(() =>
    connection.getState().disconnect(),
  );

  combineLatest({
    isExpired: observeStore(
      session,
      state => state.isExpired && state.session !== null,
    ),
    hasVehicle: observeStore(
      connection,
      state => selectActiveController(state) !== null,
    ),
    isMoving: observeStore(
      status,
      ({ snapshot }) => snapshot !== null && isMastMoving(snapshot.mastState),
    ),
  })
    .pipe(
      filter(
        ({ isExpired, hasVehicle, isMoving }) =>
          isExpired && !(hasVehicle && isMoving),
      ),
    )
    .subscribe(() => session.getState().clearSession());
}

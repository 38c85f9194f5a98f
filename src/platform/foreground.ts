import { AppState } from 'react-native';
import { distinctUntilChanged, Observable } from 'rxjs';

/** iOS reports 'inactive' under a system alert or Control Centre, while the app still runs. */
export const isForeground$ = new Observable<boolean>(subscriber => {
  subscriber.next(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', appState =>
    subscriber.next(appState !== 'background'),
  );
  return () => subscription.remove();
}).pipe(distinctUntilChanged());

import { distinctUntilChanged, Observable } from 'rxjs';
import type { StoreApi } from 'zustand/vanilla';

/** Emits the selected value on subscription, then each change. */
export function observeStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Observable<Value> {
  return new Observable<Value>(subscriber => {
    const unsubscribe = store.subscribe(state =>
      subscriber.next(selectValue(state)),
    );
    subscriber.next(selectValue(store.getState()));
    return unsubscribe;
  }).pipe(distinctUntilChanged());
}

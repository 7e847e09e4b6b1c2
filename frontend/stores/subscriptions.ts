import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/services/system';

/** Calls `listener` when one of the values that `selectValues` returns has changed. */
export function watchStore<State>(
  store: StoreApi<State>,
  selectValues: (state: State) => unknown[],
  listener: () => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (!shallow(selectValues(state), selectValues(previousState))) listener();
  });
}

export function combineSubscriptions(subscriptions: readonly Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

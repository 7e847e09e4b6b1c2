import { createContext, use } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { Services } from '@/services/services';
import type { AppRuntime, Stores } from '@/stores/app-runtime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime)
    throw new Error('RuntimeContext has no provider; render the component inside AppRoot.');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

/** For reading a store inside an event handler, without subscribing to it. */
export function useStores(): Stores {
  return useRuntime().stores;
}

export function useAppStore<Name extends keyof Stores, Value>(
  storeName: Name,
  selector: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  return useStore(useStores()[storeName], selector);
}

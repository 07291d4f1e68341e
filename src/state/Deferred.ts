/** A part of the bundle that loads after the first screen. */

import { useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

export interface DeferredState<Value> {
  value?: Value;
  /** The last attempt failed, as it does in a browser that went offline before the part arrived. */
  failed: boolean;
}

export interface Deferred<Value> {
  store: StoreApi<DeferredState<Value>>;
  /** Loads once; after a failure, tries again. Never rejects. */
  load(): Promise<void>;
}

// Not React.lazy: Suspense holds its fallback for 300 ms, even when the code has already arrived.
export function defer<Value>(importer: () => Promise<Value>): Deferred<Value> {
  const store = createStore<DeferredState<Value>>(() => ({ failed: false }));
  let attempt: Promise<void> | null = null;
  return {
    store,
    load: () =>
      (attempt ??= importer().then(
        (value) => store.setState({ value, failed: false }),
        () => {
          attempt = null;
          store.setState({ failed: true });
        }
      )),
  };
}

export function useDeferred<Value>(deferred: Deferred<Value>): DeferredState<Value> {
  useEffect(() => void deferred.load(), [deferred]);
  return useStore(deferred.store);
}

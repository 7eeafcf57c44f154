import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '@/hooks/use-store';
import type { AppStore } from '@/store';

function createRelay(store: AppStore) {
  const listeners = new Set<() => void>();
  const notify = () => [...listeners].forEach((listener) => listener());
  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }
  return { notify, store: { ...store, subscribe } };
}

/** A hidden screen hears nothing from the store, so it does no work on each change. It catches up when shown. */
export function WhileInFront({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [relay] = useState(() => createRelay(store));

  useLayoutEffect(() => {
    if (!isFocused) return;
    relay.notify();
    return store.subscribe(relay.notify);
  }, [store, relay, isFocused]);

  return <Provider store={relay.store}>{children}</Provider>;
}

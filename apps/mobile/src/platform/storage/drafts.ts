import { useCallback, useState } from 'react';
import { create, type StateCreator } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { draftShelf } from './shelves';

const resets: (() => void)[] = [];

/** A zustand store that survives a restart and an expired session, and is emptied when its user signs out. */
export function createUserStore<State>(name: string, initializer: StateCreator<State, [['zustand/persist', unknown]]>) {
  const store = create<State>()(persist(initializer, { name, storage: createJSONStorage(() => draftShelf) }));
  resets.push(() => store.setState(store.getInitialState(), true));
  return store;
}

const useValues = createUserStore<Record<string, unknown>>('values', () => ({}));

/** Like `useState`, but kept for this user and shared by all who name the same key. */
export function useStored<Value>(key: string, initial: Value) {
  const [fallback] = useState(initial);
  const value = useValues((values) => values[key] as Value | undefined) ?? fallback;
  const setValue = useCallback(
    (next: Value | undefined | ((current: Value) => Value)) =>
      useValues.setState((values) => ({
        [key]: next instanceof Function ? next((values[key] as Value | undefined) ?? fallback) : next,
      })),
    [key, fallback],
  );
  return [value, setValue] as const;
}

export function wipeDrafts() {
  for (const reset of resets) reset();
  draftShelf.clear();
}

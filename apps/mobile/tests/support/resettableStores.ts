import type { StateCreator } from "zustand";

const { create } = jest.requireActual<typeof import("zustand")>("zustand");

const resetFunctions: (() => void)[] = [];

/** Replaces zustand's `create`, as its testing guide advises, so that no store escapes a reset. */
export function createResettableStore<TState>(createState: StateCreator<TState>) {
  const store = create(createState);
  resetFunctions.push(() =>
    store.setState(createState(store.setState, store.getState, store), true),
  );
  return store;
}

export function resetStores() {
  for (const resetStore of resetFunctions) resetStore();
}

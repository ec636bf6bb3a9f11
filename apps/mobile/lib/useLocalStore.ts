import { useState } from "react";
import { createStore, type StoreApi } from "zustand";

/**
 * Holds an answer in progress outside React state. A touch renders only the components that
 * subscribe, and the next touch reads the new value even if React has not rendered yet.
 */
export function useLocalStore<TState>(initialState: TState): StoreApi<TState> {
  return useState(() => createStore(() => initialState))[0];
}

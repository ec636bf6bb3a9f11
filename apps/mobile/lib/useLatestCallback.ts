import { useCallback, useLayoutEffect, useRef } from "react";

/**
 * Returns a stable function that calls the latest `callback`. A gesture needs this, because
 * `GestureDetector` replaces its handlers asynchronously and would otherwise call a stale closure.
 */
export function useLatestCallback<TArguments extends unknown[]>(
  callback: (...args: TArguments) => void,
): (...args: TArguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}

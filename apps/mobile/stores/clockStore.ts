import { advanceQuotaDate } from "@sixain/dealer-engine";
import isEqual from "lodash/isEqual";
import { create } from "zustand";
import { quotaStore } from "./progressStore";

const MINUTE_MS = 60_000;

/** The wall clock that screens use to display the quota and the entitlement. */
export const useClock = create(() => ({ now: new Date() }));

/** Returns the wall clock, and stores its local date when that is the highest seen. */
export function synchronizeClock(): Date {
  const now = new Date();
  useClock.setState({ now });
  const quota = advanceQuotaDate(quotaStore.getData(), now);
  if (!isEqual(quota, quotaStore.getData())) quotaStore.saveData(quota);
  return now;
}

/**
 * Synchronizes now and at each minute boundary, which includes midnight in every time zone.
 * Returns the function that stops the clock.
 */
export function startClock(): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;
  function handleTick(): void {
    synchronizeClock();
    timeoutId = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  handleTick();
  return () => clearTimeout(timeoutId);
}

import mapValues from "lodash/mapValues";
import { unavailableBilling } from "@/billing/unavailableBilling";
import { flushPromises } from "./FakeStorage";

// These modules hold no state, so every process shares them instead of evaluating them again.
for (const name of [
  "@sixain/dealer-engine",
  "@/billing/billing",
  "lodash/isEqual",
  "zod/v3",
  "zustand",
]) {
  const sharedModule = jest.requireActual(name);
  jest.doMock(name, () => sharedModule);
}

/** Local noon on the date of the fixture's quota. */
export const START_TIME = new Date(2026, 4, 10, 12);

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

/** Evaluates the stores again, so that no memory or timer of an earlier process remains. */
export function createProcess(storage, billing = unavailableBilling) {
  jest.clearAllTimers();
  jest.resetModules();
  jest.doMock("@react-native-async-storage/async-storage", () => storage);
  const modules = {
    ...require("@/stores/accessContext"),
    ...require("@/stores/clockStore"),
    ...require("@/stores/entitlementStore"),
    ...require("@/stores/launch"),
    ...require("@/stores/progressStore"),
    ...require("@/stores/recordStore"),
    ...require("@/stores/seriesStore"),
    ...require("@/stores/settingsStore"),
  };
  const storeByKey = {
    "sixain.levelProgress": modules.levelProgressStore,
    "sixain.series": modules.seriesHistoryStore,
    "sixain.attempts": modules.attemptsStore,
    "sixain.recentSignatures": modules.signaturesStore,
    "sixain.dailyQuota": modules.quotaStore,
    "sixain.entitlement": modules.entitlementStore,
    "sixain.settings": modules.settingsStore,
  };
  return { ...modules, storeByKey, storage, billing };
}

/** Calls the stores as `useAppLifecycle` does after the first render. */
export function startLifecycle(app) {
  app.startHistoryLoad();
  app.refreshEntitlement(app.billing);
  app.startClock();
}

/** Calls the stores as the root layout does, at launch and on the error boundary's retry. */
export async function mountRoot(app) {
  await app.loadLaunchRecords();
  startLifecycle(app);
  await flushPromises();
}

export async function launchApp(storage, billing) {
  const app = createProcess(storage, billing);
  await mountRoot(app);
  return app;
}

/** Kills `app`, which loses its suspended writes, and launches a new process. */
export async function relaunchApp(app) {
  await flushPromises();
  return launchApp(app.storage.copyContents(), app.billing);
}

export function getRecords(app) {
  return mapValues(app.storeByKey, (store) => store.getData());
}

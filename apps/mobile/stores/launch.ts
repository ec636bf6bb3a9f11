import { entitlementStore } from "./entitlementStore";
import { levelProgressStore, quotaStore } from "./progressStore";
import { settingsStore } from "./settingsStore";

/** Loads the small records that the first screen needs. Their size is independent of history. */
export async function loadLaunchRecords(): Promise<void> {
  const stores = [settingsStore, levelProgressStore, quotaStore, entitlementStore];
  await Promise.all(stores.map((store) => store.loadData()));
}

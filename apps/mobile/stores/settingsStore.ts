import { settingsRecord } from "@/storage/records";
import type { Settings } from "@/storage/schemas";
import { createRecordStore } from "./recordStore";

export const settingsStore = createRecordStore(settingsRecord);

export function updateSettings(changes: Partial<Settings>): void {
  settingsStore.saveData({ ...settingsStore.getData(), ...changes });
}

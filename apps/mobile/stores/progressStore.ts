import { removeCorruptCopies } from "@/storage/recordStorage";
import {
  attemptsRecord,
  levelProgressRecord,
  quotaRecord,
  seriesRecord,
  signaturesRecord,
} from "@/storage/records";
import { createRecordStore } from "./recordStore";

export const levelProgressStore = createRecordStore(levelProgressRecord);
export const quotaStore = createRecordStore(quotaRecord);
export const seriesHistoryStore = createRecordStore(seriesRecord);
export const attemptsStore = createRecordStore(attemptsRecord);
export const signaturesStore = createRecordStore(signaturesRecord);

let historyLoad: Promise<void> = Promise.resolve();

/** Starts loading the three large records, which Home does not need. */
export function startHistoryLoad(): void {
  historyLoad = loadHistory();
}

export function waitForHistory(): Promise<void> {
  return historyLoad;
}

async function loadHistory(): Promise<void> {
  await signaturesStore.loadData();
  await seriesHistoryStore.loadData();
  abandonRunningSeries();
  await attemptsStore.loadData();
}

export function abandonRunningSeries(): void {
  const rows = seriesHistoryStore.getData();
  if (!rows.some((row) => row.status === "running")) return;
  seriesHistoryStore.saveData(
    rows.map((row) => (row.status === "running" ? { ...row, status: "abandoned" } : row)),
  );
}

/**
 * Keeps the quota, the entitlement, the settings and a series in progress. Resolves to whether every
 * write succeeded.
 */
export async function resetProgress(): Promise<boolean> {
  await waitForHistory();
  const runningRows = seriesHistoryStore.getData().filter((row) => row.status === "running");
  const results = await Promise.all([
    levelProgressStore.saveData([]),
    seriesHistoryStore.saveData(runningRows),
    attemptsStore.saveData([]),
    signaturesStore.saveData([]),
    removeCorruptCopies([levelProgressRecord, seriesRecord, attemptsRecord, signaturesRecord]),
  ]);
  return results.every((isSaved) => isSaved);
}

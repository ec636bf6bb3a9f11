import { create } from "zustand";
import {
  type ReadFault,
  type RecordDefinition,
  readRecord,
  writeRecord,
} from "@/storage/recordStorage";

/** The last storage fault, until its notice is shown. */
export const useStorageFault = create<ReadFault | "writeFailed" | null>(() => null);

interface RecordStore<TData> {
  useData(): TData;
  getData(): TData;
  loadData(): Promise<void>;
  /** Updates memory synchronously, then resolves to whether the data reached storage. */
  saveData(data: TData): Promise<boolean>;
}

/** Creates the in-memory copy of one stored record. */
export function createRecordStore<TData>(record: RecordDefinition<TData>): RecordStore<TData> {
  const useRecord = create(() => ({
    data: record.emptyData,
    isWritable: false,
    hasFailedWrite: false,
  }));

  function getData(): TData {
    return useRecord.getState().data;
  }

  async function loadData(): Promise<void> {
    const dataBeforeRead = getData();
    const { data, fault, isWritable } = await readRecord(record);

    // A reload must not undo a save that failed or that was made during the read.
    const state = useRecord.getState();
    if (state.hasFailedWrite || (state.isWritable && state.data !== dataBeforeRead)) return;

    useRecord.setState({ data, isWritable });
    // The notice for a corrupt record must not replace one that reports unsaved results.
    const isLessSevere = fault === "corrupt" && useStorageFault.getState() !== null;
    if (fault && !isLessSevere) useStorageFault.setState(fault);
    // Replaces the corrupt text, now copied, so that the next launch does not report it again.
    if (fault === "corrupt") saveData(data);
  }

  async function saveData(data: TData): Promise<boolean> {
    useRecord.setState({ data });
    if (!useRecord.getState().isWritable) return false;

    const isSaved = await writeRecord(record, data);
    useRecord.setState({ hasFailedWrite: !isSaved });
    if (!isSaved) useStorageFault.setState("writeFailed");
    return isSaved;
  }

  return { useData: () => useRecord((state) => state.data), getData, loadData, saveData };
}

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
  const useRecord = create(() => ({ data: record.emptyData, isWritable: false }));

  return {
    useData: () => useRecord((state) => state.data),
    getData: () => useRecord.getState().data,

    async loadData() {
      const { data, fault, isWritable } = await readRecord(record);
      useRecord.setState({ data, isWritable });
      if (fault) useStorageFault.setState(fault);
    },

    async saveData(data) {
      useRecord.setState({ data });
      if (!useRecord.getState().isWritable) return false;

      const isSaved = await writeRecord(record, data);
      if (!isSaved) useStorageFault.setState("writeFailed");
      return isSaved;
    },
  };
}

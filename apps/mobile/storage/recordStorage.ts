import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod/v3";

const FORMAT_VERSION = 1;
const CORRUPT_KEY_SUFFIX = ".corrupt";

const envelopeSchema = z.object({ version: z.number().int().positive(), data: z.unknown() });

export interface RecordDefinition<TData> {
  key: string;
  schema: z.ZodType<TData, z.ZodTypeDef, unknown>;
  emptyData: TData;
}

export type ReadFault = "readFailed" | "newerVersion" | "corrupt";

interface ReadResult<TData> {
  data: TData;
  fault: ReadFault | null;
  /** `false` when a write would destroy stored text that a later launch might read. */
  isWritable: boolean;
}

let lastWrite: Promise<boolean> = Promise.resolve(true);

/** Waits for queued writes. Never rejects: after a fault, `data` is the record's empty value. */
export async function readRecord<TData>(
  record: RecordDefinition<TData>,
): Promise<ReadResult<TData>> {
  await lastWrite;
  try {
    const text = await AsyncStorage.getItem(record.key);
    if (text === null) return { data: record.emptyData, fault: null, isWritable: true };

    const result = parseRecord(record, text);
    if (result.fault === "corrupt")
      await AsyncStorage.setItem(record.key + CORRUPT_KEY_SUFFIX, text);
    return result;
  } catch {
    return { data: record.emptyData, fault: "readFailed", isWritable: false };
  }
}

function parseRecord<TData>(record: RecordDefinition<TData>, text: string): ReadResult<TData> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION)
      return { data: record.emptyData, fault: "newerVersion", isWritable: false };
    return { data: record.schema.parse(data), fault: null, isWritable: true };
  } catch {
    return { data: record.emptyData, fault: "corrupt", isWritable: true };
  }
}

/** Writes run one at a time, in call order. Resolves to whether this write succeeded. */
export function writeRecord<TData>(record: RecordDefinition<TData>, data: TData): Promise<boolean> {
  lastWrite = lastWrite.then(async () => {
    try {
      await AsyncStorage.setItem(record.key, JSON.stringify({ version: FORMAT_VERSION, data }));
      return true;
    } catch {
      return false;
    }
  });
  return lastWrite;
}

/** Resolves to whether the removal succeeded. */
export function removeCorruptCopies(records: readonly { key: string }[]): Promise<boolean> {
  return AsyncStorage.multiRemove(records.map(({ key }) => key + CORRUPT_KEY_SUFFIX)).then(
    () => true,
    () => false,
  );
}

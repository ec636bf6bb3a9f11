import type { Entitlement } from "@sixain/dealer-engine";
import { z } from "zod/v3";
import type { RecordDefinition } from "./recordStorage";
import {
  attemptSchema,
  dailyQuotaSchema,
  entitlementSchema,
  levelProgressSchema,
  recentSignatureSchema,
  type Settings,
  seriesSchema,
  settingsSchema,
} from "./schemas";

/** An invalid row is dropped, and the other rows are kept. */
function defineListRecord<TRow>(key: string, rowSchema: z.ZodType<TRow>): RecordDefinition<TRow[]> {
  const schema = z.array(z.unknown()).transform((rows) =>
    rows.flatMap((row) => {
      const result = rowSchema.safeParse(row);
      return result.success ? [result.data] : [];
    }),
  );
  return { key, schema, emptyData: [] };
}

export const levelProgressRecord = defineListRecord("sixain.levelProgress", levelProgressSchema);
export const seriesRecord = defineListRecord("sixain.series", seriesSchema);
export const attemptsRecord = defineListRecord("sixain.attempts", attemptSchema);
export const signaturesRecord = defineListRecord("sixain.recentSignatures", recentSignatureSchema);
export const quotaRecord = defineListRecord("sixain.dailyQuota", dailyQuotaSchema);

export const entitlementRecord: RecordDefinition<Entitlement | null> = {
  key: "sixain.entitlement",
  schema: entitlementSchema.nullable(),
  emptyData: null,
};

export const settingsRecord: RecordDefinition<Settings> = {
  key: "sixain.settings",
  schema: settingsSchema,
  emptyData: settingsSchema.parse({}),
};

import { gameIdSchema } from "@sixain/dealer-engine";
import { router } from "expo-router";
import { z } from "zod/v3";

/** The route's parameters. Those of an invalid deep link parse as a plain upgrade. */
export const paywallReasonSchema = z
  .union([
    z.object({ reason: z.literal("quota"), game: gameIdSchema }),
    z.object({ reason: z.enum(["level", "upgrade"]) }),
  ])
  .catch({ reason: "upgrade" });
export type PaywallReason = z.infer<typeof paywallReasonSchema>;

export function openPaywall(params: PaywallReason): void {
  router.navigate({ pathname: "/paywall", params });
}

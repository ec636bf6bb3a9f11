import { getLinkingURL, parse } from "expo-linking";
import { z } from "zod/v3";
import { FAKE_BILLING_MODES } from "./billing.fake";

const switchSchema = z.enum(["on", "off"]);

const launchOptionsSchema = z.object({
  seed: z.coerce.number().int().default(Date.now),
  billing: z.enum(FAKE_BILLING_MODES).default("succeed"),
  /** The number of sample series per game. */
  history: z.coerce.number().int().nonnegative().default(0),
  screenReader: switchSchema.default("off"),
  menu: switchSchema.default("on"),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

/** Throws an error that names the parameter when a value is invalid. */
export function readLaunchOptions(): LaunchOptions {
  const launchUrl = getLinkingURL();
  return launchOptionsSchema.parse(launchUrl ? parse(launchUrl).queryParams : {});
}

import { createFormatter } from "@/i18n/formatter";
import { i18n } from "@/i18n/i18n";
import type { Locale } from "@/i18n/useLocale";

export function createLocale(language: string): Locale {
  return { t: i18n.getFixedT(language), ...createFormatter(language) };
}

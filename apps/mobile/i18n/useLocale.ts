import type { TFunction } from "i18next";
import memoize from "lodash/memoize";
import { useTranslation } from "react-i18next";
import { createFormatter, type Formatter } from "./formatter";
import { i18n } from "./i18n";

export interface Locale extends Formatter {
  t: TFunction;
}

const getLocale = memoize(
  (language: string): Locale => ({ t: i18n.getFixedT(language), ...createFormatter(language) }),
);

/** Returns the translation and formatting functions. The object is stable for each language. */
export function useLocale(): Locale {
  const translation = useTranslation("translation", { i18n });
  return getLocale(translation.i18n.language);
}

import { useLocales } from "expo-localization";
import { useLayoutEffect } from "react";
import { i18n } from "@/i18n/i18n";
import { resolveLanguage } from "@/i18n/languages";
import { settingsStore } from "@/stores/settingsStore";

/** Applies the language setting, or the system's language, to i18next. */
export function useLanguageSetting(): void {
  const [systemLocale] = useLocales();
  const language = resolveLanguage(settingsStore.useData().language, systemLocale.languageCode);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
}

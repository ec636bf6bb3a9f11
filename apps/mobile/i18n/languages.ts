export const LANGUAGES = ["en", "fr", "it", "es", "de"] as const;
type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_SETTINGS = ["system", ...LANGUAGES] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

export const DEFAULT_LANGUAGE: Language = "en";

/** Not translated, so that a learner can find their own language from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  fr: "Français",
  it: "Italiano",
  es: "Español",
  de: "Deutsch",
};

export function resolveLanguage(
  setting: LanguageSetting,
  systemLanguageCode: string | null,
): Language {
  if (setting !== "system") return setting;
  return LANGUAGES.find((language) => language === systemLanguageCode) ?? DEFAULT_LANGUAGE;
}

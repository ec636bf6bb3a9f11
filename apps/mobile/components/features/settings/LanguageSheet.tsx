import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { ListPanel } from "@/components/ui/Panel";
import { LANGUAGE_NAMES, LANGUAGE_SETTINGS, type LanguageSetting } from "@/i18n/languages";
import { type Locale, useLocale } from "@/i18n/useLocale";
import { settingsStore, updateSettings } from "@/stores/settingsStore";

export function formatLanguageSetting(language: LanguageSetting, { t }: Locale): string {
  return language === "system" ? t("settings.systemLanguage") : LANGUAGE_NAMES[language];
}

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const locale = useLocale();
  const selectedLanguage = settingsStore.useData().language;

  function selectLanguage(language: LanguageSetting): void {
    updateSettings({ language });
    onClose();
  }

  return (
    <ModalSheet title={locale.t("settings.language")} onDismiss={onClose}>
      <View role="radiogroup">
        <ListPanel>
          {LANGUAGE_SETTINGS.map((language) => {
            const isSelected = language === selectedLanguage;
            return (
              <ListItem
                key={language}
                role="radio"
                aria-checked={isSelected}
                title={formatLanguageSetting(language, locale)}
                titleColor={isSelected ? "accent" : "text"}
                trailing={isSelected && <Icon name="checkmark" color="accent" />}
                onPress={() => selectLanguage(language)}
              />
            );
          })}
        </ListPanel>
      </View>
    </ModalSheet>
  );
}

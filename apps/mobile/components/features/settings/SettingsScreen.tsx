import Constants from "expo-constants";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { openSubscriptionSettings } from "@/components/features/paywall/openSubscriptionSettings";
import { Screen } from "@/components/layout/Screen";
import { ScreenContent } from "@/components/layout/ScreenContent";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import { ListPanel } from "@/components/ui/Panel";
import { Section } from "@/components/ui/Section";
import { Toggle } from "@/components/ui/Toggle";
import { useLocale } from "@/i18n/useLocale";
import { settingsStore, updateSettings } from "@/stores/settingsStore";
import { spacing } from "@/theme/theme";
import { formatLanguageSetting, LanguageSheet } from "./LanguageSheet";
import { ResetSheet } from "./ResetSheet";

const CHEVRON = <Icon name="chevron-forward" />;

export function SettingsScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { language } = settingsStore.useData();
  const [openSheet, setOpenSheet] = useState<"language" | "reset" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen>
      <ScreenHeader title={t("tabs.settings")} />
      <ScreenContent isAboveTabBar>
        <Section title={t("settings.general")}>
          <ListPanel>
            <ListItem
              title={t("settings.language")}
              value={formatLanguageSetting(language, locale)}
              leading={<Icon name="language-outline" />}
              trailing={CHEVRON}
              onPress={() => setOpenSheet("language")}
            />
            <ListItem
              title={t("settings.currency")}
              value={t("settings.euro")}
              leading={<Icon name="cash-outline" />}
            />
          </ListPanel>
        </Section>
        <Section title={t("settings.feedback")}>
          <ListPanel>
            <SwitchItem setting="sound" icon="volume-medium-outline" />
            <SwitchItem setting="haptics" icon="phone-portrait-outline" />
          </ListPanel>
        </Section>
        <Section title={t("common.unlimited")}>
          <ListPanel>
            <ListItem
              title={t("settings.manageSubscription")}
              leading={<Icon name="card-outline" />}
              trailing={<Icon name="open-outline" />}
              onPress={openSubscriptionSettings}
            />
          </ListPanel>
        </Section>
        <Section title={t("settings.about")}>
          <ListPanel>
            <ListItem
              title={t("legal.terms.title")}
              leading={<Icon name="document-text-outline" />}
              trailing={CHEVRON}
              onPress={() => router.navigate("/terms")}
            />
            <ListItem
              title={t("legal.privacy.title")}
              leading={<Icon name="shield-checkmark-outline" />}
              trailing={CHEVRON}
              onPress={() => router.navigate("/privacy")}
            />
          </ListPanel>
        </Section>
        <View style={styles.footer}>
          <ListPanel>
            <ListItem
              title={t("settings.reset")}
              titleColor="wrong"
              leading={<Icon name="trash-outline" color="wrong" />}
              onPress={() => setOpenSheet("reset")}
            />
          </ListPanel>
          <AppText size="caption" color="textMuted" isCentered>
            {t("settings.version", { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
      </ScreenContent>
      {openSheet === "language" && <LanguageSheet onClose={closeSheet} />}
      {openSheet === "reset" && <ResetSheet onClose={closeSheet} />}
    </Screen>
  );
}

function SwitchItem({
  setting,
  icon,
}: {
  setting: "sound" | "haptics";
  icon: IconName;
}): ReactNode {
  const { t } = useLocale();
  const isOn = settingsStore.useData()[setting];
  return (
    <ListItem
      role="switch"
      aria-checked={isOn}
      title={t(`settings.${setting}`)}
      leading={<Icon name={icon} />}
      trailing={<Toggle isOn={isOn} />}
      onPress={() => updateSettings({ [setting]: !isOn })}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, marginTop: spacing.sm },
});

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Screen } from "@/components/layout/Screen";
import { ScreenContent } from "@/components/layout/ScreenContent";
import { BackButton, ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { useLocale } from "@/i18n/useLocale";
import { spacing } from "@/theme/theme";

export function LegalScreen({ page }: { page: "terms" | "privacy" }): ReactNode {
  const { t } = useLocale();
  const sections: { title: string; body: string }[] = Object.values(
    t(`legal.${page}.sections`, { returnObjects: true }),
  );
  return (
    <Screen>
      <ScreenHeader title={t(`legal.${page}.title`)} leading={<BackButton />} />
      <ScreenContent>
        {sections.map(({ title, body }) => (
          <Panel key={title} style={styles.section}>
            <AppText role="heading" size="title" isBold>
              {title}
            </AppText>
            <AppText color="textMuted" style={styles.body}>
              {body}
            </AppText>
          </Panel>
        ))}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  body: { lineHeight: 22 },
});

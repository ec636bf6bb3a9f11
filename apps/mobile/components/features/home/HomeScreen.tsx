import { GAME_IDS } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ReferenceButton } from "@/components/features/reference/ReferenceButton";
import { Chip } from "@/components/features/table/Chip";
import { Screen } from "@/components/layout/Screen";
import { ScreenContent } from "@/components/layout/ScreenContent";
import { AppText } from "@/components/ui/AppText";
import { useLocale } from "@/i18n/useLocale";
import { spacing } from "@/theme/theme";
import { GameCard } from "./GameCard";
import { UnlimitedBanner } from "./UnlimitedBanner";

export function HomeScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <View style={styles.header}>
        <View aria-hidden>
          <Chip size={38} color="chipBrass" label="6" />
        </View>
        <AppText role="heading" size="largeHeading" isBold style={styles.title}>
          {t("common.appName")}
        </AppText>
        <ReferenceButton />
      </View>
      <ScreenContent isAboveTabBar>
        {GAME_IDS.map((game) => (
          <GameCard key={game} game={game} />
        ))}
        <UnlimitedBanner />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
});

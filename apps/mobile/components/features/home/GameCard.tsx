import {
  calculateGameStatistics,
  DAILY_SERIES_LIMIT,
  type GameId,
  getLevelAccess,
  LEVELS,
} from "@sixain/dealer-engine";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { openPaywall } from "@/components/features/paywall/paywallReason";
import { AppText, Overline } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { PressablePanel } from "@/components/ui/Panel";
import { NO_VALUE } from "@/i18n/formatter";
import { useLocale } from "@/i18n/useLocale";
import { useAccessContext } from "@/stores/accessContext";
import { type ColorName, colors, radii, spacing } from "@/theme/theme";
import { GameIcon } from "./GameIcon";

export function GameCard({ game }: { game: GameId }): ReactNode {
  const { t, formatPercent } = useLocale();
  const context = useAccessContext(game);
  const { levelReached, totals } = calculateGameStatistics(context.levelProgress, game);
  const isQuotaUsed = getLevelAccess(context, 1).status === "quotaUsed";

  function openGame(): void {
    if (isQuotaUsed) openPaywall({ reason: "quota", game });
    else router.navigate(`/levels/${game}`);
  }

  return (
    <PressablePanel onPress={openGame} style={styles.card}>
      <View style={styles.header}>
        <GameIcon game={game} />
        <View style={styles.titles}>
          <AppText size="heading" isBold>
            {t(`games.${game}.name`)}
          </AppText>
          <AppText color="textMuted">{t(`games.${game}.summary`)}</AppText>
        </View>
        {isQuotaUsed ? <Icon name="lock-closed" color="accent" /> : <Icon name="chevron-forward" />}
      </View>
      <View style={styles.levelBar}>
        {LEVELS.map((level) => (
          <View
            key={level}
            style={[
              styles.levelSegment,
              level <= levelReached && { backgroundColor: colors[game] },
            ]}
          />
        ))}
      </View>
      <View style={styles.figures}>
        <Figure label={t("home.current")} value={t("common.level", { level: levelReached })} />
        <Figure
          label={t("home.success")}
          value={totals ? formatPercent(totals.successRate) : NO_VALUE}
        />
        {context.isUnlimited ? (
          <Figure label={t("home.today")} value={t("home.noLimit")} />
        ) : (
          <Figure
            label={t("home.freeToday")}
            value={t("common.ratio", {
              value: context.remainingFreeSeries,
              total: DAILY_SERIES_LIMIT,
            })}
            color={isQuotaUsed ? "accent" : "text"}
          />
        )}
      </View>
    </PressablePanel>
  );
}

function Figure({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: ColorName;
}): ReactNode {
  return (
    <View style={styles.figure}>
      <Overline>{label}</Overline>
      <AppText size="title" color={color} isBold>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  levelBar: { flexDirection: "row", gap: spacing.xs },
  levelSegment: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  figure: { flexGrow: 1, minWidth: "28%", gap: 2 },
});

import {
  type AccessContext,
  findHighestUnlockedLevel,
  getLevelAccess,
  getLevelProgress,
  getTargetMs,
  isPassingAccuracy,
  type Level,
  type LevelAccess,
  type SeriesMode,
} from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { PressablePanel } from "@/components/ui/Panel";
import { Tag } from "@/components/ui/Tag";
import { useLocale } from "@/i18n/useLocale";
import { useIsLargeText } from "@/lib/useIsLargeText";
import { colors, spacing } from "@/theme/theme";
import { LevelMarker } from "./LevelMarker";

interface LevelCardProps {
  context: AccessContext;
  level: Level;
  mode: SeriesMode;
  onPress: () => void;
}

export function LevelCard({ context, level, mode, onPress }: LevelCardProps): ReactNode {
  const { t, formatInteger, formatWholeSeconds } = useLocale();
  const isLargeText = useIsLargeText();
  const { game, levelProgress } = context;
  const { attempts, bestScore, bestAccuracy } = getLevelProgress(levelProgress, game, level);
  const { status } = getLevelAccess(context, level);
  const isOpen = status === "allowed" || status === "quotaUsed";
  const isCurrent = isOpen && level === findHighestUnlockedLevel(levelProgress, game);
  const isPassed = isPassingAccuracy(bestAccuracy);

  const name = t(`levels.${game}.${level}.name`);
  const summary = t(`levels.${game}.${level}.summary`);
  const record =
    attempts > 0
      ? t("levelSelect.record", {
          score: formatInteger(bestScore),
          count: attempts,
          value: formatInteger(attempts),
        })
      : t("levelSelect.noAttempts");
  const timeLimit = mode === "timed" ? formatWholeSeconds(getTargetMs(level)) : t("drill.untimed");
  const labelParts = [
    t("common.level", { level }),
    name,
    summary,
    record,
    timeLimit,
    isPassed && t("levelSelect.passed"),
    t(`levelSelect.access.${status}`),
  ];
  const accessIndicator = (
    <View style={styles.indicator}>
      <AccessIndicator status={status} isCurrent={isCurrent} />
    </View>
  );

  return (
    <PressablePanel
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.card, !isOpen && styles.closedCard, isCurrent && styles.currentCard]}
    >
      <LevelMarker level={level} isPassed={isPassed} isCurrent={isCurrent} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText size="subtitle" isBold>
            {name}
          </AppText>
          {!isLargeText && accessIndicator}
        </View>
        <AppText size="caption" color="textMuted">
          {summary}
        </AppText>
        <View style={styles.line}>
          <AppText size="caption" color={attempts > 0 ? "text" : "textMuted"} style={styles.record}>
            {record}
          </AppText>
          {mode === "timed" ? (
            <AppText size="caption" color="textMuted">
              {timeLimit}
            </AppText>
          ) : (
            <Icon name="infinite" size={17} />
          )}
        </View>
        {isLargeText && accessIndicator}
      </View>
    </PressablePanel>
  );
}

function AccessIndicator({
  status,
  isCurrent,
}: {
  status: LevelAccess["status"];
  isCurrent: boolean;
}): ReactNode {
  const { t } = useLocale();
  switch (status) {
    case "allowed":
      return <Icon name="play" color={isCurrent ? "accent" : "textMuted"} />;
    case "locked":
      return <Icon name="lock-closed" />;
    case "quotaUsed":
      return <Icon name="lock-closed" color="accent" />;
    case "needsUnlimited":
      return <Tag tone="accent" icon="lock-closed" label={t("common.unlimited")} />;
  }
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  closedCard: { backgroundColor: colors.surfaceSunken },
  currentCard: { borderColor: colors.accent },
  texts: { flex: 1 },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  indicator: { alignItems: "flex-end" },
  record: { flex: 1 },
});

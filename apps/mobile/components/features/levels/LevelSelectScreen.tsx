import {
  DAILY_SERIES_LIMIT,
  type GameId,
  LEVELS,
  PASS_ACCURACY,
  SERIES_MODES,
  type SeriesMode,
} from "@sixain/dealer-engine";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSeriesLauncher } from "@/components/features/access/useSeriesLauncher";
import { ReferenceButton } from "@/components/features/reference/ReferenceButton";
import { Screen } from "@/components/layout/Screen";
import { ScreenContent } from "@/components/layout/ScreenContent";
import { BackButton, ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/ui/AppText";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Tag } from "@/components/ui/Tag";
import { useLocale } from "@/i18n/useLocale";
import { useAccessContext } from "@/stores/accessContext";
import { spacing } from "@/theme/theme";
import { LevelCard } from "./LevelCard";

export function LevelSelectScreen({ game }: { game: GameId }): ReactNode {
  const { t, formatPercent } = useLocale();
  const [mode, setMode] = useState<SeriesMode>("timed");
  const context = useAccessContext(game);
  const { launchSeries, skipAheadSheet } = useSeriesLauncher();
  const { isUnlimited, remainingFreeSeries } = context;

  return (
    <Screen>
      <ScreenHeader
        title={t(`games.${game}.name`)}
        leading={<BackButton />}
        trailing={<ReferenceButton game={game} />}
      />
      <ScreenContent>
        <SegmentedControl
          values={SERIES_MODES}
          selectedValue={mode}
          getLabel={(value) => t(`levelSelect.modes.${value}`)}
          onSelect={setMode}
        />
        <View style={styles.summary}>
          <AppText color="textMuted">
            {t(`levelSelect.modeSummaries.${mode}`, { percent: formatPercent(PASS_ACCURACY) })}
          </AppText>
          {!isUnlimited && (
            <Tag
              tone={remainingFreeSeries > 0 ? "neutral" : "accent"}
              label={t("levelSelect.freeToday", {
                value: remainingFreeSeries,
                total: DAILY_SERIES_LIMIT,
              })}
            />
          )}
        </View>
        {LEVELS.map((level) => (
          <LevelCard
            key={level}
            context={context}
            level={level}
            mode={mode}
            onPress={() => launchSeries({ type: "level", game, level, mode })}
          />
        ))}
      </ScreenContent>
      {skipAheadSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
    paddingVertical: 2,
  },
});

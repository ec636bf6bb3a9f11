import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSeriesLauncher } from "@/components/features/access/useSeriesLauncher";
import { MistakeReplayCard } from "@/components/features/coaching/MistakeReplayCard";
import { useMistakeCount } from "@/components/features/coaching/useMistakeCount";
import { playFeedback } from "@/components/features/drill/feedback";
import { formatSeriesTitle } from "@/components/features/drill/seriesTitle";
import { Screen } from "@/components/layout/Screen";
import { ScreenContent } from "@/components/layout/ScreenContent";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { StatTiles } from "@/components/ui/StatTiles";
import { Tag } from "@/components/ui/Tag";
import { useLocale } from "@/i18n/useLocale";
import { showNotice } from "@/lib/notices";
import type { CompletedSeries } from "@/stores/seriesStore";
import { spacing } from "@/theme/theme";
import { ResultActions } from "./ResultActions";
import { ResultBanner } from "./ResultBanner";
import { ReviewList } from "./ReviewList";
import { ScoreRing } from "./ScoreRing";

export function ResultScreen({ series }: { series: CompletedSeries }): ReactNode {
  const locale = useLocale();
  const { t, formatInteger, formatPercent, formatSeconds } = locale;
  const { request, seriesScore, progressUpdate } = series;
  const { accuracy, averageMs, score, correctCount, exerciseCount } = seriesScore;
  const { launchSeries, skipAheadSheet } = useSeriesLauncher("replace");
  const mistakeCount = useMistakeCount(request.game);
  const unlockedLevel = progressUpdate?.unlockedLevel;

  useEffect(() => playFeedback("complete"), []);

  useEffect(() => {
    if (unlockedLevel) showNotice("success", t("result.unlockNotice", { level: unlockedLevel }));
  }, [unlockedLevel, t]);

  return (
    <Screen>
      <ScreenHeader title={formatSeriesTitle(request, locale)} />
      <ScreenContent footer={<ResultActions series={series} onLaunch={launchSeries} />}>
        <View style={styles.score}>
          {progressUpdate ? (
            <ScoreRing accuracy={accuracy} value={formatInteger(score)} label={t("result.score")} />
          ) : (
            <ScoreRing
              accuracy={accuracy}
              value={`${formatInteger(correctCount)}/${formatInteger(exerciseCount)}`}
              label={t("result.correct")}
            />
          )}
          {progressUpdate?.isNewBest && (
            <Tag
              tone="accent"
              icon="trophy"
              label={
                progressUpdate.previousBestScore > 0
                  ? t("result.newBestBy", {
                      value: formatInteger(score - progressUpdate.previousBestScore),
                    })
                  : t("result.newBest")
              }
            />
          )}
        </View>
        <StatTiles
          tiles={[
            { label: t("common.accuracy"), value: formatPercent(accuracy) },
            { label: t("common.averageTime"), value: formatSeconds(averageMs) },
          ]}
        />
        <ResultBanner series={series} />
        <ReviewList attempts={series.attempts} />
        {(mistakeCount > 0 || request.type === "replay") && (
          <MistakeReplayCard
            mistakeCount={mistakeCount}
            onPress={() => launchSeries({ type: "replay", game: request.game })}
          />
        )}
      </ScreenContent>
      {skipAheadSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.xs },
});

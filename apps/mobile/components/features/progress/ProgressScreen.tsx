import { calculateGameStatistics, type GameId, HIGHEST_LEVEL } from "@sixain/dealer-engine";
import { type ReactNode, useState } from "react";
import { useSeriesLauncher } from "@/components/features/access/useSeriesLauncher";
import { MistakeReplayCard } from "@/components/features/coaching/MistakeReplayCard";
import { TopicList } from "@/components/features/coaching/TopicList";
import { useMistakeCount } from "@/components/features/coaching/useMistakeCount";
import { GameSegments } from "@/components/features/games/GameSegments";
import { ChipTrio } from "@/components/features/table/ChipTrio";
import { Screen } from "@/components/layout/Screen";
import { ScreenContent } from "@/components/layout/ScreenContent";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { StatTiles } from "@/components/ui/StatTiles";
import { useLocale } from "@/i18n/useLocale";
import { attemptsStore, levelProgressStore } from "@/stores/progressStore";
import { AccuracyChart } from "./AccuracyChart";
import { LevelTable } from "./LevelTable";

export function ProgressScreen(): ReactNode {
  const { t, formatInteger, formatPercent, formatSeconds } = useLocale();
  const [game, setGame] = useState<GameId>("roulette");
  const { launchSeries } = useSeriesLauncher();
  const { levelReached, totals } = calculateGameStatistics(levelProgressStore.useData(), game);
  const mistakeCount = useMistakeCount(game);
  // Practice adds attempts but no totals.
  const hasAttempts = attemptsStore.useData().some((attempt) => attempt.game === game);

  return (
    <Screen>
      <ScreenHeader title={t("tabs.progress")} />
      <ScreenContent isAboveTabBar>
        <GameSegments game={game} onSelect={setGame} />
        {totals ? (
          <>
            <StatTiles
              tiles={[
                { label: t("progress.successRate"), value: formatPercent(totals.successRate) },
                { label: t("common.averageTime"), value: formatSeconds(totals.averageMs) },
                { label: t("progress.bestScore"), value: formatInteger(totals.bestScore) },
                {
                  label: t("progress.levelReached"),
                  value: t("common.ratio", { value: levelReached, total: HIGHEST_LEVEL }),
                },
              ]}
            />
            <AccuracyChart game={game} />
            <LevelTable game={game} />
          </>
        ) : (
          <EmptyState
            illustration={<ChipTrio size={96} />}
            title={t("progress.emptyTitle")}
            message={t("progress.emptyMessage")}
          >
            <Button
              label={t("progress.startDrill")}
              onPress={() => launchSeries({ type: "level", game, level: 1, mode: "timed" })}
            />
          </EmptyState>
        )}
        {hasAttempts && (
          <>
            <MistakeReplayCard
              mistakeCount={mistakeCount}
              onPress={() => launchSeries({ type: "replay", game })}
            />
            <TopicList
              game={game}
              onTrain={(topic) => launchSeries({ type: "topic", game, topic })}
            />
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}

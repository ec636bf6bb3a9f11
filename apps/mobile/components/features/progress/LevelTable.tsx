import { type GameId, getLevelProgress, LEVELS } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { DataTable } from "@/components/ui/DataTable";
import { NO_VALUE } from "@/i18n/formatter";
import { useLocale } from "@/i18n/useLocale";
import { levelProgressStore } from "@/stores/progressStore";

const COLUMNS = ["level", "best", "accuracy", "attempts"] as const;

export function LevelTable({ game }: { game: GameId }): ReactNode {
  const { t, formatInteger, formatPercent } = useLocale();
  const levelProgress = levelProgressStore.useData();
  const rows = LEVELS.map((level) => {
    const { attempts, bestScore, bestAccuracy } = getLevelProgress(levelProgress, game, level);
    return [
      formatInteger(level),
      attempts > 0 ? formatInteger(bestScore) : NO_VALUE,
      attempts > 0 ? formatPercent(bestAccuracy) : NO_VALUE,
      formatInteger(attempts),
    ];
  });
  return (
    <DataTable
      headers={COLUMNS.map((column) => t(`progress.columns.${column}`))}
      rows={rows}
      headingFlex={0.7}
    />
  );
}

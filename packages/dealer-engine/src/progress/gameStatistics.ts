import sumBy from "lodash/sumBy";
import type { GameId, Level } from "../core/games";
import { findHighestUnlockedLevel, type LevelProgress } from "./levelProgress";

interface GameStatistics {
  levelReached: Level;
  /** `null` until a timed series is completed. */
  totals: { successRate: number; averageMs: number; bestScore: number } | null;
}

export function calculateGameStatistics(
  rows: readonly LevelProgress[],
  game: GameId,
): GameStatistics {
  const levelReached = findHighestUnlockedLevel(rows, game);
  const gameRows = rows.filter((row) => row.game === game);
  const exerciseCount = sumBy(gameRows, (row) => row.exerciseCount);
  if (exerciseCount === 0) return { levelReached, totals: null };

  return {
    levelReached,
    totals: {
      successRate: sumBy(gameRows, (row) => row.correctCount) / exerciseCount,
      averageMs: sumBy(gameRows, (row) => row.totalMs) / exerciseCount,
      bestScore: Math.max(...gameRows.map((row) => row.bestScore)),
    },
  };
}

import { type GameId, HIGHEST_LEVEL, isLevel, LEVELS, type Level } from "../core/games";
import type { SeriesScore } from "../series";

export const PASS_ACCURACY = 0.8;

/** Lifetime totals of the completed timed series at one level. */
export interface LevelProgress {
  game: GameId;
  level: Level;
  unlocked: boolean;
  hasSeenIntro: boolean;
  bestScore: number;
  bestAccuracy: number;
  /** The number of series. */
  attempts: number;
  exerciseCount: number;
  correctCount: number;
  /** The sum of each exercise's time per question. */
  totalMs: number;
}

export function getLevelProgress(
  rows: readonly LevelProgress[],
  game: GameId,
  level: Level,
): LevelProgress {
  return (
    rows.find((row) => row.game === game && row.level === level) ?? {
      game,
      level,
      unlocked: level === 1,
      hasSeenIntro: false,
      bestScore: 0,
      bestAccuracy: 0,
      attempts: 0,
      exerciseCount: 0,
      correctCount: 0,
      totalMs: 0,
    }
  );
}

export function updateLevelProgress(
  rows: readonly LevelProgress[],
  game: GameId,
  level: Level,
  changes: Partial<LevelProgress>,
): LevelProgress[] {
  const previous = getLevelProgress(rows, game, level);
  return [...rows.filter((row) => row !== previous), { ...previous, ...changes }];
}

export function isPassingAccuracy(accuracy: number): boolean {
  return accuracy >= PASS_ACCURACY;
}

export function getNextLevel(level: Level): Level | null {
  const nextLevel = level + 1;
  return isLevel(nextLevel) ? nextLevel : null;
}

export function findHighestUnlockedLevel(
  rows: readonly LevelProgress[],
  game: GameId,
  maximumLevel: Level = HIGHEST_LEVEL,
): Level {
  const unlockedLevels = LEVELS.filter(
    (level) => level <= maximumLevel && getLevelProgress(rows, game, level).unlocked,
  );
  return unlockedLevels.at(-1) ?? 1;
}

export interface ProgressUpdate {
  rows: LevelProgress[];
  /** The next level, when this series is the one that unlocked it. */
  unlockedLevel: Level | null;
  isNewBest: boolean;
  previousBestScore: number;
}

export function applyTimedSeries(
  rows: readonly LevelProgress[],
  game: GameId,
  level: Level,
  seriesScore: SeriesScore,
): ProgressUpdate {
  const previous = getLevelProgress(rows, game, level);
  const isPassed = isPassingAccuracy(seriesScore.accuracy);
  const updatedRows = updateLevelProgress(rows, game, level, {
    unlocked: previous.unlocked || isPassed,
    bestScore: Math.max(previous.bestScore, seriesScore.score),
    bestAccuracy: Math.max(previous.bestAccuracy, seriesScore.accuracy),
    attempts: previous.attempts + 1,
    exerciseCount: previous.exerciseCount + seriesScore.exerciseCount,
    correctCount: previous.correctCount + seriesScore.correctCount,
    totalMs: previous.totalMs + seriesScore.averageMs * seriesScore.exerciseCount,
  });

  const nextLevel = getNextLevel(level);
  const unlocksNextLevel =
    isPassed && nextLevel !== null && !getLevelProgress(rows, game, nextLevel).unlocked;
  return {
    rows: unlocksNextLevel
      ? updateLevelProgress(updatedRows, game, nextLevel, { unlocked: true })
      : updatedRows,
    unlockedLevel: unlocksNextLevel ? nextLevel : null,
    isNewBest: seriesScore.score > previous.bestScore,
    previousBestScore: previous.bestScore,
  };
}

import {
  applyTimedSeries,
  createAttemptRow,
  type Exercise,
  type GameId,
  gradeAnswer,
  LEVELS,
  type LevelProgress,
} from "@sixain/dealer-engine";
import { type RecordDefinition, readRecord, writeRecord } from "@/storage/recordStorage";
import { attemptsRecord, levelProgressRecord, quotaRecord } from "@/storage/records";
import { START_DATE } from "./device";

const PASSING_SCORE = {
  correctCount: 9,
  exerciseCount: 10,
  accuracy: 0.9,
  averageMs: 4000,
  score: 1200,
};

export async function readStoredData<TData>(record: RecordDefinition<TData>) {
  return (await readRecord(record)).data;
}

export function storeUsedQuota(game: GameId, used: number) {
  return writeRecord(quotaRecord, [{ date: START_DATE, game, used }]);
}

/** Stores one series of 90% and 1,200 points at each level from 1 to `highestLevel`. */
export function storePassedLevels(game: GameId, highestLevel: number) {
  let rows: LevelProgress[] = [];
  for (const level of LEVELS.slice(0, highestLevel)) {
    rows = applyTimedSeries(rows, game, level, PASSING_SCORE).rows;
  }
  return writeRecord(levelProgressRecord, rows);
}

/** Stores one timed-out attempt per exercise. */
export function storeMistakes(game: GameId, exercises: Exercise[]) {
  const rows = exercises.map((exercise, index) =>
    createAttemptRow(
      `attempt-${index}`,
      { id: "series-0", game },
      { gradeResult: gradeAnswer(exercise, null), elapsedMs: 5000 },
    ),
  );
  return writeRecord(attemptsRecord, rows);
}

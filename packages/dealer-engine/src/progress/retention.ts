import type { GameId } from "../core/games";
import { RECENT_SIGNATURE_LIMIT } from "../series";
import type { AttemptRow, RecentSignature, SeriesRow } from "./history";

// Each limit applies per game. Rows are ordered oldest first.
const STORED_SERIES_LIMIT = 200;
const STORED_ATTEMPT_LIMIT = 300;
/** In characters. Keeps the attempts under 1 MB when all are seven-box tables or completes. */
const STORED_ATTEMPT_TEXT_LIMIT = 200_000;
const CHART_SERIES_LIMIT = 30;

export function listChartSeries(rows: readonly SeriesRow[], game: GameId): SeriesRow[] {
  return rows
    .filter((row) => row.game === game && row.mode === "timed" && row.status === "completed")
    .slice(-CHART_SERIES_LIMIT);
}

/** Practice and abandoned series never evict a series that the chart shows. */
export function appendSeries(rows: readonly SeriesRow[], series: SeriesRow): SeriesRow[] {
  return evictOldestRows(
    [...rows, series],
    series.game,
    STORED_SERIES_LIMIT,
    listChartSeries(rows, series.game),
  );
}

export function appendAttempts(
  rows: readonly AttemptRow[],
  game: GameId,
  attempts: readonly AttemptRow[],
): AttemptRow[] {
  const allRows = [...rows, ...attempts];
  const gameRows = allRows.filter((row) => row.game === game);
  return evictOldestRows(allRows, game, countRetainedAttempts(gameRows));
}

function countRetainedAttempts(gameRows: readonly AttemptRow[]): number {
  let rowCount = 0;
  let textLength = 0;
  for (const row of gameRows.slice(-STORED_ATTEMPT_LIMIT).reverse()) {
    textLength +=
      row.promptJson.length +
      row.expectedJson.length +
      row.answerJson.length +
      row.signature.length;
    if (textLength > STORED_ATTEMPT_TEXT_LIMIT) break;
    rowCount++;
  }
  return rowCount;
}

export function appendSignatures(
  rows: readonly RecentSignature[],
  game: GameId,
  signatures: readonly string[],
  now: Date,
): RecentSignature[] {
  const usedAt = now.toISOString();
  const addedRows = signatures.map((signature) => ({ game, signature, usedAt }));
  return evictOldestRows([...rows, ...addedRows], game, RECENT_SIGNATURE_LIMIT);
}

function evictOldestRows<TRow extends { game: GameId }>(
  rows: readonly TRow[],
  game: GameId,
  rowLimit: number,
  protectedRows: readonly TRow[] = [],
): TRow[] {
  const gameRows = rows.filter((row) => row.game === game);
  const excessCount = Math.max(0, gameRows.length - rowLimit);
  const evictedRows = new Set(
    gameRows.filter((row) => !protectedRows.includes(row)).slice(0, excessCount),
  );
  return rows.filter((row) => !evictedRows.has(row));
}

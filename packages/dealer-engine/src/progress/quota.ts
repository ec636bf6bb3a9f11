import { GAME_IDS, type GameId } from "../core/games";

export const DAILY_SERIES_LIMIT = 3;

export interface DailyQuota {
  /** The highest local date seen, as YYYY-MM-DD. */
  date: string;
  game: GameId;
  used: number;
}

function formatLocalDate(now: Date): string {
  const parts = [now.getFullYear(), now.getMonth() + 1, now.getDate()];
  return parts.map((part) => String(part).padStart(2, "0")).join("-");
}

/** A date at or before the stored one keeps the counter, so moving the clock back resets nothing. */
function getCurrentQuota(rows: readonly DailyQuota[], game: GameId, now: Date): DailyQuota {
  const date = formatLocalDate(now);
  return rows.find((row) => row.game === game && row.date >= date) ?? { date, game, used: 0 };
}

export function advanceQuotaDate(rows: readonly DailyQuota[], now: Date): DailyQuota[] {
  return GAME_IDS.map((game) => getCurrentQuota(rows, game, now));
}

export function countRemainingFreeSeries(
  rows: readonly DailyQuota[],
  game: GameId,
  now: Date,
): number {
  return Math.max(0, DAILY_SERIES_LIMIT - getCurrentQuota(rows, game, now).used);
}

export function consumeFreeSeries(
  rows: readonly DailyQuota[],
  game: GameId,
  now: Date,
): DailyQuota[] {
  return advanceQuotaDate(rows, now).map((row) =>
    row.game === game ? { ...row, used: row.used + 1 } : row,
  );
}

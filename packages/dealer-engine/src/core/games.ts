import { z } from "zod/v3";

export const GAME_IDS = ["roulette", "blackjack", "poker"] as const;
export type GameId = (typeof GAME_IDS)[number];
export const gameIdSchema = z.enum(GAME_IDS);

export const LEVELS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Level = (typeof LEVELS)[number];
export const HIGHEST_LEVEL: Level = 7;
export const levelSchema = z.custom<Level>(isLevel);

export function isLevel(value: unknown): value is Level {
  return LEVELS.some((level) => level === value);
}

import { BLACKJACK_SYLLABUS } from "../blackjack";
import type { Syllabus } from "../core/exerciseKind";
import { type GameId, LEVELS, type Level } from "../core/games";
import { POKER_SYLLABUS } from "../poker";
import { ROULETTE_SYLLABUS } from "../roulette";
import type { Exercise, Topic } from "./exercise";

export const SERIES_LENGTH = 10;

export const SYLLABUS_BY_GAME: Record<GameId, Syllabus<Exercise>> = {
  roulette: ROULETTE_SYLLABUS,
  blackjack: BLACKJACK_SYLLABUS,
  poker: POKER_SYLLABUS,
};

/** Returns the levels of `game` that generate `topic`, in ascending order. */
export function listTopicLevels(game: GameId, topic: Topic): Level[] {
  return LEVELS.filter((level) =>
    SYLLABUS_BY_GAME[game][level].some((row) => row.topics.includes(topic)),
  );
}

const knownTopics: ReadonlySet<unknown> = new Set(
  Object.values(SYLLABUS_BY_GAME)
    .flatMap((syllabus) => Object.values(syllabus).flat())
    .flatMap((row) => row.topics),
);

export function isTopic(value: unknown): value is Topic {
  return knownTopics.has(value);
}

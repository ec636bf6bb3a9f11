import { type GameId, HIGHEST_LEVEL, type Level } from "../core/games";
import { findHighestUnlockedLevel, type LevelProgress } from "./levelProgress";

const HIGHEST_FREE_LEVEL = 2;

export interface AccessContext {
  game: GameId;
  levelProgress: readonly LevelProgress[];
  isUnlimited: boolean;
  remainingFreeSeries: number;
}

export type LevelAccess =
  | { status: "allowed" }
  | { status: "needsUnlimited" }
  | { status: "quotaUsed" }
  | { status: "locked"; suggestedLevel: Level; canSkipToLevel: boolean };

/** Decides whether a series may start. Every way into a series calls this function. */
export function getLevelAccess(
  context: AccessContext,
  level: Level,
  isSkipConfirmed = false,
): LevelAccess {
  const { game, levelProgress, isUnlimited, remainingFreeSeries } = context;
  if (!isUnlimited && level > HIGHEST_FREE_LEVEL) return { status: "needsUnlimited" };

  const suggestedLevel = findHighestUnlockedLevel(levelProgress, game, level);
  const isUnlocked = suggestedLevel === level;
  const isSkipping = isUnlimited && isSkipConfirmed;
  if (!isUnlocked && !isSkipping)
    return { status: "locked", suggestedLevel, canSkipToLevel: isUnlimited };

  if (!isUnlimited && remainingFreeSeries === 0) return { status: "quotaUsed" };
  return { status: "allowed" };
}

/** A replay or a topic series draws on levels 1 to this one. */
export function findHighestPlayableLevel({
  game,
  levelProgress,
  isUnlimited,
}: AccessContext): Level {
  return isUnlimited
    ? HIGHEST_LEVEL
    : findHighestUnlockedLevel(levelProgress, game, HIGHEST_FREE_LEVEL);
}

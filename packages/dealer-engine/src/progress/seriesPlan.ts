import max from "lodash/max";
import type { GameId, Level } from "../core/games";
import { type Exercise, type ExerciseRequest, listTopicLevels, type Topic } from "../series";
import {
  type AccessContext,
  findHighestPlayableLevel,
  getLevelAccess,
  type LevelAccess,
} from "./access";
import type { AttemptRow, SeriesContent, SeriesMode } from "./history";
import { listReplayExercises } from "./mistakeReplay";

export type SeriesRequest =
  | { type: "level"; game: GameId; level: Level; mode: SeriesMode; isSkipConfirmed?: boolean }
  | { type: "replay"; game: GameId }
  | { type: "topic"; game: GameId; topic: Topic };

export type ExerciseGenerator = (request: ExerciseRequest) => Exercise[];

interface SeriesPlan extends SeriesContent {
  status: "allowed";
}

export type SeriesRefusal = Exclude<LevelAccess, { status: "allowed" }> | { status: "noMistakes" };

interface PlanContext extends AccessContext {
  attempts: readonly AttemptRow[];
  recentSignatures: readonly string[];
  generateExercises: ExerciseGenerator;
}

/** Returns the exercises for `request`, or the reason that the series may not start. */
export function planSeries(
  request: SeriesRequest,
  context: PlanContext,
): SeriesPlan | SeriesRefusal {
  const { game, attempts, recentSignatures, generateExercises } = context;
  switch (request.type) {
    case "level": {
      const { level, mode, isSkipConfirmed } = request;
      const access = getLevelAccess(context, level, isSkipConfirmed);
      if (access.status !== "allowed") return access;
      return {
        status: "allowed",
        game,
        level,
        mode,
        exercises: generateExercises({ game, level, recentSignatures }),
      };
    }
    case "topic": {
      const { topic } = request;
      const level = selectTopicLevel(topic, context);
      return planPractice(context, generateExercises({ game, level, topic, recentSignatures }));
    }
    case "replay": {
      const exercises = listReplayExercises(attempts, context);
      return exercises.length > 0 ? planPractice(context, exercises) : { status: "noMistakes" };
    }
  }
}

/** The series takes the highest level among `exercises`, and needs no skip confirmation. */
function planPractice(context: AccessContext, exercises: Exercise[]): SeriesPlan | SeriesRefusal {
  const level = max(exercises.map((exercise) => exercise.level)) ?? 1;
  const access = getLevelAccess(context, level, true);
  if (access.status !== "allowed") return access;
  return { status: "allowed", game: context.game, level, mode: "practice", exercises };
}

/** Returns the highest playable level with an attempt on `topic`, or else the topic's first level. */
function selectTopicLevel(topic: Topic, context: PlanContext): Level {
  const highestLevel = findHighestPlayableLevel(context);
  const attemptedLevels = context.attempts
    .filter((attempt) => attempt.topic === topic && attempt.level <= highestLevel)
    .map((attempt) => attempt.level);
  const [firstLevel] = listTopicLevels(context.game, topic);
  return max([firstLevel, ...attemptedLevels]) ?? firstLevel;
}

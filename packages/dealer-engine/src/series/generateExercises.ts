import { GAME_IDS, type GameId, HIGHEST_LEVEL, isLevel, LEVELS, type Level } from "../core/games";
import { type RandomSource, sampleItem } from "../core/randomSource";
import type { Exercise, Topic } from "./exercise";
import { SERIES_LENGTH, SYLLABUS_BY_GAME } from "./syllabus";
import { generateVariedExercises } from "./variety";

export interface ExerciseRequest {
  game: GameId;
  level: Level;
  /** Restricts the series to one topic, drawn from levels 1 to `level`. */
  topic?: Topic;
  /** Oldest first. */
  recentSignatures: readonly string[];
}

type GenerationOptions = ExerciseRequest & { randomSource: RandomSource };

export function generateExercises(options: GenerationOptions): Exercise[] {
  const { game, level, topic, recentSignatures, randomSource } = options;
  if (!GAME_IDS.includes(game)) {
    throw new RangeError(`game must be one of ${GAME_IDS.join(", ")}, received ${game}`);
  }
  if (!isLevel(level)) {
    throw new RangeError(`level must be an integer from 1 to ${HIGHEST_LEVEL}, received ${level}`);
  }
  const generators = topic ? listTopicGenerators(topic, options) : listLevelGenerators(options);
  return randomSource.shuffle(generateVariedExercises(generators, recentSignatures));
}

function listLevelGenerators({ game, level, randomSource }: GenerationOptions): (() => Exercise)[] {
  return SYLLABUS_BY_GAME[game][level].flatMap((row) => {
    const generateCandidate = (): Exercise =>
      row.generateExercise({ topic: sampleItem(row.topics, randomSource), level, randomSource });
    return Array.from({ length: row.exerciseCount }, () => generateCandidate);
  });
}

function listTopicGenerators(
  topic: Topic,
  { game, level: maximumLevel, randomSource }: GenerationOptions,
): (() => Exercise)[] {
  const topicRows = LEVELS.filter((level) => level <= maximumLevel)
    .flatMap((level) => SYLLABUS_BY_GAME[game][level].map((row) => ({ level, row })))
    .filter(({ row }) => row.topics.includes(topic));
  if (topicRows.length === 0) {
    throw new RangeError(
      `topic must occur in ${game} levels 1 to ${maximumLevel}, received ${topic}`,
    );
  }
  const generateCandidate = (): Exercise => {
    const { level, row } = sampleItem(topicRows, randomSource);
    return row.generateExercise({ topic, level, randomSource });
  };
  return Array.from({ length: SERIES_LENGTH }, () => generateCandidate);
}

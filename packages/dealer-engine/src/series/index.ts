export {
  type Answer,
  type Exercise,
  exerciseSchema,
  type GradeResult,
  type HintMethod,
  narrowByKind,
  type Topic,
} from "./exercise";
export { type ExerciseRequest, generateExercises } from "./generateExercises";
export { gradeAnswer } from "./gradeAnswer";
export { calculateMsPerQuestion, type GradedAttempt, type SeriesScore, scoreSeries } from "./score";
export { isTopic, listTopicLevels, SERIES_LENGTH } from "./syllabus";
export { countQuestions, getTargetMs, getTimeLimitMs } from "./timing";
export { RECENT_SIGNATURE_LIMIT } from "./variety";

export {
  BET_KINDS,
  BET_POSITIONS,
  type BetKind,
  type BetPosition,
  listBetPositions,
} from "./betPositions";
export {
  type Bet,
  calculatePayoutChips,
  createPayoutLine,
  listPayoutLines,
  ODDS_BY_BET_KIND,
} from "./bets";
export { COMMON_PICTURE_NUMBER, listCommonPictures } from "./commonPictures";
export {
  createCompleteBets,
  createFullCompleteBets,
  listCompleteGroups,
} from "./completes";
export {
  gradeRouletteConversion,
  type RouletteConversionExercise,
  type RouletteConversionGradeResult,
} from "./conversionExercise";
export {
  type RouletteAnswer,
  type RouletteExercise,
  type RouletteGradeResult,
  rouletteExerciseSchemas,
} from "./exercise";
export type { RouletteHintMethod } from "./hintMethods";
export {
  findNearestPlacement,
  getNumberCell,
  getPositionPoint,
  type LayoutPoint,
  type Placement,
  ROW_COUNT,
} from "./layoutGeometry";
export { ROULETTE_LEVEL_EXAMPLES } from "./levelExamples";
export { COLUMN_COUNT, getNumberColor, type NumberColor, ROULETTE_NUMBERS } from "./numbers";
export {
  gradeRoulettePayout,
  type RoulettePayoutExercise,
  type RoulettePayoutGradeResult,
} from "./payoutExercise";
export type { RoulettePayoutMistake } from "./payoutMistakes";
export {
  gradeRoulettePlacement,
  isNumberPrinted,
  type LabelMode,
  type RoulettePlacementExercise,
  type RoulettePlacementGradeResult,
} from "./placementExercise";
export { ROULETTE_SYLLABUS } from "./syllabus";

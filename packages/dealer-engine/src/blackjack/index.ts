export type { Box } from "./box";
export type { BlackjackHintMethod } from "./calculationHints";
export { type DealerAction, shouldDealerDraw } from "./dealerAction";
export {
  type BlackjackDealerHandExercise,
  type BlackjackDealerHandGradeResult,
  gradeBlackjackDealerHand,
  INITIAL_CARD_COUNT,
  isDealerHandAnswerComplete,
} from "./dealerHandExercise";
export {
  type BlackjackAnswer,
  type BlackjackExercise,
  type BlackjackGradeResult,
  blackjackExerciseSchemas,
} from "./exercise";
export { type BoxAnswer, getExpectedBoxAnswer } from "./gradeBox";
export { calculateHandTotal, type HandTotal, MAXIMUM_TOTAL } from "./hand";
export { BLACKJACK_LEVEL_EXAMPLES } from "./levelExamples";
export {
  type BlackjackPayoutExercise,
  type BlackjackPayoutGradeResult,
  gradeBlackjackPayout,
} from "./payoutExercise";
export {
  type BoxExplanation,
  calculateBlackjackPayoutCents,
  explainBox,
  settleBox,
} from "./settlement";
export { BLACKJACK_SYLLABUS } from "./syllabus";
export {
  type BlackjackTableExercise,
  type BlackjackTableGradeResult,
  gradeBlackjackTable,
} from "./tableExercise";

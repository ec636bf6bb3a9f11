export { type BestHand, findBestHand } from "./bestHand";
export {
  HAND_RANK_EXAMPLES,
  POKER_LEVEL_EXAMPLES,
  TIE_BREAK_EXAMPLE_IDS,
  TIE_BREAK_EXAMPLES,
  type TieBreakExampleId,
} from "./examples";
export {
  type PokerAnswer,
  type PokerExercise,
  type PokerTopic,
  pokerExerciseSchemas,
} from "./exercise";
export { gradePokerShowdown, type PokerGradeResult } from "./gradeShowdown";
export { HAND_RANKS, type HandRank } from "./handRank";
export type { PokerMistake } from "./mistakes";
export type { SeatHand } from "./seatHand";
export {
  explainShowdown,
  findWinnerIndexes,
  type ShowdownDeal,
  type ShowdownDecider,
  type ShowdownExplanation,
  type SplitReason,
} from "./showdown";
export { POKER_SYLLABUS } from "./syllabus";
export type { WinDecider } from "./winDecider";

export { findBestHand } from "./bestHand";
export {
  HAND_RANK_EXAMPLES,
  POKER_LEVEL_EXAMPLES,
  TIE_BREAK_EXAMPLE_IDS,
  TIE_BREAK_EXAMPLES,
} from "./examples";
export {
  type PokerAnswer,
  type PokerExercise,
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
} from "./showdown";
export { POKER_SYLLABUS } from "./syllabus";
export type { WinDecider } from "./winDecider";

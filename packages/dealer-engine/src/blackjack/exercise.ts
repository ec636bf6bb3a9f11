import {
  type BlackjackDealerHandAnswer,
  type BlackjackDealerHandExercise,
  type BlackjackDealerHandGradeResult,
  blackjackDealerHandSchema,
} from "./dealerHandExercise";
import {
  type BlackjackPayoutAnswer,
  type BlackjackPayoutExercise,
  type BlackjackPayoutGradeResult,
  blackjackPayoutSchema,
} from "./payoutExercise";
import {
  type BlackjackTableAnswer,
  type BlackjackTableExercise,
  type BlackjackTableGradeResult,
  blackjackTableSchema,
} from "./tableExercise";

export const blackjackExerciseSchemas = [
  blackjackTableSchema,
  blackjackPayoutSchema,
  blackjackDealerHandSchema,
] as const;

export type BlackjackExercise =
  BlackjackTableExercise | BlackjackPayoutExercise | BlackjackDealerHandExercise;

export type BlackjackAnswer =
  BlackjackTableAnswer | BlackjackPayoutAnswer | BlackjackDealerHandAnswer;

export type BlackjackGradeResult =
  BlackjackTableGradeResult | BlackjackPayoutGradeResult | BlackjackDealerHandGradeResult;

import { gradeBlackjackDealerHand, gradeBlackjackPayout, gradeBlackjackTable } from "../blackjack";
import { gradePokerShowdown } from "../poker";
import { gradeRouletteConversion, gradeRoulettePayout, gradeRoulettePlacement } from "../roulette";
import { type Answer, type Exercise, type GradeResult, narrowByKind } from "./exercise";

/** `answer` is `null` after a timeout, which grades as wrong. */
export function gradeAnswer(exercise: Exercise, answer: Answer | null): GradeResult {
  switch (exercise.kind) {
    case "roulettePayout":
      return gradeRoulettePayout(exercise, narrowByKind(answer, exercise.kind));
    case "rouletteConversion":
      return gradeRouletteConversion(exercise, narrowByKind(answer, exercise.kind));
    case "roulettePlacement":
      return gradeRoulettePlacement(exercise, narrowByKind(answer, exercise.kind));
    case "blackjackTable":
      return gradeBlackjackTable(exercise, narrowByKind(answer, exercise.kind));
    case "blackjackPayout":
      return gradeBlackjackPayout(exercise, narrowByKind(answer, exercise.kind));
    case "blackjackDealerHand":
      return gradeBlackjackDealerHand(exercise, narrowByKind(answer, exercise.kind));
    case "pokerShowdown":
      return gradePokerShowdown(exercise, narrowByKind(answer, exercise.kind));
  }
}

import xor from "lodash/xor";
import type { BaseGradeResult } from "../core/exerciseKind";
import type { PokerAnswer, PokerExercise } from "./exercise";
import { detectShowdownMistakeType, type PokerMistake } from "./mistakes";
import { explainShowdown, type ShowdownExplanation } from "./showdown";

export interface PokerGradeResult extends BaseGradeResult<PokerExercise, PokerAnswer> {
  explanation: ShowdownExplanation;
  mistake: PokerMistake | null;
}

/** An answer is correct when it has exactly the winning seats and the winning hand's rank. */
export function gradePokerShowdown(
  exercise: PokerExercise,
  answer: PokerAnswer | null,
): PokerGradeResult {
  const explanation = explainShowdown(exercise.board, exercise.hands);
  const { winnerIndexes, winningRank } = explanation;
  return {
    kind: exercise.kind,
    exercise,
    answer,
    expectedAnswer: { kind: exercise.kind, selectedSeatIndexes: winnerIndexes, rank: winningRank },
    isCorrect:
      answer?.rank === winningRank && xor(answer.selectedSeatIndexes, winnerIndexes).length === 0,
    explanation,
    mistake: answer && detectShowdownMistakeType(explanation, answer),
  };
}

import uniqBy from "lodash/uniqBy";
import {
  type CalculationHint,
  createCents,
  createCount,
  createOperation,
} from "../core/calculationHint";
import type { GradedBox } from "./gradeBox";

const MAXIMUM_HINT_COUNT = 3;

export type BlackjackHintMethod = "stakePlusHalf" | "stakePlusStake";
export type BlackjackHint = CalculationHint<BlackjackHintMethod>;

export function createStakePlusHalfHint(stakeCents: number): BlackjackHint {
  const stake = createCents(stakeCents);
  const tripledStake = createOperation(stake, "multiply", createCount(3));
  return {
    method: "stakePlusHalf",
    original: createOperation(tripledStake, "divide", createCount(2)),
    simplified: createOperation(stake, "add", createCents(stakeCents / 2)),
  };
}

function createStakePlusStakeHint(stakeCents: number): BlackjackHint {
  const stake = createCents(stakeCents);
  return {
    method: "stakePlusStake",
    original: createOperation(stake, "multiply", createCount(2)),
    simplified: createOperation(stake, "add", stake),
  };
}

/** Returns the distinct hints for paid blackjacks and won doubles, wrong boxes first. */
export function listTableHints(gradedBoxes: readonly GradedBox[]): BlackjackHint[] {
  const boxes = gradedBoxes
    .filter(({ box, outcome }) => outcome === "blackjack" || (outcome === "win" && box.isDoubled))
    .sort((left, right) => Number(left.isCorrect) - Number(right.isCorrect))
    .map(({ box }) => box);
  return uniqBy(boxes, ({ stakeCents, isDoubled }) => `${stakeCents}:${isDoubled}`)
    .slice(0, MAXIMUM_HINT_COUNT)
    .map(({ stakeCents, isDoubled }) =>
      isDoubled ? createStakePlusStakeHint(stakeCents) : createStakePlusHalfHint(stakeCents),
    );
}

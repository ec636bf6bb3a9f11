import type { Level } from "../core/games";
import { isSamePosition } from "./betPositions";
import { type Bet, multiplyBets } from "./bets";
import { createCompleteBets } from "./completes";
import { createPayoutExercise, type RoulettePayoutExercise } from "./payoutExercise";

const PICTURE_BETS: Bet[] = [
  { kind: "straightUp", numbers: [17], chipCount: 1 },
  { kind: "split", numbers: [14, 17], chipCount: 1 },
  { kind: "corner", numbers: [14, 15, 17, 18], chipCount: 1 },
];

/** For each level, one exercise of the type that the level introduces. */
export const ROULETTE_LEVEL_EXAMPLES: Record<Level, RoulettePayoutExercise> = {
  1: createPayoutExercise(1, "splits", {
    winningNumber: 17,
    bets: [{ kind: "split", numbers: [17, 18], chipCount: 3 }],
  }),
  2: createPayoutExercise(2, "stacks", {
    winningNumber: 17,
    bets: [
      { kind: "street", numbers: [16, 17, 18], chipCount: 2 },
      { kind: "corner", numbers: [17, 18, 20, 21], chipCount: 3 },
    ],
  }),
  3: createPayoutExercise(3, "pictures", { winningNumber: 17, bets: PICTURE_BETS }),
  4: createPayoutExercise(4, "stacks", {
    winningNumber: 17,
    bets: [
      { kind: "straightUp", numbers: [17], chipCount: 4 },
      { kind: "split", numbers: [17, 18], chipCount: 7 },
    ],
  }),
  5: createPayoutExercise(5, "zeroBets", {
    winningNumber: 0,
    bets: [
      { kind: "split", numbers: [0, 3], chipCount: 1 },
      { kind: "street", numbers: [0, 1, 2], chipCount: 1 },
      { kind: "corner", numbers: [0, 1, 2, 3], chipCount: 1 },
    ],
  }),
  6: createPayoutExercise(6, "pictureMultiples", {
    winningNumber: 17,
    bets: multiplyBets(PICTURE_BETS, 3),
  }),
  7: createPayoutExercise(7, "completes", {
    winningNumber: 17,
    bets: createCompleteBets(17).filter(
      (bet) => !isSamePosition(bet, { kind: "corner", numbers: [17, 18, 20, 21] }),
    ),
  }),
};

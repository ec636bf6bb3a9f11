import type { MixRow } from "../core/exerciseKind";
import type { RandomSource } from "../core/randomSource";
import { BET_KINDS, type BetKind } from "./betPositions";
import type { WinningBets } from "./bets";
import { generateStacks, type StackOptions } from "./generateStacks";
import {
  createPayoutExercise,
  type PayoutTopic,
  type RoulettePayoutExercise,
} from "./payoutExercise";

const TOPIC_BY_BET_KIND: Record<BetKind, PayoutTopic> = {
  straightUp: "straightUps",
  split: "splits",
  street: "streetsCornersSixLines",
  corner: "streetsCornersSixLines",
  sixLine: "streetsCornersSixLines",
};

export function createPayoutRow(
  exerciseCount: number,
  topic: PayoutTopic,
  generateBets: (randomSource: RandomSource) => WinningBets,
): MixRow<RoulettePayoutExercise> {
  return {
    exerciseCount,
    topics: [topic],
    generateExercise: ({ level, randomSource }) =>
      createPayoutExercise(level, topic, generateBets(randomSource)),
  };
}

export function createSingleStackRow(
  exerciseCount: number,
  options: Omit<StackOptions, "stackCount">,
): MixRow<RoulettePayoutExercise> {
  return {
    exerciseCount,
    topics: options.betKinds.map((betKind) => TOPIC_BY_BET_KIND[betKind]),
    generateExercise: ({ topic, level, randomSource }) => {
      const betKinds = options.betKinds.filter((betKind) => TOPIC_BY_BET_KIND[betKind] === topic);
      const winningBets = generateStacks({ ...options, betKinds, stackCount: 1 }, randomSource);
      return createPayoutExercise(level, topic, winningBets);
    },
  };
}

export function createMultiStackRow(
  exerciseCount: number,
  options: Omit<StackOptions, "betKinds">,
): MixRow<RoulettePayoutExercise> {
  return createPayoutRow(exerciseCount, "stacks", (randomSource) =>
    generateStacks({ ...options, betKinds: BET_KINDS }, randomSource),
  );
}

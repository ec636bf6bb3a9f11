import type { Syllabus } from "../core/exerciseKind";
import { type RandomSource, sampleItem } from "../core/randomSource";
import { BET_KINDS, BET_POSITIONS, NON_ZERO_POSITIONS, ZERO_POSITIONS } from "./betPositions";
import { calculatePayoutChips } from "./bets";
import { listCommonPictures } from "./commonPictures";
import { listCompleteGroups } from "./completes";
import { type ChipCountSampler, createConversionRow } from "./conversionExercise";
import type { RouletteExercise } from "./exercise";
import {
  generateAdjustedComplete,
  generateComplete,
  generateFullComplete,
} from "./generateCompletes";
import { generatePicture, generatePictureMultiple, generateZeroPicture } from "./generatePictures";
import { NUMBERS_AWAY_FROM_ZERO, ROULETTE_NUMBERS } from "./numbers";
import { createMultiStackRow, createPayoutRow, createSingleStackRow } from "./payoutRows";
import { createPlacementRow } from "./placementExercise";

const STRAIGHT_UP_POSITIONS = BET_POSITIONS.filter((position) => position.kind === "straightUp");
const NON_ZERO_POSITION_GROUPS = BET_KINDS.map((betKind) =>
  NON_ZERO_POSITIONS.filter((position) => position.kind === betKind),
);
const ALL_POSITION_GROUPS = [...NON_ZERO_POSITION_GROUPS, ZERO_POSITIONS];

export const ROULETTE_SYLLABUS: Syllabus<RouletteExercise> = {
  1: [
    createSingleStackRow(6, {
      betKinds: ["straightUp", "split"],
      maximumChipCount: 12,
      winningNumbers: ROULETTE_NUMBERS,
    }),
    createConversionRow(2, {
      sampleChipCount: createRangeSampler(2, 20),
      chipValuesCents: [200, 500, 1000],
    }),
    createPlacementRow(2, { positionGroups: [STRAIGHT_UP_POSITIONS], labelMode: "all" }),
  ],
  2: [
    createSingleStackRow(3, {
      betKinds: BET_KINDS,
      maximumChipCount: 20,
      winningNumbers: NUMBERS_AWAY_FROM_ZERO,
    }),
    createMultiStackRow(2, {
      stackCount: 2,
      maximumChipCount: 5,
      winningNumbers: NUMBERS_AWAY_FROM_ZERO,
    }),
    createConversionRow(2, {
      sampleChipCount: createRangeSampler(2, 40),
      chipValuesCents: [50, 200, 250, 500],
    }),
    createPlacementRow(3, { positionGroups: NON_ZERO_POSITION_GROUPS, labelMode: "all" }),
  ],
  3: [
    createPayoutRow(6, "pictures", (randomSource) =>
      generatePicture(randomSource.random(2, 5), randomSource),
    ),
    createConversionRow(2, {
      sampleChipCount: createRangeSampler(11, 100),
      chipValuesCents: [50, 200, 500, 1000],
    }),
    createPlacementRow(2, { positionGroups: NON_ZERO_POSITION_GROUPS, labelMode: "landmarks" }),
  ],
  4: [
    createMultiStackRow(3, {
      stackCount: 2,
      maximumChipCount: 10,
      winningNumbers: NUMBERS_AWAY_FROM_ZERO,
    }),
    createPayoutRow(3, "pictures", (randomSource) =>
      generatePicture(randomSource.random(6, 9), randomSource),
    ),
    createConversionRow(2, {
      sampleChipCount: createRangeSampler(11, 100),
      chipValuesCents: [250, 2500],
    }),
    createPlacementRow(2, { positionGroups: ALL_POSITION_GROUPS, labelMode: "landmarks" }),
  ],
  5: [
    createMultiStackRow(3, {
      stackCount: 3,
      maximumChipCount: 5,
      winningNumbers: ROULETTE_NUMBERS,
    }),
    createPayoutRow(3, "zeroBets", generateZeroPicture),
    createConversionRow(2, {
      sampleChipCount: createRangeSampler(11, 200),
      chipValuesCents: [50, 250, 2500],
    }),
    createPlacementRow(2, { positionGroups: ALL_POSITION_GROUPS, labelMode: "none" }),
  ],
  6: [
    createPayoutRow(3, "pictureMultiples", (randomSource) =>
      generatePictureMultiple(randomSource.random(2, 5), randomSource),
    ),
    createPayoutRow(3, "completes", (randomSource) =>
      generateComplete(sampleItem([1, 2, 3, 5, 10], randomSource), randomSource),
    ),
    createConversionRow(2, {
      sampleChipCount: sampleCommonPicturePayout,
      chipValuesCents: [50, 200, 250, 500, 1000, 2500],
    }),
    createPlacementRow(2, { positionGroups: ALL_POSITION_GROUPS, labelMode: "none" }),
  ],
  7: [
    createPayoutRow(4, "completes", generateAdjustedComplete),
    createPayoutRow(2, "completes", (randomSource) =>
      generateFullComplete(sampleItem([1, 2, 10], randomSource), randomSource),
    ),
    createConversionRow(2, {
      sampleChipCount: sampleCompletePayout,
      chipValuesCents: [250, 500, 2500],
    }),
    createPlacementRow(2, { positionGroups: ALL_POSITION_GROUPS, labelMode: "none" }),
  ],
};

function createRangeSampler(minimum: number, maximum: number): ChipCountSampler {
  return (randomSource) => randomSource.random(minimum, maximum);
}

function sampleCommonPicturePayout(randomSource: RandomSource): number {
  return calculatePayoutChips(sampleItem(listCommonPictures(), randomSource));
}

function sampleCompletePayout(randomSource: RandomSource): number {
  return sampleItem(listCompleteGroups(), randomSource).complete.payoutChips;
}

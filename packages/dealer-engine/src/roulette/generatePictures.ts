import groupBy from "lodash/groupBy";
import memoize from "lodash/memoize";
import { type RandomSource, sampleItem } from "../core/randomSource";
import { listBetPositions } from "./betPositions";
import { createBet, multiplyBets, type WinningBets } from "./bets";
import {
  COMMON_PICTURE_PATTERNS,
  createPatternBets,
  listChipOffsets,
  type PicturePattern,
} from "./commonPictures";
import { NUMBERS_AROUND_ZERO, NUMBERS_AWAY_FROM_ZERO } from "./numbers";

/** The numbers that have four splits and four corners. */
const INTERIOR_NUMBERS = [5, 8, 11, 14, 17, 20, 23, 26, 29, 32];
/** Uniform sampling of positions rarely forms a common picture. */
const COMMON_PICTURE_PERCENTAGE = 35;
const PATTERNS_BY_CHIP_COUNT: Partial<Record<number, PicturePattern[]>> = groupBy(
  COMMON_PICTURE_PATTERNS,
  (pattern) => listChipOffsets(pattern).length,
);

/** Returns `chipCount` single chips on a number away from zero. They never form a complete. */
export function generatePicture(chipCount: number, randomSource: RandomSource): WinningBets {
  const patterns = PATTERNS_BY_CHIP_COUNT[chipCount];
  return patterns && randomSource.random(1, 100) <= COMMON_PICTURE_PERCENTAGE
    ? generateCommonPicture(sampleItem(patterns, randomSource), randomSource)
    : generateArbitraryPicture(chipCount, randomSource);
}

/** Returns 2 to 6 single chips on 0, 1, 2 or 3, at least one of them on the zero line. */
export function generateZeroPicture(randomSource: RandomSource): WinningBets {
  const winningNumber = sampleItem(NUMBERS_AROUND_ZERO, randomSource);
  const positions = listBetPositions(winningNumber);
  const zeroLinePosition = sampleItem(
    positions.filter(({ kind, numbers }) => kind !== "straightUp" && numbers.includes(0)),
    randomSource,
  );
  const otherPositions = randomSource.sampleSize(
    positions.filter((position) => position !== zeroLinePosition),
    randomSource.random(1, 5),
  );
  const bets = [zeroLinePosition, ...otherPositions].map((position) => createBet(position, 1));
  return { winningNumber, bets };
}

/** Returns a picture of 2 to 5 positions with `multiplier` chips on each. */
export function generatePictureMultiple(
  multiplier: number,
  randomSource: RandomSource,
): WinningBets {
  const { winningNumber, bets } = generatePicture(randomSource.random(2, 5), randomSource);
  return { winningNumber, bets: multiplyBets(bets, multiplier) };
}

function generateCommonPicture(pattern: PicturePattern, randomSource: RandomSource): WinningBets {
  const winningNumber = sampleItem(INTERIOR_NUMBERS, randomSource);
  const quarterTurnCount = randomSource.random(0, 3);
  return { winningNumber, bets: createPatternBets(pattern, winningNumber, quarterTurnCount) };
}

function generateArbitraryPicture(chipCount: number, randomSource: RandomSource): WinningBets {
  const winningNumber = sampleItem(listNumbersWithMorePositions(chipCount), randomSource);
  const positions = randomSource.sampleSize(listBetPositions(winningNumber), chipCount);
  return { winningNumber, bets: positions.map((position) => createBet(position, 1)) };
}

const listNumbersWithMorePositions = memoize((positionCount: number): readonly number[] =>
  NUMBERS_AWAY_FROM_ZERO.filter((number) => listBetPositions(number).length > positionCount),
);

import once from "lodash/once";
import { type Bet, createBet } from "./bets";
import { findNearestPlacement, getNumberCell, type LayoutPoint } from "./layoutGeometry";

export const COMMON_PICTURE_NUMBER = 17;

/** The top line, the center and the bottom line of one cell. An `x` is a chip. */
export type PicturePattern = readonly [string, string, string];

export const COMMON_PICTURE_PATTERNS: readonly PicturePattern[] = [
  ["xx.", "...", "..."],
  ["xxx", "...", "..."],
  [".xx", "..x", "..."],
  ["..x", ".x.", "..."],
  ["x..", ".x.", "..x"],
  [".x.", ".x.", "..."],
  [".xx", ".x.", "..."],
  ["x.x", ".x.", "x.x"],
  ["...", "xxx", "..."],
  ["xxx", "x.x", "xxx"],
  [".x.", "xxx", ".x."],
  ["xxx", "xxx", "xxx"],
];

/** Returns the pictures that dealers memorize, on `COMMON_PICTURE_NUMBER`, lowest payout first. */
export const listCommonPictures: () => readonly Bet[][] = once((): Bet[][] =>
  COMMON_PICTURE_PATTERNS.map((pattern) => createPatternBets(pattern, COMMON_PICTURE_NUMBER)),
);

/** `winningNumber` must be in the middle column, from 5 to 32. */
export function createPatternBets(
  pattern: PicturePattern,
  winningNumber: number,
  quarterTurnCount: number = 0,
): Bet[] {
  const cell = getNumberCell(winningNumber);
  return listChipOffsets(pattern).map((offset) => {
    const { x, y } = rotateOffset(offset, quarterTurnCount);
    return createBet(findNearestPlacement({ x: cell.x + x, y: cell.y + y }).position, 1);
  });
}

/** Returns the offset of each chip from the top left corner of the cell. */
export function listChipOffsets(pattern: PicturePattern): LayoutPoint[] {
  return pattern.flatMap((row, rowIndex) =>
    [...row].flatMap((symbol, columnIndex) =>
      symbol === "x" ? [{ x: columnIndex / 2, y: rowIndex / 2 }] : [],
    ),
  );
}

function rotateOffset(offset: LayoutPoint, quarterTurnCount: number): LayoutPoint {
  if (quarterTurnCount === 0) return offset;
  return rotateOffset({ x: 1 - offset.y, y: offset.x }, quarterTurnCount - 1);
}

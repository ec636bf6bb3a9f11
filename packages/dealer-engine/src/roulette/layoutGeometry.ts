import clamp from "lodash/clamp";
import meanBy from "lodash/meanBy";
import once from "lodash/once";
import { BET_POSITIONS, type BetPosition } from "./betPositions";
import { assertRouletteNumber, COLUMN_COUNT } from "./numbers";

export const ROW_COUNT = 13;
const ZERO_CENTER: LayoutPoint = { x: COLUMN_COUNT / 2, y: 0.5 };
const ZERO_LINE_Y = 1;

/** In cell units: `x` from 0 (left) to 3, `y` from 0 (the top of zero) to 13. */
export interface LayoutPoint {
  readonly x: number;
  readonly y: number;
}

/** `x` and `y` locate the top left corner. */
interface LayoutCell extends LayoutPoint {
  readonly width: number;
  readonly height: number;
}

export type LayoutEdge = "left" | "right";

export interface Placement {
  position: BetPosition;
  point: LayoutPoint;
  edge: LayoutEdge;
}

export function getNumberCell(number: number): LayoutCell {
  assertRouletteNumber(number);
  if (number === 0) return { x: 0, y: 0, width: COLUMN_COUNT, height: 1 };
  return {
    x: (number - 1) % COLUMN_COUNT,
    y: Math.ceil(number / COLUMN_COUNT),
    width: 1,
    height: 1,
  };
}

/** Returns the center of a chip on `position`. `edge` applies to positions that cover whole rows. */
export function getPositionPoint(position: BetPosition, edge: LayoutEdge = "left"): LayoutPoint {
  const cells = position.numbers.filter((number) => number !== 0).map(getNumberCell);
  if (cells.length === 0) return ZERO_CENTER;

  const coversWholeRows = cells.length % COLUMN_COUNT === 0;
  const edgeX = edge === "left" ? 0 : COLUMN_COUNT;
  return {
    x: coversWholeRows ? edgeX : meanBy(cells, (cell) => cell.x + cell.width / 2),
    y: position.numbers.includes(0)
      ? ZERO_LINE_Y
      : meanBy(cells, (cell) => cell.y + cell.height / 2),
  };
}

/** Snaps `touchPoint`, which may lie outside the layout, to a position. */
export function findNearestPlacement(touchPoint: LayoutPoint): Placement {
  const point = snapPoint(touchPoint);
  const edge = point.x > COLUMN_COUNT / 2 ? "right" : "left";
  const position = getPositionsByPointKey().get(getPointKey(point));
  if (!position) throw new RangeError(`no position exists at x ${point.x}, y ${point.y}`);
  return { position, point, edge };
}

/** From the zero line to the center of the last row, every multiple of half a cell is a position. */
function snapPoint({ x, y }: LayoutPoint): LayoutPoint {
  const snappedY = roundToHalf(Math.min(y, ROW_COUNT - 0.5));
  if (snappedY < ZERO_LINE_Y) return ZERO_CENTER;
  return { x: roundToHalf(clamp(x, 0, COLUMN_COUNT)), y: snappedY };
}

function roundToHalf(value: number): number {
  return Math.round(value * 2) / 2;
}

const getPositionsByPointKey = once((): Map<string, BetPosition> => {
  const positionsByPointKey = new Map<string, BetPosition>();
  for (const position of BET_POSITIONS) {
    positionsByPointKey.set(getPointKey(getPositionPoint(position, "left")), position);
    positionsByPointKey.set(getPointKey(getPositionPoint(position, "right")), position);
  }
  return positionsByPointKey;
});

function getPointKey({ x, y }: LayoutPoint): string {
  return `${x},${y}`;
}

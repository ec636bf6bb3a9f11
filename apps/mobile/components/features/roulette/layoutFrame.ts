import { COLUMN_COUNT, getNumberCell, type LayoutPoint, ROW_COUNT } from "@sixain/dealer-engine";
import clamp from "lodash/clamp";
import type { AreaSize } from "@/components/features/table/MeasuredArea";

const EXCERPT_ROW_COUNT = 3;
/** Space beside the grid for a chip on an outer edge, as a ratio of the cell width. */
const SIDE_MARGIN_RATIO = 0.38;
const VERTICAL_MARGIN = 6;
const MAXIMUM_CHIP_SIZE = 70;

/** Maps a range of the layout's rows onto a view. Lengths are in points. */
export interface LayoutFrame extends AreaSize {
  firstRow: number;
  rowCount: number;
  cellWidth: number;
  cellHeight: number;
  chipSize: number;
  labelHeight: number;
}

function createFrame(
  area: AreaSize,
  firstRow: number,
  rowCount: number,
  heightRatios: { chip: number; label: number },
): LayoutFrame {
  const cellWidth = area.width / (COLUMN_COUNT + 2 * SIDE_MARGIN_RATIO);
  const cellHeight = Math.min((area.height - 2 * VERTICAL_MARGIN) / rowCount, cellWidth);
  const height = cellHeight * rowCount + 2 * VERTICAL_MARGIN;
  const chipSize = Math.min(cellHeight * heightRatios.chip, MAXIMUM_CHIP_SIZE);
  return {
    width: area.width,
    height,
    firstRow,
    rowCount,
    cellWidth,
    cellHeight,
    chipSize,
    labelHeight: cellHeight * heightRatios.label,
  };
}

export function createFullFrame(area: AreaSize): LayoutFrame {
  return createFrame(area, 0, ROW_COUNT, { chip: 0.85, label: 0.72 });
}

/** Three rows around `number`. Chips can be half a cell apart, so they are half a cell wide. */
export function createExcerptFrame(area: AreaSize, number: number): LayoutFrame {
  const firstRow = clamp(getNumberCell(number).y - 1, 0, ROW_COUNT - EXCERPT_ROW_COUNT);
  return createFrame(area, firstRow, EXCERPT_ROW_COUNT, { chip: 0.5, label: 0.38 });
}

export function convertToViewPoint({ x, y }: LayoutPoint, frame: LayoutFrame): LayoutPoint {
  return {
    x: (x + SIDE_MARGIN_RATIO) * frame.cellWidth,
    y: (y - frame.firstRow) * frame.cellHeight + VERTICAL_MARGIN,
  };
}

export function convertToLayoutPoint({ x, y }: LayoutPoint, frame: LayoutFrame): LayoutPoint {
  return {
    x: x / frame.cellWidth - SIDE_MARGIN_RATIO,
    y: (y - VERTICAL_MARGIN) / frame.cellHeight + frame.firstRow,
  };
}

export function getCellRectangle(number: number, frame: LayoutFrame): LayoutPoint & AreaSize {
  const cell = getNumberCell(number);
  return {
    ...convertToViewPoint(cell, frame),
    width: cell.width * frame.cellWidth,
    height: frame.cellHeight,
  };
}

export function isNumberInFrame(number: number, { firstRow, rowCount }: LayoutFrame): boolean {
  const row = getNumberCell(number).y;
  return row >= firstRow && row < firstRow + rowCount;
}

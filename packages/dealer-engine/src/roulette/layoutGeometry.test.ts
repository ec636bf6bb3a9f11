import fc from "fast-check";
import { BET_POSITIONS } from "./betPositions";
import { findNearestPlacement, getNumberCell, getPositionPoint } from "./layoutGeometry";

const EDGES = ["left", "right"];

function findPosition(numbers) {
  return BET_POSITIONS.find((position) => position.numbers.join("/") === numbers);
}

describe("getNumberCell", () => {
  it.each([
    [0, { x: 0, y: 0, width: 3, height: 1 }],
    [1, { x: 0, y: 1, width: 1, height: 1 }],
    [17, { x: 1, y: 6, width: 1, height: 1 }],
    [36, { x: 2, y: 12, width: 1, height: 1 }],
  ])("locates %i at %j", (number, expectedCell) => {
    expect(getNumberCell(number)).toEqual(expectedCell);
  });
});

describe("getPositionPoint", () => {
  it.each([
    ["0", 1.5, 0.5],
    ["0/1", 0.5, 1],
    ["0/2", 1.5, 1],
    ["0/3", 2.5, 1],
    ["0/1/2", 1, 1],
    ["0/2/3", 2, 1],
    ["17", 1.5, 6.5],
    ["14/17", 1.5, 6],
    ["17/18", 2, 6.5],
    ["20/21/23/24", 2, 8],
  ])("locates %s at x %d, y %d for both edges", (numbers, x, y) => {
    for (const edge of EDGES) {
      expect(getPositionPoint(findPosition(numbers), edge)).toEqual({ x, y });
    }
  });

  it.each([
    ["0/1/2/3", 1],
    ["16/17/18", 6.5],
    ["31/32/33/34/35/36", 12],
  ])("locates %s on the given edge at y %d", (numbers, y) => {
    const points = EDGES.map((edge) => getPositionPoint(findPosition(numbers), edge));

    expect(points).toEqual([
      { x: 0, y },
      { x: 3, y },
    ]);
  });

  it("defaults to the left edge", () => {
    expect(getPositionPoint(findPosition("1/2/3")).x).toBe(0);
  });
});

describe("findNearestPlacement", () => {
  it.each(EDGES)("returns each of the 145 positions at its own point, %s edge", (edge) => {
    for (const position of BET_POSITIONS) {
      const point = getPositionPoint(position, edge);

      expect(findNearestPlacement(point)).toMatchObject({ position, point });
    }
  });

  it.each([0, 0.4, 1, 2, 3])("returns zero at x %d inside the zero cell", (x) => {
    expect(findNearestPlacement({ x, y: 0.7 }).position.numbers).toEqual([0]);
  });

  it.each([
    [-2, -2, "0"],
    [-2, 6.4, "16/17/18"],
    [9, 1.1, "0/1/2/3"],
    [1.5, 13, "35"],
    [2.1, 40, "35/36"],
  ])("snaps x %d, y %d outside the grid to %s", (x, y, numbers) => {
    expect(findNearestPlacement({ x, y }).position).toEqual(findPosition(numbers));
  });

  it("keeps a street on the touched edge", () => {
    expect(findNearestPlacement({ x: 2.9, y: 6.6 })).toMatchObject({
      point: { x: 3, y: 6.5 },
      edge: "right",
    });
  });

  it("returns the nearest chip point for any touch below the zero cell", () => {
    const chipPoints = EDGES.flatMap((edge) =>
      BET_POSITIONS.map((position) => getPositionPoint(position, edge)),
    );
    const touchArbitrary = fc.record({
      x: fc.integer({ min: -100, max: 400 }).map((value) => value / 100),
      y: fc.integer({ min: 100, max: 1400 }).map((value) => value / 100),
    });

    fc.assert(
      fc.property(touchArbitrary, (touch) => {
        const measureDistance = ({ x, y }) => Math.hypot(x - touch.x, y - touch.y);
        const { position, edge } = findNearestPlacement(touch);

        expect(measureDistance(getPositionPoint(position, edge))).toBe(
          Math.min(...chipPoints.map(measureDistance)),
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

import {
  BET_POSITIONS,
  findNearestPlacement,
  getPositionPoint,
  listBetPositions,
  ROULETTE_NUMBERS,
} from "@sixain/dealer-engine";
import {
  convertToLayoutPoint,
  convertToViewPoint,
  createExcerptFrame,
  createFullFrame,
  getCellRectangle,
} from "./layoutFrame";

function isChipInsideFrame(point, frame) {
  const { x, y } = convertToViewPoint(point, frame);
  return Math.min(x, y, frame.width - x, frame.height - y) >= frame.chipSize / 2;
}

// Each area is approximately the screen without the insets, the header, the prompt and Submit.
describe.each([
  ["360×640", { width: 360, height: 420 }],
  ["430×932", { width: 430, height: 640 }],
])("the table area of a %s screen", (_, area) => {
  const frame = createFullFrame(area);

  function findTouchedPosition(viewPoint) {
    return findNearestPlacement(convertToLayoutPoint(viewPoint, frame)).position;
  }

  it.each(["left", "right"])(
    "returns each of the 145 positions for a touch at its coordinates, using the %s edge",
    (edge) => {
      const touchedPositions = BET_POSITIONS.map((position) =>
        findTouchedPosition(convertToViewPoint(getPositionPoint(position, edge), frame)),
      );
      expect(touchedPositions).toHaveLength(145);
      expect(touchedPositions).toEqual(BET_POSITIONS);
    },
  );

  it.each([-7, 7])("tolerates a touch that is %d points off on both axes", (offset) => {
    const touchedPositions = BET_POSITIONS.map((position) => {
      const { x, y } = convertToViewPoint(getPositionPoint(position), frame);
      return findTouchedPosition({ x: x + offset, y: y + offset });
    });
    expect(touchedPositions).toEqual(BET_POSITIONS);
  });

  it("returns the straight-up for a touch at the center of each drawn cell", () => {
    for (const number of ROULETTE_NUMBERS) {
      const { x, y, width, height } = getCellRectangle(number, frame);
      expect(findTouchedPosition({ x: x + width / 2, y: y + height / 2 }).numbers).toEqual([
        number,
      ]);
    }
  });

  it("fits a chip on every position inside the full frame", () => {
    const clippedPositions = BET_POSITIONS.filter(
      (position) => !isChipInsideFrame(getPositionPoint(position), frame),
    );
    expect(clippedPositions).toEqual([]);
  });

  it("fits every chip that covers a number inside that number's excerpt", () => {
    const clippedPositions = ROULETTE_NUMBERS.flatMap((number) =>
      listBetPositions(number).filter(
        (position) =>
          !isChipInsideFrame(getPositionPoint(position), createExcerptFrame(area, number)),
      ),
    );
    expect(clippedPositions).toEqual([]);
  });
});

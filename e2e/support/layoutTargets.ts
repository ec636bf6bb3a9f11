import { getCenterPoint } from "./geometry";

/**
 * Returns the name of every inside bet, and the screen point at which a chip makes that bet.
 * `cells` are the rectangles of the numbers 0 to 36.
 */
export function listLayoutTargets(cells) {
  const targets = listZeroTargets(cells);
  for (let number = 1; number <= 36; number++)
    targets.push(...listTargetsFromNumber(number, cells[number]));
  return targets;
}

function createTarget(betName, numbers, x, y) {
  return { name: `${betName} ${numbers.join(" / ")}`, point: { x, y } };
}

function listZeroTargets([zero, one, two, three]) {
  return [
    createTarget("straight-up", [0], getCenterPoint(zero).x, getCenterPoint(zero).y),
    createTarget("split", [0, 1], getCenterPoint(one).x, one.top),
    createTarget("split", [0, 2], getCenterPoint(two).x, one.top),
    createTarget("split", [0, 3], getCenterPoint(three).x, one.top),
    createTarget("street", [0, 1, 2], two.left, one.top),
    createTarget("street", [0, 2, 3], two.right, one.top),
    createTarget("first four", [0, 1, 2, 3], one.left, one.top),
  ];
}

/** Returns the bets whose lowest number is `number`. */
function listTargetsFromNumber(number, cell) {
  const { x, y } = getCenterPoint(cell);
  const isFirstColumn = number % 3 === 1;
  const hasNextColumn = number % 3 !== 0;
  const hasNextRow = number <= 33;
  return [
    createTarget("straight-up", [number], x, y),
    hasNextColumn && createTarget("split", [number, number + 1], cell.right, y),
    hasNextRow && createTarget("split", [number, number + 3], x, cell.bottom),
    hasNextColumn &&
      hasNextRow &&
      createTarget("corner", [number, number + 4], cell.right, cell.bottom),
    isFirstColumn && createTarget("street", [number, number + 1, number + 2], cell.left, y),
    isFirstColumn &&
      hasNextRow &&
      createTarget("six-line", [number, number + 5], cell.left, cell.bottom),
  ].filter(Boolean);
}

import { parseEuros } from "../translations";

const TOLERANCE = 4;

/** Returns the cells on screen, in the order of their numbers. */
export function readCells(page) {
  return page
    .locator("svg rect[stroke-opacity]")
    .filter({ visible: true })
    .evaluateAll((cells) => cells.map((cell) => cell.getBoundingClientRect().toJSON()));
}

/** A chip on an outer edge covers whole rows; any other chip covers the cells that it touches. */
function countCoveredNumbers({ x, y }, cells) {
  const rowCells = cells.filter((cell) => y > cell.top - TOLERANCE && y < cell.bottom + TOLERANCE);
  if (x < cells[0].left + TOLERANCE) return rowCells.length;
  return rowCells.filter((cell) => x > cell.left - TOLERANCE && x < cell.right + TOLERANCE).length;
}

/** Derives each stack's odds from where it is drawn. */
export async function answerRoulettePayout(app, isCorrect) {
  const cells = await readCells(app.page);
  const stacks = await app.page.getByRole("img", { name: /^\d+ \S+, / }).evaluateAll((chips) =>
    chips.map((chip) => {
      const layout = chip.offsetParent.getBoundingClientRect();
      return {
        x: layout.x + chip.offsetLeft + chip.offsetWidth / 2,
        y: layout.y + chip.offsetTop + chip.offsetHeight / 2,
        chipCount: Number(chip.textContent),
      };
    }),
  );
  const payout = stacks.reduce(
    (sum, stack) => sum + stack.chipCount * (36 / countCoveredNumbers(stack, cells) - 1),
    0,
  );
  const stake = stacks.reduce((sum, stack) => sum + stack.chipCount, 0);
  await app.typeAmount(isCorrect ? payout : payout + stake);
  await app.tapKey(app.t("keypad.submit"));
}

export async function answerRouletteConversion(app, isCorrect) {
  const label = await app.page.getByRole("img", { name: /€/ }).getAttribute("aria-label");
  const euros = Number.parseInt(label, 10) * parseEuros(label);
  await app.typeAmount(isCorrect ? euros : euros * 10);
  await app.tapKey(app.t("keypad.submit"));
}

export function findChipPoint(numbers, cells) {
  const gridCells = numbers.filter((number) => number > 0).map((number) => cells[number]);
  if (gridCells.length === 0)
    return { x: cells[0].x + cells[0].width / 2, y: cells[0].y + cells[0].height / 2 };
  const [first, last] = [gridCells[0], gridCells.at(-1)];
  const coversWholeRows = gridCells.length === 3 || numbers[1] - numbers[0] === 5;
  return {
    x: coversWholeRows ? first.left : (first.left + last.right) / 2,
    y: numbers[0] === 0 ? first.top : (first.top + last.bottom) / 2,
  };
}

export async function answerRoulettePlacement(app, isCorrect) {
  const prompt = await app.page
    .getByRole("heading", { name: app.t("roulette.placement.overline") })
    .textContent();
  const numbers = prompt.match(/\d+/g).map(Number);
  const wrongNumbers = numbers[0] === 26 ? [20, 24] : [26, 30];
  const { x, y } = findChipPoint(isCorrect ? numbers : wrongNumbers, await readCells(app.page));
  await app.page.touchscreen.tap(x, y);
  await app.tapKey(app.t("keypad.submit"));
}

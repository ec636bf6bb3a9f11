import { createCount, createOperation, type Expression } from "../core/calculationHint";
import { listBetPositions } from "./betPositions";
import { calculatePayoutChips, countStakedChips, listPayoutLines, type WinningBets } from "./bets";
import { createCompleteBets, getMissingChipLimit, MAXIMUM_ADJUSTED_CHIP_COUNT } from "./completes";
import type { RouletteHint, RouletteHintMethod } from "./hintMethods";
import { createLineHint } from "./lineHints";
import { countOperands, createLineProduct, createProduct, createSum } from "./payoutExpressions";
import { decomposeIntoKnownPicture } from "./pictureDecomposition";

const MAXIMUM_HINT_COUNT = 3;
/** Payout plus stake, for every position of a full complete. */
const FULL_COMPLETE_RETURN_PER_POSITION = 36;

interface TotalRule {
  method: RouletteHintMethod;
  /** Returns `null` when the rule does not apply. */
  simplifyTotal(winningBets: WinningBets): Expression | null;
}

/** In order of precedence. */
const TOTAL_RULES: readonly TotalRule[] = [
  { method: "commonMultiplier", simplifyTotal: simplifyMultiple },
  { method: "fullComplete", simplifyTotal: simplifyFullComplete },
  { method: "adjustedComplete", simplifyTotal: simplifyAdjustedComplete },
  { method: "knownPicture", simplifyTotal: ({ bets }) => decomposeIntoKnownPicture(bets) },
];

/** Returns one hint for the total when a rule shortens it, and otherwise hints for single lines. */
export function listPayoutHints(winningBets: WinningBets): RouletteHint[] {
  const lines = listPayoutLines(winningBets.bets);
  const original = createSum(lines.map(createLineProduct));
  for (const rule of TOTAL_RULES) {
    const simplified = rule.simplifyTotal(winningBets);
    if (simplified && countOperands(simplified) < countOperands(original)) {
      return [{ method: rule.method, original, simplified }];
    }
  }
  return lines
    .map(createLineHint)
    .filter((hint) => hint !== null)
    .slice(0, MAXIMUM_HINT_COUNT);
}

function simplifyMultiple(winningBets: WinningBets): Expression | null {
  const { bets } = winningBets;
  const multiplier = Math.min(...bets.map((bet) => bet.chipCount));
  const isMultiple =
    bets.every((bet) => bet.chipCount === multiplier) || isFullComplete(winningBets, multiplier);
  if (multiplier === 1 || !isMultiple) return null;
  return createProduct(calculatePayoutChips(bets) / multiplier, multiplier);
}

function simplifyFullComplete(winningBets: WinningBets): Expression | null {
  if (!isFullComplete(winningBets, 1)) return null;
  return createOperation(
    createProduct(FULL_COMPLETE_RETURN_PER_POSITION, winningBets.bets.length),
    "subtract",
    createCount(countStakedChips(winningBets.bets)),
  );
}

function simplifyAdjustedComplete({ winningNumber, bets }: WinningBets): Expression | null {
  if (!isAdjustedComplete({ winningNumber, bets })) return null;
  const completePayout = calculatePayoutChips(createCompleteBets(winningNumber));
  const difference = calculatePayoutChips(bets) - completePayout;
  return createOperation(
    createCount(completePayout),
    difference > 0 ? "add" : "subtract",
    createCount(Math.abs(difference)),
  );
}

function isFullComplete({ winningNumber, bets }: WinningBets, multiplier: number): boolean {
  return (
    bets.length === listBetPositions(winningNumber).length &&
    bets.every((bet) => bet.chipCount === bet.numbers.length * multiplier)
  );
}

function isAdjustedComplete({ winningNumber, bets }: WinningBets): boolean {
  const positionCount = listBetPositions(winningNumber).length;
  const missingCount = positionCount - bets.length;
  const addedCount = countStakedChips(bets) - bets.length;
  return missingCount === 0
    ? addedCount > 0 && addedCount <= MAXIMUM_ADJUSTED_CHIP_COUNT
    : addedCount === 0 && missingCount <= getMissingChipLimit(positionCount);
}

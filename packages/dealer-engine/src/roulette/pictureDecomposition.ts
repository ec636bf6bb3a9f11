import minBy from "lodash/minBy";
import sumBy from "lodash/sumBy";
import type { Expression } from "../core/calculationHint";
import type { BetKind } from "./betPositions";
import {
  type Bet,
  calculatePayoutChips,
  createPayoutLine,
  listPayoutLines,
  type PayoutLine,
} from "./bets";
import { listCommonPictures } from "./commonPictures";
import { countOperands, createLineProduct, createProduct, createSum } from "./payoutExpressions";

const SPLIT_AND_CORNER_PAYOUT = 25;

/**
 * Returns the shortest sum of one common picture, possibly repeated, and the remaining chips.
 * A picture matches by its chip count per bet kind, as the payout is independent of its shape.
 */
export function decomposeIntoKnownPicture(bets: readonly Bet[]): Expression | null {
  const lines = listPayoutLines(bets);
  const decompositions = listCandidatePictures(bets)
    .map((picture) => extractPicture(lines, listPayoutLines(picture)))
    .filter((decomposition) => decomposition !== null)
    // A single operand would only repeat the answer.
    .filter((decomposition) => countOperands(decomposition) > 1);
  return minBy(decompositions, countOperands) ?? null;
}

/** In stacks, only pairing splits with corners is easier than multiplying each stack. */
function listCandidatePictures(bets: readonly Bet[]): readonly Bet[][] {
  const pictures = listCommonPictures();
  if (bets.every((bet) => bet.chipCount === 1)) return pictures;
  return pictures.filter((picture) => calculatePayoutChips(picture) === SPLIT_AND_CORNER_PAYOUT);
}

function extractPicture(
  lines: readonly PayoutLine[],
  pictureLines: readonly PayoutLine[],
): Expression | null {
  const repeatCount = Math.min(
    ...pictureLines.map(({ betKind, chipCount }) =>
      Math.floor(getChipCount(lines, betKind) / chipCount),
    ),
  );
  if (repeatCount === 0) return null;

  const remainingLines = lines
    .map(({ betKind, chipCount }) =>
      createPayoutLine(betKind, chipCount - repeatCount * getChipCount(pictureLines, betKind)),
    )
    .filter((line) => line.chipCount > 0);
  const picturePayout = sumBy(pictureLines, (line) => line.payoutChips);
  return createSum([
    createProduct(picturePayout, repeatCount),
    ...remainingLines.map(createLineProduct),
  ]);
}

function getChipCount(lines: readonly PayoutLine[], betKind: BetKind): number {
  return lines.find((line) => line.betKind === betKind)?.chipCount ?? 0;
}

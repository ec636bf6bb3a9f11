import isEqual from "lodash/isEqual";
import { selectUnambiguousMistake } from "../core/mistakes";
import { BET_KINDS, type BetKind } from "./betPositions";
import {
  type Bet,
  calculatePayoutChips,
  countStakedChips,
  createPayoutLine,
  listPayoutLines,
  ODDS_BY_BET_KIND,
  type PayoutLine,
} from "./bets";

interface OddsSubstitution {
  betKind: BetKind;
  odds: number;
  appliedBetKind: BetKind;
  appliedOdds: number;
}

/** `details` is `null` when several different details explain the same answer. */
export type RoulettePayoutMistake =
  | { type: "stakeIncluded"; stakedChipCount: number }
  | { type: "stackOmitted"; details: PayoutLine | null }
  | { type: "wrongOdds"; details: OddsSubstitution | null };

export function detectPayoutMistakeType(
  bets: readonly Bet[],
  answeredChips: number,
): RoulettePayoutMistake | null {
  const excessChips = answeredChips - calculatePayoutChips(bets);
  if (excessChips === 0) return null;

  const stakedChipCount = countStakedChips(bets);
  const stacks = bets.map((bet) => createPayoutLine(bet.kind, bet.chipCount));
  const omittedStacks = stacks.filter((stack) => stack.payoutChips === -excessChips);
  // Wrong odds can apply to one stack or to every stack of one bet kind.
  const substitutions = [...stacks, ...listPayoutLines(bets)].flatMap((line) =>
    listOddsSubstitutions(line, excessChips),
  );

  const candidates: RoulettePayoutMistake[] = [];
  if (excessChips === stakedChipCount) {
    candidates.push({ type: "stakeIncluded", stakedChipCount });
  }
  if (stacks.length > 1 && omittedStacks.length > 0) {
    candidates.push({ type: "stackOmitted", details: selectUniqueDetails(omittedStacks) });
  }
  if (substitutions.length > 0) {
    candidates.push({ type: "wrongOdds", details: selectUniqueDetails(substitutions) });
  }
  return selectUnambiguousMistake(candidates);
}

function listOddsSubstitutions(
  { betKind, chipCount, odds }: PayoutLine,
  excessChips: number,
): OddsSubstitution[] {
  return BET_KINDS.map((appliedBetKind) => ({
    betKind,
    odds,
    appliedBetKind,
    appliedOdds: ODDS_BY_BET_KIND[appliedBetKind],
  })).filter(({ appliedOdds }) => (appliedOdds - odds) * chipCount === excessChips);
}

function selectUniqueDetails<TDetails>([first, ...others]: readonly TDetails[]): TDetails | null {
  return others.every((details) => isEqual(details, first)) ? first : null;
}

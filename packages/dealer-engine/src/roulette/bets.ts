import sumBy from "lodash/sumBy";
import { z } from "zod/v3";
import { BET_KINDS, type BetKind, type BetPosition, betPositionSchema } from "./betPositions";

/** Chips won per chip staked, stake excluded. */
export const ODDS_BY_BET_KIND: Readonly<Record<BetKind, number>> = {
  straightUp: 35,
  split: 17,
  street: 11,
  corner: 8,
  sixLine: 5,
};

/** One stack of chips on one position. */
export interface Bet extends BetPosition {
  chipCount: number;
}

export const betSchema: z.ZodType<Bet> = betPositionSchema.and(
  z.object({ chipCount: z.number().int().positive() }),
);

/** Each of `bets` covers `winningNumber` from a different position. */
export interface WinningBets {
  winningNumber: number;
  bets: Bet[];
}

/** The sum of all stacks of one bet kind. */
export interface PayoutLine {
  betKind: BetKind;
  chipCount: number;
  odds: number;
  payoutChips: number;
}

export function createBet({ kind, numbers }: BetPosition, chipCount: number): Bet {
  return { kind, numbers, chipCount };
}

export function multiplyBets(bets: readonly Bet[], multiplier: number): Bet[] {
  return bets.map((bet) => createBet(bet, bet.chipCount * multiplier));
}

export function countStakedChips(bets: readonly Bet[]): number {
  return sumBy(bets, (bet) => bet.chipCount);
}

export function calculatePayoutChips(bets: readonly Bet[]): number {
  return sumBy(bets, (bet) => bet.chipCount * ODDS_BY_BET_KIND[bet.kind]);
}

export function createPayoutLine(betKind: BetKind, chipCount: number): PayoutLine {
  const odds = ODDS_BY_BET_KIND[betKind];
  return { betKind, chipCount, odds, payoutChips: chipCount * odds };
}

/** Returns one line per bet kind in `bets`, highest odds first. */
export function listPayoutLines(bets: readonly Bet[]): PayoutLine[] {
  return BET_KINDS.map((betKind) =>
    createPayoutLine(betKind, countStakedChips(bets.filter((bet) => bet.kind === betKind))),
  ).filter((line) => line.chipCount > 0);
}

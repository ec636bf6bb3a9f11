import { z } from "zod/v3";
import { playingCardSchema } from "../cards/playingCard";
import { MAXIMUM_HAND_CARD_COUNT } from "./hand";

export const CENTS_PER_EURO = 100;
const MINIMUM_LONG_BOX_CARD_COUNT = 4;

/** Whole euros, so that a 3:2 payout is an integer in cents. */
export const stakeCentsSchema = z.number().positive().multipleOf(CENTS_PER_EURO);

export const boxSchema = z.object({
  /** In dealing order. */
  cards: z.array(playingCardSchema).min(2).max(MAXIMUM_HAND_CARD_COUNT),
  /** The initial stake. A doubled box has a second stake of the same amount. */
  stakeCents: stakeCentsSchema,
  isDoubled: z.boolean(),
});
export type Box = z.infer<typeof boxSchema>;

/** The part of a box that does not depend on its stake. */
export type BoxHand = Pick<Box, "cards" | "isDoubled">;

export function calculateTotalStakeCents({ stakeCents, isDoubled }: Box): number {
  return isDoubled ? stakeCents * 2 : stakeCents;
}

export function isLongBox({ cards }: BoxHand): boolean {
  return cards.length >= MINIMUM_LONG_BOX_CARD_COUNT;
}

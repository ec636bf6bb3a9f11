import type { PlayingCard } from "../cards/playingCard";
import type { Level } from "../core/games";
import type { Box } from "./box";

interface LevelExample {
  dealerCards: PlayingCard[];
  /** One box of a table at that level. */
  box: Box;
}

export const BLACKJACK_LEVEL_EXAMPLES: Record<Level, LevelExample> = {
  1: {
    dealerCards: ["9d"],
    box: { cards: ["As", "Kh"], stakeCents: 1500, isDoubled: false },
  },
  2: {
    dealerCards: ["6d", "As"],
    box: { cards: ["Ah", "8c"], stakeCents: 3700, isDoubled: false },
  },
  3: {
    dealerCards: ["9h", "5c", "7d"],
    box: { cards: ["As", "Qd"], stakeCents: 2500, isDoubled: false },
  },
  4: {
    dealerCards: ["8c", "Kd"],
    box: { cards: ["6s", "5d", "9h"], stakeCents: 3500, isDoubled: true },
  },
  5: {
    dealerCards: ["Td", "8s"],
    box: { cards: ["2c", "4d", "3s", "6h", "4c"], stakeCents: 12000, isDoubled: false },
  },
  6: {
    dealerCards: ["Ad", "Qc"],
    box: { cards: ["7s", "4d", "Kh"], stakeCents: 15000, isDoubled: false },
  },
  7: {
    dealerCards: ["Kd", "9s"],
    box: { cards: ["Jc", "Ah"], stakeCents: 67500, isDoubled: false },
  },
};

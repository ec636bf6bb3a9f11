import { parseCards } from "../cards/playingCard";
import type { ShowdownDeal } from "./showdown";

/** Parses the board and then each hand: `"As 7d 7c 4h 2s | Ah Qc | Ad Js"`. */
export function parseDeal(notation: string): ShowdownDeal {
  const [board, ...hands] = notation.split("|").map(parseCards);
  return { board, hands };
}

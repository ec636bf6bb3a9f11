import type { Suit } from "@sixain/dealer-engine";

/** Drawn in a 24 × 24 box, because League Spartan has no suit glyphs. */
export const SUIT_PATHS: Record<Suit, string> = {
  s: "M12 1C9 5.5 2 9.5 2 14.5a4.7 4.7 0 0 0 8.7 2.5c-.2 2.6-1.1 4.5-2.7 6h8c-1.6-1.5-2.5-3.4-2.7-6A4.7 4.7 0 0 0 22 14.5C22 9.5 15 5.5 12 1Z",
  h: "M12 22.5C9 18.5 1.5 13.5 1.5 7.8A5.6 5.6 0 0 1 12 5a5.6 5.6 0 0 1 10.5 2.8C22.5 13.5 15 18.5 12 22.5Z",
  d: "M12 .5Q15.8 6.8 21 12Q15.8 17.2 12 23.5Q8.2 17.2 3 12Q8.2 6.8 12 .5Z",
  c: "M8.3 9.7a5 5 0 1 1 7.4 0a5 5 0 1 1-2.5 7.1c.2 2.7 1.2 4.7 2.8 6.2H8c1.6-1.5 2.6-3.5 2.8-6.2A5 5 0 1 1 8.3 9.7Z",
};

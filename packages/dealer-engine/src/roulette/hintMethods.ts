import type { CalculationHint } from "../core/calculationHint";

export type RouletteHintMethod =
  /** 35 × 7 = 70 × 3 + 35 */
  | "straightUpPairs"
  /** 17 × 7 = 140 − 21 */
  | "twentyMinusThree"
  /** 11 × 14 = 140 + 14 */
  | "tenPlusOne"
  /** 8 × 14 = 140 − 28 */
  | "tenMinusTwo"
  /** 5 × 14 = 140 ÷ 2, for a six-line or for chips at €5 */
  | "halfOfTen"
  /** 17 × €0.50 = €17 ÷ 2 */
  | "halfOfOne"
  /** 17 × €2.50 = €170 ÷ 4 */
  | "quarterOfTen"
  /** 17 × €25 = €1,700 ÷ 4 */
  | "quarterOfHundred"
  /** 35 + 17 × 3 + 8 × 3 = 25 × 3 + 35 */
  | "knownPicture"
  /** 35 × 3 + 17 × 3 = 52 × 3, for a picture, a complete or a full complete */
  | "commonMultiplier"
  /** 35 + 17 × 4 + 11 + 8 × 3 + 5 × 2 = 156 − 8 */
  | "adjustedComplete"
  /** 36 × 12 − 40: each position returns 36 chips, stake included */
  | "fullComplete";

export type RouletteHint = CalculationHint<RouletteHintMethod>;

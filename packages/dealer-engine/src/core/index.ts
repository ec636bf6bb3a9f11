export {
  type CalculationHint,
  type Expression,
  evaluateExpression,
  listOperands,
  type Operator,
} from "./calculationHint";
export {
  GAME_IDS,
  type GameId,
  gameIdSchema,
  HIGHEST_LEVEL,
  LEVELS,
  type Level,
  levelSchema,
} from "./games";
export type { RandomSource } from "./randomSource";

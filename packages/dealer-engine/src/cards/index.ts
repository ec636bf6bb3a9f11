export {
  FULL_DECK,
  getCardRank,
  getCardSuit,
  type PlayingCard,
  parseCards,
  type Suit,
} from "./playingCard";

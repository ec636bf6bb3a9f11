export {
  type CardRank,
  FULL_DECK,
  getCardRank,
  getCardSuit,
  type PlayingCard,
  parseCards,
  type Suit,
} from "./playingCard";

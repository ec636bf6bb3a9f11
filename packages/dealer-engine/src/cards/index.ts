export {
  type CardRank,
  getCardRank,
  getCardSuit,
  type PlayingCard,
  parseCards,
  type Suit,
} from "./playingCard";

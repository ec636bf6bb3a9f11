import type { PokerTopic } from "../exercise";
import { boardPlays, straightOrFlushOnBoard } from "./boardTopics";
import { fourFlush, hiddenStraightFlush, higherFlush } from "./flushTopics";
import { fullHouses, tripsOrQuadsOnBoard } from "./fullHouseTopics";
import { handRanks } from "./handRankTopic";
import { kickerOrSplit, unusedKicker } from "./kickerTopics";
import { counterfeitedPair, higherPair, threePairs } from "./pairTopics";
import { partialSplit } from "./partialSplitTopic";
import { higherStraight, wheelOrWraparound } from "./straightTopics";
import type { TopicDefinition } from "./topicDefinition";

export const TOPIC_DEFINITIONS: Record<PokerTopic, TopicDefinition> = {
  handRanks,
  boardPlays,
  higherPair,
  kickerOrSplit,
  wheelOrWraparound,
  higherStraight,
  higherFlush,
  counterfeitedPair,
  threePairs,
  fullHouses,
  unusedKicker,
  fourFlush,
  straightOrFlushOnBoard,
  partialSplit,
  tripsOrQuadsOnBoard,
  hiddenStraightFlush,
};

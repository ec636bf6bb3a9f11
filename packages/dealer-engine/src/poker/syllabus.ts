import type { MixRow, Syllabus } from "../core/exerciseKind";
import type { PokerExercise, PokerTopic } from "./exercise";
import { generateShowdown } from "./generateShowdown";
import { HAND_RANKS, type HandRank } from "./handRank";
import { createHandRankPattern } from "./topics/handRankTopic";

export const POKER_SYLLABUS: Syllabus<PokerExercise> = {
  1: [...HAND_RANKS.map(createHandRankRow), createRow(1, ["boardPlays"])],
  2: [createRow(3, ["higherPair"]), createRow(5, ["kickerOrSplit"]), createRow(2, ["boardPlays"])],
  3: [
    createRow(4, ["wheelOrWraparound"]),
    createRow(2, ["higherStraight"]),
    createRow(2, ["higherFlush"]),
    createRow(2, ["handRanks", "kickerOrSplit", "boardPlays"]),
  ],
  4: [
    createRow(2, ["counterfeitedPair"]),
    createRow(2, ["threePairs"]),
    createRow(2, ["fullHouses"]),
    createRow(2, ["unusedKicker"]),
    createRow(2, ["handRanks", "wheelOrWraparound", "higherStraight", "higherFlush"]),
  ],
  5: [
    createRow(4, ["fourFlush"]),
    createRow(4, ["straightOrFlushOnBoard"]),
    createRow(2, ["wheelOrWraparound", "counterfeitedPair", "fullHouses", "unusedKicker"]),
  ],
  6: [
    createRow(4, ["partialSplit"]),
    createRow(4, ["tripsOrQuadsOnBoard"]),
    createRow(2, ["kickerOrSplit", "threePairs", "fourFlush", "straightOrFlushOnBoard"]),
  ],
  7: [
    createRow(1, ["handRanks", "boardPlays", "higherPair", "kickerOrSplit"]),
    createRow(2, ["wheelOrWraparound", "higherStraight", "higherFlush"]),
    createRow(2, ["counterfeitedPair", "threePairs", "fullHouses", "unusedKicker"]),
    createRow(2, ["fourFlush", "straightOrFlushOnBoard"]),
    createRow(2, ["partialSplit", "tripsOrQuadsOnBoard"]),
    createRow(1, ["hiddenStraightFlush"]),
  ],
};

function createRow(exerciseCount: number, topics: readonly PokerTopic[]): MixRow<PokerExercise> {
  return { exerciseCount, topics, generateExercise: generateShowdown };
}

/** One row per rank, so that every level 1 series shows all nine. */
function createHandRankRow(winningRank: HandRank): MixRow<PokerExercise> {
  return {
    exerciseCount: 1,
    topics: ["handRanks"],
    generateExercise: (context) => generateShowdown(context, [createHandRankPattern(winningRank)]),
  };
}

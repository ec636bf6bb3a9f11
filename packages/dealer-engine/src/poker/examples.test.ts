import { LEVELS } from "../core/games";
import { findBestHand } from "./bestHand";
import { HAND_RANK_EXAMPLES, POKER_LEVEL_EXAMPLES, TIE_BREAK_EXAMPLES } from "./examples";
import { HAND_RANKS } from "./handRank";
import { explainShowdown } from "./showdown";
import { POKER_SYLLABUS } from "./syllabus";
import { TOPIC_DEFINITIONS } from "./topics";

function findFirstLevel(topic) {
  return LEVELS.find((level) => POKER_SYLLABUS[level].some((row) => row.topics.includes(topic)));
}

describe("poker examples", () => {
  const deals = Object.entries({ ...POKER_LEVEL_EXAMPLES, ...TIE_BREAK_EXAMPLES });

  it.each(deals)("use no card twice in example %s", (_, { board, hands }) => {
    expect(new Set([...board, ...hands.flat()]).size).toBe(5 + 2 * hands.length);
  });

  it.each(LEVELS)("show a topic that level %i introduces", (level) => {
    const deal = POKER_LEVEL_EXAMPLES[level];
    const explanation = explainShowdown(deal.board, deal.hands);

    const topics = Object.keys(TOPIC_DEFINITIONS).filter((topic) =>
      TOPIC_DEFINITIONS[topic].hasTopic(explanation, deal),
    );

    expect(topics.map(findFirstLevel)).toContain(level);
  });

  it.each(HAND_RANKS)("show %s in reading order", (rank) => {
    const cards = HAND_RANK_EXAMPLES[rank];

    expect(findBestHand(cards)).toMatchObject({ rank, cards });
  });

  it.each([
    ["kickerDecides", { type: "kicker", ordinal: 1 }],
    ["secondKicker", { type: "kicker", ordinal: 2 }],
    ["unusedKicker", { type: "split", reason: "unusedHoleCard" }],
    ["boardPlays", { type: "split", reason: "boardPlays" }],
    ["counterfeitedPair", { type: "kicker", runnerUpIndex: 0 }],
    ["suitsAreEqual", { type: "split", reason: "identicalHands" }],
  ])("decide %s as its id says", (exampleId, expectedDecider) => {
    const { board, hands } = TIE_BREAK_EXAMPLES[exampleId];

    expect(explainShowdown(board, hands).decider).toMatchObject(expectedDecider);
  });
});

import type { MixRow, Syllabus } from "../core/exerciseKind";
import {
  type BlackjackDealerHandExercise,
  generateBlackjackDealerHand,
} from "./dealerHandExercise";
import { DEALER_HAND_TOPICS, type DealerHandTopic } from "./dealerHandPatterns";
import type { BlackjackExercise } from "./exercise";
import {
  type BlackjackPayoutExercise,
  generateBlackjackPayout,
  PAYOUT_TOPICS,
} from "./payoutExercise";
import { type BlackjackTableExercise, generateBlackjackTable } from "./tableExercise";
import { TABLE_TOPICS, type TableTopic } from "./tablePatterns";

export const BLACKJACK_SYLLABUS: Syllabus<BlackjackExercise> = {
  1: [
    createTableRow(4, ["hardTotals"]),
    createPayoutRow(3),
    createDealerHandRow(3, ["dealerHardHands"]),
  ],
  2: [
    createTableRow(4, ["softTotals", "softTotals", "busts"]),
    createPayoutRow(3),
    createDealerHandRow(3, ["dealerSoftHands", "dealerSoftHands", "dealerHardHands"]),
  ],
  3: [
    createTableRow(4, [
      "blackjackOr21",
      "blackjackOr21",
      "blackjackOr21",
      "busts",
      "busts",
      "softTotals",
    ]),
    createPayoutRow(4),
    createDealerHandRow(2, DEALER_HAND_TOPICS),
  ],
  4: [
    createTableRow(4, [
      "doubles",
      "doubles",
      "doubles",
      "softTotals",
      "softTotals",
      "blackjackOr21",
    ]),
    createPayoutRow(4),
    createDealerHandRow(2, DEALER_HAND_TOPICS),
  ],
  5: [
    createTableRow(4, [
      "longHands",
      "longHands",
      "longHands",
      "hardTotals",
      "hardTotals",
      "doubles",
    ]),
    createPayoutRow(4),
    createDealerHandRow(2, DEALER_HAND_TOPICS),
  ],
  6: [
    createTableRow(4, [
      "dealerBlackjack",
      "dealerBlackjack",
      "blackjackOr21",
      "blackjackOr21",
      "blackjackOr21",
      "doubles",
      "longHands",
    ]),
    createPayoutRow(4),
    createDealerHandRow(2, DEALER_HAND_TOPICS),
  ],
  7: [
    createTableRow(4, TABLE_TOPICS),
    createPayoutRow(4),
    createDealerHandRow(2, DEALER_HAND_TOPICS),
  ],
};

function createTableRow(
  exerciseCount: number,
  topics: readonly TableTopic[],
): MixRow<BlackjackTableExercise> {
  return { exerciseCount, topics, generateExercise: generateBlackjackTable };
}

function createPayoutRow(exerciseCount: number): MixRow<BlackjackPayoutExercise> {
  return { exerciseCount, topics: PAYOUT_TOPICS, generateExercise: generateBlackjackPayout };
}

function createDealerHandRow(
  exerciseCount: number,
  topics: readonly DealerHandTopic[],
): MixRow<BlackjackDealerHandExercise> {
  return { exerciseCount, topics, generateExercise: generateBlackjackDealerHand };
}

import { gradePokerShowdown } from "./gradeShowdown";
import { parseDeal } from "./parseDeal";

const BOARD_PLAYS = "9s 8d 7c 6h 5s | Ah Ac | Kd 2c";
const KICKER_DECIDES = "As 7d 7c 4h 2s | Ah Qc | 9s 9d | Ad Js";
const PARTIAL_SPLIT = "As 8d 8c 5h 2s | Ah Kc | Ad Qs | Ac Kd";

function createExercise(notation) {
  return {
    kind: "pokerShowdown",
    topic: "kickerOrSplit",
    level: 2,
    signature: notation,
    ...parseDeal(notation),
  };
}

function gradeSelection(notation, selectedSeatIndexes, rank) {
  const answer = { kind: "pokerShowdown", selectedSeatIndexes, rank };
  return gradePokerShowdown(createExercise(notation), answer);
}

describe("gradePokerShowdown", () => {
  it("rejects one seat when both play the board", () => {
    expect(gradeSelection(BOARD_PLAYS, [0], "straight").isCorrect).toBe(false);
  });

  it("accepts both seats when both play the board", () => {
    expect(gradeSelection(BOARD_PLAYS, [0, 1], "straight").isCorrect).toBe(true);
  });

  it("accepts the winning seats in any order", () => {
    expect(gradeSelection(PARTIAL_SPLIT, [2, 0], "twoPair").isCorrect).toBe(true);
  });

  it("rejects a losing seat selected beside the winner", () => {
    expect(gradeSelection(KICKER_DECIDES, [0, 2], "twoPair").isCorrect).toBe(false);
  });

  it("rejects the winning seat with the wrong rank", () => {
    expect(gradeSelection(KICKER_DECIDES, [0], "onePair").isCorrect).toBe(false);
  });

  it("grades a timeout as wrong, with no mistake", () => {
    const gradeResult = gradePokerShowdown(createExercise(BOARD_PLAYS), null);

    expect(gradeResult).toMatchObject({ answer: null, isCorrect: false, mistake: null });
  });

  it("returns the winning seats and rank as the expected answer", () => {
    expect(gradeSelection(PARTIAL_SPLIT, [1], "flush").expectedAnswer).toEqual({
      kind: "pokerShowdown",
      selectedSeatIndexes: [0, 2],
      rank: "twoPair",
    });
  });
});

describe("showdown mistakes", () => {
  it("names the co-winner that was missed", () => {
    const { mistake } = gradeSelection(PARTIAL_SPLIT, [0], "twoPair");

    expect(mistake).toEqual({ type: "coWinnerMissed", seatIndex: 2 });
  });

  it("names a selected seat that loses on the kicker", () => {
    const { mistake } = gradeSelection(KICKER_DECIDES, [2], "twoPair");

    expect(mistake).toEqual({ type: "losesOnKicker", seatIndex: 2 });
  });

  it("names the lower kicker when the pot was wrongly split", () => {
    const { mistake } = gradeSelection(KICKER_DECIDES, [0, 2], "twoPair");

    expect(mistake).toEqual({ type: "losesOnKicker", seatIndex: 2 });
  });

  it("detects the winning seats with the wrong rank", () => {
    const { mistake } = gradeSelection(PARTIAL_SPLIT, [0, 2], "onePair");

    expect(mistake).toEqual({ type: "wrongHandRank" });
  });

  it("detects nothing when the selected seat loses on its pair", () => {
    expect(gradeSelection(KICKER_DECIDES, [1], "twoPair").mistake).toBeNull();
  });

  it("detects nothing when two mistake types match", () => {
    expect(gradeSelection(PARTIAL_SPLIT, [0, 1], "twoPair").mistake).toBeNull();
  });
});

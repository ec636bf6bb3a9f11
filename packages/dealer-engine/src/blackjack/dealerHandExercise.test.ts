import countBy from "lodash/countBy";
import times from "lodash/times";
import { createSeededRandomSource } from "../../testing";
import { parseCards } from "../cards";
import { LEVELS } from "../core";
import {
  generateBlackjackDealerHand,
  gradeBlackjackDealerHand,
  isDealerHandAnswerComplete,
} from "./dealerHandExercise";
import { countAces, isBlackjack } from "./hand";
import { BLACKJACK_SYLLABUS } from "./syllabus";

const kind = "blackjackDealerHand";

function createExercise(notation) {
  return { kind, cards: parseCards(notation) };
}

function gradeActions(notation, actions) {
  return gradeBlackjackDealerHand(createExercise(notation), { kind, actions });
}

describe("gradeBlackjackDealerHand", () => {
  it.each([
    ["As 6h", ["stand"]],
    ["Ts 6h 5d", ["draw", "stand"]],
    ["As 5h Kd 9c", ["draw", "draw", "bust"]],
  ])("accepts %s played as %j", (notation, actions) => {
    expect(gradeActions(notation, actions).isCorrect).toBe(true);
  });

  it.each([
    ["Ts 6h 5d", ["stand"]],
    ["Ts 6h 5d", ["draw"]],
    ["Ts 6h 6d", ["draw", "stand"]],
    ["Ts 7h", ["stand", "stand"]],
  ])("rejects %s played as %j", (notation, actions) => {
    expect(gradeActions(notation, actions).isCorrect).toBe(false);
  });

  it("explains every step, including those after a wrong action", () => {
    expect(gradeActions("As 5h Kd 9c", ["draw", "bust"]).explanation.steps).toEqual([
      { cardCount: 2, total: 16, isSoft: true, expectedAction: "draw", action: "draw" },
      { cardCount: 3, total: 16, isSoft: false, expectedAction: "draw", action: "bust" },
      { cardCount: 4, total: 25, isSoft: false, expectedAction: "bust", action: null },
    ]);
  });

  it("identifies a blackjack in the explanation", () => {
    expect(gradeActions("As Kh", ["stand"]).explanation.isBlackjack).toBe(true);
  });

  it("detects a draw on soft 17", () => {
    const { mistake } = gradeActions("2s 4h Ad", ["draw", "draw"]);

    expect(mistake).toEqual({ type: "dealerDrewOnSoft17" });
  });

  it.each(["Ts 7h", "As 7h"])("detects no mistake type in a draw on %s", (notation) => {
    expect(gradeActions(notation, ["draw"]).mistake).toBeNull();
  });

  it("grades a timeout as wrong without a mistake type", () => {
    const gradeResult = gradeBlackjackDealerHand(createExercise("As 6h"), null);

    expect(gradeResult).toMatchObject({ isCorrect: false, mistake: null });
  });
});

describe("isDealerHandAnswerComplete", () => {
  it.each([
    [false, "before any action", []],
    [false, "after the last correct draw", ["draw"]],
    [true, "after the correct stand", ["draw", "stand"]],
    [true, "after a wrong draw", ["draw", "draw"]],
    [true, "after a wrong stand", ["stand"]],
    [true, "after a wrong bust", ["bust"]],
  ])("is %s %s", (isComplete, _description, actions) => {
    expect(isDealerHandAnswerComplete(createExercise("Ts 6h 5d"), actions)).toBe(isComplete);
  });
});

describe.each(LEVELS)("dealer hands of level %i", (level) => {
  const randomSource = createSeededRandomSource(level);
  const { topics } = BLACKJACK_SYLLABUS[level].find(
    (row) => row.generateExercise === generateBlackjackDealerHand,
  );
  const exercises = times(500, () =>
    generateBlackjackDealerHand({ topic: randomSource.sample(topics), level, randomSource }),
  );
  const gradeResults = exercises.map((exercise) => gradeBlackjackDealerHand(exercise, null));
  const actionLists = gradeResults.map(({ expectedAnswer }) => expectedAnswer.actions);

  it("draws up to the last card and then stands or busts", () => {
    for (const actions of actionLists) expect(actions.join(" ")).toMatch(/^(draw )*(stand|bust)$/);
  });

  it("reaches the level's card limit without exceeding it", () => {
    expect(Math.max(...exercises.map(({ cards }) => cards.length))).toBe(level <= 2 ? 4 : 5);
  });

  it.each([
    ["an ace", 2, (cards) => countAces(cards) > 0],
    ["several aces", 4, (cards) => countAces(cards) > 1],
    ["a blackjack", 6, isBlackjack],
  ])("shows %s only from level %i", (_description, minLevel, hasFeature) => {
    expect(exercises.some(({ cards }) => hasFeature(cards))).toBe(level >= minLevel);
  });

  it("has a soft step exactly when the topic is dealerSoftHands", () => {
    for (const { exercise, explanation } of gradeResults) {
      const hasSoftStep = explanation.steps.some((step) => step.isSoft);

      expect(exercise.topic).toBe(hasSoftStep ? "dealerSoftHands" : "dealerHardHands");
    }
  });

  it.each([
    ["first", 0],
    ["last", -1],
  ])("varies the %s action", (_description, actionIndex) => {
    const counts = Object.values(countBy(actionLists, (actions) => actions.at(actionIndex)));

    expect(Math.max(...counts) / actionLists.length).toBeLessThan(0.85);
  });

  it("detects no mistake type in a correct answer", () => {
    for (const { exercise, expectedAnswer } of gradeResults) {
      const gradeResult = gradeBlackjackDealerHand(exercise, expectedAnswer);

      expect(gradeResult).toMatchObject({ isCorrect: true, mistake: null });
    }
  });
});

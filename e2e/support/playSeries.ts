import {
  answerBlackjackDealerHand,
  answerBlackjackPayout,
  answerBlackjackTable,
} from "./solvers/blackjack";
import { answerPokerShowdown } from "./solvers/poker";
import {
  answerRouletteConversion,
  answerRoulettePayout,
  answerRoulettePlacement,
} from "./solvers/roulette";

// The solvers read the screen and do their own arithmetic. None imports the engine.
const SOLVERS = [
  { kind: "roulettePayout", textKey: "roulette.payout.overline", answer: answerRoulettePayout },
  {
    kind: "rouletteConversion",
    textKey: "roulette.conversion.prompt",
    answer: answerRouletteConversion,
  },
  {
    kind: "roulettePlacement",
    textKey: "roulette.placement.overline",
    answer: answerRoulettePlacement,
  },
  { kind: "blackjackPayout", textKey: "blackjack.payout.prompt", answer: answerBlackjackPayout },
  {
    kind: "blackjackDealerHand",
    textKey: "blackjack.dealerHand.prompt",
    answer: answerBlackjackDealerHand,
  },
  { kind: "blackjackTable", textKey: "blackjack.actions.lose", answer: answerBlackjackTable },
  { kind: "pokerShowdown", textKey: "poker.prompt", answer: answerPokerShowdown },
];

async function findSolver(app) {
  const screenText = (await app.page.locator("body").innerText()).toUpperCase();
  const solver = SOLVERS.find(({ textKey }) => screenText.includes(app.t(textKey).toUpperCase()));
  if (!solver) throw new Error(`no exercise is on screen, received text: ${screenText}`);
  return solver;
}

export async function readExerciseKind(app) {
  return (await findSolver(app)).kind;
}

/** Answers the exercise on screen, and returns once its correction accepts a tap. */
export async function answerExercise(app, isCorrect = true) {
  await (await findSolver(app)).answer(app, isCorrect);
  await app.getCorrection().waitFor();
  await app.advanceClock();
}

/** Plays to Series Result. The first `wrongCount` answers are wrong. */
export async function playSeries(app, { wrongCount = 0, exerciseCount = 10 } = {}) {
  for (let exerciseIndex = 0; exerciseIndex < exerciseCount; exerciseIndex++) {
    await answerExercise(app, exerciseIndex >= wrongCount);
    await app.tapNext();
  }
}

/** Answers correctly until an exercise of `kind` is on screen. */
export async function playUntilKind(app, kind) {
  while ((await readExerciseKind(app)) !== kind) {
    await answerExercise(app);
    await app.tapNext();
  }
}

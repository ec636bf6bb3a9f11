import { GAME_IDS, getLevelProgress, LEVELS } from "@sixain/dealer-engine";
import fc from "fast-check";
import sumBy from "lodash/sumBy";
import { FakeBilling } from "../../../../dev/billing.fake";
import { launchApp, START_TIME } from "./support/appProcess";
import { FakeStorage } from "./support/FakeStorage";
import { LearnerModel } from "./support/LearnerModel";
import * as actions from "./support/learnerActions";
import { resetRandomSource } from "./support/playSeries";

const ACTION_BY_NAME = { ...actions };

// Repeated values concentrate a run on one game's free levels, so that it reaches the quota.
const gameArbitrary = fc.constantFrom("roulette", "roulette", "roulette", "roulette", ...GAME_IDS);
const levelRequestArbitrary = fc.record({
  type: fc.constant("level"),
  game: gameArbitrary,
  level: fc.constantFrom(1, 1, 1, 1, 2, 2, 3, 7),
  mode: fc.constantFrom("timed", "timed", "timed", "practice"),
  isSkipConfirmed: fc.boolean(),
});
const coachingRequestArbitrary = fc.constantFrom(
  { type: "replay", game: "roulette" },
  { type: "replay", game: "blackjack" },
  { type: "topic", game: "roulette", topic: "placement" },
  { type: "topic", game: "roulette", topic: "stacks" },
  { type: "topic", game: "roulette", topic: "pictures" },
);
const requestArbitrary = fc.oneof(
  { arbitrary: levelRequestArbitrary, weight: 3 },
  { arbitrary: coachingRequestArbitrary, weight: 1 },
);

function defineStep(actionName, weight, argumentArbitrary = fc.constant(null)) {
  return { arbitrary: fc.tuple(fc.constant(actionName), argumentArbitrary), weight };
}

const stepArbitrary = fc.oneof(
  defineStep(
    "completeSeries",
    12,
    fc.record({ request: requestArbitrary, timeoutCount: fc.nat(4) }),
  ),
  defineStep("requestSeries", 6, requestArbitrary),
  defineStep("answerExercises", 4, fc.constantFrom(1, 5, 9, 10)),
  defineStep("timeOutExercises", 2, fc.constantFrom(1, 3, 10)),
  defineStep("quitSeries", 1),
  defineStep("stayInBackground", 2, fc.nat(30)),
  defineStep("relaunchProcess", 2),
  defineStep("shiftClock", 3, fc.constantFrom(-48, -24, -1, 12, 24, 31 * 24, 34 * 24)),
  defineStep("purchaseUnlimited", 1),
  defineStep("expireSubscription", 1),
  defineStep("setBillingMode", 1, fc.constantFrom("offline", "succeed")),
  defineStep("resetProgress", 1),
);

function describeStores(app) {
  const seriesRows = app.seriesHistoryStore.getData();
  return GAME_IDS.map((game) => {
    const { isUnlimited, remainingFreeSeries, levelProgress } = app.getAccessContext(
      game,
      new Date(),
    );
    const gameRows = seriesRows.filter((row) => row.game === game);
    return {
      isUnlimited,
      remainingFreeSeries,
      runningCount: gameRows.filter((row) => row.status === "running").length,
      timedCount: gameRows.filter((row) => row.status === "completed" && row.mode === "timed")
        .length,
      levels: LEVELS.map((level) => {
        const { unlocked, attempts, correctCount } = getLevelProgress(levelProgress, game, level);
        return { unlocked, attempts, correctCount };
      }),
    };
  });
}

function describeModel(model) {
  return GAME_IDS.map((game) => ({
    isUnlimited: model.isUnlimited(),
    remainingFreeSeries: Math.max(0, 3 - model.countFreeSeries(game)),
    runningCount: model.runningSeries?.game === game ? 1 : 0,
    timedCount: model.timedSeries.filter((series) => series.game === game).length,
    levels: LEVELS.map((level) => {
      const series = model.listTimedSeries(game, level);
      return {
        unlocked: model.isUnlocked(game, level),
        attempts: series.length,
        correctCount: sumBy(series, "correctCount"),
      };
    }),
  }));
}

async function runSteps(steps, outcomes) {
  jest.setSystemTime(START_TIME);
  resetRandomSource();
  const app = await launchApp(new FakeStorage(), new FakeBilling());
  const context = { app, model: new LearnerModel(), outcomes };
  context.model.observeClock();

  for (const [actionName, argument] of steps) {
    await ACTION_BY_NAME[actionName](context, argument);
    context.model.observeClock();
    expect(describeStores(context.app)).toEqual(describeModel(context.model));
  }
}

it("agrees with the model on access, quota and progress after every event", async () => {
  const outcomes = new Set();
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: "max" });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSteps(steps, outcomes)),
    { seed: 1, numRuns: 30 },
  );

  // The property holds trivially unless the runs reach each guard.
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      "free level quotaUsed",
      "free level needsUnlimited",
      "free level locked",
      "free replay allowed",
      "free replay quotaUsed",
      "free topic quotaUsed",
      "free topic needsUnlimited",
      "unlimited level allowed",
      "unlimited level locked",
    ]),
  );
});

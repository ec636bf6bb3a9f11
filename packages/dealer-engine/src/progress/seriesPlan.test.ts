import { createSeededRandomSource } from "../../testing";
import { createAccessContext, createAttempt, generateSeries } from "../../testing/factories";
import { GAME_IDS, LEVELS } from "../core";
import { generateExercises, listTopicLevels } from "../series";
import { planSeries } from "./seriesPlan";

function createPlan(request, overrides) {
  const randomSource = createSeededRandomSource(1);
  const context = {
    attempts: [],
    recentSignatures: [],
    generateExercises: (exerciseRequest) => generateExercises({ ...exerciseRequest, randomSource }),
    ...createAccessContext(overrides),
  };
  return planSeries({ game: context.game, ...request }, context);
}

function findHighestLevel(plan) {
  return Math.max(...plan.exercises.map((exercise) => exercise.level));
}

describe.each(["timed", "practice"])("a %s level request", (mode) => {
  it("plans ten exercises in that mode", () => {
    const plan = createPlan({ type: "level", level: 1, mode });

    expect(plan).toMatchObject({
      status: "allowed",
      mode,
      exercises: Array(10).fill({ level: 1 }),
    });
  });

  it.each([
    [1, "quotaUsed"],
    [2, "locked"],
    [3, "needsUnlimited"],
  ])("is refused at level %i with %s", (level, expectedStatus) => {
    const plan = createPlan({ type: "level", level, mode }, { remainingFreeSeries: 0 });

    expect(plan.status).toBe(expectedStatus);
  });

  it("lets a subscriber skip ahead", () => {
    const request = { type: "level", level: 6, mode, isSkipConfirmed: true };

    expect(createPlan(request, { isUnlimited: true })).toMatchObject({
      status: "allowed",
      level: 6,
    });
  });
});

it.each([
  { type: "level", level: 1, mode: "timed" },
  { type: "topic", topic: "placement" },
])("avoids recent signatures in a $type request", (request) => {
  const recentSignatures = createPlan(request).exercises.map(({ signature }) => signature);

  const { exercises } = createPlan(request, { recentSignatures });

  expect(exercises.filter(({ signature }) => recentSignatures.includes(signature))).toEqual([]);
});

describe("a replay", () => {
  const exercises = [1, 5, 2].map((level) => generateSeries("roulette", level)[0]);
  const attempts = exercises.map((exercise) => createAttempt(exercise));

  it("is refused without a mistake", () => {
    expect(createPlan({ type: "replay" })).toEqual({ status: "noMistakes" });
  });

  it("is practice at the highest level among its exercises", () => {
    const plan = createPlan({ type: "replay" }, { attempts, isUnlimited: true });

    expect(plan).toMatchObject({ status: "allowed", mode: "practice", level: 5 });
  });

  it("is exempt from variety", () => {
    const recentSignatures = exercises.map(({ signature }) => signature);

    const plan = createPlan({ type: "replay" }, { attempts, recentSignatures, isUnlimited: true });

    expect(plan.exercises).toEqual([...exercises].reverse());
  });
});

describe("a topic series", () => {
  it("is practice at the topic's first level before any attempt", () => {
    const plan = createPlan({ type: "topic", topic: "completes" }, { isUnlimited: true });

    expect(plan).toMatchObject({ status: "allowed", mode: "practice", level: 6 });
  });

  it("reaches the highest level at which the topic was attempted", () => {
    const attempts = generateSeries("roulette", 3).map((exercise) => createAttempt(exercise));

    const plan = createPlan({ type: "topic", topic: "placement" }, { attempts, isUnlimited: true });

    expect(findHighestLevel(plan)).toBe(3);
  });

  it("is refused to a free learner when the topic starts at a locked level 2", () => {
    expect(createPlan({ type: "topic", topic: "stacks" }).status).toBe("locked");
  });
});

describe.each(GAME_IDS)("a former subscriber with %s mistakes at every level", (game) => {
  const attempts = LEVELS.flatMap((level) => generateSeries(game, level)).map((exercise) =>
    createAttempt(exercise, { game }),
  );
  const context = { game, attempts, unlockedLevels: LEVELS };
  const topics = [...new Set(attempts.map(({ topic }) => topic))];
  const topicRequests = topics.map((topic) => ({ type: "topic", topic }));
  const isFreeTopic = ({ topic }) => listTopicLevels(game, topic)[0] <= 2;
  const freeRequests = [{ type: "replay" }, ...topicRequests.filter(isFreeTopic)];

  it("gets no replay or topic exercise above level 2", () => {
    const levels = freeRequests.map((request) => findHighestLevel(createPlan(request, context)));

    expect(Math.max(...levels)).toBe(2);
  });

  it("gets no replay or topic series past the quota", () => {
    const plans = freeRequests.map((request) =>
      createPlan(request, { ...context, remainingFreeSeries: 0 }),
    );

    expect(new Set(plans.map(({ status }) => status))).toEqual(new Set(["quotaUsed"]));
  });

  it("needs Unlimited for a topic that starts above level 2", () => {
    const paidRequests = topicRequests.filter((request) => !isFreeTopic(request));

    const plans = paidRequests.map((request) => createPlan(request, context));

    expect(new Set(plans.map(({ status }) => status))).toEqual(new Set(["needsUnlimited"]));
  });
});

import { calculateTopicStatistics } from "./topicStatistics";

function createAttempts(attemptCount, overrides) {
  return Array(attemptCount).fill({
    game: "roulette",
    topic: "splits",
    correct: true,
    ms: 1000,
    ...overrides,
  });
}

function calculateStatistics(...attemptGroups) {
  return calculateTopicStatistics(attemptGroups.flat(), "roulette");
}

it("omits a topic with four attempts", () => {
  expect(calculateStatistics(createAttempts(4))).toEqual([]);
});

it("reports a topic from its fifth attempt", () => {
  const statistics = calculateStatistics(createAttempts(4), createAttempts(1, { correct: false }));

  expect(statistics).toEqual([{ topic: "splits", accuracy: 0.8, medianMs: 1000 }]);
});

it("ignores another game's attempts", () => {
  expect(calculateStatistics(createAttempts(5, { game: "poker", topic: "boardPlays" }))).toEqual(
    [],
  );
});

it("uses the last 20 attempts of a topic", () => {
  const [{ accuracy }] = calculateStatistics(
    createAttempts(30, { correct: false }),
    createAttempts(19),
  );

  expect(accuracy).toBe(0.95);
});

it("reports the median time, which one long answer does not move", () => {
  const attempts = [600_000, 900, 3000, 2000, 10_000, 1000].flatMap((ms) =>
    createAttempts(1, { ms }),
  );

  expect(calculateStatistics(attempts)[0].medianMs).toBe(2500);
});

it("ranks by lowest accuracy, then by longest time", () => {
  const statistics = calculateStatistics(
    createAttempts(5, { topic: "splits" }),
    createAttempts(5, { topic: "stacks", ms: 9000 }),
    createAttempts(5, { topic: "placement", correct: false }),
  );

  expect(statistics.map(({ topic }) => topic)).toEqual(["placement", "stacks", "splits"]);
});

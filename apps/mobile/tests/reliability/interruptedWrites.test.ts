import { getRecords, launchApp, relaunchApp } from "./support/appProcess";
import { loadFixture } from "./support/FakeStorage";
import { answerRemainingExercises, openSeries } from "./support/playSeries";

const COMPLETION_KEYS = [
  "sixain.levelProgress",
  "sixain.dailyQuota",
  "sixain.series",
  "sixain.attempts",
];

async function completeSeriesWithWrites(writeCount) {
  const app = await launchApp(loadFixture());
  await openSeries(app);
  app.storage.suspendWritesAfter(writeCount);
  await answerRemainingExercises(app);
  return app;
}

it("writes a completed series in a fixed order, level progress first", async () => {
  const app = await launchApp(loadFixture());
  await openSeries(app);
  app.storage.writtenKeys = [];

  await answerRemainingExercises(app);

  expect(app.storage.writtenKeys).toEqual(COMPLETION_KEYS);
});

it("starts no write before the previous one has finished", async () => {
  const app = await completeSeriesWithWrites(0);

  expect(app.storage.resumeCallbacks).toHaveLength(1);
});

describe.each([0, 1, 2, 3, 4])("a kill after %i writes of a completed series", (writeCount) => {
  const fixture = loadFixture();
  const countWrites = (key) => (COMPLETION_KEYS.indexOf(key) < writeCount ? 1 : 0);
  const isPlayedLevel = (row) => row.game === "roulette" && row.level === 1;

  /** The second launch would expose a recovery step that counts the series again. */
  async function killAndLaunchTwice() {
    return relaunchApp(await relaunchApp(await completeSeriesWithWrites(writeCount)));
  }

  it("loses no earlier row", async () => {
    const records = getRecords(await killAndLaunchTwice());

    for (const key of ["sixain.series", "sixain.attempts", "sixain.recentSignatures"]) {
      expect(records[key]).toEqual(expect.arrayContaining(fixture.getData(key)));
    }
    const otherLevels = fixture
      .getData("sixain.levelProgress")
      .filter((row) => !isPlayedLevel(row));
    expect(records["sixain.levelProgress"]).toEqual(expect.arrayContaining(otherLevels));
  });

  it.each([
    ["sixain.levelProgress", (rows) => rows.find(isPlayedLevel).attempts],
    ["sixain.dailyQuota", (rows) => rows.find((row) => row.game === "roulette").used],
    ["sixain.series", (rows) => rows.filter((row) => row.status === "completed").length],
    ["sixain.attempts", (rows) => new Set(rows.map((row) => row.seriesId)).size],
  ])("counts the series in %s once if written, and otherwise not", async (key, countSeries) => {
    const records = getRecords(await killAndLaunchTwice());

    expect(countSeries(records[key])).toBe(countSeries(fixture.getData(key)) + countWrites(key));
  });

  it("leaves the series completed or abandoned", async () => {
    const { storage } = await killAndLaunchTwice();

    const expectedStatus = countWrites("sixain.series") ? "completed" : "abandoned";
    expect(storage.getData("sixain.series").at(-1)).toMatchObject({
      level: 1,
      status: expectedStatus,
    });
  });
});

it("reports a reset as failed when one of its writes fails", async () => {
  const app = await launchApp(loadFixture());
  app.storage.failingWriteKey = "sixain.attempts";

  expect(await app.resetProgress()).toBe(false);
});

import { FakeBilling } from "../../../../dev/billing.fake";
import {
  createProcess,
  getRecords,
  launchApp,
  mountRoot,
  startLifecycle,
} from "./support/appProcess";
import { flushPromises, loadFixture } from "./support/FakeStorage";
import {
  answerRemainingExercises,
  getRunningSeries,
  openSeries,
  playSeries,
} from "./support/playSeries";

const HISTORY_KEYS = ["sixain.series", "sixain.attempts", "sixain.recentSignatures"];
const fixture = loadFixture();

describe("before the history has loaded", () => {
  async function launchWithSuspendedHistory() {
    const app = createProcess(fixture.copyContents());
    await app.loadLaunchRecords();
    app.storage.suspendReads();
    startLifecycle(app);
    await flushPromises();
    return app;
  }

  it.each([
    ["sixain.series", 1],
    ["sixain.attempts", 10],
    ["sixain.recentSignatures", 10],
  ])("a started series appends to the stored rows of %s", async (key, addedRowCount) => {
    const app = await launchWithSuspendedHistory();

    const pendingSeries = playSeries(app);
    await flushPromises();
    await app.storage.resumeOperations();
    await pendingSeries;

    expect(app.storage.getData(key).slice(0, -addedRowCount)).toEqual(fixture.getData(key));
  });

  it("two starts leave one running series", async () => {
    const app = await launchWithSuspendedHistory();

    await Promise.all([openSeries(app), openSeries(app), app.storage.resumeOperations()]);

    const rows = app.storage.getData("sixain.series");
    expect(rows.filter((row) => row.status === "running")).toEqual([getRunningSeries(app).row]);
  });

  it.each(HISTORY_KEYS)("a reset empties %s in memory and in storage", async (key) => {
    const app = await launchWithSuspendedHistory();

    const pendingReset = app.resetProgress();
    await flushPromises();
    await app.storage.resumeOperations();

    expect(await pendingReset).toBe(true);
    expect([getRecords(app)[key], app.storage.getData(key)]).toEqual([[], []]);
  });
});

describe("a reload of the records", () => {
  it("keeps a series whose writes are still queued", async () => {
    const app = await launchApp(fixture.copyContents());
    app.storage.suspendWritesAfter(0);
    await playSeries(app);
    const expectedRecords = getRecords(app);

    const pendingMount = mountRoot(app);
    await flushPromises();
    await app.storage.resumeOperations();
    await pendingMount;

    expect(getRecords(app)).toEqual(expectedRecords);
  });

  it("keeps progress whose write failed", async () => {
    const app = await launchApp(fixture.copyContents());
    app.storage.failingWriteKey = "sixain.levelProgress";
    await playSeries(app);
    const expectedRecords = getRecords(app);

    await mountRoot(app);

    expect(getRecords(app)).toEqual(expectedRecords);
  });

  it("keeps a purchase that completes during the read", async () => {
    const app = await launchApp(fixture.copyContents());
    app.storage.suspendReads();
    const pendingMount = mountRoot(app);
    await flushPromises();

    await app.purchaseProduct(new FakeBilling(), "unlimited_annual");
    await app.storage.resumeOperations();
    await pendingMount;

    expect(app.entitlementStore.getData().productId).toBe("unlimited_annual");
  });

  it("recovers a stored record whose first read failed", async () => {
    const key = "sixain.levelProgress";
    const storage = fixture.copyContents();
    storage.failingReadKey = key;
    const app = await launchApp(storage);
    await playSeries(app);

    storage.failingReadKey = null;
    await mountRoot(app);

    expect(getRecords(app)[key]).toEqual(fixture.getData(key));
  });
});

it("stores a series that completes after a reset", async () => {
  const app = await launchApp(fixture.copyContents());
  await openSeries(app);

  await app.resetProgress();
  await answerRemainingExercises(app);

  expect(app.storage.getData("sixain.series")).toMatchObject([
    { status: "completed", correct: 10 },
  ]);
});

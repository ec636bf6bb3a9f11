import { calculateGameStatistics } from "@sixain/dealer-engine";
import * as recordDefinitions from "@/storage/records";
import { getRecords, launchApp } from "./support/appProcess";
import { loadFixture } from "./support/FakeStorage";
import { getRunningSeries, openSeries, playSeries } from "./support/playSeries";

// Installed apps hold this data, so a failure here calls for a migration and never a new fixture.
const fixture = loadFixture("version1");

it("opens without a fault or a write", async () => {
  const app = await launchApp(fixture.copyContents());

  expect(app.useStorageFault.getState()).toBeNull();
  expect(app.storage.writtenKeys).toEqual([]);
});

it.each(Object.values(recordDefinitions))("keeps every row and field of $key", async ({ key }) => {
  const app = await launchApp(fixture.copyContents());

  expect(getRecords(app)[key]).toMatchObject(fixture.getData(key));
});

it("yields the statistics that were saved", async () => {
  const app = await launchApp(fixture.copyContents());

  expect(calculateGameStatistics(app.levelProgressStore.getData(), "roulette")).toEqual({
    levelReached: 2,
    totals: { successRate: 0.8, averageMs: 6760, bestScore: 2160 },
  });
});

describe.each([
  ["roulette", ["rouletteConversion", "roulettePayout", "roulettePlacement"]],
  ["blackjack", ["blackjackDealerHand", "blackjackPayout", "blackjackTable"]],
  ["poker", ["pokerShowdown"]],
])("the missed %s exercises", (game, expectedKinds) => {
  it("replay with every kind", async () => {
    const app = await launchApp(fixture.copyContents());

    await openSeries(app, { type: "replay", game });

    const kinds = getRunningSeries(app).exercises.map(({ kind }) => kind);
    expect(kinds.sort()).toEqual(expectedKinds);
  });

  it("leave the list once they are answered correctly", async () => {
    const app = await launchApp(fixture.copyContents());

    await playSeries(app, { type: "replay", game });

    expect(await openSeries(app, { type: "replay", game })).toEqual({ status: "noMistakes" });
  });
});

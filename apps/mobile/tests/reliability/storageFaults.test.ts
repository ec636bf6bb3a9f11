import omit from "lodash/omit";
import { FakeBilling } from "../../../../dev/billing.fake";
import { getRecords, launchApp, relaunchApp } from "./support/appProcess";
import { flushPromises, loadFixture } from "./support/FakeStorage";
import { playSeries } from "./support/playSeries";

const UNUSED_QUOTA = ["roulette", "blackjack", "poker"].map((game) => ({
  date: "2026-05-10",
  game,
  used: 0,
}));
const EMPTY_DATA_BY_KEY = {
  "sixain.levelProgress": [],
  "sixain.series": [],
  "sixain.attempts": [],
  "sixain.recentSignatures": [],
  "sixain.dailyQuota": UNUSED_QUOTA,
  "sixain.entitlement": null,
  "sixain.settings": { language: "system", sound: true, haptics: true },
};
const KEYS = Object.keys(EMPTY_DATA_BY_KEY);
const LIST_KEYS = KEYS.filter((key) => Array.isArray(EMPTY_DATA_BY_KEY[key]));
const fixture = loadFixture();
const fixtureRecords = Object.fromEntries(KEYS.map((key) => [key, fixture.getData(key)]));

async function changeEveryRecord(app) {
  await playSeries(app);
  await app.purchaseProduct(new FakeBilling(), "unlimited_annual");
  app.updateSettings({ language: "it" });
  await flushPromises();
}

function launchWithText(key, text) {
  const storage = fixture.copyContents();
  storage.textByKey.set(key, text);
  return launchApp(storage);
}

function launchWithData(key, data) {
  return launchWithText(key, JSON.stringify({ version: 1, data }));
}

function expectOnlyEmptyRecord(app, key) {
  expect(getRecords(app)).toEqual({ ...fixtureRecords, [key]: EMPTY_DATA_BY_KEY[key] });
}

async function expectOtherRecordsSaved(app, key) {
  expect(omit(getRecords(await relaunchApp(app)), [key])).toEqual(omit(getRecords(app), [key]));
}

describe.each(KEYS)("%s", (key) => {
  describe.each([
    ["truncated JSON", fixture.textByKey.get(key).slice(0, -20)],
    ["a wrong shape", '{"version":1,"data":"text"}'],
  ])("with %s", (_title, text) => {
    it("reports the fault and empties that record only", async () => {
      const app = await launchWithText(key, text);

      expect(app.useStorageFault.getState()).toBe("corrupt");
      expectOnlyEmptyRecord(app, key);
    });

    it("saves new data beside a copy of the text", async () => {
      const app = await launchWithText(key, text);

      await changeEveryRecord(app);

      expect(app.storage.textByKey.get(`${key}.corrupt`)).toBe(text);
      expect(getRecords(await relaunchApp(app))).toEqual(getRecords(app));
    });

    it("does not report the fault again at the next launch", async () => {
      const app = await relaunchApp(await launchWithText(key, text));

      expect(app.useStorageFault.getState()).toBeNull();
    });
  });

  it("does not overwrite corrupt text that could not be copied", async () => {
    const storage = fixture.copyContents();
    storage.textByKey.set(key, "{");
    storage.failingWriteKey = `${key}.corrupt`;

    await changeEveryRecord(await launchApp(storage));

    expect(storage.textByKey.get(key)).toBe("{");
  });

  describe.each([
    ["a newer version", "newerVersion", (storage) => storage.setData(key, { rows: [] }, 2)],
    ["a failed read", "readFailed", (storage) => Object.assign(storage, { failingReadKey: key })],
  ])("with %s", (_title, expectedFault, injectFault) => {
    function launchWithFault() {
      const storage = fixture.copyContents();
      injectFault(storage);
      return launchApp(storage);
    }

    it("reports the fault and empties that record only", async () => {
      const app = await launchWithFault();

      expect(app.useStorageFault.getState()).toBe(expectedFault);
      expectOnlyEmptyRecord(app, key);
    });

    it("never writes the key, even on a reset", async () => {
      const app = await launchWithFault();

      await changeEveryRecord(app);
      await app.resetProgress();

      expect(app.storage.writtenKeys).not.toContain(key);
    });

    it("saves the other records", async () => {
      const app = await launchWithFault();

      await changeEveryRecord(app);

      await expectOtherRecordsSaved(app, key);
    });
  });

  describe("with a failed write", () => {
    async function launchAndFailWrite() {
      const app = await launchApp(fixture.copyContents());
      app.storage.failingWriteKey = key;
      await changeEveryRecord(app);
      app.storage.failingWriteKey = null;
      return app;
    }

    it("reports the fault and keeps the change in memory only", async () => {
      const app = await launchAndFailWrite();

      expect(app.useStorageFault.getState()).toBe("writeFailed");
      expect(getRecords(app)[key]).not.toEqual(fixtureRecords[key]);
      expect(app.storage.getData(key)).toEqual(fixtureRecords[key]);
    });

    it("saves the other records", async () => {
      await expectOtherRecordsSaved(await launchAndFailWrite(), key);
    });

    it("stores the whole record with its next write", async () => {
      const app = await launchAndFailWrite();

      jest.setSystemTime(new Date(2026, 4, 11, 12));
      await changeEveryRecord(app);

      expect(app.storage.getData(key)).toEqual(getRecords(app)[key]);
    });
  });
});

it.each(["", "null", "[]", '{"data":[]}'])("reports the text %p as corrupt", async (text) => {
  const app = await launchWithText("sixain.series", text);

  expect(app.useStorageFault.getState()).toBe("corrupt");
});

describe("one bad row", () => {
  it.each(LIST_KEYS)("is the only row that %s drops", async (key) => {
    const [firstRow, ...otherRows] = fixtureRecords[key];

    const app = await launchWithData(key, [firstRow, { ...firstRow, game: "craps" }, ...otherRows]);

    expect(getRecords(app)).toEqual(fixtureRecords);
  });

  it("resets only the invalid field of the settings", async () => {
    const key = "sixain.settings";

    const app = await launchWithData(key, { ...fixtureRecords[key], language: "xx" });

    expect(getRecords(app)).toEqual({
      ...fixtureRecords,
      [key]: { ...fixtureRecords[key], language: "system" },
    });
  });

  it("empties the entitlement, which is a single row", async () => {
    const key = "sixain.entitlement";

    const app = await launchWithData(key, { ...fixtureRecords[key], expiresAt: "never" });

    expectOnlyEmptyRecord(app, key);
  });
});

it("deletes the copy of a corrupt history record on a reset", async () => {
  const app = await launchWithText("sixain.attempts", "{");

  await app.resetProgress();

  expect(app.storage.textByKey.has("sixain.attempts.corrupt")).toBe(false);
});

it("reports a failed read in preference to a corrupt record", async () => {
  const storage = fixture.copyContents();
  storage.failingReadKey = "sixain.levelProgress";
  storage.textByKey.set("sixain.entitlement", "{");

  const app = await launchApp(storage);

  expect(app.useStorageFault.getState()).toBe("readFailed");
});

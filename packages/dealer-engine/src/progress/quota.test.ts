import { runInThisContext } from "node:vm";
import { advanceQuotaDate, consumeFreeSeries, countRemainingFreeSeries } from "./quota";

// Jest gives a test a copy of process.env, and only the original changes the time zone of Date.
const hostEnvironment = runInThisContext("process.env");
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(timeZone) {
  hostEnvironment.TZ = timeZone;
}

function getUtcOffsetHours(timestamp) {
  return -new Date(timestamp).getTimezoneOffset() / 60;
}

function consumeSeries(seriesCount, timestamp, initialRows = []) {
  let rows = initialRows;
  for (let index = 0; index < seriesCount; index++) {
    rows = consumeFreeSeries(rows, "roulette", new Date(timestamp));
  }
  return rows;
}

function countRemaining(rows, timestamp, game = "roulette") {
  return countRemainingFreeSeries(rows, game, new Date(timestamp));
}

beforeEach(() => setTimeZone("Europe/Paris"));
afterAll(() => setTimeZone(initialTimeZone));

it.each([
  [0, 3],
  [1, 2],
  [3, 0],
  [4, 0],
])("after %i series, leaves %i", (seriesCount, expectedCount) => {
  const rows = consumeSeries(seriesCount, "2026-05-10T12:00");

  expect(countRemaining(rows, "2026-05-10T13:00")).toBe(expectedCount);
});

it("counts each game separately", () => {
  const rows = consumeSeries(3, "2026-05-10T12:00");

  expect(countRemaining(rows, "2026-05-10T13:00", "blackjack")).toBe(3);
});

describe("with the clock moved back", () => {
  it("resets nothing", () => {
    expect(countRemaining(consumeSeries(3, "2026-10-01T12:00"), "2026-09-30T12:00")).toBe(0);
  });

  it("counts a series against the highest date seen", () => {
    const rows = consumeSeries(1, "2026-05-09T12:00", consumeSeries(1, "2026-05-10T12:00"));

    expect(countRemaining(rows, "2026-05-10T13:00")).toBe(1);
  });

  it("keeps a highest date on which no series was played", () => {
    const advancedRows = advanceQuotaDate([], new Date("2026-05-12T12:00"));

    const rows = consumeSeries(3, "2026-05-10T12:00", advancedRows);

    expect(countRemaining(rows, "2026-05-12T12:00")).toBe(0);
    expect(countRemaining(rows, "2026-05-13T00:00")).toBe(3);
  });
});

describe("after a time-zone change", () => {
  it("resets when the new zone is already in the next day", () => {
    const timestamp = "2026-05-10T20:00+02:00";
    const rows = consumeSeries(3, timestamp);

    setTimeZone("Asia/Tokyo");

    expect(getUtcOffsetHours(timestamp)).toBe(9);
    expect(countRemaining(rows, timestamp)).toBe(3);
  });

  it("does not reset when the new zone reaches a date that is already used", () => {
    const rows = consumeSeries(3, "2026-05-10T01:00+02:00");

    setTimeZone("America/Los_Angeles");

    expect(getUtcOffsetHours("2026-05-10T00:00-07:00")).toBe(-7);
    expect(countRemaining(rows, "2026-05-10T00:00-07:00")).toBe(0);
    expect(countRemaining(rows, "2026-05-10T23:59-07:00")).toBe(0);
    expect(countRemaining(rows, "2026-05-11T00:00-07:00")).toBe(3);
  });
});

it.each([
  ["a 24-hour day", "Europe/Paris", "2026-12-31T00:00+01:00", "2027-01-01T00:00+01:00", [1, 1]],
  ["a 23-hour day", "Europe/Paris", "2026-03-29T00:00+01:00", "2026-03-30T00:00+02:00", [1, 2]],
  ["a 25-hour day", "Europe/Paris", "2025-10-26T00:00+02:00", "2025-10-27T00:00+01:00", [2, 1]],
  [
    "a day whose midnight is skipped",
    "America/Santiago",
    "2024-09-07T00:00-04:00",
    "2024-09-08T01:00-03:00",
    [-4, -3],
  ],
])(
  "resets exactly at the end of %s",
  (_title, timeZone, dayStart, nextDayStart, expectedOffsets) => {
    setTimeZone(timeZone);

    const rows = consumeSeries(3, dayStart);

    expect([dayStart, nextDayStart].map(getUtcOffsetHours)).toEqual(expectedOffsets);
    expect(countRemaining(rows, Date.parse(nextDayStart) - 1)).toBe(0);
    expect(countRemaining(rows, nextDayStart)).toBe(3);
  },
);

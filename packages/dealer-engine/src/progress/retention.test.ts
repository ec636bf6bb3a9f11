import times from "lodash/times";
import { generateSeries, gradeCorrectAnswer } from "../../testing/factories";
import { GAME_IDS } from "../core";
import { createAttemptRow } from "./history";
import { appendAttempts, appendSeries, appendSignatures, listChartSeries } from "./retention";

function createSeriesRows(rowCount, overrides) {
  return times(rowCount, (id) => ({
    id,
    game: "poker",
    mode: "timed",
    status: "completed",
    ...overrides,
  }));
}

function createAttemptRows(rowCount, game, exercises = generateSeries(game, 7)) {
  return times(rowCount, (id) =>
    createAttemptRow(id, { id, game }, gradeCorrectAnswer(exercises[id % exercises.length])),
  );
}

describe("series", () => {
  const newRow = { id: "new", game: "poker", mode: "timed", status: "running" };

  it("keeps the latest 200 of a game", () => {
    const rows = createSeriesRows(200);

    expect(appendSeries(rows, newRow)).toEqual([...rows.slice(1), newRow]);
  });

  it("evicts no row of another game", () => {
    const rows = createSeriesRows(200, { game: "roulette" });

    expect(appendSeries(rows, newRow)).toEqual([...rows, newRow]);
  });

  it.each([{ mode: "practice" }, { status: "abandoned" }])(
    "evicts a %j row before an older chart row",
    (overrides) => {
      const chartRows = createSeriesRows(30);
      const otherRows = createSeriesRows(170, overrides);

      const rows = appendSeries([...chartRows, ...otherRows], newRow);

      expect(rows).toEqual([...chartRows, ...otherRows.slice(1), newRow]);
    },
  );

  it("charts the last 30 completed timed series of a game", () => {
    const timedRows = createSeriesRows(35);
    const otherRows = [{ mode: "practice" }, { status: "abandoned" }, { game: "roulette" }].flatMap(
      (overrides) => createSeriesRows(1, overrides),
    );

    expect(listChartSeries([...timedRows, ...otherRows], "poker")).toEqual(timedRows.slice(5));
  });
});

describe("attempts", () => {
  it.each(GAME_IDS)("keeps the latest 300 of %s at level 7", (game) => {
    const rows = createAttemptRows(310, game);

    expect(appendAttempts(rows.slice(0, 300), game, rows.slice(300))).toEqual(rows.slice(10));
  });

  it("evicts no row of another game", () => {
    const rouletteRows = createAttemptRows(300, "roulette");

    const rows = appendAttempts(rouletteRows, "poker", createAttemptRows(310, "poker"));

    expect(rows.slice(0, 300)).toEqual(rouletteRows);
  });

  it("keeps fewer of the latest when all are seven-box tables", () => {
    const tables = generateSeries("blackjack", 7).filter(({ kind }) => kind === "blackjackTable");
    const tableRows = createAttemptRows(300, "blackjack", tables);

    const rows = appendAttempts([], "blackjack", tableRows);

    expect(rows.length).toBeGreaterThan(150);
    expect(rows.length).toBeLessThan(300);
    expect(rows).toEqual(tableRows.slice(-rows.length));
  });
});

it("keeps the latest 200 signatures of each game", () => {
  const now = new Date("2026-05-10T12:00:00Z");
  const signatures = times(210, String);
  const rouletteRows = appendSignatures([], "roulette", ["other"], now);

  const rows = appendSignatures(rouletteRows, "poker", signatures, now);

  expect(rows.map((row) => row.signature)).toEqual(["other", ...signatures.slice(10)]);
});

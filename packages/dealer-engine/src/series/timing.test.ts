import { generateSeries } from "../../testing/factories";
import { GAME_IDS } from "../core";
import { getTimeLimitMs } from "./timing";

describe.each([
  [1, 20_000, 1],
  [2, 15_000, 1],
  [3, 12_000, 2],
  [4, 10_000, 3],
  [5, 8000, 4],
  [6, 6000, 5],
  [7, 5000, 7],
])("level %i", (level, targetMs, boxCount) => {
  const exercises = GAME_IDS.flatMap((game) => generateSeries(game, level));

  it(`allows ${boxCount} × ${targetMs} ms for a blackjack table`, () => {
    const tables = exercises.filter(({ kind }) => kind === "blackjackTable");

    expect(new Set(tables.map(getTimeLimitMs))).toEqual(new Set([boxCount * targetMs]));
  });

  it(`allows ${targetMs} ms for every other kind`, () => {
    const otherExercises = exercises.filter(({ kind }) => kind !== "blackjackTable");

    expect(new Set(otherExercises.map(getTimeLimitMs))).toEqual(new Set([targetMs]));
  });
});

import { createAccessContext } from "../../testing/factories";
import { LEVELS } from "../core";
import { findHighestPlayableLevel, getLevelAccess } from "./access";

describe("a free learner", () => {
  const LOCKED = { status: "locked", suggestedLevel: 1, canSkipToLevel: false };

  it("starts level 1 on a fresh install", () => {
    expect(getLevelAccess(createAccessContext(), 1)).toEqual({ status: "allowed" });
  });

  it("starts an unlocked level 2 with the last free series", () => {
    const context = createAccessContext({ unlockedLevels: [2], remainingFreeSeries: 1 });

    expect(getLevelAccess(context, 2)).toEqual({ status: "allowed" });
  });

  it.each([1, 2])("is refused level %i once the quota is used", (level) => {
    const context = createAccessContext({ unlockedLevels: [2], remainingFreeSeries: 0 });

    expect(getLevelAccess(context, level)).toEqual({ status: "quotaUsed" });
  });

  it.each([3, 0])(
    "is sent from a locked level 2 to level 1 with %i series left",
    (remainingFreeSeries) => {
      expect(getLevelAccess(createAccessContext({ remainingFreeSeries }), 2)).toEqual(LOCKED);
    },
  );

  it("cannot skip to level 2", () => {
    expect(getLevelAccess(createAccessContext(), 2, true)).toEqual(LOCKED);
  });

  it("gains no access from another game's progress", () => {
    const context = createAccessContext({ unlockedLevels: [2] });

    expect(getLevelAccess({ ...context, game: "poker" }, 2)).toEqual(LOCKED);
  });

  it.each([3, 4, 5, 6, 7])("needs Unlimited for a locked level %i", (level) => {
    expect(getLevelAccess(createAccessContext(), level)).toEqual({ status: "needsUnlimited" });
  });

  it.each([3, 4, 5, 6, 7])("needs Unlimited for an unlocked level %i", (level) => {
    const context = createAccessContext({ unlockedLevels: LEVELS });

    expect(getLevelAccess(context, level, true)).toEqual({ status: "needsUnlimited" });
  });
});

describe("a subscriber", () => {
  it.each(LEVELS)("starts an unlocked level %i with the quota used", (level) => {
    const context = createAccessContext({
      isUnlimited: true,
      unlockedLevels: LEVELS,
      remainingFreeSeries: 0,
    });

    expect(getLevelAccess(context, level)).toEqual({ status: "allowed" });
  });

  it("is offered a skip, or the highest unlocked level below a locked one", () => {
    const context = createAccessContext({ isUnlimited: true, unlockedLevels: [2, 3, 6] });

    expect(getLevelAccess(context, 5)).toEqual({
      status: "locked",
      suggestedLevel: 3,
      canSkipToLevel: true,
    });
  });

  it("starts a locked level after confirming the skip", () => {
    const context = createAccessContext({ isUnlimited: true });

    expect(getLevelAccess(context, 7, true)).toEqual({ status: "allowed" });
  });
});

it.each([
  [1, {}],
  [1, { unlockedLevels: [5, 6] }],
  [2, { unlockedLevels: [2, 3] }],
  [7, { isUnlimited: true }],
])("limits practice to level %i in the context %j", (expectedLevel, overrides) => {
  expect(findHighestPlayableLevel(createAccessContext(overrides))).toBe(expectedLevel);
});

import { isTopic, listTopicLevels } from "./syllabus";

it("lists the levels of a topic in ascending order", () => {
  expect(listTopicLevels("roulette", "completes")).toEqual([6, 7]);
});

it("lists no level for another game's topic", () => {
  expect(listTopicLevels("poker", "completes")).toEqual([]);
});

it.each(["placement", "threeToTwo", "boardPlays"])("accepts %p as a topic", (value) => {
  expect(isTopic(value)).toBe(true);
});

it.each(["insurance", "", undefined])("rejects %p as a topic", (value) => {
  expect(isTopic(value)).toBe(false);
});

import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./AppDriver";

const START_TIME = new Date("2027-03-10T10:00:00");

/** Provides `app` in the language of `locale`, and fails the test on any warning or error. */
export const test = baseTest.extend({
  app: async ({ page, locale }, use) => {
    const loggedProblems = [];
    page.on("pageerror", (error) => loggedProblems.push(error.message));
    page.on("console", (message) => {
      if (["warning", "error"].includes(message.type())) loggedProblems.push(message.text());
    });
    await page.clock.install({ time: START_TIME.getTime() - 3_600_000 });
    await page.clock.pauseAt(START_TIME);

    await use(new AppDriver(page, locale.slice(0, 2)));

    expect(loggedProblems).toEqual([]);
  },
});

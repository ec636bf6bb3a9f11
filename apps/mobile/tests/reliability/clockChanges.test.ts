import { FakeBilling } from "../../../../dev/billing.fake";
import { launchApp, relaunchApp } from "./support/appProcess";
import { FakeStorage } from "./support/FakeStorage";
import {
  answerRemainingExercises,
  finishDealing,
  getRunningSeries,
  openSeries,
  playSeries,
  submitExpectedAnswer,
} from "./support/playSeries";

function getStoredQuota(app) {
  return app.storage.getData("sixain.dailyQuota").find((row) => row.game === "roulette");
}

it("counts a series that spans midnight on the day of its last answer", async () => {
  const app = await launchApp(new FakeStorage());
  await playSeries(app);
  await openSeries(app);

  jest.setSystemTime(new Date(2026, 4, 10, 23, 59, 58));
  await answerRemainingExercises(app);

  expect(getStoredQuota(app)).toMatchObject({ date: "2026-05-11", used: 1 });
});

it("keeps the highest date seen across a relaunch", async () => {
  const firstApp = await launchApp(new FakeStorage());
  jest.setSystemTime(new Date(2026, 4, 1, 12));
  const app = await relaunchApp(firstApp);

  await playSeries(app);

  expect(getStoredQuota(app)).toMatchObject({ date: "2026-05-10", used: 1 });
});

it("measures an answer independently of the wall clock", async () => {
  const app = await launchApp(new FakeStorage());
  await openSeries(app);
  const exercise = finishDealing(app);

  jest.setSystemTime(new Date(2026, 4, 1, 12));
  jest.advanceTimersByTime(3000);
  submitExpectedAnswer(app, exercise);

  expect(getRunningSeries(app).attempts).toMatchObject([{ elapsedMs: 3000 }]);
});

it("completes a level 7 series during which the grace period ends", async () => {
  const app = await launchApp(new FakeStorage());
  await app.purchaseProduct(new FakeBilling(), "unlimited_monthly");
  await openSeries(app, {
    type: "level",
    game: "poker",
    level: 7,
    mode: "timed",
    isSkipConfirmed: true,
  });

  jest.setSystemTime(new Date(2026, 6, 1, 12));
  await answerRemainingExercises(app);

  expect(app.storage.getData("sixain.series")).toMatchObject([
    { level: 7, status: "completed", countedAsFree: true },
  ]);
});

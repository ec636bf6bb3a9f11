import { answerExercise } from "../support/playSeries";
import { openExercise } from "./openExercise";

const FIRST_LEVEL_TIME_LIMIT_MS = 20_000;

const GAME_BY_KIND = {
  roulettePayout: "roulette",
  rouletteConversion: "roulette",
  roulettePlacement: "roulette",
  blackjackTable: "blackjack",
  blackjackPayout: "blackjack",
  blackjackDealerHand: "blackjack",
  pokerShowdown: "poker",
};

async function* visitIntros(app) {
  await app.launch();
  for (const game of ["roulette", "blackjack", "poker"]) {
    await app.openGame(game);
    await app.tapLevel(1);
    yield [`intro-${game}`, app.getControl(app.t("intro.start"))];
    await app.tapControl(app.t("common.close"));
    await app.tapControl(app.t("common.back"));
  }
}

async function* visitCorrectAnswers(app) {
  for (const [kind, game] of Object.entries(GAME_BY_KIND)) {
    await openExercise(app, { game, level: 1, kind });
    yield [`exercise-${kind}`, app.page.getByRole("timer")];
    await answerExercise(app);
    yield [`exercise-${kind}-correct`, app.getText(app.t("correction.correct"))];
    await app.page.evaluate(() => localStorage.clear());
  }
}

async function* visitInterruptions(app) {
  const { t, page } = app;
  await openExercise(app, { game: "blackjack", level: 1, kind: "blackjackPayout" });
  await page.evaluate(setVisibilityState, "hidden");
  await page.evaluate(setVisibilityState, "visible");
  yield ["drill-paused", app.getControl(t("drill.resume"))];
  await app.tapControl(t("drill.quit"));
  yield ["drill-quit", app.getText(t("drill.quitTitle"))];
  await app.tapControl(t("drill.quitCancel"));
  await page.clock.fastForward(FIRST_LEVEL_TIME_LIMIT_MS * 0.8);
  yield ["drill-timer-warning", app.getControl(t("drill.secondsLeft", { count: 4 }), "timer")];
  await page.clock.fastForward(FIRST_LEVEL_TIME_LIMIT_MS * 0.2);
  yield ["drill-timeout", app.getText(t("correction.timeout"))];
  await app.tapControl(t("correction.keepOpen"));
  yield ["drill-expanded-correction", app.getText(t("correction.shortcut"))];
}

function setVisibilityState(value) {
  Object.defineProperty(document, "visibilityState", { value, configurable: true });
  document.dispatchEvent(new Event("visibilitychange"));
}

export const DRILL_FLOWS = {
  "the level introductions": visitIntros,
  "a correct answer of each kind": visitCorrectAnswers,
  "an interrupted drill": visitInterruptions,
};

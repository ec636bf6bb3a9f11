import { playSeries } from "../support/playSeries";

async function* visitFreeSeries(app) {
  const { t } = app;
  await app.launch();
  await app.openGame("roulette");
  await app.startLevel(1);
  await playSeries(app, { wrongCount: 3 });
  yield ["result-failed", app.getText(t("coaching.mistakesToReplay", { count: 3 }))];
  await app.getControl(/ · /).first().tap();
  yield ["result-review", app.getControl(t("common.previous"))];
  await app.tapControl(t("common.back"));
  await app.tapControl(t("result.actions.home"));
  await app.openTab("progress");
  yield ["progress-one-series", app.getText(t("progress.chartTitle", { count: 1 }))];

  await app.tapControl(new RegExp(t("coaching.mistakesToReplay", { count: 3 })));
  yield ["drill-replay", app.getControl(t("drill.untimed"), "img")];
  await playSeries(app, { exerciseCount: 3 });
  yield ["result-replay", app.getText(t("coaching.noMistakesTitle"))];

  await app.tapControl(t("result.actions.home"));
  await app.openGame("roulette");
  await app.startLevel(1);
  await playSeries(app, { wrongCount: 1 });
  yield ["result-passed-new-best", app.getText(t("result.unlockNotice", { level: 2 }))];

  await app.launch();
  yield ["home-quota-used", app.getText(t("common.ratio", { value: 0, total: 3 }))];
  await app.openGame("roulette");
  yield ["paywall-quota-used", app.getText(t("paywall.quotaUsed.roulette", { total: 3 }))];
  await app.launch({}, "/levels/roulette");
  yield ["levels-quota-used", app.getText(t("levelSelect.freeToday", { value: 0, total: 3 }))];
}

async function* visitHighestLevel(app) {
  const { t } = app;
  await app.launch();
  await app.buyUnlimited();
  await app.openGame("poker");
  await app.startLevel(7);
  await playSeries(app);
  yield ["result-level-7", app.getText(t("result.highestLevelPassed"))];
  await app.tapControl(new RegExp(t("result.correctAnswers", { count: 10 })));
  yield ["result-correct-answers", app.page.getByRole("button", { expanded: true })];
  await app.tapControl(t("result.actions.home"));
  await app.openTab("progress");
  await app.tapControl(t("games.poker.name"), "tab");
  yield ["progress-coaching-empty", app.getText(t("coaching.noTopicsTitle"))];
}

async function* visitTopicSeries(app) {
  const { t } = app;
  await app.launch({ history: 3 }, "/progress");
  await app
    .getControl(new RegExp(`^${t("coaching.train")}`))
    .first()
    .tap();
  yield ["drill-topic", app.getControl(t("drill.untimed"), "img")];
}

export const RESULT_FLOWS = {
  "a day's free series": visitFreeSeries,
  "a series at the highest level": visitHighestLevel,
  "a topic series": visitTopicSeries,
};

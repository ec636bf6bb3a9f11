const REFERENCE_PAGES = {
  roulette: ["bets", "timesTables", "pictures", "completes"],
  blackjack: ["houseRules", "threeToTwo"],
  poker: ["handRanks", "tieBreaks"],
};

async function* visitFirstLaunch(app) {
  const { t } = app;
  await app.launch();
  yield ["home-first-launch", app.getControl(t("home.upgrade"))];
  await app.openTab("progress");
  yield ["progress-empty", app.getText(t("progress.emptyTitle"))];
  await app.openTab("home");
  await app.openGame("roulette");
  yield ["levels-first-launch", app.getText(t("levelSelect.noAttempts"))];
  await app.tapLevel(2);
  yield ["levels-locked-notice", app.page.getByRole("alert")];
}

async function* visitLongHistory(app) {
  const { t } = app;
  await app.launch({ history: 30 });
  yield ["home-with-history", app.getControl(t("home.upgrade"))];
  await app.openTab("progress");
  yield ["progress-30-series", app.getText(t("progress.chartTitle", { count: 30 }))];
  await app.openTab("home");
  await app.openGame("poker");
  yield ["levels-needs-unlimited", app.getText(t("common.unlimited"))];
  await app.tapControl(t("common.back"));
  await app.buyUnlimited();
  yield ["home-unlimited", app.getText(t("home.unlimitedActive"))];
  await app.openGame("blackjack");
  await app.tapControl(t("levelSelect.modes.practice"), "tab");
  yield ["levels-practice", app.getText(t("levelSelect.modeSummaries.practice"))];
  await app.tapLevel(7);
  yield ["levels-skip-ahead", app.getControl(t("skipAhead.skip"))];
}

async function* visitReference(app) {
  const { t } = app;
  await app.launch();
  await app.tapControl(t("reference.title"));
  for (const [game, pageIds] of Object.entries(REFERENCE_PAGES)) {
    await app.tapControl(t(`games.${game}.name`), "tab");
    for (const pageId of pageIds) {
      await app.tapControl(t(`reference.pages.${pageId}.title`), "tab");
      yield [`reference-${game}-${pageId}`, app.getText(t(`reference.pages.${pageId}.summary`))];
    }
  }
}

async function* visitSettings(app) {
  const { t } = app;
  await app.launch();
  await app.openTab("settings");
  yield ["settings", app.getText(t("settings.general"))];
  for (const page of ["terms", "privacy"]) {
    await app.tapControl(t(`legal.${page}.title`));
    yield [`legal-${page}`, app.getControl(t(`legal.${page}.title`), "heading")];
    await app.tapControl(t("common.back"));
  }
  await app.tapControl(new RegExp(`^${t("settings.language")}`));
  yield ["settings-language", app.page.getByRole("radio")];
  await app.tapControl(t("common.close"));
  await app.tapControl(t("settings.reset"));
  yield ["settings-reset-first", app.getText(t("reset.first.title"))];
  await app.tapControl(t("reset.first.confirm"));
  yield ["settings-reset-second", app.getText(t("reset.second.title"))];
}

async function* visitFailures(app) {
  const { t, page } = app;
  await app.launch({}, "/unknown");
  yield ["failure-unknown-link", app.getText(t("failures.notFound.title"))];
  await app.tapControl(t("failures.returnHome"));
  await app.openTab("settings");
  await page.evaluate(breakStorageWrites);
  await app.tapControl(t("settings.sound"), "switch");
  yield ["failure-save", app.getText(t("storage.writeFailed"))];
  await app.launch();
  await page.evaluate(breakNumberFormat);
  await app.tapControl(t("home.upgrade"));
  yield ["failure-unexpected", app.getText(t("failures.unexpected.title"))];
}

function breakStorageWrites() {
  Storage.prototype.setItem = () => {
    throw new DOMException("storage is full", "QuotaExceededError");
  };
}

/** The Paywall constructs a NumberFormat while it renders. React logs the error that it catches. */
function breakNumberFormat() {
  Intl.NumberFormat = undefined;
  console.error = console.debug;
}

export const NAVIGATION_FLOWS = {
  "a first launch": visitFirstLaunch,
  "a long history": visitLongHistory,
  "the reference pages": visitReference,
  "the settings": visitSettings,
  "the failure screens": visitFailures,
};

/** The time that each request takes in the fake store's "delay" mode. */
const STORE_DELAY_MS = 4000;

async function openPaywall(app, billing) {
  await app.launch({ billing });
  await app.tapControl(app.t("home.upgrade"));
}

function getBuyLabel(app) {
  return app.t("paywall.plans.year.buy", { price: "€29.99" });
}

function getOutcome(app, outcome) {
  return app.getText(app.t(`paywall.outcomes.${outcome}`));
}

async function* visitPurchase(app) {
  const { t } = app;
  await openPaywall(app, "delay");
  yield ["paywall-loading", app.getControl(t("paywall.loading"))];
  await app.page.clock.fastForward(STORE_DELAY_MS);
  yield ["paywall-ready", app.getControl(getBuyLabel(app))];
  await app.tapControl(getBuyLabel(app));
  yield ["paywall-buying", app.page.locator("[aria-busy=true]")];
  await app.page.clock.fastForward(STORE_DELAY_MS);
  yield ["paywall-success", getOutcome(app, "success")];
  await app.launch({}, "/paywall");
  yield ["paywall-already-subscribed", app.getText(t("paywall.alreadySubscribed"))];
}

async function* visitStoreErrors(app) {
  await openPaywall(app, "refuse");
  await app.tapControl(getBuyLabel(app));
  yield ["paywall-refused", getOutcome(app, "refused")];
  await openPaywall(app, "pending");
  await app.tapControl(getBuyLabel(app));
  yield ["paywall-pending", getOutcome(app, "pending")];
  await openPaywall(app, "succeed");
  await app.tapControl(app.t("paywall.restore"));
  yield ["paywall-nothing-to-restore", getOutcome(app, "nothingToRestore")];
  await openPaywall(app, "offline");
  yield ["paywall-offline", getOutcome(app, "offline")];
  await openPaywall(app, "unavailable");
  yield ["paywall-unavailable", getOutcome(app, "unavailable")];
}

export const PAYWALL_FLOWS = {
  "a purchase": visitPurchase,
  "the store errors": visitStoreErrors,
};

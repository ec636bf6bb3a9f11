import { screen } from "expo-router/testing-library";
import { unavailableBilling } from "@/billing/unavailableBilling";
import en from "@/i18n/locales/en.json";
import { launchApp } from "../support/app";
import { createBilling, FAKE_DELAY_MS, FakeBilling } from "../support/billing";
import { getControl, pressControl, pressControls } from "../support/controls";
import { advanceTime, listAnnouncements, setIsConnected } from "../support/device";

const { outcomes, reasons, renewal } = en.paywall;
const BUY_ANNUAL = "Buy · €29.99 a year";

function launchPaywall(billing = new FakeBilling()) {
  return launchApp({ billing, initialUrl: "/paywall" });
}

describe("opening", () => {
  it.each([
    ["reason=level", reasons.level],
    ["reason=quota&game=poker", "You have used today’s 3 free poker series."],
    ["reason=quota&game=craps", reasons.upgrade],
  ])("says why it opened for %s", async (query, expectedReason) => {
    await launchApp({ initialUrl: `/paywall?${query}` });
    expect(screen.getByText(expectedReason)).toBeVisible();
  });

  it("shows both plans at the store's prices, with the renewal terms", async () => {
    await launchPaywall();
    expect(getControl("Annual")).toHaveTextContent(/Save 49%per year, €2\.50 a month€29\.99/);
    expect(getControl("Monthly")).toHaveTextContent(/per month€4\.99/);
    expect(screen.getByText(renewal)).toBeVisible();
  });

  it.each(["terms", "privacy"])("links to the %s page", async (page) => {
    await launchPaywall();
    await pressControl(en.legal[page].title);
    expect(screen).toHavePathname(`/${page}`);
  });

  it("shows a spinner, with Close enabled, until slow prices arrive", async () => {
    await launchPaywall(createBilling("delay"));
    expect(getControl("Loading prices")).toBeBusy();
    expect(getControl("Close")).toBeEnabled();

    await advanceTime(FAKE_DELAY_MS);
    expect(getControl(BUY_ANNUAL)).toBeEnabled();
  });

  it("offers Try again while the store is unavailable", async () => {
    const { billing } = await launchPaywall(createBilling("unavailable"));
    expect(screen.getByText(outcomes.unavailable)).toBeVisible();

    billing.mode = "succeed";
    await pressControl("Try again");
    expect(getControl(BUY_ANNUAL)).toBeEnabled();
  });

  it("refreshes the entitlement and shows an existing subscription", async () => {
    const { billing } = await launchApp();
    billing.activateSubscription("unlimited_monthly");
    await pressControl("Upgrade");
    expect(screen.getByText("You already have Unlimited.")).toBeVisible();
    expect(screen.getByText("April 9, 2026")).toBeVisible();
  });

  it("does not announce the previous visit's outcome again", async () => {
    await launchPaywall(createBilling("refuse"));
    await pressControls(BUY_ANNUAL, "Close", "Upgrade");
    expect(listAnnouncements()).toEqual([outcomes.refused]);
  });
});

describe("connectivity", () => {
  it("shows the offline message without waiting for the store", async () => {
    await setIsConnected(false);
    await launchPaywall(createBilling("delay"));
    expect(screen.getByText(outcomes.offline)).toBeVisible();
  });

  it("recovers by itself when the connection returns", async () => {
    await setIsConnected(false);
    await launchPaywall();
    await setIsConnected(true);
    expect(screen.queryByText(outcomes.offline)).toBeNull();
    expect(getControl(BUY_ANNUAL)).toBeEnabled();
  });

  it("disables Buy when the connection drops", async () => {
    await launchPaywall();
    await setIsConnected(false);
    expect(getControl(BUY_ANNUAL)).toBeDisabled();
  });
});

describe("Buy", () => {
  it("confirms a purchase of the selected plan", async () => {
    const { billing } = await launchPaywall();
    await pressControls("Monthly", "Buy · €4.99 a month");
    expect(screen.getByText(outcomes.success)).toBeVisible();
    expect(billing.entitlement.productId).toBe("unlimited_monthly");
  });

  it.each(["refused", "offline", "cancelled", "pending", "unavailable"])(
    "stays open with a message when the purchase is %s",
    async (error) => {
      const { billing } = await launchPaywall();
      jest.spyOn(billing, "purchase").mockResolvedValue({ error });
      await pressControl(BUY_ANNUAL);
      expect(screen.getByText(outcomes[error])).toBeVisible();
      expect(getControl(BUY_ANNUAL)).toBeEnabled();
    },
  );

  it("shows a spinner, with Close enabled, during a slow purchase", async () => {
    const { billing } = await launchPaywall();
    billing.mode = "delay";
    await pressControl(BUY_ANNUAL);
    expect(getControl(BUY_ANNUAL)).toBeBusy();
    expect(getControl("Close")).toBeEnabled();
  });

  it("applies a purchase that completes after Close", async () => {
    const { billing } = await launchPaywall();
    billing.mode = "delay";
    await pressControls(BUY_ANNUAL, "Close");
    await advanceTime(FAKE_DELAY_MS);
    expect(screen.getByText("Unlimited active")).toBeVisible();
  });

  it("buys once for a double tap", async () => {
    const { billing } = await launchPaywall();
    billing.mode = "delay";
    const purchase = jest.spyOn(billing, "purchase");
    await pressControl(BUY_ANNUAL, { tapCount: 2 });
    expect(purchase).toHaveBeenCalledTimes(1);
  });
});

describe("Restore", () => {
  it("activates the store account's subscription", async () => {
    const { billing } = await launchPaywall();
    billing.activateSubscription("unlimited_annual");
    await pressControl("Restore");
    expect(screen.getByText(outcomes.success)).toBeVisible();
  });

  it.each([
    ["succeed", "nothingToRestore"],
    ["refuse", "refused"],
  ])("in billing mode %s, reports %s without a subscription", async (mode, expectedOutcome) => {
    await launchPaywall(createBilling(mode));
    await pressControl("Restore");
    expect(screen.getByText(outcomes[expectedOutcome])).toBeVisible();
  });

  it("grants nothing with the production entry's billing", async () => {
    await launchPaywall(unavailableBilling);
    await pressControl("Restore");
    expect(screen.getByText(outcomes.unavailable)).toBeVisible();
  });
});

import { BillingError } from "@/billing/billing";
import { FAKE_DELAY_MS, FakeBilling } from "../../../../dev/billing.fake";
import { launchApp, relaunchApp } from "./support/appProcess";
import { FakeStorage } from "./support/FakeStorage";

const INACTIVE = { active: false, productId: null, expiresAt: null };
const ACTIVE = { active: true, productId: "unlimited_monthly", expiresAt: "2026-06-10T12:00:00Z" };

/** Returns the function that delivers the store's response and waits for its effect. */
function startRefresh(app) {
  const resolvers = [];
  const getEntitlement = () => new Promise((resolve) => resolvers.push(resolve));
  const pendingRefresh = app.refreshEntitlement({ getEntitlement });
  return (response) => {
    resolvers[0](response);
    return pendingRefresh;
  };
}

async function isUnlimitedAfterRelaunch(app) {
  return (await relaunchApp(app)).getAccessContext("poker", new Date()).isUnlimited;
}

it("ignores a refresh that was requested before a purchase", async () => {
  const app = await launchApp(new FakeStorage());
  const finishRefresh = startRefresh(app);

  await app.purchaseProduct(new FakeBilling(), "unlimited_monthly");
  await finishRefresh(INACTIVE);

  expect(await isUnlimitedAfterRelaunch(app)).toBe(true);
});

describe("a refresh that is requested during a purchase", () => {
  function startSlowPurchase(app) {
    const billing = new FakeBilling();
    billing.mode = "delay";
    app.purchaseProduct(billing, "unlimited_monthly");
  }

  it("does not block the purchase by responding first", async () => {
    const app = await launchApp(new FakeStorage());
    startSlowPurchase(app);
    const finishRefresh = startRefresh(app);

    await finishRefresh(INACTIVE);
    await jest.advanceTimersByTimeAsync(FAKE_DELAY_MS);

    expect(await isUnlimitedAfterRelaunch(app)).toBe(true);
  });

  it("does not undo the purchase by responding last", async () => {
    const app = await launchApp(new FakeStorage());
    startSlowPurchase(app);
    const finishRefresh = startRefresh(app);

    await jest.advanceTimersByTimeAsync(FAKE_DELAY_MS);
    await finishRefresh(INACTIVE);

    expect(await isUnlimitedAfterRelaunch(app)).toBe(true);
  });
});

it("applies a refresh that was requested after a purchase", async () => {
  const app = await launchApp(new FakeStorage());
  await app.purchaseProduct(new FakeBilling(), "unlimited_monthly");
  const finishRefresh = startRefresh(app);

  await finishRefresh(INACTIVE);

  expect(await isUnlimitedAfterRelaunch(app)).toBe(false);
});

describe("of two overlapping refreshes", () => {
  async function startTwoRefreshes() {
    const app = await launchApp(new FakeStorage());
    return { app, finishEarlier: startRefresh(app), finishLater: startRefresh(app) };
  }

  it("the later request applies when it responds last", async () => {
    const { app, finishEarlier, finishLater } = await startTwoRefreshes();

    await finishEarlier(INACTIVE);
    await finishLater(ACTIVE);

    expect(await isUnlimitedAfterRelaunch(app)).toBe(true);
  });

  it("the later request applies when it responds first", async () => {
    const { app, finishEarlier, finishLater } = await startTwoRefreshes();

    await finishLater(ACTIVE);
    await finishEarlier(INACTIVE);

    expect(await isUnlimitedAfterRelaunch(app)).toBe(true);
  });

  it("the earlier request applies when the later one fails", async () => {
    const { app, finishEarlier, finishLater } = await startTwoRefreshes();

    await finishLater(Promise.reject(new BillingError("offline")));
    await finishEarlier(ACTIVE);

    expect(await isUnlimitedAfterRelaunch(app)).toBe(true);
  });
});

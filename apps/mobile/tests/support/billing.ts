import { FakeBilling, type FakeBillingMode } from "../../../../dev/billing.fake";

export { FAKE_DELAY_MS, FakeBilling } from "../../../../dev/billing.fake";

export function createBilling(mode: FakeBillingMode) {
  const billing = new FakeBilling();
  billing.mode = mode;
  return billing;
}

/** The store account has a monthly subscription, which expires in 30 days. */
export function createSubscribedBilling(mode: FakeBillingMode = "succeed") {
  const billing = createBilling(mode);
  billing.activateSubscription("unlimited_monthly");
  return billing;
}

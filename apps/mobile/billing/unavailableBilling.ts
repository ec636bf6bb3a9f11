import { type Billing, BillingError } from "./billing";

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError("unavailable"));
}

/** The `Billing` of a build with no store connection. It never grants Unlimited. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: async () => ({ error: "unavailable" }),
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};

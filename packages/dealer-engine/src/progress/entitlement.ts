const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export const PRODUCT_IDS = ["unlimited_monthly", "unlimited_annual"] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface StoreEntitlement {
  active: boolean;
  productId: ProductId | null;
  /** ISO 8601. */
  expiresAt: string | null;
}

/** The store's last successful response. */
export interface Entitlement extends StoreEntitlement {
  checkedAt: string;
}

/** Without `expiresAt`, the grace period starts at `checkedAt`. */
export function isEntitlementActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.active) return false;
  const gracePeriodStartMs = Date.parse(entitlement.expiresAt ?? entitlement.checkedAt);
  return now.getTime() < gracePeriodStartMs + GRACE_PERIOD_MS;
}

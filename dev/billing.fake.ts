import type { ProductId, StoreEntitlement } from "@sixain/dealer-engine";
import {
  type Billing,
  BillingError,
  getBillingErrorCode,
  type Product,
  type PurchaseResult,
} from "@/billing/billing";

export const FAKE_BILLING_MODES = [
  "succeed",
  "offline",
  "refuse",
  "delay",
  "pending",
  "unavailable",
] as const;
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export const FAKE_DELAY_MS = 4000;
const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_MS: Record<ProductId, number> = {
  unlimited_monthly: 30 * DAY_MS,
  unlimited_annual: 365 * DAY_MS,
};

const PRODUCTS: Product[] = [
  {
    id: "unlimited_monthly",
    formattedPrice: "€4.99",
    amount: 4.99,
    currency: "EUR",
    period: "month",
  },
  {
    id: "unlimited_annual",
    formattedPrice: "€29.99",
    amount: 29.99,
    currency: "EUR",
    period: "year",
  },
];

const NO_ENTITLEMENT: StoreEntitlement = { active: false, productId: null, expiresAt: null };

/** An in-memory store. "refuse" affects purchase and restore, and "pending" only purchase. */
export class FakeBilling implements Billing {
  mode: FakeBillingMode = "succeed";
  entitlement: StoreEntitlement = NO_ENTITLEMENT;

  async getProducts(): Promise<Product[]> {
    await this.simulateConnection();
    return PRODUCTS;
  }

  async purchase(productId: ProductId): Promise<PurchaseResult> {
    try {
      await this.simulateConnection();
    } catch (error) {
      return { error: getBillingErrorCode(error) };
    }
    if (this.mode === "refuse") return { error: "refused" };
    if (this.mode === "pending") return { error: "pending" };
    this.activateSubscription(productId);
    return { entitlement: this.entitlement };
  }

  async restore(): Promise<StoreEntitlement> {
    if (this.mode === "refuse") throw new BillingError("refused");
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    await this.simulateConnection();
    const { expiresAt } = this.entitlement;
    return expiresAt && Date.parse(expiresAt) > Date.now() ? this.entitlement : NO_ENTITLEMENT;
  }

  activateSubscription(productId: ProductId): void {
    const expiresAt = new Date(Date.now() + PERIOD_MS[productId]).toISOString();
    this.entitlement = { active: true, productId, expiresAt };
  }

  expireSubscription(): void {
    this.entitlement = NO_ENTITLEMENT;
  }

  private async simulateConnection(): Promise<void> {
    if (this.mode === "offline" || this.mode === "unavailable") throw new BillingError(this.mode);
    if (this.mode === "delay") await new Promise((resolve) => setTimeout(resolve, FAKE_DELAY_MS));
  }
}

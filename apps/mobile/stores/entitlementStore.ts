import type { ProductId, StoreEntitlement } from "@sixain/dealer-engine";
import { create } from "zustand";
import { type Billing, type BillingErrorCode, getBillingErrorCode } from "@/billing/billing";
import { entitlementRecord } from "@/storage/records";
import { createRecordStore } from "./recordStore";

export const entitlementStore = createRecordStore(entitlementRecord);

type TransactionType = "purchase" | "restore";
export type TransactionOutcome = "success" | "nothingToRestore" | BillingErrorCode;

interface TransactionState {
  activeType: TransactionType | null;
  outcome: TransactionOutcome | null;
}

/** Outlives the Paywall, so that a purchase still takes effect after Close. */
export const useTransaction = create<TransactionState>(() => ({ activeType: null, outcome: null }));

// A refresh is numbered when it is requested, and a transaction when it completes.
let lastSequenceNumber = 0;
let cachedSequenceNumber = 0;

function createSequenceNumber(): number {
  lastSequenceNumber++;
  return lastSequenceNumber;
}

/** Ignores a response that is older than the cached one, so a slow refresh undoes no purchase. */
function cacheEntitlement(
  { active, productId, expiresAt }: StoreEntitlement,
  sequenceNumber = createSequenceNumber(),
): void {
  if (sequenceNumber < cachedSequenceNumber) return;
  cachedSequenceNumber = sequenceNumber;
  entitlementStore.saveData({ active, productId, expiresAt, checkedAt: new Date().toISOString() });
}

export async function refreshEntitlement(billing: Billing): Promise<void> {
  const sequenceNumber = createSequenceNumber();
  try {
    cacheEntitlement(await billing.getEntitlement(), sequenceNumber);
  } catch {
    // The cached entitlement stays valid until its grace period ends.
  }
}

export function purchaseProduct(billing: Billing, productId: ProductId): Promise<void> {
  return runTransaction("purchase", async () => {
    const result = await billing.purchase(productId);
    if ("error" in result) return result.error;
    cacheEntitlement(result.entitlement);
    return result.entitlement.active ? "success" : "pending";
  });
}

export function restorePurchase(billing: Billing): Promise<void> {
  return runTransaction("restore", async () => {
    const entitlement = await billing.restore();
    cacheEntitlement(entitlement);
    return entitlement.active ? "success" : "nothingToRestore";
  });
}

export function clearTransactionOutcome(): void {
  useTransaction.setState({ outcome: null });
}

/** Ignores the call while another transaction is active, so a double tap buys once. */
async function runTransaction(
  type: TransactionType,
  callBilling: () => Promise<TransactionOutcome>,
): Promise<void> {
  if (useTransaction.getState().activeType) return;
  useTransaction.setState({ activeType: type, outcome: null });
  const outcome = await callBilling().catch(getBillingErrorCode);
  useTransaction.setState({ activeType: null, outcome });
}

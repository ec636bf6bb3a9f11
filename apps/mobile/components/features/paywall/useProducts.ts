import { useCallback, useEffect, useState } from "react";
import { type BillingErrorCode, getBillingErrorCode, type Product } from "@/billing/billing";
import { useDependencies } from "@/lib/dependencies";
import { useIsOffline } from "@/lib/useIsOffline";
import { clearTransactionOutcome, refreshEntitlement } from "@/stores/entitlementStore";

interface ProductsState {
  /** `null` until the store has answered. */
  products: Product[] | null;
  errorCode: BillingErrorCode | null;
}

/** Loads the plans and refreshes the entitlement on mount, and again when the connection returns. */
export function useProducts(): ProductsState & { reloadProducts: () => void } {
  const { billing } = useDependencies();
  const isOffline = useIsOffline();
  const [products, setProducts] = useState<Product[] | null>(null);
  const [errorCode, setErrorCode] = useState<BillingErrorCode | null>(null);

  const reloadProducts = useCallback(() => {
    setErrorCode(null);
    clearTransactionOutcome();
    refreshEntitlement(billing);
    billing.getProducts().then(
      (storeProducts) =>
        storeProducts.length > 0 ? setProducts(storeProducts) : setErrorCode("unavailable"),
      (error) => setErrorCode(getBillingErrorCode(error)),
    );
  }, [billing]);

  useEffect(() => {
    if (!isOffline) reloadProducts();
  }, [isOffline, reloadProducts]);

  // The next visit would otherwise show and announce this outcome in its first render.
  useEffect(() => {
    return () => clearTransactionOutcome();
  }, []);

  if (isOffline) return { products, errorCode: "offline", reloadProducts };
  return { products, errorCode: products ? null : errorCode, reloadProducts };
}

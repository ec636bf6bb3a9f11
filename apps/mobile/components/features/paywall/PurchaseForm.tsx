import type { ProductId } from "@sixain/dealer-engine";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { BillingErrorCode, Product } from "@/billing/billing";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { useLocale } from "@/i18n/useLocale";
import { useDependencies } from "@/lib/dependencies";
import { purchaseProduct, restorePurchase, useTransaction } from "@/stores/entitlementStore";
import { BillingMessage } from "./BillingMessage";
import { PlanList, PlanListSkeleton } from "./PlanList";

interface PurchaseFormProps {
  products: Product[] | null;
  errorCode: BillingErrorCode | null;
  onReload: () => void;
}

export function PurchaseForm({ products, errorCode, onReload }: PurchaseFormProps): ReactNode {
  const { t } = useLocale();
  const { billing } = useDependencies();
  const { activeType, outcome } = useTransaction();
  const [selectedId, setSelectedId] = useState<ProductId>("unlimited_annual");
  const selectedProduct = products?.find((product) => product.id === selectedId) ?? products?.[0];

  return (
    <>
      {products && selectedProduct && (
        <PlanList
          products={products}
          selectedId={selectedProduct.id}
          isDisabled={activeType !== null}
          onSelect={setSelectedId}
        />
      )}
      <BillingMessage outcome={errorCode === "offline" ? errorCode : (outcome ?? errorCode)} />
      {selectedProduct && (
        <Button
          label={t(`paywall.plans.${selectedProduct.period}.buy`, {
            price: selectedProduct.formattedPrice,
          })}
          variant="accent"
          isBusy={activeType === "purchase"}
          disabled={activeType !== null || errorCode !== null}
          onPress={() => purchaseProduct(billing, selectedProduct.id)}
        />
      )}
      {!products && !errorCode && (
        <>
          <PlanListSkeleton />
          <Button label={t("paywall.loading")} variant="outline" isBusy />
        </>
      )}
      {!products && errorCode && (
        <Button label={t("paywall.tryAgain")} variant="outline" onPress={onReload} />
      )}
      <AppText size="caption" color="textMuted" isCentered>
        {t("paywall.renewal")}
      </AppText>
      <View style={styles.links}>
        <Button
          label={t("paywall.restore")}
          variant="plain"
          isSmall
          isBusy={activeType === "restore"}
          onPress={() => restorePurchase(billing)}
        />
        <Button
          label={t("legal.terms.title")}
          variant="plain"
          isSmall
          onPress={() => router.navigate("/terms")}
        />
        <Button
          label={t("legal.privacy.title")}
          variant="plain"
          isSmall
          onPress={() => router.navigate("/privacy")}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});

import { PRODUCT_IDS, type ProductId } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Product } from "@/billing/billing";
import { calculateMonthlyAmount, calculateSavingRatio } from "@/billing/prices";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Panel, PressablePanel } from "@/components/ui/Panel";
import { Tag } from "@/components/ui/Tag";
import { useLocale } from "@/i18n/useLocale";
import { colors, radii, spacing } from "@/theme/theme";

interface PlanListProps {
  products: readonly Product[];
  selectedId: ProductId;
  isDisabled: boolean;
  onSelect: (productId: ProductId) => void;
}

export function PlanList({ products, selectedId, isDisabled, onSelect }: PlanListProps): ReactNode {
  const { t, formatPercent, formatPrice } = useLocale();
  const sortedProducts = [...products].sort(
    (first, second) => calculateMonthlyAmount(first) - calculateMonthlyAmount(second),
  );

  return (
    <View role="radiogroup" style={styles.list}>
      {sortedProducts.map((product) => {
        const isSelected = product.id === selectedId;
        const savingRatio = calculateSavingRatio(product, products);
        return (
          <PressablePanel
            key={product.id}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(product.id)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <Icon
              name={isSelected ? "radio-button-on" : "radio-button-off"}
              size={24}
              color={isSelected ? "accent" : "textMuted"}
            />
            <View style={styles.texts}>
              <View style={styles.title}>
                <AppText size="title" isBold>
                  {t(`paywall.plans.${product.period}.name`)}
                </AppText>
                {savingRatio > 0 && (
                  <Tag
                    tone="accent"
                    label={t("paywall.saving", { percent: formatPercent(savingRatio) })}
                  />
                )}
              </View>
              <AppText size="caption" color="textMuted">
                {t(`paywall.plans.${product.period}.detail`, {
                  price: formatPrice(calculateMonthlyAmount(product), product.currency),
                })}
              </AppText>
            </View>
            <AppText size="heading" isBold>
              {product.formattedPrice}
            </AppText>
          </PressablePanel>
        );
      })}
    </View>
  );
}

export function PlanListSkeleton(): ReactNode {
  return PRODUCT_IDS.map((productId) => (
    <Panel key={productId} aria-hidden style={styles.plan}>
      <Icon name="radio-button-off" size={24} color="border" />
      <View style={styles.skeletonBar} />
    </Panel>
  ));
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  plan: {
    minHeight: 68,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
  },
  selectedPlan: { borderColor: colors.accent, backgroundColor: colors.surfaceSunken },
  texts: { flexGrow: 1, flexBasis: "50%", gap: 2 },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  skeletonBar: {
    width: "45%",
    height: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
});

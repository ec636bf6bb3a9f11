import { DAILY_SERIES_LIMIT } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChipTrio } from "@/components/features/table/ChipTrio";
import { FeltGlow } from "@/components/features/table/FeltGlow";
import { AccentSpan } from "@/components/features/table/TablePrompt";
import { Screen } from "@/components/layout/Screen";
import { ScreenContent } from "@/components/layout/ScreenContent";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { useLocale } from "@/i18n/useLocale";
import { navigateBack } from "@/lib/navigation";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";
import { useIsUnlimited } from "@/stores/accessContext";
import { sizes, spacing } from "@/theme/theme";
import { ActiveSubscription } from "./ActiveSubscription";
import { PurchaseForm } from "./PurchaseForm";
import type { PaywallReason } from "./paywallReason";
import { useProducts } from "./useProducts";

const BENEFITS = ["levels", "series", "offline"] as const;

export function PaywallScreen({ params }: { params: PaywallReason }): ReactNode {
  const { t } = useLocale();
  const isUnlimited = useIsUnlimited();
  const isCompactHeight = useIsCompactHeight();
  const { products, errorCode, reloadProducts } = useProducts();
  const reasonText =
    params.reason === "quota"
      ? t(`paywall.quotaUsed.${params.game}`, { total: DAILY_SERIES_LIMIT })
      : t(`paywall.reasons.${params.reason}`);

  return (
    <Screen background={<FeltGlow />}>
      <View style={styles.header}>
        <View style={styles.headerCenter}>{isCompactHeight && <ChipTrio size={56} />}</View>
        <IconButton icon="close" label={t("common.close")} onPress={navigateBack} />
      </View>
      <ScreenContent>
        {!isCompactHeight && <ChipTrio size={96} />}
        <AppText
          role="heading"
          size={isCompactHeight ? "largeHeading" : "display"}
          isBold
          isCentered
        >
          {t("common.appName")} <AccentSpan>{t("common.unlimited")}</AccentSpan>
        </AppText>
        <AppText color="textMuted" isCentered>
          {isUnlimited ? t("paywall.activeSummary") : reasonText}
        </AppText>
        <View style={[styles.benefits, !isCompactHeight && styles.spaciousBenefits]}>
          {BENEFITS.map((benefit) => (
            <View key={benefit} style={styles.benefit}>
              <Icon name="checkmark-circle" size={22} color="accent" />
              <AppText size={isCompactHeight ? "body" : "subtitle"}>
                {t(`paywall.benefits.${benefit}`)}
              </AppText>
            </View>
          ))}
        </View>
        {isUnlimited ? (
          <ActiveSubscription />
        ) : (
          <PurchaseForm products={products} errorCode={errorCode} onReload={reloadProducts} />
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  headerCenter: { flex: 1, marginLeft: sizes.touchTarget },
  benefits: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  spaciousBenefits: { gap: spacing.md, paddingVertical: spacing.lg },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});

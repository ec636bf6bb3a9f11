import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { openPaywall } from "@/components/features/paywall/paywallReason";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { useLocale } from "@/i18n/useLocale";
import { useIsLargeText } from "@/lib/useIsLargeText";
import { useIsUnlimited } from "@/stores/accessContext";
import { colors, radii, spacing } from "@/theme/theme";

export function UnlimitedBanner(): ReactNode {
  const { t } = useLocale();
  const isUnlimited = useIsUnlimited();
  const isLargeText = useIsLargeText();
  return (
    <LinearGradient
      colors={[colors.accentSurface, colors.surface]}
      start={[0, 0.5]}
      end={[1, 0.5]}
      style={[styles.banner, (isUnlimited || !isLargeText) && styles.row]}
    >
      <View accessible style={styles.texts}>
        <AppText size="title" color="accent" isBold>
          {isUnlimited ? t("home.unlimitedActive") : t("home.upgradeTitle")}
        </AppText>
        <AppText size="caption" color="textMuted">
          {t("home.unlimitedSummary")}
        </AppText>
      </View>
      {isUnlimited ? (
        <Icon name="checkmark-circle" size={28} color="accent" />
      ) : (
        <Button
          label={t("home.upgrade")}
          variant="accent"
          isSmall
          onPress={() => openPaywall({ reason: "upgrade" })}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accentSurface,
  },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  texts: { flexShrink: 1, gap: 2 },
});

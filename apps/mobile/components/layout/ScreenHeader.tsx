import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { useLocale } from "@/i18n/useLocale";
import { navigateBack } from "@/lib/navigation";
import { sizes, spacing } from "@/theme/theme";

/** The header does not scroll, so a second line of title would take height from the content. */
const TITLE_MAX_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      <AppText
        role="heading"
        size="subtitle"
        isBold
        isCentered
        maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

export function BackButton(): ReactNode {
  const { t } = useLocale();
  return <IconButton icon="chevron-back" label={t("common.back")} onPress={navigateBack} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
  },
  side: { width: sizes.touchTarget, alignItems: "center" },
  title: { flex: 1 },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, type ToneName, tones } from "@/theme/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export interface BannerProps {
  message: string;
  tone: ToneName;
  icon: IconName;
}

export function Banner({ message, tone, icon }: BannerProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View accessible role="alert" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <AppText color={foreground} isBold>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});

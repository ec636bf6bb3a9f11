import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, type ToneName, tones } from "@/theme/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface TagProps {
  label: string;
  tone: ToneName;
  icon?: IconName;
}

export function Tag({ label, tone, icon }: TagProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText size="caption" color={foreground} isBold>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
  },
});

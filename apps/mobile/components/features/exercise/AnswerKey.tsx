import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { TouchDownButton, type TouchDownButtonProps } from "@/components/ui/TouchDownButton";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";
import { colors, type FontSizeName, radii, sizes, type ToneName, tones } from "@/theme/theme";

export const KEY_GAP = 6;

export function useKeyHeight(): number {
  return useIsCompactHeight() ? sizes.touchTarget : sizes.button;
}

interface AnswerKeyProps extends TouchDownButtonProps {
  label: string;
  /** Shown instead of `label`. */
  icon?: IconName;
  size?: FontSizeName;
  tone?: ToneName;
}

export function AnswerKey({
  label,
  icon,
  size = "subtitle",
  tone,
  style,
  ...buttonProps
}: AnswerKeyProps): ReactNode {
  const minHeight = useKeyHeight();
  const toneColor = tone && colors[tones[tone].background];
  return (
    <TouchDownButton
      aria-label={label}
      style={[
        styles.key,
        { minHeight },
        toneColor && { backgroundColor: toneColor, borderColor: toneColor },
        style,
      ]}
      {...buttonProps}
    >
      {icon ? (
        <Icon name={icon} size={26} color="text" />
      ) : (
        <AppText size={size} color={tone && tones[tone].foreground} isBold isCentered>
          {label}
        </AppText>
      )}
    </TouchDownButton>
  );
}

/** Gives its keys equal widths. */
export function KeyRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", gap: KEY_GAP },
});

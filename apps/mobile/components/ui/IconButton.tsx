import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { sizes } from "@/theme/theme";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps): ReactNode {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={26} color="text" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});

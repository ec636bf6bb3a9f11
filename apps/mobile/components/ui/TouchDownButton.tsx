import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useLatestCallback } from "@/lib/useLatestCallback";

export interface TouchDownButtonProps extends ViewProps {
  onPress: () => void;
}

/**
 * Calls `onPress` on touch-down, once per finger. `Pressable` tracks one touch at a time, so it
 * drops the second of two overlapping touches.
 */
export function TouchDownButton({ onPress, style, ...viewProps }: TouchDownButtonProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const handleTouchDown = useLatestCallback(() => {
    setIsPressed(true);
    onPress();
  });
  const gesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .onTouchesDown(handleTouchDown)
        .onFinalize(() => setIsPressed(false)),
    [handleTouchDown],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        // VoiceOver activates through onAccessibilityTap, and TalkBack through the action.
        onAccessibilityTap={onPress}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={onPress}
        style={[style, isPressed && styles.pressed]}
        {...viewProps}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});

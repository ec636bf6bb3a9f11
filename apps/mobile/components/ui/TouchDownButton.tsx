import { type ReactNode, useMemo, useState } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useLatestCallback } from "@/lib/useLatestCallback";

// TalkBack activates through this action. VoiceOver uses onAccessibilityTap, and would read the
// action's untranslated name.
const ACCESSIBILITY_ACTIONS = Platform.select({ android: [{ name: "activate" }] });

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
        onAccessibilityTap={onPress}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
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

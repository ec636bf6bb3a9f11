import { type ReactNode, useMemo } from "react";
import { Platform, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useSharedValue } from "react-native-reanimated";
import { useLatestCallback } from "@/lib/useLatestCallback";

const PRESSED_OPACITY = 0.6;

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
  const opacity = useSharedValue(1);
  const handleTouchDown = useLatestCallback(() => {
    opacity.set(PRESSED_OPACITY);
    onPress();
  });
  const gesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .onTouchesDown(handleTouchDown)
        .onFinalize(() => opacity.set(1)),
    [handleTouchDown, opacity],
  );

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="button"
        onAccessibilityTap={onPress}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onPress}
        style={[style, { opacity }]}
        {...viewProps}
      />
    </GestureDetector>
  );
}

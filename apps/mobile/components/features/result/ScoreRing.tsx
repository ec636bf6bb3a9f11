import { isPassingAccuracy } from "@sixain/dealer-engine";
import { type ReactNode, useEffect } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { AppText, MaxFontScaleContext, Overline } from "@/components/ui/AppText";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";

const FILL_MS = 700;
/** The ring has a fixed diameter, and its text is already large. */
const RING_MAX_FONT_SCALE = 1;

interface ScoreRingProps {
  accuracy: number;
  value: string;
  label: string;
}

export function ScoreRing({ accuracy, value, label }: ScoreRingProps): ReactNode {
  const isCompactHeight = useIsCompactHeight();
  const fillRatio = useSharedValue(0);

  useEffect(() => {
    fillRatio.set(withTiming(accuracy, { duration: FILL_MS, easing: Easing.out(Easing.cubic) }));
  }, [fillRatio, accuracy]);

  return (
    <ProgressRing
      size={isCompactHeight ? 148 : 180}
      strokeWidth={9}
      color={isPassingAccuracy(accuracy) ? "correct" : "accent"}
      fillRatio={fillRatio}
    >
      <MaxFontScaleContext value={RING_MAX_FONT_SCALE}>
        <AppText size={isCompactHeight ? "display" : "largeDisplay"} isBold>
          {value}
        </AppText>
        <Overline>{label}</Overline>
      </MaxFontScaleContext>
    </ProgressRing>
  );
}

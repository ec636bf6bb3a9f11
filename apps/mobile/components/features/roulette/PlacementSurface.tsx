import {
  findNearestPlacement,
  type LabelMode,
  type LayoutPoint,
  type Placement,
} from "@sixain/dealer-engine";
import isEqual from "lodash/isEqual";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { type StoreApi, useStore } from "zustand";
import type { AreaSize } from "@/components/features/table/MeasuredArea";
import { useLocale } from "@/i18n/useLocale";
import { useLatestCallback } from "@/lib/useLatestCallback";
import { describePosition } from "./betText";
import { convertToLayoutPoint, createFullFrame } from "./layoutFrame";
import { LayoutChip, RouletteLayout } from "./RouletteLayout";

interface PlacementSurfaceProps {
  area: AreaSize;
  labelMode: LabelMode;
  placementStore: StoreApi<Placement | null>;
}

/** The full layout. A touch places the chip, and sliding moves it. */
export function PlacementSurface({
  area,
  labelMode,
  placementStore,
}: PlacementSurfaceProps): ReactNode {
  const locale = useLocale();
  const placement = useStore(placementStore);
  const frame = useMemo(() => createFullFrame(area), [area]);

  const handleTouch = useLatestCallback((viewPoint: LayoutPoint) => {
    const nearestPlacement = findNearestPlacement(convertToLayoutPoint(viewPoint, frame));
    if (!isEqual(nearestPlacement.point, placementStore.getState()?.point)) {
      placementStore.setState(nearestPlacement, true);
    }
  });
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onBegin(handleTouch)
        .onStart(handleTouch)
        .onUpdate(handleTouch),
    [handleTouch],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View role="group" aria-label={locale.t("roulette.placement.layout")}>
        <RouletteLayout
          frame={frame}
          labelMode={labelMode}
          highlightedNumbers={placement?.position.numbers ?? []}
        >
          {placement && (
            <LayoutChip
              frame={frame}
              point={placement.point}
              description={locale.t("roulette.placement.placed", {
                bet: describePosition(placement.position, locale),
              })}
            />
          )}
        </RouletteLayout>
      </View>
    </GestureDetector>
  );
}

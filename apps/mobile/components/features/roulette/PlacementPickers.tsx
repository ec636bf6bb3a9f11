import {
  BET_POSITIONS,
  findNearestPlacement,
  getNumberCell,
  getPositionPoint,
  type Placement,
  ROW_COUNT,
} from "@sixain/dealer-engine";
import once from "lodash/once";
import range from "lodash/range";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type StoreApi, useStore } from "zustand";
import { ChoiceGrid } from "@/components/features/exercise/ChoiceGrid";
import { MaxFontScaleContext } from "@/components/ui/AppText";
import { useLocale } from "@/i18n/useLocale";
import { useLocalStore } from "@/lib/useLocalStore";
import { spacing } from "@/theme/theme";
import { describePosition } from "./betText";

/** Seven rows of keys have to fit on the table. */
const PICKER_MAX_FONT_SCALE = 1.1;

/** Computed once, because `ChoiceGrid` compares values by identity. */
const listPlacements = once((): Placement[] =>
  BET_POSITIONS.map((position) => findNearestPlacement(getPositionPoint(position))),
);

interface PlacementPickersProps {
  placementStore: StoreApi<Placement | null>;
}

/** Replaces the layout for a screen reader, which cannot reach SVG shapes. */
export function PlacementPickers({ placementStore }: PlacementPickersProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const rowStore = useLocalStore<number | null>(null);
  const selectedRow = useStore(rowStore);
  const rowPlacements = listPlacements().filter(
    ({ position }) => getNumberCell(position.numbers[0]).y === selectedRow,
  );

  return (
    <MaxFontScaleContext value={PICKER_MAX_FONT_SCALE}>
      <View style={styles.pickers}>
        <ChoiceGrid
          label={t("roulette.placement.rowPicker")}
          values={range(ROW_COUNT)}
          columnCount={5}
          size="caption"
          selectionStore={rowStore}
          getLabel={(row) =>
            row === 0
              ? t("roulette.placement.zeroRow")
              : t("roulette.placement.row", { number: row })
          }
        />
        {selectedRow !== null && (
          <ChoiceGrid
            label={t("roulette.placement.positionPicker")}
            values={rowPlacements}
            columnCount={3}
            size="caption"
            selectionStore={placementStore}
            getLabel={({ position }) => describePosition(position, locale)}
          />
        )}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  pickers: { flex: 1, alignSelf: "stretch", gap: spacing.lg, padding: spacing.sm },
});

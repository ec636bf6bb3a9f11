import {
  BET_POSITIONS,
  findNearestPlacement,
  getNumberCell,
  getPositionPoint,
  type Placement,
} from "@sixain/dealer-engine";
import range from "lodash/range";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ChoiceGrid } from "@/components/features/exercise/ChoiceGrid";
import { MaxFontScaleContext } from "@/components/ui/AppText";
import { useLocale } from "@/i18n/useLocale";
import { spacing } from "@/theme/theme";
import { describePosition } from "./betText";
import { FULL_ROW_COUNT } from "./layoutFrame";

/** Seven rows of keys have to fit on the table. */
const PICKER_MAX_FONT_SCALE = 1.1;

interface PlacementPickersProps {
  placement: Placement | null;
  onChange: (placement: Placement) => void;
}

/** Replaces the layout for a screen reader, which cannot reach SVG shapes. */
export function PlacementPickers({ placement, onChange }: PlacementPickersProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const [selectedRow, setSelectedRow] = useState<number | null>(null);
  const rowPositions = BET_POSITIONS.filter(
    (position) => getNumberCell(position.numbers[0]).y === selectedRow,
  );

  return (
    <MaxFontScaleContext value={PICKER_MAX_FONT_SCALE}>
      <View style={styles.pickers}>
        <ChoiceGrid
          label={t("roulette.placement.rowPicker")}
          values={range(FULL_ROW_COUNT)}
          columnCount={5}
          size="caption"
          selectedValue={selectedRow}
          getLabel={(row) =>
            row === 0
              ? t("roulette.placement.zeroRow")
              : t("roulette.placement.row", { number: row })
          }
          onSelect={setSelectedRow}
        />
        {selectedRow !== null && (
          <ChoiceGrid
            label={t("roulette.placement.positionPicker")}
            values={rowPositions}
            columnCount={3}
            size="caption"
            selectedValue={placement?.position ?? null}
            getLabel={(position) => describePosition(position, locale)}
            onSelect={(position) => onChange(findNearestPlacement(getPositionPoint(position)))}
          />
        )}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  pickers: { flex: 1, alignSelf: "stretch", gap: spacing.lg, padding: spacing.sm },
});

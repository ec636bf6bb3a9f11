import {
  type Bet,
  COMMON_PICTURE_NUMBER,
  calculatePayoutChips,
  getNumberCell,
  getPositionPoint,
  listCommonPictures,
} from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { describePicture } from "@/components/features/roulette/betText";
import { Chip } from "@/components/features/table/Chip";
import { AppText } from "@/components/ui/AppText";
import { useLocale } from "@/i18n/useLocale";
import { colors } from "@/theme/theme";
import { FeltPanel, PanelGrid } from "./FeltPanel";

const CELL_SIZE = 48;
const MARGIN = 16;
const CHIP_SIZE = 23;
const SIZE = CELL_SIZE + 2 * MARGIN;
const GRID_PATH = [MARGIN, MARGIN + CELL_SIZE]
  .map((offset) => `M${offset} 0V${SIZE}M0 ${offset}H${SIZE}`)
  .join("");

export function PicturesPage(): ReactNode {
  const locale = useLocale();
  return (
    <PanelGrid>
      {listCommonPictures().map((bets) => {
        const payout = locale.formatInteger(calculatePayoutChips(bets));
        return (
          <FeltPanel
            key={payout}
            accessible
            role="img"
            aria-label={`${describePicture(bets, locale)} = ${payout}`}
            illustration={<Picture bets={bets} />}
            style={styles.panel}
          >
            <AppText size="heading" isBold>
              {payout}
            </AppText>
          </FeltPanel>
        );
      })}
    </PanelGrid>
  );
}

/** One cell of the layout, with the chips of `bets` on and around it. */
function Picture({ bets }: { bets: readonly Bet[] }): ReactNode {
  const cell = getNumberCell(COMMON_PICTURE_NUMBER);
  const calculateOffset = (cellUnits: number): number =>
    MARGIN + cellUnits * CELL_SIZE - CHIP_SIZE / 2;
  return (
    <View>
      <Svg width={SIZE} height={SIZE}>
        <Path d={GRID_PATH} stroke={colors.feltLine} strokeOpacity={0.7} />
      </Svg>
      {bets.map((bet) => {
        const { x, y } = getPositionPoint(bet);
        return (
          <View
            key={bet.numbers.join()}
            style={[
              styles.chip,
              { left: calculateOffset(x - cell.x), top: calculateOffset(y - cell.y) },
            ]}
          >
            <Chip size={CHIP_SIZE} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexBasis: "30%" },
  chip: { position: "absolute" },
});

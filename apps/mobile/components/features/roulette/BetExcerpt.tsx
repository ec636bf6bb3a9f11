import { type Bet, getPositionPoint } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import type { AreaSize } from "@/components/features/table/MeasuredArea";
import { useLocale } from "@/i18n/useLocale";
import { describeBet } from "./betText";
import { createExcerptFrame } from "./layoutFrame";
import { LayoutChip, RouletteLayout } from "./RouletteLayout";

interface BetExcerptProps {
  area: AreaSize;
  winningNumber: number;
  bets: readonly Bet[];
  highlightedNumbers?: readonly number[];
}

/** Three rows of the layout around `winningNumber`, with each stack on its position. */
export function BetExcerpt({
  area,
  winningNumber,
  bets,
  highlightedNumbers = [winningNumber],
}: BetExcerptProps): ReactNode {
  const locale = useLocale();
  const frame = createExcerptFrame(area, winningNumber);
  return (
    <RouletteLayout frame={frame} highlightedNumbers={highlightedNumbers}>
      {bets.map((bet, betIndex) => (
        <LayoutChip
          key={bet.numbers.join()}
          frame={frame}
          point={getPositionPoint(bet)}
          label={locale.formatInteger(bet.chipCount)}
          description={describeBet(bet, locale)}
          staggerIndex={betIndex}
        />
      ))}
    </RouletteLayout>
  );
}

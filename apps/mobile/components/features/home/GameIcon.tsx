import type { GameId } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";
import { CenteredSvgText } from "@/components/features/table/CenteredSvgText";
import { SUIT_PATHS } from "@/components/features/table/suitPaths";
import { IconTile } from "@/components/ui/IconTile";
import { colors } from "@/theme/theme";

const GLYPHS: Record<GameId, ReactNode> = {
  roulette: (
    <G fill="none" stroke={colors.roulette} strokeWidth={1.6}>
      <Circle r={13.5} />
      <Circle r={8} />
      <Circle r={10.75} strokeWidth={5.5} strokeDasharray={[1.6, 4.03]} />
      <Path d="M-4 0H4M0 -4V4" strokeLinecap="round" />
    </G>
  ),
  blackjack: <CenteredSvgText x={0} y={0} fontSize={26} color="blackjack" text="21" />,
  poker: <Path d={SUIT_PATHS.s} transform="translate(-12 -12)" fill={colors.poker} />,
};

export function GameIcon({ game }: { game: GameId }): ReactNode {
  return (
    <IconTile tone={game}>
      <Svg width={32} height={32} viewBox="-16 -16 32 32">
        {GLYPHS[game]}
      </Svg>
    </IconTile>
  );
}

import { getCardRank, getCardSuit, type PlayingCard } from "@sixain/dealer-engine";
import { memo, type ReactNode } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";
import { colors } from "@/theme/theme";
import { CenteredSvgText } from "./CenteredSvgText";
import { SUIT_PATHS } from "./suitPaths";

/** Height divided by width. */
export const CARD_ASPECT_RATIO = 1.4;

export type CardEmphasis = "none" | "dimmed" | "correct" | "accent";

interface CardFaceProps {
  card: PlayingCard;
  /** The short side. */
  width: number;
  emphasis?: CardEmphasis;
  isSideways?: boolean;
}

export const CardFace = memo(function CardFace({
  card,
  width,
  emphasis = "none",
  isSideways,
}: CardFaceProps): ReactNode {
  const rank = getCardRank(card);
  const suit = getCardSuit(card);
  const color = suit === "h" || suit === "d" ? "cardRed" : "textInverse";
  const height = width * CARD_ASPECT_RATIO;
  const frame = isSideways
    ? { width: height, height: width, viewBox: "0 0 70 50" }
    : { width, height, viewBox: "0 0 50 70" };

  return (
    <Svg {...frame}>
      <G
        opacity={emphasis === "dimmed" ? 0.55 : 1}
        transform={isSideways ? "translate(70 0) rotate(90)" : undefined}
      >
        <Rect width={50} height={70} rx={6} fill={colors.cardFace} />
        {(emphasis === "correct" || emphasis === "accent") && (
          <Rect
            x={1.75}
            y={1.75}
            width={46.5}
            height={66.5}
            rx={4.25}
            fill="none"
            stroke={colors[emphasis]}
            strokeWidth={3.5}
          />
        )}
        <CenteredSvgText
          x={25}
          y={21}
          fontSize={31}
          color={color}
          text={rank === "T" ? "10" : rank}
        />
        <Path d={SUIT_PATHS[suit]} transform="translate(13 38)" fill={colors[color]} />
      </G>
    </Svg>
  );
});

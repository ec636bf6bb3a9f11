import { memo, type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, Path, Text, TextPath } from "react-native-svg";
import { colors, fontFamilies } from "@/theme/theme";

const WIDTH = 360;
const HEIGHT = 36;
const MAXIMUM_FONT_SIZE = 12;
/** The largest product of font size and character count that fits on the arc. */
const ARC_CAPACITY = 500;

/** The house rule, printed on an arc as on a casino table. */
export const FeltInscription = memo(function FeltInscription({
  text,
}: {
  text: string;
}): ReactNode {
  const pathId = useId();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          <Path id={pathId} d={`M0 8Q${WIDTH / 2} 56 ${WIDTH} 8`} />
        </Defs>
        <Text
          fontFamily={fontFamilies.bold}
          fontSize={Math.min(MAXIMUM_FONT_SIZE, ARC_CAPACITY / text.length)}
          letterSpacing={1}
          fill={colors.feltLine}
          textAnchor="middle"
        >
          <TextPath href={`#${pathId}`} startOffset="50%">
            {text.toUpperCase()}
          </TextPath>
        </Text>
      </Svg>
    </View>
  );
});

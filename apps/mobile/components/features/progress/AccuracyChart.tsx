import { type GameId, listChartSeries, PASS_ACCURACY } from "@sixain/dealer-engine";
import mean from "lodash/mean";
import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
} from "react-native-svg";
import { CenteredSvgText } from "@/components/features/table/CenteredSvgText";
import { Overline } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { useLocale } from "@/i18n/useLocale";
import { seriesHistoryStore } from "@/stores/progressStore";
import { colors, spacing } from "@/theme/theme";

const WIDTH = 324;
const HEIGHT = 136;
const PLOT = { left: 42, right: WIDTH - 6, top: 8, bottom: HEIGHT - 8 };
const GRID_ACCURACIES = [0, 0.5, PASS_ACCURACY, 1];

function calculateY(accuracy: number): number {
  return PLOT.bottom - accuracy * (PLOT.bottom - PLOT.top);
}

/** A single point is centred. */
function calculateX(pointIndex: number, pointCount: number): number {
  const ratio = pointCount === 1 ? 0.5 : pointIndex / (pointCount - 1);
  return PLOT.left + ratio * (PLOT.right - PLOT.left);
}

export function AccuracyChart({ game }: { game: GameId }): ReactNode {
  const { t, formatPercent } = useLocale();
  const gradientId = useId();
  const accuracies = listChartSeries(seriesHistoryStore.useData(), game).map(
    (row) => row.correct / row.total,
  );
  const count = accuracies.length;
  if (count === 0) return null;

  const latestAccuracy = accuracies[count - 1];
  const linePoints = accuracies
    .map((accuracy, index) => `${calculateX(index, count)},${calculateY(accuracy)}`)
    .join(" ");
  const summary = t("progress.chartSummary", {
    first: formatPercent(accuracies[0]),
    latest: formatPercent(latestAccuracy),
    average: formatPercent(mean(accuracies)),
  });

  return (
    <Panel style={styles.panel}>
      <Overline role="heading">{t("progress.chartTitle", { count })}</Overline>
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors[game]} stopOpacity={0.35} />
              <Stop offset={1} stopColor={colors[game]} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {GRID_ACCURACIES.map((accuracy) => (
            <GridLine key={accuracy} accuracy={accuracy} label={formatPercent(accuracy)} />
          ))}
          {count > 1 && (
            <Polygon
              points={`${PLOT.left},${PLOT.bottom} ${linePoints} ${PLOT.right},${PLOT.bottom}`}
              fill={`url(#${gradientId})`}
            />
          )}
          <Polyline
            points={linePoints}
            fill="none"
            stroke={colors[game]}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle
            cx={calculateX(count - 1, count)}
            cy={calculateY(latestAccuracy)}
            r={5}
            fill={colors[game]}
          />
        </Svg>
      </View>
    </Panel>
  );
}

function GridLine({ accuracy, label }: { accuracy: number; label: string }): ReactNode {
  const y = calculateY(accuracy);
  const isPassLine = accuracy === PASS_ACCURACY;
  return (
    <G>
      <CenteredSvgText
        x={16}
        y={y}
        fontSize={12}
        color={isPassLine ? "correct" : "textMuted"}
        text={label}
      />
      <Line
        x1={PLOT.left}
        x2={PLOT.right}
        y1={y}
        y2={y}
        stroke={isPassLine ? colors.correct : colors.border}
        strokeDasharray={isPassLine ? [3, 4] : undefined}
      />
    </G>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  chart: { width: "100%", aspectRatio: WIDTH / HEIGHT },
});

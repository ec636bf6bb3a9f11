import {
  calculateTopicStatistics,
  type GameId,
  isPassingAccuracy,
  MINIMUM_TOPIC_ATTEMPTS,
  type Topic,
  type TopicStatistics,
} from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import { ListPanel } from "@/components/ui/Panel";
import { Section } from "@/components/ui/Section";
import { useLocale } from "@/i18n/useLocale";
import { useIsLargeText } from "@/lib/useIsLargeText";
import { attemptsStore } from "@/stores/progressStore";
import { colors, radii, spacing } from "@/theme/theme";

export function TopicList({
  game,
  onTrain,
}: {
  game: GameId;
  onTrain: (topic: Topic) => void;
}): ReactNode {
  const { t } = useLocale();
  const rankedTopics = calculateTopicStatistics(attemptsStore.useData(), game);
  return (
    <Section title={t("coaching.weakestFirst")}>
      <ListPanel>
        {rankedTopics.length === 0 && (
          <ListItem
            title={t("coaching.noTopicsTitle")}
            detail={t("coaching.noTopicsDetail", { value: MINIMUM_TOPIC_ATTEMPTS })}
            leading={<Icon name="podium-outline" size={26} />}
          />
        )}
        {rankedTopics.map((statistics) => (
          <TopicItem
            key={statistics.topic}
            statistics={statistics}
            onTrain={() => onTrain(statistics.topic)}
          />
        ))}
      </ListPanel>
    </Section>
  );
}

function TopicItem({
  statistics,
  onTrain,
}: {
  statistics: TopicStatistics;
  onTrain: () => void;
}): ReactNode {
  const { t, formatPercent, formatSeconds } = useLocale();
  const isLargeText = useIsLargeText();
  const { topic, accuracy, medianMs } = statistics;
  const name = t(`topics.${topic}`);
  return (
    <View style={styles.item}>
      <View accessible style={[styles.summary, isLargeText && styles.fullWidth]}>
        <AppText isBold>{name}</AppText>
        <View style={styles.result}>
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                isPassingAccuracy(accuracy) && styles.passingFill,
                { width: `${accuracy * 100}%` },
              ]}
            />
          </View>
          <AppText size="caption" color="textMuted" style={styles.figures}>
            {`${formatPercent(accuracy)} · ${formatSeconds(medianMs)}`}
          </AppText>
        </View>
      </View>
      <Button
        label={t("coaching.train")}
        aria-label={t("common.labelledValue", { label: t("coaching.train"), value: name })}
        variant="outline"
        isSmall
        onPress={onTrain}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  summary: { flexGrow: 1, flexBasis: "60%", gap: spacing.sm },
  fullWidth: { flexBasis: "100%" },
  result: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  figures: { minWidth: 76, textAlign: "right" },
  track: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: "100%", borderRadius: radii.round, backgroundColor: colors.wrong },
  passingFill: { backgroundColor: colors.correct },
});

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
        <View style={styles.texts}>
          <AppText isBold>{name}</AppText>
          <AppText
            size="caption"
            color="textMuted"
          >{`${formatPercent(accuracy)} · ${formatSeconds(medianMs)}`}</AppText>
        </View>
        <View style={styles.track}>
          <View
            style={[
              styles.fill,
              isPassingAccuracy(accuracy) && styles.passingFill,
              { width: `${accuracy * 100}%` },
            ]}
          />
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
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  track: { height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: "100%", borderRadius: radii.round, backgroundColor: colors.wrong },
  passingFill: { backgroundColor: colors.correct },
});

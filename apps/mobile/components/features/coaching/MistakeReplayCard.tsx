import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Panel, PressablePanel } from "@/components/ui/Panel";
import { useLocale } from "@/i18n/useLocale";
import { useIsUnlimited } from "@/stores/accessContext";
import { spacing } from "@/theme/theme";

interface MistakeReplayCardProps {
  mistakeCount: number;
  onPress: () => void;
}

export function MistakeReplayCard({ mistakeCount, onPress }: MistakeReplayCardProps): ReactNode {
  const { t } = useLocale();
  const isUnlimited = useIsUnlimited();
  if (mistakeCount === 0) {
    return (
      <Panel accessible style={styles.card}>
        <IconTile tone="correct">
          <Icon name="checkmark-done" size={26} color="correct" />
        </IconTile>
        <CardText title={t("coaching.noMistakesTitle")} detail={t("coaching.noMistakesDetail")} />
      </Panel>
    );
  }
  return (
    <PressablePanel onPress={onPress} style={styles.card}>
      <IconTile tone="wrong">
        <Icon name="refresh" size={26} color="wrong" />
      </IconTile>
      <CardText
        title={t("coaching.mistakesToReplay", { count: mistakeCount })}
        detail={isUnlimited ? t("coaching.replayDetail") : t("coaching.replayDetailFree")}
      />
      <Icon name="chevron-forward" />
    </PressablePanel>
  );
}

function CardText({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <View style={styles.texts}>
      <AppText size="subtitle" isBold>
        {title}
      </AppText>
      <AppText size="caption" color="textMuted">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});

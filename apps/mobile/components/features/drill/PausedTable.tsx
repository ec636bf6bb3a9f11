import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Felt } from "@/components/features/table/Felt";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { useLocale } from "@/i18n/useLocale";
import { resumeSeries } from "@/stores/seriesStore";
import { sizes, spacing } from "@/theme/theme";

export function PausedTable({ hasResumeButton }: { hasResumeButton: boolean }): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.table}>
      <Felt />
      <EmptyState
        illustration={<Icon name="pause-circle" size={88} color="accent" />}
        title={t("drill.pausedTitle")}
        message={t("drill.pausedMessage")}
      >
        <View style={styles.action}>
          {hasResumeButton && (
            <Button label={t("drill.resume")} icon="play" onPress={resumeSeries} />
          )}
        </View>
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, paddingHorizontal: spacing.lg, paddingBottom: "40%" },
  action: { minHeight: sizes.button },
});

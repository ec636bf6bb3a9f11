import { getNextLevel, isPassingAccuracy, type SeriesRequest } from "@sixain/dealer-engine";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { useLocale } from "@/i18n/useLocale";
import { navigateHome } from "@/lib/navigation";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";
import { TRANSITION_MS } from "@/stores/runningSeries";
import type { CompletedSeries } from "@/stores/seriesStore";
import { spacing } from "@/theme/theme";

interface ResultActionsProps {
  series: CompletedSeries;
  onLaunch: (request: SeriesRequest) => void;
}

interface ResultAction {
  name: "nextLevel" | "retry" | "home";
  onPress: () => void;
}

/** The first action is the primary one. */
function listActions({
  series: { request, seriesScore },
  onLaunch,
}: ResultActionsProps): ResultAction[] {
  const home: ResultAction = { name: "home", onPress: navigateHome };
  if (request.type === "replay") return [home];

  const retry: ResultAction = { name: "retry", onPress: () => onLaunch(request) };
  const level = request.type === "level" && request.mode === "timed" && getNextLevel(request.level);
  if (!level) return [retry, home];

  const nextLevel: ResultAction = {
    name: "nextLevel",
    onPress: () => onLaunch({ type: "level", game: request.game, level, mode: "timed" }),
  };
  return isPassingAccuracy(seriesScore.accuracy)
    ? [nextLevel, retry, home]
    : [retry, nextLevel, home];
}

export function ResultActions(props: ResultActionsProps): ReactNode {
  const { t } = useLocale();
  const isCompactHeight = useIsCompactHeight();
  // A late tap on the last correction's Next button would otherwise activate one of these.
  const [isInputEnabled, setIsInputEnabled] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsInputEnabled(true), TRANSITION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  const [primaryAction, ...secondaryActions] = listActions(props);
  return (
    <View style={[styles.actions, !isInputEnabled && styles.inputDisabled]}>
      <Button
        label={t(`result.actions.${primaryAction.name}`)}
        isSmall={isCompactHeight}
        onPress={primaryAction.onPress}
        style={styles.primary}
      />
      {secondaryActions.map(({ name, onPress }) => (
        <Button
          key={name}
          label={t(`result.actions.${name}`)}
          variant="outline"
          isSmall={isCompactHeight}
          onPress={onPress}
          style={styles.secondary}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  inputDisabled: { pointerEvents: "none" },
  primary: { width: "100%" },
  secondary: { flexGrow: 1, minWidth: "48%" },
});

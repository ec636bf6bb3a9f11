import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useAppStateChange } from "@/lib/useAppStateChange";
import { pauseSeries } from "@/stores/seriesStore";

/** Pauses the series when the app leaves the foreground, or the drill loses focus or unmounts. */
export function usePauseWhenHidden(): void {
  useFocusEffect(
    useCallback(() => {
      return () => pauseSeries();
    }, []),
  );
  useAppStateChange((status) => {
    if (status !== "active") pauseSeries();
  });
}

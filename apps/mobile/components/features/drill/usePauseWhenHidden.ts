import { useNavigation } from "expo-router";
import { useEffect } from "react";
import { useAppStateChange } from "@/lib/useAppStateChange";
import { pauseSeries } from "@/stores/seriesStore";

/** Pauses the series when the app leaves the foreground or a deep link covers the drill. */
export function usePauseWhenHidden(): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener("blur", pauseSeries), [navigation]);
  useAppStateChange((status) => {
    if (status !== "active") pauseSeries();
  });
}

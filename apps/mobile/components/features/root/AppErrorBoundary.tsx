import { CommonActions, useNavigation, useRoute } from "expo-router/react-navigation";
import { type ReactNode, useEffect } from "react";
import { clearSeries } from "@/stores/seriesStore";
import { FailureScreen } from "./FailureScreen";

export function AppErrorBoundary(): ReactNode {
  const navigation = useNavigation();
  const { name } = useRoute();

  // A series left running behind this screen would time out and use the quota.
  useEffect(clearSeries, []);

  /**
   * Mounts the root layout again without its navigation state, which reloads the records and opens
   * Home. The boundary's `retry` would reopen a deep link to the screen that failed.
   */
  function resetRootLayout(): void {
    navigation.dispatch(CommonActions.reset({ routes: [{ name }] }));
  }

  return <FailureScreen type="unexpected" onReturnHome={resetRootLayout} />;
}

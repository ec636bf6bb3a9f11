import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useEffect } from "react";
import { clearSeries } from "@/stores/seriesStore";
import { FailureScreen } from "./FailureScreen";

/** `retry` mounts the root layout again, which reloads the records and opens Home. */
export function AppErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  // A series left running behind this screen would time out and use the quota.
  useEffect(clearSeries, []);
  return <FailureScreen type="unexpected" onReturnHome={retry} />;
}

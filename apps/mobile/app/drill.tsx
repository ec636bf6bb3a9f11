import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { DrillScreen } from "@/components/features/drill/DrillScreen";
import { RedirectBack } from "@/components/layout/RedirectBack";
import { useSeriesStore } from "@/stores/seriesStore";

/** Takes no parameters, so a deep link cannot start a series. */
export default function DrillRoute(): ReactNode {
  const series = useSeriesStore((state) => state.runningSeries);
  if (!series) return <RedirectBack />;
  if (series.phase === "finished") return <Redirect href="/result" />;
  return <DrillScreen key={series.row.id} series={series} />;
}

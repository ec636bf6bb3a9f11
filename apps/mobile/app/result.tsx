import type { ReactNode } from "react";
import { ResultScreen } from "@/components/features/result/ResultScreen";
import { RedirectBack } from "@/components/layout/RedirectBack";
import { useSeriesStore } from "@/stores/seriesStore";

export default function ResultRoute(): ReactNode {
  const series = useSeriesStore((state) => state.completedSeries);
  return series ? <ResultScreen series={series} /> : <RedirectBack />;
}

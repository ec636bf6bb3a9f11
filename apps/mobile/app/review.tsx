import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReviewScreen } from "@/components/features/result/ReviewScreen";
import { RedirectBack } from "@/components/layout/RedirectBack";
import { useSeriesStore } from "@/stores/seriesStore";

export default function ReviewRoute(): ReactNode {
  const attempts = useSeriesStore((state) => state.completedSeries?.attempts);
  const index = Number(useLocalSearchParams().index);
  return attempts?.[index] ? (
    <ReviewScreen attempts={attempts} initialIndex={index} />
  ) : (
    <RedirectBack />
  );
}

import { HIGHEST_LEVEL, isPassingAccuracy, PASS_ACCURACY } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { useLocale } from "@/i18n/useLocale";
import type { CompletedSeries } from "@/stores/seriesStore";

export function ResultBanner({ series }: { series: CompletedSeries }): ReactNode {
  const { t, formatPercent } = useLocale();
  const { row, seriesScore, progressUpdate } = series;

  if (!progressUpdate)
    return <Banner tone="neutral" icon="infinite" message={t("result.practice")} />;
  if (!isPassingAccuracy(seriesScore.accuracy)) {
    return (
      <Banner
        tone="accent"
        icon="flag"
        message={t("result.failed", { percent: formatPercent(PASS_ACCURACY) })}
      />
    );
  }
  if (progressUpdate.unlockedLevel) {
    const level = progressUpdate.unlockedLevel;
    return (
      <Banner
        tone="correct"
        icon="lock-open"
        message={t("result.unlocked", { level, name: t(`levels.${row.game}.${level}.name`) })}
      />
    );
  }
  if (row.level === HIGHEST_LEVEL)
    return <Banner tone="correct" icon="ribbon" message={t("result.highestLevelPassed")} />;
  return (
    <Banner
      tone="correct"
      icon="checkmark-circle"
      message={t("result.passed", { level: row.level })}
    />
  );
}

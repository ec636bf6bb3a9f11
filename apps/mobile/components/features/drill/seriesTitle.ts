import type { SeriesRequest } from "@sixain/dealer-engine";
import type { Locale } from "@/i18n/useLocale";

export function formatSeriesTitle(request: SeriesRequest, { t }: Locale): string {
  const game = t(`games.${request.game}.name`);
  switch (request.type) {
    case "level":
      return `${game} · ${t("common.level", { level: request.level })}`;
    case "replay":
      return `${game} · ${t("coaching.replayTitle")}`;
    case "topic":
      return t(`topics.${request.topic}`);
  }
}

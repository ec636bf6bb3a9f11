import { type ReactNode, useEffect, useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { useLocale } from "@/i18n/useLocale";
import { getElapsedMs, type Timer } from "@/stores/timer";
import { useRemainingRatio } from "./useRemainingRatio";

const POLL_INTERVAL_MS = 100;
const WARNING_RATIO = 0.25;

export function DrillTimer({ timer, limitMs }: { timer: Timer; limitMs: number }): ReactNode {
  const { t, formatInteger } = useLocale();
  const remainingRatio = useRemainingRatio(timer);
  const [remainingSeconds, setRemainingSeconds] = useState(limitMs / 1000);
  const [isWarning, setIsWarning] = useState(false);

  useEffect(() => {
    function readTimer(): void {
      const remainingMs = limitMs - getElapsedMs(timer);
      setRemainingSeconds(Math.ceil(remainingMs / 1000));
      setIsWarning(remainingMs <= limitMs * WARNING_RATIO);
    }
    readTimer();
    if (timer.resumedAtMs === null) return undefined;
    const intervalId = setInterval(readTimer, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [timer, limitMs]);

  return (
    <ProgressRing
      role="timer"
      aria-label={t("drill.secondsLeft", { count: remainingSeconds })}
      size={38}
      strokeWidth={3}
      color={isWarning ? "wrong" : "accent"}
      fillRatio={remainingRatio}
    >
      <AppText color={isWarning ? "wrong" : "text"} isBold>
        {formatInteger(remainingSeconds)}
      </AppText>
    </ProgressRing>
  );
}

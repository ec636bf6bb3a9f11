import type { PropsWithChildren, ReactNode } from "react";
import { Screen } from "@/components/layout/Screen";
import { MaxFontScaleContext } from "@/components/ui/AppText";

const DRILL_MAX_FONT_SCALE = 1.3;

/** A screen that limits the text scale, because an exercise never scrolls. */
export function DrillFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <MaxFontScaleContext value={DRILL_MAX_FONT_SCALE}>
      <Screen>{children}</Screen>
    </MaxFontScaleContext>
  );
}

import type { ShowdownDeal, ShowdownExplanation } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { MaxFontScaleContext } from "@/components/ui/AppText";
import { GradedSeat } from "./Seat";
import { ShowdownLayout } from "./ShowdownLayout";

const EXAMPLE_AREA = { width: 330, height: 200 };

/** A solved deal at a fixed size. The caller prints the explanation in text that scales. */
export function ShowdownExample({
  deal,
  explanation,
}: {
  deal: ShowdownDeal;
  explanation: ShowdownExplanation;
}): ReactNode {
  return (
    <MaxFontScaleContext value={1}>
      <ShowdownLayout
        deal={deal}
        explanation={explanation}
        area={EXAMPLE_AREA}
        renderSeat={(seat) => <GradedSeat {...seat} explanation={explanation} isSelected={false} />}
      />
    </MaxFontScaleContext>
  );
}

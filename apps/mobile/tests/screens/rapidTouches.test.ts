import { getControl, pressControl } from "../support/controls";
import { launchDrill, queryCorrection } from "../support/drill";
import { SOFT_17_DEALER_HAND, THREE_BOX_TABLE } from "../support/exercises";

it("draws one card for a double tap on Draw", async () => {
  await launchDrill([SOFT_17_DEALER_HAND]);
  await pressControl("Draw");
  await pressControl("Draw");
  expect(queryCorrection()).toBeNull();
});

it("settles two boxes for two touches that arrive before a render", async () => {
  await launchDrill([THREE_BOX_TABLE]);
  await pressControl("Lose", { tapCount: 2 });
  expect(getControl(/^Box 3:.*not settled$/)).toBeSelected();
});

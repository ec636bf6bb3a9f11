import { DRILL_FLOWS } from "./drillFlows";
import { LARGEST_EXERCISE_FLOWS } from "./largestExerciseFlows";
import { NAVIGATION_FLOWS } from "./navigationFlows";
import { PAYWALL_FLOWS } from "./paywallFlows";
import { RESULT_FLOWS } from "./resultFlows";

/**
 * Every screen and state of the app. A flow is an async generator that operates the app, and at
 * each state yields the state's name and a locator that is visible once the state is reached.
 */
export const SCREEN_FLOWS = {
  ...NAVIGATION_FLOWS,
  ...DRILL_FLOWS,
  ...LARGEST_EXERCISE_FLOWS,
  ...RESULT_FLOWS,
  ...PAYWALL_FLOWS,
};

// A layout event can start an animation, so the clock advances in several steps.
const ANIMATION_STEPS_MS = [20, 20, 500];

/** Calls `onScreen` with the name of each state of `flow`, once its animations have ended. */
export async function runFlow(app, flow, onScreen) {
  for await (const [screenName, locator] of flow(app)) {
    await app.waitUntilVisible(locator.first());
    for (const durationMs of ANIMATION_STEPS_MS) await app.advanceClock(durationMs);
    await onScreen(screenName);
  }
}

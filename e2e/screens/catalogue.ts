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

/** CSS keeps a text as wide as its longest word. Yoga, on a phone, breaks the word instead. */
function applyYogaTextDefaults() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(":where([dir]) { min-width: 0; max-width: 100%; flex-shrink: 0 }");
  document.adoptedStyleSheets.push(styleSheet);
}

/** Calls `onScreen` with the name of each state of `flow`, once its animations have ended. */
export async function runFlow(app, flow, onScreen) {
  await app.page.addInitScript(applyYogaTextDefaults);
  for await (const [screenName, locator] of flow(app)) {
    await app.waitUntilVisible(locator.first());
    for (const durationMs of ANIMATION_STEPS_MS) await app.advanceClock(durationMs);
    await onScreen(screenName);
  }
}

import { expect } from "@playwright/test";
import { listAxeViolations, listSmallControls } from "./screens/accessibilityFaults";
import { runFlow, SCREEN_FLOWS } from "./screens/catalogue";
import { test } from "./support/fixtures";

// Controls are smallest on the smallest supported phone.
test.use({ viewport: { width: 360, height: 640 } });

for (const [flowName, flow] of Object.entries(SCREEN_FLOWS)) {
  test(`every screen of ${flowName} is accessible`, async ({ app, page }) => {
    await runFlow(app, flow, async (screenName) => {
      expect.soft(await listSmallControls(page), screenName).toEqual([]);
      expect.soft(await listAxeViolations(page), screenName).toEqual([]);
    });
  });
}

test.describe("the accessibility check", () => {
  test.beforeEach(({ app }) => app.launch());

  test("reports a control below 44 pt", async ({ app, page }) => {
    await app.getControl("Study").evaluate((button) => button.style.setProperty("width", "43px"));

    expect(await listSmallControls(page)).toEqual(['"Study" is 43 × 44']);
  });

  test("reports a control without a label", async ({ app, page }) => {
    await app.getControl("Study").evaluate((button) => button.removeAttribute("aria-label"));

    expect(await listAxeViolations(page)).toEqual([expect.stringMatching(/^button-name: /)]);
  });
});

import { join } from "node:path";
import { runFlow, SCREEN_FLOWS } from "./screens/catalogue";
import { measureScrollRange } from "./screens/layoutFaults";
import { test } from "./support/fixtures";

const DEVICES = [
  { locale: "en", viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { locale: "de", viewport: { width: 360, height: 640 }, insets: { top: 0, bottom: 0 } },
  { locale: "fr", viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
];

/** A screen that scrolls further than this gets a second image, of its end. */
const MINIMUM_SCROLL_RANGE = 100;

function scrollViewsTo(ratio) {
  for (const element of document.querySelectorAll("div")) {
    if (getComputedStyle(element).overflowY === "auto")
      element.scrollTop = ratio * element.scrollHeight;
  }
}

for (const { locale, viewport, insets } of DEVICES) {
  const deviceName = `${locale}-${viewport.width}x${viewport.height}`;
  const outputDirectory = join(__dirname, "screenshots", deviceName);

  test.describe(deviceName, () => {
    test.use({ locale, viewport, deviceScaleFactor: 2 });

    for (const [flowName, flow] of Object.entries(SCREEN_FLOWS)) {
      test(`captures ${flowName}`, async ({ app, page, context }) => {
        const devTools = await context.newCDPSession(page);
        await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });

        await runFlow(app, flow, async (screenName) => {
          await page.screenshot({ path: join(outputDirectory, `${screenName}.png`) });
          if ((await page.evaluate(measureScrollRange)) <= MINIMUM_SCROLL_RANGE) return;
          await page.evaluate(scrollViewsTo, 1);
          await page.screenshot({ path: join(outputDirectory, `${screenName}-end.png`) });
          await page.evaluate(scrollViewsTo, 0);
        });
      });
    }
  });
}

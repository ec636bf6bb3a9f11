import { AxeBuilder } from "@axe-core/playwright";

const MINIMUM_CONTROL_SIZE = 44;
const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "switch", "tab"];

/** Describes each control that is narrower or shorter than 44 pt. */
export async function listSmallControls(page) {
  const controls = await CONTROL_ROLES.map((role) => page.getByRole(role))
    .reduce((union, locator) => union.or(locator))
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MINIMUM_CONTROL_SIZE)
    .map(({ name, width, height }) => `"${name}" is ${width} × ${height}`);
}

/** Describes each serious or critical violation that axe reports. */
export async function listAxeViolations(page) {
  let isRunning = true;
  const analysis = new AxeBuilder({ page })
    // Legacy mode runs the same rules without opening a second page.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze()
    .finally(() => {
      isRunning = false;
    });
  // axe yields through setTimeout, and the page's clock is frozen.
  while (isRunning) await page.clock.runFor(1);

  const { violations } = await analysis;
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

import { expect } from "@playwright/test";
import { createTranslator } from "./translations";

/** Longer than the 250 ms during which the drill ignores input. */
const TRANSITION_MS = 300;

/** Operates the app by touch. The page's clock is frozen, and advances only on request. */
export class AppDriver {
  readonly page;
  readonly t;

  constructor(page, language) {
    this.page = page;
    this.t = createTranslator(language);
  }

  /** `options` are the dev entry's launch options. */
  async launch(options = {}, path = "/") {
    await this.page.goto(`${path}?${new URLSearchParams({ seed: "1", menu: "off", ...options })}`);
    await this.waitUntilVisible(this.page.getByRole("heading").first());
  }

  async reload() {
    await this.page.reload();
    await this.waitUntilVisible(this.page.getByRole("heading").first());
  }

  async advanceClock(durationMs = TRANSITION_MS) {
    await this.page.clock.runFor(durationMs);
  }

  /** Advances the clock in short steps, because layout and font loading depend on timers. */
  async waitUntilVisible(locator) {
    await expect(async () => {
      await this.advanceClock(20);
      expect(await locator.isVisible(), `${locator} is visible`).toBe(true);
    }).toPass({ intervals: [20], timeout: 30_000 });
  }

  /** A string must equal the accessible name. */
  getControl(name, role = "button") {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getCorrection() {
    return this.getControl(this.t("correction.title"), "region");
  }

  getGameCard(game) {
    return this.getControl(new RegExp(`^${this.t(`games.${game}.name`)} `));
  }

  getLevelCard(level) {
    return this.getControl(new RegExp(`^${this.t("common.level", { level })},`));
  }

  async tapControl(name, role = "button") {
    await this.getControl(name, role).tap();
    await this.advanceClock();
  }

  /** Taps an answer key, and leaves the clock as it is. */
  async tapKey(name, role = "button") {
    await this.getControl(name, role).tap();
  }

  async typeAmount(amount) {
    for (const character of String(amount)) {
      await this.tapKey(character === "." ? this.t("keypad.decimalSeparator") : character);
    }
  }

  async openTab(tab) {
    await this.tapControl(this.t(`tabs.${tab}`), "tab");
  }

  async openGame(game) {
    await this.getGameCard(game).tap();
    await this.advanceClock();
  }

  async tapLevel(level) {
    await this.getLevelCard(level).tap();
    await this.advanceClock();
  }

  /** From Level Select, passes the skip-ahead sheet and the introduction when they appear. */
  async startLevel(level) {
    await this.tapLevel(level);
    for (const key of ["skipAhead.skip", "intro.start"]) {
      if (await this.getControl(this.t(key)).isVisible()) await this.tapControl(this.t(key));
    }
  }

  async tapNext() {
    await this.tapControl(this.t("common.next"));
  }

  /** From Home, buys the default plan and returns to Home. */
  async buyUnlimited() {
    await this.tapControl(this.t("home.upgrade"));
    await this.tapControl(this.t("paywall.plans.year.buy", { price: "€29.99" }));
    await this.tapControl(this.t("common.continue"));
  }
}

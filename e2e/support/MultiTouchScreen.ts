/** Sends touches that move or overlap. Playwright's `touchscreen` sends complete taps only. */
export class MultiTouchScreen {
  static async connect(page) {
    return new MultiTouchScreen(await page.context().newCDPSession(page));
  }

  constructor(cdpSession) {
    this.cdpSession = cdpSession;
    this.pointsByTouchId = new Map();
  }

  async startTouch(point, touchId = 0) {
    this.pointsByTouchId.set(touchId, { ...point, id: touchId });
    await this.dispatchEvent("touchStart", [...this.pointsByTouchId.values()]);
  }

  async moveTouch(point, touchId = 0) {
    this.pointsByTouchId.set(touchId, { ...point, id: touchId });
    await this.dispatchEvent("touchMove", [...this.pointsByTouchId.values()]);
  }

  async endTouch(touchId = 0) {
    await this.dispatchEvent("touchEnd", [this.pointsByTouchId.get(touchId)]);
    this.pointsByTouchId.delete(touchId);
  }

  async dispatchEvent(type, touchPoints) {
    await this.cdpSession.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
}

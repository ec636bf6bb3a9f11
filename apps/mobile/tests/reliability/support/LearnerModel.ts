const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

/** The access and progress rules, restated without the engine. */
export class LearnerModel {
  highestDayMs = 0;
  /** The game of each free series completed on the highest day seen. */
  freeSeriesGames = [];
  /** The timed series completed since the last reset. */
  timedSeries = [];
  cachedExpiryMs = null;
  runningSeries = null;

  observeClock() {
    const dayMs = new Date().setHours(0, 0, 0, 0);
    if (dayMs <= this.highestDayMs) return;
    this.highestDayMs = dayMs;
    this.freeSeriesGames = [];
  }

  observeBilling(billing) {
    if (billing.mode === "offline") return;
    const expiryMs = Date.parse(billing.entitlement.expiresAt);
    this.cachedExpiryMs = expiryMs > Date.now() ? expiryMs : null;
  }

  isUnlimited() {
    return this.cachedExpiryMs !== null && Date.now() < this.cachedExpiryMs + GRACE_PERIOD_MS;
  }

  countFreeSeries(game) {
    return this.freeSeriesGames.filter((seriesGame) => seriesGame === game).length;
  }

  listTimedSeries(game, level) {
    return this.timedSeries.filter((series) => series.game === game && series.level === level);
  }

  isUnlocked(game, level) {
    const candidates = [
      ...this.listTimedSeries(game, level - 1),
      ...this.listTimedSeries(game, level),
    ];
    return level === 1 || candidates.some((series) => series.correctCount >= 8);
  }

  getAccessStatus({ game, level, isSkipConfirmed }) {
    const isUnlocked = this.isUnlocked(game, level);
    if (this.isUnlimited()) return isUnlocked || isSkipConfirmed ? "allowed" : "locked";
    if (level >= 3) return "needsUnlimited";
    if (!isUnlocked) return "locked";
    return this.countFreeSeries(game) >= 3 ? "quotaUsed" : "allowed";
  }

  recordAnswer(isCorrect) {
    const series = this.runningSeries;
    if (isCorrect) series.correctCount++;
    series.remainingCount--;
    if (series.remainingCount > 0) return;

    this.observeClock();
    if (!this.isUnlimited()) this.freeSeriesGames.push(series.game);
    if (series.mode === "timed") this.timedSeries.push(series);
    this.runningSeries = null;
  }
}

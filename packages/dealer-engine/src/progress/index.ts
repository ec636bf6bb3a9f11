export { type AccessContext, getLevelAccess, type LevelAccess } from "./access";
export {
  type Entitlement,
  isEntitlementActive,
  PRODUCT_IDS,
  type ProductId,
  type StoreEntitlement,
} from "./entitlement";
export { calculateGameStatistics } from "./gameStatistics";
export {
  type AttemptRow,
  completeSeriesRow,
  createAttemptRow,
  createSeriesRow,
  type RecentSignature,
  SERIES_MODES,
  type SeriesContent,
  type SeriesMode,
  type SeriesRow,
} from "./history";
export {
  applyTimedSeries,
  findHighestUnlockedLevel,
  getLevelProgress,
  getNextLevel,
  isPassingAccuracy,
  type LevelProgress,
  PASS_ACCURACY,
  type ProgressUpdate,
  updateLevelProgress,
} from "./levelProgress";
export { listUnresolvedMistakes } from "./mistakeReplay";
export {
  advanceQuotaDate,
  consumeFreeSeries,
  countRemainingFreeSeries,
  DAILY_SERIES_LIMIT,
  type DailyQuota,
} from "./quota";
export { appendAttempts, appendSeries, appendSignatures, listChartSeries } from "./retention";
export {
  type ExerciseGenerator,
  planSeries,
  type SeriesRefusal,
  type SeriesRequest,
} from "./seriesPlan";
export {
  calculateTopicStatistics,
  MINIMUM_TOPIC_ATTEMPTS,
  type TopicStatistics,
} from "./topicStatistics";

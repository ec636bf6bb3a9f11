import {
  type Answer,
  type ExerciseGenerator,
  getLevelProgress,
  gradeAnswer,
  planSeries,
  type SeriesRefusal,
  type SeriesRequest,
  updateLevelProgress,
} from "@sixain/dealer-engine";
import { create } from "zustand";
import { getAccessContext } from "./accessContext";
import { synchronizeClock } from "./clockStore";
import {
  abandonRunningSeries,
  attemptsStore,
  levelProgressStore,
  signaturesStore,
  waitForHistory,
} from "./progressStore";
import { enterPhase, isSeriesComplete, type RunningSeries } from "./runningSeries";
import { recordSeriesCompletion, recordSeriesStart, type SeriesOutcome } from "./seriesRecording";
import { createStoppedTimer, getElapsedMs, resumeTimer, stopTimer } from "./timer";

export type CompletedSeries = SeriesOutcome & Pick<RunningSeries, "request" | "row" | "attempts">;

interface SeriesState {
  runningSeries: RunningSeries | null;
  /** The last series completed since launch, which Series Result shows. */
  completedSeries: CompletedSeries | null;
}

export const useSeriesStore = create<SeriesState>(() => ({
  runningSeries: null,
  completedSeries: null,
}));

let phaseTimeoutId: ReturnType<typeof setTimeout> | undefined;

function getSeries(): RunningSeries | null {
  return useSeriesStore.getState().runningSeries;
}

/** Stores `series` and schedules the end of its phase. */
function setSeries(series: RunningSeries | null): void {
  clearTimeout(phaseTimeoutId);
  const durationMs = series?.phaseTimer.durationMs;
  if (series && durationMs && !series.isPaused) {
    phaseTimeoutId = setTimeout(
      () => handlePhaseTimeout(series, durationMs),
      durationMs - getElapsedMs(series.phaseTimer),
    );
  }
  useSeriesStore.setState({ runningSeries: series });
}

function handlePhaseTimeout(series: RunningSeries, durationMs: number): void {
  if (series.phase === "dealing") setSeries(enterPhase(series, "answering"));
  else if (series.phase === "answering") recordAttempt(series, null, durationMs);
  else if (series.phase === "revealing") setSeries(enterPhase(series, "correction"));
  else advanceSeries();
}

/** Resolves to `null` when the series started, and otherwise to the reason that it did not. */
export async function startSeries(
  request: SeriesRequest,
  generateExercises: ExerciseGenerator,
): Promise<SeriesRefusal | null> {
  await waitForHistory();
  const { game } = request;
  const now = synchronizeClock();
  const plan = planSeries(request, {
    ...getAccessContext(game, now),
    attempts: attemptsStore.getData(),
    recentSignatures: signaturesStore
      .getData()
      .filter((row) => row.game === game)
      .map((row) => row.signature),
    generateExercises,
  });
  if (plan.status !== "allowed") return plan;

  abandonRunningSeries();
  const series: RunningSeries = {
    request,
    row: recordSeriesStart(plan, now),
    exercises: plan.exercises,
    exerciseIndex: 0,
    attempts: [],
    phase: "intro",
    phaseTimer: createStoppedTimer(null),
    isPaused: false,
    isAutoAdvancePaused: false,
  };
  const { hasSeenIntro } = getLevelProgress(levelProgressStore.getData(), game, plan.level);
  setSeries(request.type === "level" && !hasSeenIntro ? series : enterPhase(series, "dealing"));
  return null;
}

export function dismissLevelIntro(): void {
  const series = getSeries();
  if (series?.phase !== "intro") return;
  const { game, level } = series.row;
  levelProgressStore.saveData(
    updateLevelProgress(levelProgressStore.getData(), game, level, { hasSeenIntro: true }),
  );
  setSeries(enterPhase(series, "dealing"));
}

export function submitAnswer(answer: Answer): void {
  const series = getSeries();
  if (series?.phase !== "answering" || series.isPaused) return;
  recordAttempt(series, answer, Math.round(getElapsedMs(series.phaseTimer)));
}

function recordAttempt(series: RunningSeries, answer: Answer | null, elapsedMs: number): void {
  const { request, row, exercises, exerciseIndex } = series;
  const gradeResult = gradeAnswer(exercises[exerciseIndex], answer);
  const attempts = [...series.attempts, { gradeResult, elapsedMs }];
  if (attempts.length === exercises.length) {
    const outcome = recordSeriesCompletion(row, attempts, new Date());
    useSeriesStore.setState({ completedSeries: { ...outcome, request, row, attempts } });
  }
  setSeries(
    enterPhase({ ...series, attempts, isAutoAdvancePaused: row.mode === "practice" }, "revealing"),
  );
}

export function pauseAutoAdvance(): void {
  const series = getSeries();
  if (series?.phase !== "revealing" && series?.phase !== "correction") return;
  // Next expands over Keep open, so input is disabled again for the second tap of a double tap.
  setSeries(enterPhase({ ...series, isAutoAdvancePaused: true }, "revealing"));
}

export function advanceSeries(): void {
  const series = getSeries();
  if (series?.phase !== "correction") return;
  const exerciseIndex = series.exerciseIndex + 1;
  const hasNextExercise = exerciseIndex < series.exercises.length;
  setSeries(
    hasNextExercise
      ? enterPhase({ ...series, exerciseIndex }, "dealing")
      : enterPhase(series, "finished"),
  );
}

export function pauseSeries(): void {
  const series = getSeries();
  if (!series || series.phase === "intro") return;
  setSeries({ ...series, isPaused: true, phaseTimer: stopTimer(series.phaseTimer) });
}

export function resumeSeries(): void {
  const series = getSeries();
  if (!series) return;
  setSeries({ ...series, isPaused: false, phaseTimer: resumeTimer(series.phaseTimer) });
}

/** Discards an incomplete series. A complete one is already saved, so it proceeds to its result. */
export function quitSeries(): void {
  const series = getSeries();
  abandonRunningSeries();
  setSeries(series && isSeriesComplete(series) ? enterPhase(series, "finished") : null);
}

/** Returns the store to its state at launch, and writes nothing. */
export function clearSeries(): void {
  setSeries(null);
  useSeriesStore.setState({ completedSeries: null });
}

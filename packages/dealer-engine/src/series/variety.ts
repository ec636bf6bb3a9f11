import type { BaseExercise } from "../core/exerciseKind";

export const RECENT_SIGNATURE_LIMIT = 200;
const CANDIDATE_LIMIT = 20;
/** Bounds the loop when a generator has fewer signatures than the series requires. */
const GENERATOR_CALL_LIMIT = 1000;

/**
 * Returns one exercise per generator, with no signature twice. `recentSignatures` is ordered
 * oldest first.
 */
export function generateVariedExercises<TExercise extends BaseExercise>(
  generators: readonly (() => TExercise)[],
  recentSignatures: readonly string[],
): TExercise[] {
  const recencyBySignature = new Map(
    recentSignatures.slice(-RECENT_SIGNATURE_LIMIT).map((signature, index) => [signature, index]),
  );
  const seriesSignatures = new Set<string>();
  return generators.map((generateCandidate) => {
    const exercise = selectCandidate(generateCandidate, recencyBySignature, seriesSignatures);
    seriesSignatures.add(exercise.signature);
    return exercise;
  });
}

/** Returns the first candidate that is not recent, or the least recent of 20. */
function selectCandidate<TExercise extends BaseExercise>(
  generateCandidate: () => TExercise,
  recencyBySignature: ReadonlyMap<string, number>,
  seriesSignatures: ReadonlySet<string>,
): TExercise {
  let leastRecent: { exercise: TExercise; recency: number } | undefined;
  let candidateCount = 0;
  for (let callCount = 0; callCount < GENERATOR_CALL_LIMIT; callCount++) {
    const exercise = generateCandidate();
    if (seriesSignatures.has(exercise.signature)) continue;

    const recency = recencyBySignature.get(exercise.signature);
    if (recency === undefined) return exercise;

    if (!leastRecent || recency < leastRecent.recency) leastRecent = { exercise, recency };
    candidateCount++;
    if (candidateCount === CANDIDATE_LIMIT) break;
  }
  if (leastRecent) return leastRecent.exercise;
  throw new Error(
    `generateCandidate repeated the signatures of this series for ${GENERATOR_CALL_LIMIT} calls`,
  );
}

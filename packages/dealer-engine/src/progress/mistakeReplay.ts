import { type Exercise, exerciseSchema, SERIES_LENGTH } from "../series";
import { type AccessContext, findHighestPlayableLevel } from "./access";
import type { AttemptRow } from "./history";

/**
 * Returns one wrong attempt, newest first, for each signature that has no later correct attempt.
 * Attempts above the highest playable level are excluded.
 */
export function listUnresolvedMistakes(
  attempts: readonly AttemptRow[],
  context: AccessContext,
): AttemptRow[] {
  const highestLevel = findHighestPlayableLevel(context);
  const mistakeBySignature = new Map<string, AttemptRow>();
  for (const attempt of attempts) {
    if (attempt.game !== context.game) continue;
    if (!attempt.correct && attempt.level > highestLevel) continue;
    // Deleting first also moves a repeated mistake to the end of the insertion order.
    mistakeBySignature.delete(attempt.signature);
    if (!attempt.correct) mistakeBySignature.set(attempt.signature, attempt);
  }
  return [...mistakeBySignature.values()].reverse();
}

export function listReplayExercises(
  attempts: readonly AttemptRow[],
  context: AccessContext,
): Exercise[] {
  const exercises: Exercise[] = [];
  for (const mistake of listUnresolvedMistakes(attempts, context)) {
    const exercise = parseExercise(mistake.promptJson);
    if (exercise) exercises.push(exercise);
    if (exercises.length === SERIES_LENGTH) break;
  }
  return exercises;
}

/** `promptJson` is validated on use, so that launch does not parse every stored exercise. */
function parseExercise(promptJson: string): Exercise | null {
  try {
    return exerciseSchema.parse(JSON.parse(promptJson));
  } catch {
    return null;
  }
}

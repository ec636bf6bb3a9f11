import { generateExercises } from "@sixain/dealer-engine";
import { createSeededRandomSource } from "@sixain/dealer-engine/testing";

const SEED_LIMIT = 10_000;
const HIGHEST_FREE_LEVEL = 2;

/** Returns the lowest seed whose first exercise has `kind` and satisfies `predicate`. */
function findSeed({ game, level, kind, predicate = () => true }) {
  for (let seed = 0; seed < SEED_LIMIT; seed++) {
    const randomSource = createSeededRandomSource(seed);
    const [exercise] = generateExercises({ game, level, recentSignatures: [], randomSource });
    if (exercise.kind === kind && predicate(exercise)) return seed;
  }
  throw new Error(`no seed below ${SEED_LIMIT} starts level ${level} with the requested ${kind}`);
}

/** From a fresh install, starts a timed series whose first exercise matches `query`. */
export async function openExercise(app, query, launchOptions = {}) {
  await app.launch({ seed: findSeed(query), ...launchOptions });
  if (query.level > HIGHEST_FREE_LEVEL) await app.buyUnlimited();
  await app.openGame(query.game);
  await app.startLevel(query.level);
}

/** Returns the first candidate when all candidates share one type, and `null` otherwise. */
export function selectUnambiguousMistake<TMistake extends { type: string }>(
  candidates: readonly TMistake[],
): TMistake | null {
  const mistakeTypes = new Set(candidates.map((candidate) => candidate.type));
  return mistakeTypes.size === 1 ? candidates[0] : null;
}

/** Whether `actual` is `expected` with the decimal separator moved by one or two digits. */
export function isDecimalShift(actual: number, expected: number): boolean {
  return (
    expected > 0 &&
    [10, 100].some((factor) => actual === expected * factor || actual * factor === expected)
  );
}

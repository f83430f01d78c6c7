/** Exceeds the rounding error of a few hundred operations on doubles, and no displayed digit. */
const RELATIVE_TOLERANCE = 1e-14;

/**
 * Rounds to an integer, with halves away from zero. A product such as `1.005 * 100`, which is
 * 100.49999999999999 in binary, counts as the half that it stands for.
 */
export function roundHalfUp(value: number): number {
  const magnitude = Math.abs(value);
  const tolerance = Math.min(magnitude * RELATIVE_TOLERANCE, 0.001);
  const roundedMagnitude = Math.floor(magnitude + tolerance + 0.5);
  return value < 0 && roundedMagnitude > 0 ? -roundedMagnitude : roundedMagnitude;
}

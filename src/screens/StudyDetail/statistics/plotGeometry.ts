/** One SVG path for many circles, which costs one native view rather than one per circle. */
export function createCirclesPath(
  centers: readonly { x: number; y: number }[],
  radius: number,
): string {
  const createArc = (deltaX: number): string => `a${radius} ${radius} 0 1 0 ${deltaX} 0`;
  const circle = createArc(2 * radius) + createArc(-2 * radius);
  return centers.map(({ x, y }) => `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${circle}`).join('');
}

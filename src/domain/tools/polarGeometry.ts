// Angles are in degrees, clockwise from the top.

/** Returns the point at `angle` and `radius` from the origin, with y pointing down. */
export function getPolarPoint(angle: number, radius: number): { x: number; y: number } {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns the SVG path of a sector of at most 180 degrees around the origin. */
export function buildSectorPath(centreAngle: number, sectorAngle: number, radius: number): string {
  const start = getPolarPoint(centreAngle - sectorAngle / 2, radius);
  const end = getPolarPoint(centreAngle + sectorAngle / 2, radius);
  return `M0 0L${start.x.toFixed(3)} ${start.y.toFixed(3)}A${radius} ${radius} 0 0 1 ${end.x.toFixed(3)} ${end.y.toFixed(3)}Z`;
}

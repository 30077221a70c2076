// Builders of SVG path data. Closed shapes wind clockwise, so concatenating them gives their union
// and any number of same-coloured shapes costs one native view.

export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 200;

export type Point = readonly [x: number, y: number];

/** Concatenates the result of `buildItem` for each index below `count`. */
export function repeatPath(count: number, buildItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => buildItem(index)).join('');
}

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Returns the point at `radius` from (`cx`, `cy`), `turns` clockwise from the positive x axis. */
export function getPolarPoint(cx: number, cy: number, radius: number, turns: number): Point {
  const angle = turns * 2 * Math.PI;
  return [
    roundCoordinate(cx + radius * Math.cos(angle)),
    roundCoordinate(cy + radius * Math.sin(angle)),
  ];
}

export function buildPolyline(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x} ${y}`).join('L')}`;
}

export function buildEllipse(cx: number, cy: number, rx: number, ry: number): string {
  const arc = `a${rx} ${ry} 0 0 1`;
  return `M${cx - rx} ${cy}${arc} ${2 * rx} 0${arc} ${-2 * rx} 0z`;
}

export function buildCircle(cx: number, cy: number, radius: number): string {
  return buildEllipse(cx, cy, radius, radius);
}

export function buildRoundedRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}` +
    `V${y + height - radius}${arc} ${-radius} ${radius}` +
    `H${x + radius}${arc} ${-radius} ${-radius}` +
    `V${y + radius}${arc} ${radius} ${-radius}z`
  );
}

/** Builds a rectangle with a semicircular top; `y` and `height` include the semicircle. */
export function buildArch(x: number, y: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}z`;
}

export function buildStar(
  cx: number,
  cy: number,
  outerRadius: number,
  innerRadius: number,
  pointCount: number,
): string {
  const vertexCount = pointCount * 2;
  const vertices = Array.from({ length: vertexCount }, (_, index) =>
    getPolarPoint(cx, cy, index % 2 === 0 ? outerRadius : innerRadius, index / vertexCount),
  );
  return `${buildPolyline(vertices)}z`;
}

export function buildDotRing(
  cx: number,
  cy: number,
  ringRadius: number,
  dotRadius: number,
  dotCount: number,
): string {
  return repeatPath(dotCount, (index) =>
    buildCircle(...getPolarPoint(cx, cy, ringRadius, index / dotCount), dotRadius),
  );
}

export function buildSpokes(
  cx: number,
  cy: number,
  innerRadius: number,
  outerRadius: number,
  spokeCount: number,
): string {
  return repeatPath(spokeCount, (index) =>
    buildPolyline([
      getPolarPoint(cx, cy, innerRadius, index / spokeCount),
      getPolarPoint(cx, cy, outerRadius, index / spokeCount),
    ]),
  );
}

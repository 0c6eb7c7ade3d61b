/** A filled SVG path. Illustrations are lists of these, so that SVG and Skia draw the same art. */
export interface Shape {
  path: string;
  color: string;
  opacity?: number;
}

export interface Point {
  x: number;
  y: number;
}

export function createEllipsePath({ x, y }: Point, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function createCirclePath(center: Point, radius: number): string {
  return createEllipsePath(center, radius, radius);
}

/** Returns a pointed leaf from `base` to `tip`, about 40% as wide as it is long. */
export function createLeafPath(base: Point, tip: Point): string {
  const middleX = (base.x + tip.x) / 2;
  const middleY = (base.y + tip.y) / 2;
  const normalX = (tip.y - base.y) * 0.45;
  const normalY = (base.x - tip.x) * 0.45;
  return (
    `M${base.x} ${base.y}Q${middleX + normalX} ${middleY + normalY} ${tip.x} ${tip.y}` +
    `Q${middleX - normalX} ${middleY - normalY} ${base.x} ${base.y}Z`
  );
}

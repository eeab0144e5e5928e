import { PNG } from "pngjs";

/** A PNG file whose pixels are `colorAt(x, y)`, as `[red, green, blue]`. */
export function pngOf(width, height, colorAt) {
  const png = new PNG({ width, height });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) png.data.set([...colorAt(x, y), 255], 4 * (y * width + x));
  }
  return PNG.sync.write(png);
}

export const rgbOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

export function colorAt({ data, width }, x, y) {
  const at = 4 * (Math.floor(y) * width + Math.floor(x));
  return `#${Buffer.from(data.slice(at, at + 3))
    .toString("hex")
    .toUpperCase()}`;
}

/** The middle of every pixel of about this colour. */
export function pixelsOf({ data, width }, hex, tolerance = 12) {
  const [red, green, blue] = rgbOf(hex);
  const isNear = (value, wanted) => value >= wanted - tolerance && value <= wanted + tolerance;
  const found = [];
  for (let at = 0; at < data.length; at += 4) {
    if (isNear(data[at], red) && isNear(data[at + 1], green) && isNear(data[at + 2], blue))
      found.push({ x: ((at / 4) % width) + 0.5, y: Math.floor(at / 4 / width) + 0.5 });
  }
  return found;
}

export function middleOf(pixels) {
  const mean = (axis) => pixels.reduce((sum, pixel) => sum + pixel[axis], 0) / pixels.length;
  return { x: mean("x"), y: mean("y") };
}

/** The axis of least inertia of some points, clockwise from up, from 0 to 180. */
function axisOf(points) {
  const middle = middleOf(points);
  let [sin, cos] = [0, 0];
  for (const { x, y } of points) {
    const [east, north] = [x - middle.x, middle.y - y];
    sin += 2 * east * north;
    cos += north * north - east * east;
  }
  return ((Math.atan2(sin, cos) * 90) / Math.PI + 180) % 180;
}

/**
 * Reads a strike and dip symbol off a picture as a geologist with a protractor would, knowing
 * nothing of how it was drawn: the line's azimuth, its length, and the way that the tick points.
 */
export function readSymbol(picture, hex, centre, pixelsPerDp = 1) {
  const ink = pixelsOf(picture, hex, 60)
    .map(({ x, y }) => ({ x: (x - centre.x) / pixelsPerDp, y: (y - centre.y) / pixelsPerDp }))
    .filter(({ x, y }) => Math.hypot(x, y) < 32);
  const across =
    (azimuth) =>
    ({ x, y }) =>
      x * Math.cos((azimuth * Math.PI) / 180) + y * Math.sin((azimuth * Math.PI) / 180);
  // Only the strike line reaches this far out. A first aim rules out the edges of the number.
  const outer = ink.filter(({ x, y }) => Math.hypot(x, y) > 12);
  const rough = across(axisOf(outer));
  const lineDeg = axisOf(outer.filter((point) => Math.abs(rough(point)) < 4));
  const offsets = ink.map(across(lineDeg));
  const [right, left] = [Math.max(...offsets), -Math.min(...offsets)];
  return {
    lineDeg,
    tickDeg: lineDeg + (right > left ? 90 : 270),
    tickBothSides: Math.min(right, left) > Math.max(4, 0.8 * right, 0.8 * left),
    lengthDp: 2 * Math.max(...ink.map(({ x, y }) => Math.hypot(x, y))),
  };
}

/** The angle between two azimuths, or with a period of 180 between two lines. */
export function degreesApart(a, b, period = 360) {
  const turn = Math.abs(a - b) % period;
  return Math.min(turn, period - turn);
}

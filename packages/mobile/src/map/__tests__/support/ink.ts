/* Whether two drawn things touch, worked out from their ink and not from the placement's outlines. */
import { CASING_DP, LABEL_STYLE } from "@outcrop/geology";

function corners(x, y, width, height, radius) {
  return [-1, 1].flatMap((right) =>
    [-1, 1].map((down) => [x + (right * width) / 2, y + (down * height) / 2, radius]),
  );
}

function glyphDiscs({ glyph, rotationDeg }) {
  const [cos, sin] = [Math.cos, Math.sin].map((part) => part((rotationDeg * Math.PI) / 180));
  return glyph.discs.map(({ xDp, yDp, radiusDp }) => [
    xDp * cos - yDp * sin,
    xDp * sin + yDp * cos,
    radiusDp + CASING_DP,
  ]);
}

function labelDiscs(label) {
  return label
    ? corners(label.xDp, label.yDp, label.widthDp, label.heightDp, LABEL_STYLE.haloDp)
    : [];
}

/** Each is the convex hull of some discs, `[x, y, radius]`. */
function hullsOf({ symbols, specks, counts, names, symbolScale }) {
  const hull = (what, { x, y }, own, more) => {
    const discs = own.map(([right, down, radius]) => [
      x + right * symbolScale,
      y + down * symbolScale,
      radius * symbolScale,
    ]);
    const reach = Math.max(
      ...discs.map(([atX, atY, radius]) => Math.hypot(atX - x, atY - y) + radius),
    );
    return { what, x, y, discs, reach, ...more };
  };
  return [
    ...symbols.flatMap((symbol) => {
      const { geometry, leaderFrom, record, x, y } = symbol;
      const labels = [geometry.dipLabel, geometry.typeLabel].filter(Boolean).map(labelDiscs);
      const ink = [geometry, geometry.slipLine].filter(Boolean).flatMap(glyphDiscs);
      const whole = hull(`symbol ${record.id}`, symbol, [...ink, ...labels.flat()], {
        labels: labels.map((discs) => hull("label", symbol, discs)),
      });
      if (!leaderFrom) return whole;
      const start = [(leaderFrom.x - x) / symbolScale, (leaderFrom.y - y) / symbolScale, 0.45];
      const ends = [leaderFrom, symbol];
      return [whole, hull(`leader ${record.id}`, symbol, [[0, 0, 0.45], start], { ends })];
    }),
    ...specks.map((speck) => hull(`speck ${speck.record.id}`, speck, [[0, 0, 2]])),
    ...[...counts, ...names].map((text) =>
      hull(text.text, text, corners(0, 0, text.widthDp, text.heightDp, 0)),
    ),
  ];
}

const AXES = Array.from({ length: 144 }, (_, step) =>
  [Math.cos, Math.sin].map((part) => part((step * Math.PI) / 72)),
);

function areApart(a, b) {
  const reach = ({ discs }, right, down) =>
    Math.max(...discs.map(([x, y, radius]) => x * right + y * down + radius));
  return AXES.some(([right, down]) => reach(a, right, down) + reach(b, -right, -down) < 0);
}

const isAt = (a, b) => a.x === b.x && a.y === b.y;

/** A leader joins two symbols, so it need only keep clear of their labels. */
function isClear(a, b) {
  if (a.ends && b.ends && isAt(a.ends[0], b.ends[0])) return true;
  const [leader, other] = a.ends ? [a, b] : [b, a];
  if (other.labels && leader.ends?.some((end) => isAt(end, other)))
    return other.labels.every((label) => areApart(leader, label));
  return areApart(a, b);
}

export function touchingPairs(placement) {
  const hulls = hullsOf(placement);
  const isNear = (a, b) => (a.x - b.x) ** 2 + (a.y - b.y) ** 2 < (a.reach + b.reach) ** 2;
  return hulls.flatMap((a, index) =>
    hulls
      .filter((b, other) => other < index && isNear(a, b) && !isClear(a, b))
      .map((b) => `${a.what} and ${b.what}`),
  );
}

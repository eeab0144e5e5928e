/*
 * The pattern that axes make, from the eigenvectors of their orientation matrix. With eigenvalues
 * a ≥ b ≥ c, which add up to 1, each is the mean squared part of the axes along its eigenvector:
 *
 *   a cluster   a ≈ 1           the first eigenvector is the mean
 *   a girdle    b large, c ≈ 0  the last is the girdle's pole: for bedding, the fold axis
 */
import { EigenvalueDecomposition } from "ml-matrix";
import { RADIANS_PER_DEGREE } from "../distance";
import { cosineBetweenAxes, type UnitVector } from "./directions";

/** `spreadDeg` is how far a typical axis lies from the mean, or from the girdle. */
export type AxisFit =
  | {
      readonly pattern: "cluster" | "girdle";
      readonly axis: UnitVector;
      readonly spreadDeg: number;
    }
  | { readonly pattern: "too-few" | "scattered" };

const FEWEST = 3;
/** Fewer than this make no girdle, and a cluster only if it is twice as tight. */
const ENOUGH = 5;
const WIDEST_CLUSTER_DEG = 30;
const SHORTEST_GIRDLE_DEG = 12;
const WIDEST_GIRDLE_DEG = 20;
const LUCK = 0.05;
const STRAYS = 0.05;

function orientationMatrixOf(axes: readonly UnitVector[]): number[][] {
  let [ee, nn, dd, en, ed, nd] = [0, 0, 0, 0, 0, 0];
  axes.forEach(({ east, north, down }) => {
    ee += east * east;
    nn += north * north;
    dd += down * down;
    en += east * north;
    ed += east * down;
    nd += north * down;
  });
  return [
    [ee, en, ed],
    [en, nn, nd],
    [ed, nd, dd],
  ].map((row) => row.map((sum) => sum / axes.length));
}

function spreadOf(meanSquare: number): number {
  return Math.asin(Math.sqrt(meanSquare)) / RADIANS_PER_DEGREE;
}

/** How often a round cluster of that many looks this drawn out by luck (Mauchly's test). */
function chanceOfElongation(along: number, across: number, count: number): number {
  return ((4 * along * across) / (along + across) ** 2) ** ((count - 2) / 2);
}

function principalAxesOf(axes: readonly UnitVector[]) {
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(
    orientationMatrixOf(axes),
    { assumeSymmetric: true },
  );
  function eigenvector(column: number): UnitVector {
    const [east = 0, north = 0, down = 0] = eigenvectorMatrix.getColumn(column);
    return { east, north, down };
  }
  // They come least first, and rounding can leave one just below zero.
  const [across = 0, along = 0] = realEigenvalues.map(Math.abs);
  return { mean: eigenvector(2), girdlePole: eigenvector(0), along, across };
}

/** Leaves out the few that lie furthest from the mean, at least one unless it has an equal. */
function withoutStrays(axes: readonly UnitVector[], mean: UnitVector): UnitVector[] {
  const cosines = axes.map((axis) => cosineBetweenAxes(axis, mean));
  const limit = new Float64Array(cosines).sort()[Math.ceil(STRAYS * axes.length)] ?? 0;
  return axes.filter((_, index) => cosines[index]! >= limit);
}

function isGirdle(
  axes: readonly UnitVector[],
  { mean, along, across }: ReturnType<typeof principalAxesOf>,
): boolean {
  const isDrawnOut =
    axes.length >= ENOUGH &&
    spreadOf(along) >= Math.max(SHORTEST_GIRDLE_DEG, 2 * spreadOf(across)) &&
    spreadOf(across) <= WIDEST_GIRDLE_DEG &&
    chanceOfElongation(along, across, axes.length) < LUCK;
  if (!isDrawnOut) return false;
  // A cluster and one blunder lie on a great circle too.
  const rest = principalAxesOf(withoutStrays(axes, mean));
  return spreadOf(rest.along) >= Math.max(SHORTEST_GIRDLE_DEG * 0.75, 2 * spreadOf(rest.across));
}

export function fitAxes(axes: readonly UnitVector[]): AxisFit {
  if (axes.length < FEWEST) return { pattern: "too-few" };
  const principal = principalAxesOf(axes);
  const { mean, girdlePole, along, across } = principal;
  if (isGirdle(axes, principal))
    return { pattern: "girdle", axis: girdlePole, spreadDeg: spreadOf(across) };
  const spreadDeg = spreadOf(along + across);
  const isFew = axes.length < ENOUGH;
  if (spreadDeg <= WIDEST_CLUSTER_DEG / (isFew ? 2 : 1))
    return { pattern: "cluster", axis: mean, spreadDeg };
  return { pattern: isFew ? "too-few" : "scattered" };
}

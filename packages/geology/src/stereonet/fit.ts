/*
 * The pattern that axes make, from the eigenvectors of their orientation matrix. With eigenvalues
 * a ≥ b ≥ c, which add up to 1, each is the mean squared part of the axes along its eigenvector:
 *
 *   a cluster   a ≈ 1           the first eigenvector is the mean
 *   a girdle    b large, c ≈ 0  the last is the girdle's pole: for bedding, the fold axis
 */
import { EigenvalueDecomposition } from "ml-matrix";
import { RADIANS_PER_DEGREE } from "../distance";
import type { UnitVector } from "./directions";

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

function isGirdle(along: number, across: number, count: number): boolean {
  return (
    count >= ENOUGH &&
    spreadOf(along) >= Math.max(SHORTEST_GIRDLE_DEG, 2 * spreadOf(across)) &&
    spreadOf(across) <= WIDEST_GIRDLE_DEG &&
    chanceOfElongation(along, across, count) < LUCK
  );
}

export function fitAxes(axes: readonly UnitVector[]): AxisFit {
  if (axes.length < FEWEST) return { pattern: "too-few" };
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(
    orientationMatrixOf(axes),
    { assumeSymmetric: true },
  );
  // They come least first, and rounding can leave one just below zero.
  const [least = 0, middle = 0] = realEigenvalues.map(Math.abs);
  function eigenvector(column: number): UnitVector {
    const [east = 0, north = 0, down = 0] = eigenvectorMatrix.getColumn(column);
    return { east, north, down };
  }

  if (isGirdle(middle, least, axes.length))
    return { pattern: "girdle", axis: eigenvector(0), spreadDeg: spreadOf(least) };
  const spreadDeg = spreadOf(least + middle);
  const isFew = axes.length < ENOUGH;
  if (spreadDeg <= WIDEST_CLUSTER_DEG / (isFew ? 2 : 1))
    return { pattern: "cluster", axis: eigenvector(2), spreadDeg };
  return { pattern: isFew ? "too-few" : "scattered" };
}

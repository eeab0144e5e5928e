/*
 * A convex outline is kept as its reach in 24 directions, every 15° clockwise from north: how far
 * a ruler held square to that direction stays from the anchor. Two outlines are apart when one
 * such ruler fits between them.
 *
 *      A |--> reach 9     reach 4 <--| B      with the anchors 20 apart, 7 is left between
 */
import {
  CASING_DP,
  LABEL_STYLE,
  RADIANS_PER_DEGREE,
  SPECK,
  type Glyph,
  type SymbolGeometry,
  type SymbolLabel,
  type TurnedGlyph,
} from "@outcrop/geology";
import type { Point } from "../camera";
import { remembered } from "./remembered";

export interface Outline {
  readonly reach: readonly number[];
  /** Nothing lies further than this from the anchor. */
  readonly radius: number;
}

/** An outline with its anchor at a point. */
export interface Footprint extends Point {
  readonly outline: Outline;
}

export const DIRECTIONS = 24;
const HALF_TURN = DIRECTIONS / 2;
export const [NORTH, EAST, SOUTH, WEST] = [0, 0.5 * HALF_TURN, HALF_TURN, 1.5 * HALF_TURN];
const STEP_DEG = 360 / DIRECTIONS;
const STEPS_PER_RADIAN = DIRECTIONS / (2 * Math.PI);
const ANGLES = Array.from(
  { length: DIRECTIONS },
  (_, step) => step * STEP_DEG * RADIANS_PER_DEGREE,
);
export const RIGHT = ANGLES.map((angle) => Math.sin(angle));
export const DOWN = ANGLES.map((angle) => -Math.cos(angle));
/** A corner lies between two directions, so a little beyond the reach of either. */
const CORNER_RATIO = 1 / Math.cos((STEP_DEG / 2) * RADIANS_PER_DEGREE);
/** Covers the turning of a glyph by whole degrees, and of text to whole pixels. */
const ROUNDING_DP = 0.3;

/** Every symbol's outline holds a speck's, so where a speck has no room neither has a symbol. */
export const SPECK_REACH_DP = SPECK.radiusDp + SPECK.casingDp + ROUNDING_DP;
const LEAST_REACH = ANGLES.map(() => SPECK_REACH_DP);

/** No symbol's outline, its labels included, has a greater radius. */
export const SYMBOL_REACH_DP = 61;
/** The same, of a bed alone. */
export const BED_REACH_DP = 36;

/** The nearest of the directions to a vector. */
export function directionOf(right: number, down: number): number {
  const steps = Math.atan2(right, -down) / RADIANS_PER_DEGREE / STEP_DEG;
  return Math.round(steps + DIRECTIONS) % DIRECTIONS;
}

function outlineFrom(reach: readonly number[]): Outline {
  return { reach, radius: Math.ceil(Math.max(...reach) * CORNER_RATIO) };
}

export function discOutline(radius: number): Outline {
  return outlineFrom(ANGLES.map(() => radius));
}

export function boxOutline(width: number, height: number): Outline {
  return outlineFrom(
    RIGHT.map((right, step) => (Math.abs(right) * width + Math.abs(DOWN[step]!) * height) / 2),
  );
}

/** A line through the anchor, that runs this far each way. */
export function lineOutline(right: number, down: number, width: number): Outline {
  return outlineFrom(
    RIGHT.map((part, step) => Math.abs(part * right + DOWN[step]! * down) + width / 2),
  );
}

/** An unturned glyph's reach at each whole degree, or 0 where nobody has asked for it yet. */
const glyphReaches = new Map<Glyph, Float64Array>();

function glyphReachAt({ discs }: Glyph, azimuthDeg: number): number {
  const right = Math.sin(azimuthDeg * RADIANS_PER_DEGREE);
  const down = -Math.cos(azimuthDeg * RADIANS_PER_DEGREE);
  let most = 0;
  for (let index = 0; index < discs.length; index++) {
    const disc = discs[index]!;
    const reach = disc.xDp * right + disc.yDp * down + disc.radiusDp;
    if (reach > most) most = reach;
  }
  return most + CASING_DP + ROUNDING_DP;
}

function takeInGlyph(reach: number[], { glyph, rotationDeg }: TurnedGlyph): void {
  let known = glyphReaches.get(glyph);
  if (!known) glyphReaches.set(glyph, (known = new Float64Array(360)));
  const backDeg = 360 - Math.round(rotationDeg);
  for (let step = 0; step < DIRECTIONS; step++) {
    const azimuthDeg = (step * STEP_DEG + backDeg) % 360;
    const own = (known[azimuthDeg] ||= glyphReachAt(glyph, azimuthDeg));
    if (own > reach[step]!) reach[step] = own;
  }
}

const ACROSS = RIGHT.map(Math.abs);
const UPRIGHT = DOWN.map(Math.abs);

function takeInLabel(reach: number[], { xDp, yDp, widthDp, heightDp }: SymbolLabel): void {
  const rim = LABEL_STYLE.haloDp + ROUNDING_DP;
  for (let step = 0, back = HALF_TURN; step < HALF_TURN; step++, back++) {
    const corner = (ACROSS[step]! * widthDp + UPRIGHT[step]! * heightDp) / 2 + rim;
    const middle = xDp * RIGHT[step]! + yDp * DOWN[step]!;
    if (corner + middle > reach[step]!) reach[step] = corner + middle;
    if (corner - middle > reach[back]!) reach[back] = corner - middle;
  }
}

function outlineRound(symbol: SymbolGeometry): Outline {
  const reach = LEAST_REACH.slice();
  takeInGlyph(reach, symbol);
  if (symbol.slipLine) takeInGlyph(reach, symbol.slipLine);
  if (symbol.dipLabel) takeInLabel(reach, symbol.dipLabel);
  if (symbol.typeLabel) takeInLabel(reach, symbol.typeLabel);
  return outlineFrom(reach);
}

/** Of a glyph with no slip line or mark, by its whole degrees and how many digits its number has. */
const plainOutlines = remembered((_: Glyph) => new Array<Outline | undefined>(3 * 360));

/** Round a symbol's ink, casing, number and mark. */
export function symbolOutline(symbol: SymbolGeometry): Outline {
  const { glyph, rotationDeg, dipLabel } = symbol;
  if (symbol.slipLine || symbol.typeLabel || rotationDeg % 1 !== 0) return outlineRound(symbol);
  const key = 3 * rotationDeg + (dipLabel?.text.length ?? 0);
  return (plainOutlines(glyph)[key] ??= outlineRound(symbol));
}

/**
 * How far B lies from A, as a multiple of the distance that way at which they are `gap` apart. The
 * best ruler decides. Going round the directions there is just one peak, so it is found by climbing.
 */
function separation(
  a: Outline,
  b: Outline,
  right: number,
  down: number,
  gap: number,
  enough: number,
): number {
  const ofA = a.reach;
  const ofB = b.reach;
  const first = (Math.atan2(right, -down) * STEPS_PER_RADIAN + 2 * DIRECTIONS + 0.5) | 0;
  let most = 0;
  for (let turn = 0, way = 1; ; turn += way) {
    const step = (first + turn) % DIRECTIONS;
    const needed = ofA[step]! + ofB[(step + HALF_TURN) % DIRECTIONS]! + gap;
    const here = (right * RIGHT[step]! + down * DOWN[step]!) / needed;
    if (here >= enough) return here;
    if (here > most) most = here;
    else if (turn !== 1) return most;
    else {
      turn = 0;
      way = -1;
    }
  }
}

/** Whether two footprints come within `gap` of each other. */
export function touches(a: Footprint, b: Footprint, gap = 0): boolean {
  const right = b.x - a.x;
  const down = b.y - a.y;
  const furthest = a.outline.radius + b.outline.radius + gap;
  if (right * right + down * down >= furthest * furthest) return false;
  return separation(a.outline, b.outline, right, down, gap, 1) < 1;
}

export function firstTouching<Other extends Footprint>(
  footprint: Footprint,
  others: readonly Other[],
  gap = 0,
): Other | undefined {
  const { x, y, outline } = footprint;
  const radius = outline.radius + gap;
  for (let index = 0, { length } = others; index < length; index++) {
    const other = others[index]!;
    // Most are far away, and with no JIT a call costs more than these tests.
    const furthest = radius + other.outline.radius;
    const right = other.x - x;
    if (right >= furthest || right <= -furthest) continue;
    const down = other.y - y;
    if (
      right * right + down * down < furthest * furthest &&
      separation(outline, other.outline, right, down, gap, 1) < 1
    )
      return other;
  }
  return undefined;
}

/**
 * The scale, in dp to the world's width, from which two outlines are apart when B lies this far
 * from A in the world. Each holds its own anchor, so they stay apart at every greater scale.
 */
export function partingScale(a: Outline, b: Outline, east: number, south: number): number {
  return 1 / separation(a, b, east, south, 0, Infinity);
}

/** How far outside a footprint a point lies. Negative inside it. */
export function distanceOutside({ x, y, outline }: Footprint, point: Point): number {
  return Math.max(
    ...outline.reach.map(
      (reach, step) => (point.x - x) * RIGHT[step]! + (point.y - y) * DOWN[step]! - reach,
    ),
  );
}

/** An outline set just clear of a footprint, in one of the directions. */
export function beside(footprint: Footprint, outline: Outline, direction: number): Footprint {
  const step = (direction + DIRECTIONS) % DIRECTIONS;
  const distance = partingScale(footprint.outline, outline, RIGHT[step]!, DOWN[step]!) + 1;
  return {
    x: footprint.x + distance * RIGHT[step]!,
    y: footprint.y + distance * DOWN[step]!,
    outline,
  };
}

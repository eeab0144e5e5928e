/* The shape of one fan: where its symbols go round the one at the outcrop, which is its hub. */
import {
  LABEL_STYLE,
  RADIANS_PER_DEGREE,
  SYMBOL_SCALES,
  type SymbolLabel,
  type SymbolSize,
  type TurnedGlyph,
} from "@outcrop/geology";
import {
  beside,
  directionOf,
  DIRECTIONS,
  discOutline,
  DOWN,
  firstTouching,
  lineOutline,
  RIGHT,
  touches,
  type Footprint,
  type Outline,
} from "./outline";
import type { Look, Pin } from "./pins";
import { remembered } from "./remembered";

export const MOST_FANNED = 12;

/** A whole symbol, where it is drawn. */
export interface Figure extends Footprint, Look {
  readonly pin: Pin;
}

export interface Fan {
  readonly figures: readonly Figure[];
  /** Kept clear of the leaders, for the count of whatever is still hidden. */
  readonly countSpot?: Footprint;
  /** The figures, their leaders and the count's spot. */
  readonly footprints: readonly Footprint[];
}

export interface FanRequest {
  readonly hub: Figure;
  readonly members: readonly (Look & { readonly pin: Pin })[];
  readonly countOutline: Outline;
  readonly isFree: (footprint: Footprint) => boolean;
  /** Reaches as far as it must. */
  readonly insists?: boolean;
}

/** With room for less of a fan than this, a count says more. */
const LEAST_SHARE = 0.5;
const BETWEEN_FIGURES_DP = 5;
const LEADER_WIDTH_DP = 2;
const CORE_OUTLINE = discOutline(8);
/** A leader any closer to a strike line or an arrow would look like more of it. */
const ALONG_LINE = Math.cos(14 * RADIANS_PER_DEGREE);
/** A leader may be longer than the shortest by these. The last clears a symbol on the shortest. */
const LONGER_BY_DP = [0, 20, 46];
export const MOST_PUSHED_OUT_DP = 60;
/** A fan that insists is tried again, further out by each of these, until all of it fits. */
const PUSHED_OUT_DP = [0, 0, 0, 0, 25, 25, MOST_PUSHED_OUT_DP];
/** More than this stand in two rows. */
const MOST_IN_ONE_ROW = 5;

/** The shortest leader of a fan of so many. */
export function leaderLengthOf(memberCount: number): number {
  return Math.min(90, Math.max(42, 26 + 7 * memberCount));
}

export function longestLeaderOf(memberCount: number): number {
  return leaderLengthOf(memberCount) + LONGER_BY_DP.at(-1)!;
}

function usualLeaderOf(memberCount: number): number {
  return (memberCount > MOST_IN_ONE_ROW ? longestLeaderOf : leaderLengthOf)(memberCount);
}

/** How far from a station of so many records the symbols of its open fan usually stand. */
export function stationLeaderDp(recordCount: number, size: SymbolSize): number {
  return recordCount > 1 ? usualLeaderOf(recordCount - 1) * SYMBOL_SCALES[size] : 0;
}

/** How far out a fan of so many usually reaches. */
export function fanRadiusOf(memberCount: number): number {
  return usualLeaderOf(memberCount) + 30;
}

/** Leaders may also run halfway between the outlines' directions. */
const BEARINGS = 2 * DIRECTIONS;
/** 0, 1, −1, 2, −2… */
const TURNS = Array.from({ length: BEARINGS }, (_, at) => (at % 2 ? (at + 1) / 2 : -at / 2));
const BEARING_VECTORS = TURNS.map((_, bearing) => {
  const angle = (2 * Math.PI * bearing) / BEARINGS;
  return { right: Math.sin(angle), down: -Math.cos(angle), leaders: new Map<number, Outline>() };
});
type Bearing = (typeof BEARING_VECTORS)[number];

/** The direction away from a symbol's number, or south-east if it has none. */
export function backOf({ geometry }: Look): number {
  const label = geometry?.dipLabel ?? geometry?.typeLabel;
  return label ? directionOf(-label.xDp, -label.yDp) : directionOf(1, 1);
}

function crosses(label: SymbolLabel | undefined, right: number, down: number): boolean {
  if (!label || label.xDp * right + label.yDp * down <= 0) return false;
  const halfAcross = (label.widthDp * Math.abs(down) + label.heightDp * Math.abs(right)) / 2;
  const clearDp = halfAcross + LABEL_STYLE.haloDp + LEADER_WIDTH_DP / 2;
  return Math.abs(label.xDp * down - label.yDp * right) < clearDp;
}

function runsAlong(turned: TurnedGlyph | undefined, right: number, down: number): boolean {
  if (!turned) return false;
  const angle = turned.rotationDeg * RADIANS_PER_DEGREE;
  return Math.abs(right * Math.sin(angle) - down * Math.cos(angle)) > ALONG_LINE;
}

/** Whether a leader can leave a symbol's anchor this way. */
function canLeave({ geometry }: Look, right: number, down: number): boolean {
  return !(
    runsAlong(geometry, right, down) ||
    runsAlong(geometry?.slipLine, right, down) ||
    crosses(geometry?.dipLabel, right, down) ||
    crosses(geometry?.typeLabel, right, down)
  );
}

function leaderFrom({ x, y }: Footprint, { right, down, leaders }: Bearing, length: number) {
  const half = length / 2;
  let outline = leaders.get(length);
  if (!outline)
    leaders.set(length, (outline = lineOutline(right * half, down * half, LEADER_WIDTH_DP)));
  return { x: x + right * half, y: y + down * half, outline };
}

/** The end of a leader. */
interface Slot {
  readonly bearing: Bearing;
  readonly length: number;
  /** Whether the fan's neighbours leave it room. Each try at the fan would find the same. */
  isOpen?: boolean;
}

/** As nearly behind the hub as possible first. */
function slotsRound(hub: Figure, memberCount: number, pushedOutDp: number): Slot[] {
  const back = 2 * backOf(hub) + BEARINGS;
  const isOneRow = memberCount <= MOST_IN_ONE_ROW && pushedOutDp === 0;
  const bearings = TURNS.map((turn) => BEARING_VECTORS[(back + turn) % BEARINGS]!).filter(
    ({ right, down }) => canLeave(hub, right, down),
  );
  const lengths = LONGER_BY_DP.map((more) => leaderLengthOf(memberCount) + pushedOutDp + more);
  return isOneRow
    ? lengths.flatMap((length) => bearings.map((bearing) => ({ bearing, length })))
    : bearings.flatMap((bearing) => lengths.map((length) => ({ bearing, length })));
}

/** Gives each slot in turn to the first waiting member that fits there. */
function fill(
  { hub, members, isFree, insists }: FanRequest,
  countSpot: Footprint | undefined,
  slots: readonly Slot[],
): Fan {
  const mostRefusals = insists ? Infinity : 3;
  const waiting = [...members];
  const figures: Figure[] = [];
  const solids: Footprint[] = countSpot ? [countSpot] : [];
  const leaders: Footprint[] = [];
  const blocked = new Set<Bearing>();

  for (const slot of slots) {
    const { bearing, length } = slot;
    if (waiting.length === 0) break;
    if (slot.isOpen === false || blocked.has(bearing)) continue;
    const { right, down } = bearing;
    const leader = leaderFrom(hub, bearing, length);
    const x = hub.x + right * length;
    const y = hub.y + down * length;
    // Most slots that fail do so for every member, and this finds that out at once.
    const core = { x, y, outline: CORE_OUTLINE };
    if (firstTouching(leader, solids)) blocked.add(bearing);
    if (blocked.has(bearing) || firstTouching(core, solids)) continue;
    slot.isOpen ??= isFree(core) && isFree(leader);
    if (!slot.isOpen) continue;
    let refusals = 0;
    const fitting = waiting.findIndex((member) => {
      if (refusals === mostRefusals || !canLeave(member, -right, -down)) return false;
      const spot = { x, y, outline: member.outline };
      refusals++;
      if (firstTouching(spot, solids, BETWEEN_FIGURES_DP) || firstTouching(spot, leaders))
        return false;
      return !touches(spot, hub, BETWEEN_FIGURES_DP) && isFree(spot);
    });
    if (fitting < 0) continue;
    const figure = { ...waiting.splice(fitting, 1)[0]!, x, y };
    figures.push(figure);
    solids.push(figure);
    leaders.push(leader);
  }
  return { figures, countSpot, footprints: [...solids, ...leaders] };
}

export function layOutFan(request: FanRequest): Fan | undefined {
  const { hub, members, countOutline, isFree } = request;
  // No leader runs along the strike line, so its ends are the place for the count.
  const alongStrike = Math.round(((hub.geometry?.rotationDeg ?? 0) * DIRECTIONS) / 360);
  const countSpot = [alongStrike, alongStrike + DIRECTIONS / 2]
    .map((direction) => beside(hub, countOutline, direction))
    .find(isFree);

  const slotsAt = remembered((pushedOutDp: number) => slotsRound(hub, members.length, pushedOutDp));
  let best = fill(request, countSpot, slotsAt(0));
  if (!request.insists && best.figures.length < members.length * LEAST_SHARE) return undefined;
  let last = best;
  const others = members.slice(1);
  for (const pushedOutDp of request.insists ? PUSHED_OUT_DP : [0]) {
    if (best.figures.length === members.length) break;
    // Those that were left out go to the front, behind the one that leads.
    const placed = new Set(last.figures.map(({ pin }) => pin));
    others.sort((a, b) => Number(placed.has(a.pin)) - Number(placed.has(b.pin)));
    last = fill({ ...request, members: [members[0]!, ...others] }, countSpot, slotsAt(pushedOutDp));
    if (last.figures.length > best.figures.length) best = last;
  }
  return best;
}

/**
 * The ground that neighbours give up to a fan of so many: the hub, and a disc behind it. It is
 * convex, and only shrinks as the fan does, so a neighbour that zooming in has freed stays free.
 */
export function clearingOf(hub: Figure, memberCount: number): Footprint {
  if (memberCount === 0) return hub;
  const behind = Math.max(12, 52 - 8 * memberCount);
  const disc = discOutline(fanRadiusOf(memberCount) - behind);
  const back = backOf(hub);
  const reach = hub.outline.reach.map((own, step) => {
    const toward = RIGHT[step]! * RIGHT[back]! + DOWN[step]! * DOWN[back]!;
    return Math.max(own, behind * toward + disc.reach[step]!);
  });
  return { x: hub.x, y: hub.y, outline: { reach, radius: behind + disc.radius + 1 } };
}

/* The shape of one fan: where its symbols go round the one at the outcrop, which is its hub. */
import {
  LABEL_STYLE,
  RADIANS_PER_DEGREE,
  type SymbolLabel,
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
  /** Reaches further, and leaves out a member that still has no room instead of giving up. */
  readonly insists?: boolean;
}

const BETWEEN_FIGURES_DP = 3;
const LEADER_WIDTH_DP = 2;
/** A leader any closer to a strike line or an arrow would look like more of it. */
const ALONG_LINE = Math.cos(20 * RADIANS_PER_DEGREE);
const LONGER_BY_DP = [0, 18, 38];
const INSISTENT_LONGER_BY_DP = [...LONGER_BY_DP, 60, 85];

/** The shortest leader of a fan of so many. */
export function leaderLengthOf(memberCount: number): number {
  return Math.max(42, 26 + 7 * memberCount);
}

export function longestLeaderOf(memberCount: number): number {
  return leaderLengthOf(memberCount) + LONGER_BY_DP.at(-1)!;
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

/** Each member in turn takes the shortest leader that it can, as nearly behind the hub as it can. */
export function layOutFan({ hub, members, countOutline, isFree, insists }: FanRequest) {
  const back = backOf(hub);
  const bearings = TURNS.map(
    (turn) => BEARING_VECTORS[(2 * back + turn + BEARINGS) % BEARINGS]!,
  ).filter(({ right, down }) => canLeave(hub, right, down));
  const alongStrike = Math.round(((hub.geometry?.rotationDeg ?? 0) * DIRECTIONS) / 360);
  const countSpot = [alongStrike, alongStrike + DIRECTIONS / 2]
    .map((direction) => beside(hub, countOutline, direction))
    .find(isFree);
  const figures: Figure[] = [];
  const solids: Footprint[] = countSpot ? [countSpot] : [];
  const leaders: Footprint[] = [];

  function fit(member: FanRequest["members"][number]): boolean {
    const { pin, geometry, outline } = member;
    for (const longerBy of insists ? INSISTENT_LONGER_BY_DP : LONGER_BY_DP) {
      const length = leaderLengthOf(members.length) + longerBy;
      for (const bearing of bearings) {
        const { right, down } = bearing;
        const figure = {
          x: hub.x + right * length,
          y: hub.y + down * length,
          outline,
          pin,
          geometry,
        };
        if (firstTouching(figure, solids, BETWEEN_FIGURES_DP)) continue;
        if (touches(figure, hub, BETWEEN_FIGURES_DP) || !canLeave(member, -right, -down)) continue;
        if (firstTouching(figure, leaders) || !isFree(figure)) continue;
        const leader = leaderFrom(hub, bearing, length);
        if (firstTouching(leader, solids) || !isFree(leader)) continue;
        figures.push(figure);
        solids.push(figure);
        leaders.push(leader);
        return true;
      }
    }
    return false;
  }

  if (!members.every((member) => fit(member) || insists)) return undefined;
  return { figures, countSpot, footprints: [...solids, ...leaders] } satisfies Fan;
}

/**
 * The ground that neighbours give up to a fan of so many: the hub, and a disc behind it. It is
 * convex, and only shrinks as the fan does, so a neighbour that zooming in has freed stays free.
 */
export function clearingOf(hub: Figure, memberCount: number): Footprint {
  if (memberCount === 0) return hub;
  const behind = Math.max(12, 52 - 8 * memberCount);
  const disc = discOutline(leaderLengthOf(memberCount) + 30 - behind);
  const back = backOf(hub);
  const reach = hub.outline.reach.map((own, step) => {
    const toward = RIGHT[step]! * RIGHT[back]! + DOWN[step]! * DOWN[back]!;
    return Math.max(own, behind * toward + disc.reach[step]!);
  });
  return { x: hub.x, y: hub.y, outline: { reach, radius: behind + disc.radius + 1 } };
}

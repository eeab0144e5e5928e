/* Which hidden records fan out, and from which symbol. */
import { metresPerDp, worldSizeDp } from "../camera";
import { countCaption } from "./caption-sizes";
import type { Cell } from "./cell";
import {
  clearingOf,
  fanRadiusOf,
  layOutFan,
  leaderLengthOf,
  longestLeaderOf,
  MOST_FANNED,
  MOST_PUSHED_OUT_DP,
  type Fan,
  type FanRequest,
} from "./fan";
import { isInFocus, isWithinDp, type FocusedOutcrop, type Ground } from "./ground";
import {
  directionOf,
  DIRECTIONS,
  discOutline,
  DOWN,
  firstTouching,
  RIGHT,
  SPECK_REACH_DP,
  SYMBOL_REACH_DP,
  touches,
  type Footprint,
} from "./outline";
import { isAtOwnPlace } from "./own-place";
import type { Pin } from "./pins";
import { highestNear } from "./quadtree";
import { remembered } from "./remembered";
import { isSameFootprint, isSameList, type Revision } from "./revision";

const OUTCROP_M = 10;
/** Zoomed far in, a record further off than this is not hidden by the hub, but by something else. */
const OUTCROP_DP = 44;
const OUTCROP_OUTLINE = discOutline(OUTCROP_DP);
const FROM_OBSTACLES_DP = 3;
/** No fan is tried among more neighbours than this, unless they leave 135° open. */
const MOST_NEIGHBOURS = 3;
const OPEN_SIDE_STEPS = 9;
/** Records this close to a symbol seem to lie at its place. */
const SAME_SPOT_DP = 8;
const NO_PINS: readonly Pin[] = [];

const fanReachOf = (memberCount: number) => longestLeaderOf(memberCount) + SYMBOL_REACH_DP;

export const FAN_REACH_DP = fanReachOf(MOST_FANNED);

/** How far from a hub its fan's members may lie, in dp. */
export function outcropDpAt({ y }: Pin, scale: number): number {
  return Math.min(OUTCROP_DP, (OUTCROP_M / metresPerDp(y, 0) / worldSizeDp(0)) * scale);
}

function highestRound(
  { index, scale }: Ground,
  { pin: hub }: Cell,
  withinDp: number,
  most: number,
  accepts: (pin: Pin) => boolean,
): Pin[] {
  return highestNear(index.root, hub, withinDp / scale, most, (pin) => pin !== hub && accepts(pin));
}

/** The room for the count is enough for every record that a fan of this reach could hide. */
function requestOf(
  ground: Ground,
  hub: Cell,
  members: readonly Pin[],
  reachDp: number,
): Omit<FanRequest, "isFree"> {
  const cells = ground.cellsNear(hub, reachDp + SPECK_REACH_DP);
  return {
    hub,
    members: members.map((pin) => ({ pin, ...ground.index.lookOf(pin) })),
    countOutline: countCaption(cells.reduce((sum, { count }) => sum + count, 0)).outline,
  };
}

/** The ground that a fan covers, and that from which it takes its members. */
export function groundOfFan({ x, y }: Cell, fan: Fan | null | undefined): Footprint[] {
  return fan ? [{ x, y, outline: OUTCROP_OUTLINE }, ...fan.footprints] : [];
}

function isSameFan(a: Fan, b: Fan): boolean {
  return (
    isSameList(a.footprints, b.footprints, isSameFootprint) &&
    isSameList(a.figures, b.figures, (one, other) => one.pin === other.pin)
  );
}

/**
 * Two hubs share the ground between them along a straight line, by the sizes of their fans. So no
 * fan depends on the shape of another, and none can be pushed about by one far out of view.
 */
function staysOnOwnSide(hub: Cell, rival: Cell, share: number): (part: Footprint) => boolean {
  const [right, down] = [rival.x - hub.x, rival.y - hub.y];
  const step =
    hub.pin.priority > rival.pin.priority
      ? directionOf(right, down)
      : (directionOf(-right, -down) + DIRECTIONS / 2) % DIRECTIONS;
  const [towardX, towardY] = [RIGHT[step]!, DOWN[step]!];
  const limit = share * (right * towardX + down * towardY) - 1;
  return ({ x, y, outline }) =>
    (x - hub.x) * towardX + (y - hub.y) * towardY + outline.reach[step]! <= limit;
}

export type Fans = ReturnType<typeof createFans>;

export function createFans(ground: Ground) {
  const { index, scale, symbolsNear, hubsNear, pointOf } = ground;

  /** A hidden record belongs to the nearest symbol. */
  function isMember(pin: Pin, hub: Cell, others: readonly Cell[]): boolean {
    const isAtHub = pin.column === hub.pin.column && pin.row === hub.pin.row;
    if (isInFocus(ground, pin, hub) || (!isAtHub && isAtOwnPlace(index, pin, scale))) return false;
    const point = pointOf(pin, hub);
    const distance = Math.hypot(point.x - hub.x, point.y - hub.y);
    return !others.some((other) => isWithinDp(other, point, distance + 0.01));
  }

  /** Most symbols are, and this is far cheaper to find out than what is drawn round them. */
  function isAlone(hub: Cell, withinDp: number): boolean {
    const isElsewhere = (other: Cell) =>
      other.count === 1 && (other.pin === hub.pin || !isWithinDp(other, hub, withinDp + 0.01));
    return hub.count === 1 && ground.cellsNear(hub, withinDp + ground.cellDp).every(isElsewhere);
  }

  function isCrowded(hub: Cell, memberCount: number): boolean {
    const radius = fanRadiusOf(memberCount);
    const neighbours = symbolsNear(hub, radius).filter(
      (other) => other !== hub && isWithinDp(other, hub, radius),
    );
    if (neighbours.length <= MOST_NEIGHBOURS) return false;
    const steps = neighbours
      .map(({ x, y }) => directionOf(x - hub.x, y - hub.y))
      .sort((a, b) => a - b);
    return steps.every(
      (step, at) => (steps[at + 1] ?? steps[0]! + DIRECTIONS) - step < OPEN_SIDE_STEPS,
    );
  }

  const membersOf = remembered((hub: Cell): readonly Pin[] => {
    if (hub.block!.isDense) return NO_PINS;
    const outcropDp = outcropDpAt(hub.pin, scale);
    if (isAlone(hub, outcropDp) || isCrowded(hub, 1)) return NO_PINS;
    const searchDp = Math.max(outcropDp, SAME_SPOT_DP);
    const others = symbolsNear(hub, 2 * searchDp + 1).filter((other) => other !== hub);
    const found = highestRound(ground, hub, searchDp, MOST_FANNED + 1, (pin) =>
      isMember(pin, hub, others),
    );
    // From far out one spot may be many outcrops, and then a count says more than a few of them.
    const isOneOutcrop =
      outcropDp === searchDp ||
      (found.length <= MOST_FANNED &&
        found.every((pin) => isWithinDp(pointOf(pin, hub), hub, outcropDp)));
    return isOneOutcrop && !isCrowded(hub, found.length) ? found.slice(0, MOST_FANNED) : NO_PINS;
  });

  /** How far from a hub its fan, or its own ink, may reach. */
  const reachOf = remembered((hub: Cell): number => {
    const members = membersOf(hub);
    if (members.length === 0) return hub.outline.radius;
    const radii = members.map((pin) => index.lookOf(pin).outline.radius);
    return longestLeaderOf(members.length) + Math.max(hub.outline.radius, ...radii);
  });

  function bordersOf(hub: Cell): ((part: Footprint) => boolean)[] {
    const sizeOf = (cell: Cell) => leaderLengthOf(membersOf(cell).length);
    const reach = reachOf(hub);
    return hubsNear(hub, reach + FAN_REACH_DP)
      .filter((other) => other !== hub && isWithinDp(other, hub, reach + FAN_REACH_DP))
      .filter(
        (other) => membersOf(other).length > 0 && isWithinDp(other, hub, reach + reachOf(other)),
      )
      .map((rival) => staysOnOwnSide(hub, rival, sizeOf(hub) / (sizeOf(hub) + sizeOf(rival))));
  }

  const fanOf = remembered((hub: Cell): Fan | null => {
    const members = membersOf(hub);
    if (members.length === 0) return null;
    const { focused } = ground;
    const reach = reachOf(hub);
    let borders: ReturnType<typeof bordersOf> | undefined;
    const obstacles = [
      ...(focused ? [focused.clearing, ...(focused.fan?.footprints ?? [])] : []),
      ...symbolsNear(hub, reach + SYMBOL_REACH_DP).filter(
        (other) => other !== hub && isWithinDp(other, hub, reach + other.outline.radius),
      ),
      ...ground
        .blocksNear(hub, reach)
        .filter(({ isDense }) => isDense)
        .map(ground.footprintOf),
    ];
    const isFree = (part: Footprint) =>
      !firstTouching(part, obstacles, FROM_OBSTACLES_DP) &&
      (borders ??= bordersOf(hub)).every((allows) => allows(part));
    return layOutFan({ ...requestOf(ground, hub, members, reach), isFree }) ?? null;
  });

  function revise({ newCells, isNear, add }: Revision): void {
    const newSymbols = newCells.filter(({ isSymbol }) => isSymbol);
    const hadMembers = membersOf.forget((hub) => isNear(hub, fanRadiusOf(MOST_FANNED)));
    reachOf.forget((hub) => hadMembers.has(hub));
    const regrouped = [...hadMembers.keys(), ...newSymbols].filter(
      (hub) => !isSameList(hadMembers.get(hub) ?? [], hub.isGone ? [] : membersOf(hub)),
    );
    const hasOtherRoom = (hub: Cell) =>
      isNear(hub, reachOf(hub) + FROM_OBSTACLES_DP + ground.cellDp) ||
      regrouped.some((rival) => isWithinDp(rival, hub, reachOf(hub) + FAN_REACH_DP));
    const hadFans = fanOf.forget(
      (hub) =>
        hub.isGone || regrouped.includes(hub) || (membersOf(hub).length > 0 && hasOtherRoom(hub)),
    );
    for (const hub of [...hadFans.keys(), ...newSymbols]) {
      const [before, now] = [hadFans.get(hub), hub.isGone ? null : fanOf(hub)];
      if (!before || !now || !isSameFan(before, now))
        [...groundOfFan(hub, before), ...groundOfFan(hub, now)].forEach(add);
    }
  }

  return { fanOf, reachOf, revise };
}

/**
 * Opens the outcrop of `focus` round `hub`, whatever lies there. `ground` has nothing in focus, and
 * `open` is the fan that the hub has now. That is kept if it will do, so that a tap moves nothing.
 */
export function focusOutcrop(
  ground: Ground,
  hub: Cell,
  focus: Pin,
  open: Fan | null,
): FocusedOutcrop {
  const { index, scale } = ground;
  const isHidden = (pin: Pin) =>
    touches({ ...ground.pointOf(pin, hub), outline: index.lookOf(pin).outline }, hub) ||
    !isAtOwnPlace(index, pin, scale);
  const highest = highestRound(ground, hub, outcropDpAt(hub.pin, scale), MOST_FANNED, isHidden);
  const isAmong = (pins: readonly Pin[]) => focus === hub.pin || pins.includes(focus);
  const members = isAmong(highest) ? highest : [...highest.slice(0, MOST_FANNED - 1), focus];
  const clearing = clearingOf(hub, members.length);
  const pinsOf = (fan: Fan | undefined) => fan?.figures.map(({ pin }) => pin) ?? [];

  function fanOut(): Fan | undefined {
    if (members.length === 0) return undefined;
    const isWhole = open && focus === hub.pin && open.figures.length >= members.length;
    if (open && (isWhole || pinsOf(open).includes(focus))) return open;
    const reach = fanReachOf(members.length) + MOST_PUSHED_OUT_DP;
    const neighbours = ground
      .symbolsNear(hub, reach + SYMBOL_REACH_DP)
      .filter((other) => !members.includes(other.pin) && !touches(other, clearing));
    const isFree = (part: Footprint) => !firstTouching(part, neighbours);
    const fanOf = (pins: readonly Pin[]) =>
      layOutFan({ ...requestOf(ground, hub, pins, reach), isFree, insists: true });
    const fan = fanOf(members);
    return isAmong(pinsOf(fan)) ? fan : fanOf([focus, ...members.filter((pin) => pin !== focus)]);
  }

  const fan = fanOut();
  return { hub, fan, clearing, pins: new Set([hub.pin, ...pinsOf(fan)]) };
}

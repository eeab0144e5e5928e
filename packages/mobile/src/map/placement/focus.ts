import type { LatLon } from "@outcrop/geology";
import { eastOf, worldPointOf } from "../camera";
import { makeSymbol, newCell, type Cell } from "./cell";
import type { FocusedOutcrop } from "./ground";
import { FAN_REACH_DP, focusOutcrop, outcropDpAt } from "./outcrops";
import { discOutline } from "./outline";
import { isAtOwnPlace } from "./own-place";
import { pinAt, type Pin, type PinIndex } from "./pins";
import type { Plan, UnfocusedPlan } from "./plan";
import { squareAt } from "./quadtree";

/** The selected or just-saved record, or the one in the form. */
export interface MapFocus extends LatLon {
  /** A draft stands in for this record. A new record's draft has none. */
  readonly recordId?: string;
  readonly isDraft?: boolean;
}

/** A draft takes a round room whatever its angles, so that typing them moves nothing else. */
export const DRAFT_RADIUS_DP = 38;
const DRAFT_LOOK = { outline: discOutline(DRAFT_RADIUS_DP + 3) };

/** None for a record that is not on the map. A draft's ranks as what it edits, or last. */
export function pinOfFocus({ root, leftOut }: PinIndex, focus: MapFocus): Pin | undefined {
  const pin = pinAt(worldPointOf(focus), leftOut?.priority ?? 0);
  if (focus.isDraft) return { ...pin, look: DRAFT_LOOK };
  return squareAt(root, pin, 0)?.items?.findLast(({ record }) => record?.id === focus.recordId);
}

function cellOf({ ground }: Pick<Plan, "ground">, pin: Pin, cameraX: number): Cell {
  const x = (pin.x + Math.round(cameraX - pin.x)) * ground.scale;
  return makeSymbol(newCell(pin, x, pin.y * ground.scale), ground.index.lookOf(pin));
}

/** The hub on whose leader a plan draws a pin. */
export function hubHolding(plan: Plan, pin: Pin, cameraX: number): Pin | undefined {
  const { focused, hubsNear } = plan.ground;
  return hubsNear(cellOf(plan, pin, cameraX), FAN_REACH_DP)
    .concat(focused?.hub ?? [])
    .find((hub) => plan.fanOf(hub)?.figures.some((figure) => figure.pin === pin))?.pin;
}

/**
 * Opens a pin's outcrop on a plan that has nothing in focus. The hub is the highest record at the
 * pin's own place. A pin that was selected on a leader keeps that hub, while the hub hides it.
 * `last` is the outcrop that was in focus until now.
 */
export function openOutcrop(
  plan: UnfocusedPlan,
  pin: Pin,
  cameraX: number,
  keptHub?: Pin,
  last?: FocusedOutcrop,
): FocusedOutcrop {
  const { index, scale } = plan.ground;
  const keepsHub =
    keptHub &&
    Math.hypot(eastOf(pin.x, keptHub.x), pin.y - keptHub.y) * scale <=
      outcropDpAt(keptHub, scale) &&
    !(isAtOwnPlace(index, pin, scale) && isAtOwnPlace(index, keptHub, scale));

  function round(hubPin: Pin): FocusedOutcrop {
    const hub = cellOf(plan, hubPin, cameraX);
    const isStillOpen = last?.hub.pin === hubPin && last.hub.x === hub.x && last.hub.y === hub.y;
    if (isStillOpen && last.fan?.figures.every((figure) => figure.pin.record))
      return focusOutcrop(plan.ground, hub, pin, last.fan);
    const drawn = plan.ground.symbolsNear(hub, 1).find((symbol) => symbol.pin === hubPin);
    return focusOutcrop(plan.ground, hub, pin, drawn ? plan.fanOf(drawn) : null);
  }
  const top = squareAt(index.root, pin, 0)?.top ?? pin;
  const highest = top.priority > pin.priority ? top : pin;
  const outcrop = round(keepsHub ? keptHub : highest);
  // Whatever else is left out, the record in focus is drawn.
  return outcrop.pins.has(pin) ? outcrop : round(pin);
}

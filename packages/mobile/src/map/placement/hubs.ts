import type { Point } from "../camera";
import type { Cell } from "./cell";
import type { Fan } from "./fan";
import { isInFocus, type Ground } from "./ground";
import { FAN_REACH_DP, type Fans } from "./outcrops";
import { SYMBOL_REACH_DP } from "./outline";

export type Hubs = ReturnType<typeof hubsOf>;

/** The symbols at their own places, that of the outcrop in focus among them, and their fans. */
export function hubsOf(ground: Ground, fans: Fans | undefined) {
  return {
    fanOf(hub: Cell): Fan | null {
      if (!hub.block) return ground.focused?.fan ?? null;
      return fans && !hub.block.isDense ? fans.fanOf(hub) : null;
    },

    /** Those whose ink, or whose fan's, may come within a distance to any side of a point. */
    reaching(point: Point, distance: number): Cell[] {
      const found = ground.symbolsNear(point, distance + SYMBOL_REACH_DP);
      if (fans) {
        ground.hubsNear(point, distance + FAN_REACH_DP).forEach((hub) => {
          const gap = Math.max(Math.abs(hub.x - point.x), Math.abs(hub.y - point.y)) - distance;
          if (gap <= fans.reachOf(hub) && !found.includes(hub)) found.push(hub);
        });
      }
      const hub = ground.focused?.hub;
      if (hub && isInFocus(ground, hub.pin, point)) found.push(hub);
      return found;
    },
  };
}

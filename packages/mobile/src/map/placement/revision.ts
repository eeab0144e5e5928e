import type { Point } from "../camera";
import type { Cell } from "./cell";
import { EAST, NORTH, SOUTH, WEST, type Footprint } from "./outline";

/** A change this close to a box of others widens that box. */
const JOINS_WITHIN_DP = 40;

export type Revision = ReturnType<typeof createRevision>;

/**
 * Where a save, a delete or a new focus has changed a plan so far, as a few boxes. Each stage of
 * the plan redoes what lies within its own reach of them, and adds whatever comes out differently.
 */
export function createRevision() {
  const boxes: Record<"left" | "top" | "right" | "bottom", number>[] = [];

  function boxNear({ x, y }: Point, distance: number) {
    for (let at = 0; at < boxes.length; at++) {
      const box = boxes[at]!;
      if (x + distance < box.left || x - distance > box.right) continue;
      if (y + distance >= box.top && y - distance <= box.bottom) return box;
    }
    return undefined;
  }

  return {
    newCells: [] as Cell[],
    isNear: (point: Point, distance: number) => boxNear(point, distance) !== undefined,

    add(changed: Footprint): void {
      const { x, y } = changed;
      const { reach } = changed.outline;
      let box = boxNear(changed, JOINS_WITHIN_DP);
      if (!box) boxes.push((box = { left: x, top: y, right: x, bottom: y }));
      box.left = Math.min(box.left, x - reach[WEST]!);
      box.top = Math.min(box.top, y - reach[NORTH]!);
      box.right = Math.max(box.right, x + reach[EAST]!);
      box.bottom = Math.max(box.bottom, y + reach[SOUTH]!);
    },
  };
}

export function isSameList<Item>(
  a: readonly Item[],
  b: readonly Item[],
  isSame: (a: Item, b: Item) => boolean = Object.is,
): boolean {
  return a.length === b.length && a.every((item, at) => isSame(item, b[at]!));
}

export function isSameFootprint(a: Footprint, b: Footprint): boolean {
  return a.x === b.x && a.y === b.y && a.outline === b.outline;
}

import type { Point, Viewport } from "../camera";
import { createCaptions, type SetCaption } from "./captions";
import type { Fan, Figure } from "./fan";
import { createGround, type Cell, type FocusedOutcrop } from "./ground";
import { createFans, FAN_REACH_DP } from "./outcrops";
import { SYMBOL_REACH_DP } from "./outline";
import type { PinIndex } from "./pins";
import { createSpecks } from "./specks";

export interface PlanOptions {
  /** In dp to the world's width. */
  readonly scale: number;
  /** Without them, only the outcrop in focus fans out. */
  readonly hasFans: boolean;
  readonly hasNames: boolean;
}

/** A symbol or a speck at its own place, with all that belongs to it. */
export interface Group {
  readonly cell: Cell;
  readonly fanned: readonly Figure[];
  readonly count: SetCaption | null;
}

export type Plan = ReturnType<typeof createPlan>;

const NONE: readonly Figure[] = [];

/**
 * Everything that is drawn at one scale, over the whole world. Each stage asks the one before for
 * just the ground that it needs: symbols, then fans, specks, counts and names.
 */
export function createPlan(index: PinIndex, options: PlanOptions, focused?: FocusedOutcrop) {
  const ground = createGround(index, options.scale, focused);
  const unfocusedFanOf = options.hasFans ? createFans(ground) : () => null;
  const fanOf = (hub: Cell): Fan | null =>
    hub === focused?.hub ? (focused.fan ?? null) : unfocusedFanOf(hub);
  const specks = createSpecks(ground, fanOf);
  const { countOf, nameOf } = createCaptions(ground, fanOf, specks);

  return {
    ground,
    fanOf,
    pinsUnder: specks.pinsUnder,
    nameOf: (figure: Figure) => (options.hasNames ? nameOf(figure) : null),

    /** The groups that have a symbol or a speck in a box, or close enough to reach into it. */
    groupsIn(middle: Point, { width, height }: Viewport): Group[] {
      const [across, down] = [width / 2 + SYMBOL_REACH_DP, height / 2 + SYMBOL_REACH_DP];
      const isInside = ({ x, y }: Point) =>
        Math.abs(x - middle.x) <= across && Math.abs(y - middle.y) <= down;
      const groups: Group[] = [];
      function add(cell: Cell): void {
        const fanned = (cell.isSymbol && fanOf(cell)?.figures) || NONE;
        if (isInside(cell) || fanned.some(isInside))
          groups.push({ cell, fanned, count: countOf(cell) });
      }
      const further = options.hasFans ? FAN_REACH_DP - SYMBOL_REACH_DP : 0;
      for (const block of ground.blocksNear(middle, across + further, down + further))
        block.symbols.forEach(add);
      for (const block of ground.blocksNear(middle, across, down))
        specks.specksIn(block).forEach(add);
      if (focused) add(focused.hub);
      return groups;
    },
  };
}

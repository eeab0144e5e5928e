import type { Point, Viewport } from "../camera";
import { createCaptions, type SetCaption } from "./captions";
import type { Cell } from "./cell";
import type { Fan, Figure } from "./fan";
import { createGround, type FocusedOutcrop, type Ground } from "./ground";
import { createFans, FAN_REACH_DP, groundOfFan } from "./outcrops";
import { SYMBOL_REACH_DP } from "./outline";
import type { PinIndex } from "./pins";
import { createRevision } from "./revision";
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

/** A plan's symbols and fans as they would be with nothing in focus. */
export interface UnfocusedPlan {
  readonly ground: Ground;
  fanOf(hub: Cell): Fan | null;
}

const NONE: readonly Figure[] = [];

/**
 * Everything that is drawn at one scale, over the whole world. Each stage asks the one before for
 * just the ground that it needs: symbols, then fans, specks, counts and names.
 */
export function createPlan(index: PinIndex, options: PlanOptions) {
  const ground = createGround(index, options.scale);
  const fans = options.hasFans ? createFans(ground) : undefined;
  const fanOf = (hub: Cell): Fan | null =>
    (hub === ground.focused?.hub ? ground.focused.fan : fans?.fanOf(hub)) ?? null;
  const specks = createSpecks(ground, fanOf);
  const captions = createCaptions(ground, fanOf, specks);
  const { countOf, nameOf } = captions;

  function withoutFocus(): UnfocusedPlan {
    const unfocused: Ground = {
      ...ground,
      focused: undefined,
      symbolsNear: (point, distance) =>
        ground.near(point, distance, (block) => block.unfocusedSymbols),
    };
    return { ground: unfocused, fanOf: fans ? createFans(unfocused).fanOf : () => null };
  }

  return {
    ground,
    fanOf,
    pinsUnder: specks.pinsUnder,
    nameOf: (figure: Figure) => (options.hasNames ? nameOf(figure) : null),

    /** Catches up with the index and takes a new focus. Only the ground round those is redone. */
    revise(outcropOn: (unfocused: UnfocusedPlan) => FocusedOutcrop | undefined): void {
      const revision = createRevision();
      ground.followIndex(revision);
      const outcrop = outcropOn(withoutFocus());
      for (const each of [ground.focused, outcrop])
        if (each) [each.clearing, ...groundOfFan(each.hub, each.fan)].forEach(revision.add);
      ground.focusOn(outcrop, revision);
      for (const stage of [fans, specks, captions]) stage?.revise(revision);
    },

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
      if (ground.focused) add(ground.focused.hub);
      return groups;
    },
  };
}

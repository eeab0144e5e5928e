import type { Point, Viewport } from "../camera";
import { createCaptions, type SetCaption } from "./captions";
import type { Block, Cell } from "./cell";
import type { Fan, Figure } from "./fan";
import { createGround, type FocusedOutcrop, type Ground } from "./ground";
import { hubsOf } from "./hubs";
import { createFans, FAN_REACH_DP, groundOfFan } from "./outcrops";
import { SPECK_REACH_DP, SYMBOL_REACH_DP } from "./outline";
import type { PinIndex } from "./pins";
import { createRevision } from "./revision";
import { createSpecks } from "./specks";

export interface PlanOptions {
  /** In dp to the world's width. */
  readonly scale: number;
  /** It has no counts and no names, and only the outcrop in focus fans out. */
  readonly isBare: boolean;
  readonly showsNames: boolean;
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
export function createPlan(index: PinIndex, { scale, isBare, showsNames }: PlanOptions) {
  const ground = createGround(index, scale);
  const fans = isBare ? undefined : createFans(ground);
  const hubs = hubsOf(ground, fans);
  const specks = createSpecks(ground, hubs);
  const captions = isBare ? undefined : createCaptions(ground, hubs, specks);
  const countOf = captions?.countOf ?? (() => null);

  function withoutFocus(): UnfocusedPlan {
    const unfocused: Ground = { ...ground, ...ground.unfocusedSearches, focused: undefined };
    return { ground: unfocused, fanOf: fans ? createFans(unfocused).fanOf : () => null };
  }

  /** The groups that lie in a box or may reach into it, a block at a time. */
  function* groupsIn(middle: Point, { width, height }: Viewport): Generator<Group[]> {
    const [across, down] = [width / 2, height / 2];
    function outsideBy({ x, y }: Point): number {
      const right = (x > middle.x ? x - middle.x : middle.x - x) - across;
      const below = (y > middle.y ? y - middle.y : middle.y - y) - down;
      return right > below ? right : below;
    }
    const reachesIn = (figure: Figure) => outsideBy(figure) <= SYMBOL_REACH_DP;

    function addSymbol(groups: Group[], cell: Cell): Group[] {
      const fanned = hubs.fanOf(cell)?.figures ?? NONE;
      if (reachesIn(cell) || fanned.some(reachesIn))
        groups.push({ cell, fanned, count: countOf(cell) });
      return groups;
    }

    function groupsOf(block: Block, furthest: number): Group[] {
      const groups: Group[] = [];
      ground.cellsOf(block).forEach((cell) => {
        const outside = outsideBy(cell);
        if (outside > furthest) return;
        if (ground.isSymbol(cell)) {
          if (outside <= SYMBOL_REACH_DP || outside <= fans!.reachOf(cell)) addSymbol(groups, cell);
        } else if (outside <= SPECK_REACH_DP ? specks.isSpeck(cell) : countOf(cell))
          groups.push({ cell, fanned: NONE, count: countOf(cell) });
      });
      return groups;
    }

    const most = fans ? FAN_REACH_DP : SYMBOL_REACH_DP;
    for (const block of ground.blocksNear(middle, across + most, down + most)) {
      const furthest = block.isDense ? SYMBOL_REACH_DP : most;
      if (outsideBy(block) <= ground.blockDp / 2 + furthest) yield groupsOf(block, furthest);
    }
    if (ground.focused) yield addSymbol([], ground.focused.hub);
  }

  return {
    ground,
    groupsIn,
    fanOf: hubs.fanOf,
    pinsUnder: specks.pinsUnder,
    nameOf: (figure: Figure) => (captions && showsNames ? captions.nameOf(figure) : null),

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
  };
}

/* Counts and names take what room the symbols, fans and specks have left, counts first. */
import { countCaption, nameCaption, type Caption } from "./caption-sizes";
import type { Cell } from "./cell";
import { backOf, type Figure } from "./fan";
import { isWithinDp, type Ground } from "./ground";
import type { Hubs } from "./hubs";
import {
  beside,
  discOutline,
  firstTouching,
  SPECK_REACH_DP,
  SYMBOL_REACH_DP,
  touches,
  type Footprint,
} from "./outline";
import { remembered } from "./remembered";
import { isSameFootprint, isSameList, type Revision } from "./revision";
import type { Specks } from "./specks";

export interface SetCaption extends Caption, Footprint {}

const FEWEST_COUNTED_UNDER_SPECK = 10;
/** Steps of 15° from straight behind a symbol, in the order tried. */
const TURNS = [0, 4, -4, 2, -2, 6, -6, 8, -8, 10, -10, 12];
const MOST_CHOICES = 4;
/** So that it is plain which symbol a caption belongs to. */
const FROM_OTHERS_DP = 3;
const ROUND_ABOUT_DP = 60;
/** So many specks show a crowd wherever they lie round a symbol. */
const SPECKS_OF_A_CROWD = 14;
/** How far beyond its symbol the widest count reaches, and the widest name. */
const COUNT_REACH_DP = 57;
const NAME_REACH_DP = 217;

/**
 * Each figure lists the spots that it could use, best first. Where two spots touch, the one that
 * is earlier in its list wins, and then that of the higher record. No figure waits to see what
 * another takes, so no chain of them can lead out of view.
 */
function chooser<Owner extends Figure>(
  choicesOf: (owner: Owner) => readonly SetCaption[],
  rivalsOf: (owner: Owner, caption: Caption) => readonly Owner[],
) {
  return remembered((owner: Owner): SetCaption | null => {
    const choices = choicesOf(owner);
    if (!choices[0]) return null;
    const rivals = rivalsOf(owner, choices[0]).filter((rival) => rival !== owner);
    const isBeaten = (spot: SetCaption, place: number) =>
      rivals.some((rival) => {
        const winning = place + Number(rival.pin.priority > owner.pin.priority);
        return (
          winning > 0 && choicesOf(rival).some((other, at) => at < winning && touches(spot, other))
        );
      });
    return choices.find((spot, place) => !isBeaten(spot, place)) ?? null;
  });
}

function isInCrowdOf(specks: readonly Cell[], { x, y }: Cell): boolean {
  let found = 0;
  for (let at = 0; at < specks.length && found < SPECKS_OF_A_CROWD; at++) {
    const right = specks[at]!.x - x;
    const down = specks[at]!.y - y;
    if (right * right + down * down <= ROUND_ABOUT_DP * ROUND_ABOUT_DP) found++;
  }
  return found === SPECKS_OF_A_CROWD;
}

export function createCaptions(ground: Ground, { fanOf, reaching }: Hubs, specks: Specks) {
  const { specksNear, countUnder } = specks;
  /** No part of a figure's caption lies further from it than this. */
  const reachOf = (figure: Figure, { outline }: Caption) =>
    figure.outline.radius + 2 * outline.radius + 1;

  function freeSpots(figure: Figure, caption: Caption, alsoTaken: readonly Footprint[] = []) {
    const reach = reachOf(figure, caption);
    const small = [...alsoTaken, ...specksNear(figure, reach + SPECK_REACH_DP)];
    const inks: Footprint[] = [];
    const note = (ink: Footprint) =>
      ink !== figure &&
      isWithinDp(ink, figure, reach + FROM_OTHERS_DP + ink.outline.radius) &&
      inks.push(ink);
    reaching(figure, reach + FROM_OTHERS_DP).forEach((hub) => {
      note(hub);
      fanOf(hub)?.footprints.forEach(note);
    });
    const back = backOf(figure);
    const spots: SetCaption[] = [];
    for (let at = 0; at < TURNS.length && spots.length < MOST_CHOICES; at++) {
      const spot = beside(figure, caption.outline, back + TURNS[at]!);
      if (!firstTouching(spot, small) && !firstTouching(spot, inks, FROM_OTHERS_DP))
        spots.push({ ...caption, x: spot.x, y: spot.y });
    }
    return spots;
  }

  /** Whether the specks all round a cell already say that so many records crowd there. */
  function isAmongSpecks(cell: Cell, count: number): boolean {
    if (cell.block?.isDense && isInCrowdOf(specks.specksBeside(cell), cell)) return true;
    const around = specksNear(cell, ROUND_ABOUT_DP).filter((speck) =>
      isWithinDp(speck, cell, ROUND_ABOUT_DP),
    );
    if (around.length >= SPECKS_OF_A_CROWD) return true;
    const quarters = new Set(around.map(({ x, y }) => Number(x > cell.x) + 2 * Number(y > cell.y)));
    return quarters.size >= 3 && around.length >= count;
  }

  function hasCount(cell: Cell): boolean {
    const least = cell.isSymbol ? 1 : FEWEST_COUNTED_UNDER_SPECK;
    return countUnder(cell, least) >= least;
  }

  const countChoicesOf = remembered((cell: Cell): readonly SetCaption[] => {
    if (!hasCount(cell)) return [];
    const count = countUnder(cell);
    const kept = cell.isSymbol && fanOf(cell)?.countSpot;
    if (kept) return [{ ...countCaption(count), x: kept.x, y: kept.y }];
    return isAmongSpecks(cell, count) ? [] : freeSpots(cell, countCaption(count));
  });

  /** The symbols and specks whose counts could come within a distance of a figure. */
  const countedNear = (figure: Figure, distance: number) =>
    [
      ...ground.symbolsNear(figure, distance + SYMBOL_REACH_DP + COUNT_REACH_DP),
      ...(ground.focused ? [ground.focused.hub] : []),
      ...specksNear(figure, distance + 4 + COUNT_REACH_DP),
    ].filter(
      (cell) =>
        isWithinDp(cell, figure, distance + cell.outline.radius + COUNT_REACH_DP) && hasCount(cell),
    );
  const countOf = chooser(countChoicesOf, (cell, caption) =>
    countedNear(cell, reachOf(cell, caption)),
  );

  const nameChoicesOf = remembered((figure: Figure): readonly SetCaption[] => {
    if (!figure.pin.record) return [];
    const caption = nameCaption(figure.pin.record.name);
    const counted = countedNear(figure, reachOf(figure, caption));
    return freeSpots(
      figure,
      caption,
      counted.flatMap((cell) => countOf(cell) ?? []),
    );
  });
  const nameOf = chooser(nameChoicesOf, (figure, caption) => {
    const reach = reachOf(figure, caption);
    const furthest = reach + SYMBOL_REACH_DP + NAME_REACH_DP;
    const rivals: Figure[] = [];
    const note = (other: Figure) =>
      isWithinDp(other, figure, furthest) &&
      isWithinDp(other, figure, reach + nameReachOf(other)) &&
      rivals.push(other);
    reaching(figure, furthest - SYMBOL_REACH_DP).forEach((hub) => {
      note(hub);
      fanOf(hub)?.figures.forEach(note);
    });
    return rivals;
  });
  const nameReachOf = remembered((figure: Figure) =>
    reachOf(figure, nameCaption(figure.pin.record?.name ?? "")),
  );

  const shownCountOf = (cell: Cell) => (hasCount(cell) ? countOf(cell) : null);

  function reviseCounts({ isNear, add }: Revision): void {
    const seenDp = Math.max(COUNT_REACH_DP + FROM_OTHERS_DP, ROUND_ABOUT_DP);
    countChoicesOf
      .forget((cell) => isNear(cell, cell.outline.radius + seenDp))
      .forEach((before, cell) => {
        if (!cell.isGone && !isSameList(before, countChoicesOf(cell), isSameFootprint)) add(cell);
      });
    countOf
      .forget((cell) => isNear(cell, cell.outline.radius + 2 * COUNT_REACH_DP))
      .forEach((before, cell) => {
        const now = cell.isGone ? null : shownCountOf(cell);
        if (before?.x !== now?.x || before?.y !== now?.y) add(cell);
      });
  }

  function reviseNames({ isNear, add }: Revision): void {
    const isWithin = (beyondDp: number) => (figure: Figure) =>
      isNear(figure, nameReachOf(figure) + beyondDp);
    // A name may lose its spot to that of a new symbol, or to one that has other spots now.
    nameOf.forget(isWithin(NAME_REACH_DP));
    const unsettled = nameChoicesOf.forget(isWithin(COUNT_REACH_DP));
    for (const figure of unsettled.keys())
      add({ x: figure.x, y: figure.y, outline: discOutline(nameReachOf(figure)) });
    nameOf.forget(isWithin(0));
    nameReachOf.forget((figure) => unsettled.has(figure));
  }

  return {
    countOf: shownCountOf,
    nameOf,
    revise(revision: Revision): void {
      reviseCounts(revision);
      reviseNames(revision);
    },
  };
}

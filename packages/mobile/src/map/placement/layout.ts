import {
  SYMBOL_SCALES,
  type OutcropRecord,
  type RecordType,
  type SymbolSize,
  type Timeline,
} from "@outcrop/geology";
import { worldSizeDp, type Camera, type Point, type Viewport } from "../camera";
import type { SetCaption } from "./captions";
import type { Figure } from "./fan";
import { hubHolding, openOutcrop, pinOfFocus, type MapFocus } from "./focus";
import { distanceOutside, type Footprint } from "./outline";
import { ownPlaceFrom } from "./own-place";
import { createPinIndex, type Pin, type PinIndex } from "./pins";
import type { PlacedSpeck, PlacedSymbol, PlacedText, Placement } from "./placement";
import { createPlan, type Group, type Plan } from "./plan";
import { runSteps, type Steps } from "./steps";

export interface MapContents {
  readonly records: Timeline;
  readonly types: readonly RecordType[];
  readonly symbolSize: SymbolSize;
  readonly showsNames: boolean;
  readonly focus?: MapFocus;
}

/** A tap may miss what is drawn by this much. With the smallest dot, that is a fingertip across. */
const TAP_SLACK_DP = 22;
/** The longest name reaches this far from its symbol. */
const TAP_SEARCH = { width: 440, height: 120 };
/** A plan grows as the map is panned. This limits its memory, and what a save looks through. */
const MOST_BLOCKS_KEPT = 2000;

function* placementOf(
  plan: Plan,
  camera: Camera,
  viewport: Viewport,
  isZoomingOut: boolean,
): Steps<Placement> {
  const { index, scale, focused } = plan.ground;
  const symbolScale = worldSizeDp(camera.zoom) / scale;
  const middle = { x: camera.x * scale, y: camera.y * scale };
  const screenX = (x: number) => (x - middle.x) * symbolScale + viewport.width / 2;
  const screenY = (y: number) => (y - middle.y) * symbolScale + viewport.height / 2;
  const symbols: PlacedSymbol[] = [];
  const specks: PlacedSpeck[] = [];
  const counts: PlacedText[] = [];
  const names: PlacedText[] = [];
  let draft: Placement["draft"];

  function textOf({ text, x, y, widthDp, heightDp }: SetCaption, anchor: Point): PlacedText {
    return { text, x: screenX(x), y: screenY(y), widthDp, heightDp, anchor };
  }

  function addFigure(figure: Figure, fromZoom: number, leaderFrom?: Point): void {
    const { pin, geometry } = figure;
    const x = screenX(figure.x);
    const y = screenY(figure.y);
    if (pin.record && geometry)
      symbols.push({ record: pin.record, geometry, x, y, fromZoom, leaderFrom });
    else draft = { x, y, leaderFrom };
    const name = plan.nameOf(figure);
    if (name) names.push(textOf(name, leaderFrom ?? { x, y }));
  }

  function addGroup({ cell, fanned, count }: Group): void {
    const fromZoom =
      isZoomingOut && cell.isSymbol && cell !== focused?.hub
        ? camera.zoom + Math.log2(ownPlaceFrom(index, cell.pin, scale / 2) / scale)
        : 0;
    const x = screenX(cell.x);
    const y = screenY(cell.y);
    if (cell.isSymbol) addFigure(cell, fromZoom > camera.zoom - 1 ? fromZoom : 0);
    else specks.push({ record: cell.pin.record!, x, y });
    if (fanned.length > 0) for (const figure of fanned) addFigure(figure, 0, { x, y });
    if (count) counts.push(textOf(count, { x, y }));
  }

  const box = { width: viewport.width / symbolScale, height: viewport.height / symbolScale };
  for (const groups of plan.groupsIn(middle, box)) {
    groups.forEach(addGroup);
    yield;
  }
  return { symbolScale, symbols, specks, counts, names, draft };
}

function pinsTapped(plan: Plan, point: Point, slackDp: number): Pin[] {
  let nearest: { distance: number; group?: Group; figure?: Figure } = { distance: slackDp };
  for (const group of [...plan.groupsIn(point, TAP_SEARCH)].flat()) {
    const aim = (part: Footprint | null, figure: Figure) => {
      const distance = part ? distanceOutside(part, point) : Infinity;
      if (distance < nearest.distance) nearest = { distance, group, figure };
    };
    aim(group.count, group.cell);
    for (const figure of [group.cell, ...group.fanned]) {
      aim(figure, figure);
      if (group.cell.isSymbol) aim(plan.nameOf(figure), figure);
    }
  }
  const { group, figure } = nearest;
  if (!group || !figure) return [];
  const hidden = figure === group.cell ? plan.pinsUnder(group.cell) : [];
  if (hidden.length === 0) return [figure.pin];
  return [figure.pin, ...group.fanned.map(({ pin }) => pin)].concat(hidden);
}

/** The plan last placed, and what it was made for. */
interface Shown {
  readonly plan: Plan;
  readonly optionsKey: string;
  readonly focusKey: string;
  readonly changeCount: number;
}

export type SymbolLayout = ReturnType<typeof createSymbolLayout>;

/** Places a map's records again and again, and keeps from each time whatever still holds. */
export function createSymbolLayout() {
  let indexed: { readonly types: MapContents["types"]; readonly index: PinIndex } | undefined;
  let shown: Shown | undefined;
  let selected: { readonly pin?: Pin; readonly hub?: Pin } = {};

  function indexOf({ records, types, focus }: MapContents): PinIndex {
    if (indexed?.types !== types || !indexed.index.follow(records))
      indexed = { types, index: createPinIndex(records, types) };
    indexed.index.leaveOut(focus?.isDraft ? focus.recordId : undefined);
    return indexed.index;
  }

  function planOf(contents: MapContents, camera: Camera, isZoomingOut: boolean): Plan {
    const index = indexOf(contents);
    const options = {
      scale: worldSizeDp(camera.zoom) / SYMBOL_SCALES[contents.symbolSize],
      isBare: isZoomingOut,
      showsNames: contents.showsNames,
    };
    const pin = contents.focus && pinOfFocus(index, contents.focus);
    const optionsKey = JSON.stringify(options);
    const focusKey = JSON.stringify([contents.focus, pin && Math.round(camera.x - pin.x)]);
    const changeCount = index.changes.length;

    const last = shown?.plan.ground.index === index ? shown : undefined;
    const ofSameRecords = last?.changeCount === changeCount ? last.plan : undefined;
    const isKept =
      last?.optionsKey === optionsKey && last.plan.ground.knownBlocks.length <= MOST_BLOCKS_KEPT;
    if (isKept && ofSameRecords && last.focusKey === focusKey) return last.plan;

    if (!ofSameRecords || pin !== selected.pin)
      selected = {
        pin,
        hub: pin?.record && ofSameRecords && hubHolding(ofSameRecords, pin, camera.x),
      };
    const open = ofSameRecords?.ground.focused;
    const plan = isKept ? last.plan : createPlan(index, options);
    plan.revise((unfocused) => pin && openOutcrop(unfocused, pin, camera.x, selected.hub, open));
    shown = { plan, optionsKey, focusKey, changeCount };
    return plan;
  }

  /** While the map zooms out, fans, counts and names wait, and each symbol says how far out it holds. */
  function placeInSteps(
    contents: MapContents,
    camera: Camera,
    viewport: Viewport,
    isZoomingOut = false,
  ): Steps<Placement> {
    return placementOf(planOf(contents, camera, isZoomingOut), camera, viewport, isZoomingOut);
  }

  return {
    placeInSteps,
    place: (...request: Parameters<typeof placeInSteps>) => runSteps(placeInSteps(...request)),

    /**
     * What was last placed at a point of the world. For a crowd, that is the record drawn and then
     * all the others.
     */
    recordsAt({ x, y, zoom }: Camera): OutcropRecord[] {
      if (!shown) return [];
      const { scale } = shown.plan.ground;
      const slackDp = (TAP_SLACK_DP * scale) / worldSizeDp(zoom);
      const pins = pinsTapped(shown.plan, { x: x * scale, y: y * scale }, slackDp);
      return pins.flatMap(({ record }) => record ?? []);
    },
  };
}

export function placeRecords(contents: MapContents, camera: Camera, viewport: Viewport): Placement {
  return createSymbolLayout().place(contents, camera, viewport);
}

/*
 * A scene is the placement of the ground in and round the view, as sprites. The JS thread makes
 * it, and the UI thread draws every frame from it and asks for another before it runs out.
 */
import {
  RADIANS_PER_DEGREE,
  symbolColorOf,
  symbolExtent,
  type FormationsById,
  type SymbolGeometry,
  type SymbolLabel,
} from "@outcrop/geology";
import { eastOf, worldSizeDp, type Camera, type Point, type Viewport } from "../camera";
import {
  DRAFT_RADIUS_DP,
  type MapContents,
  type Placement,
  type Steps,
  type SymbolLayout,
} from "../placement";
import type { SpriteAtlas } from "./sprite-atlas";
import {
  createBatcher,
  type Projection,
  type SpriteBatch,
  type SpriteSpot,
} from "./sprite-batches";

export interface SceneContents extends MapContents {
  readonly atlas: SpriteAtlas;
  readonly formations: FormationsById;
  readonly viewport: Viewport;
  /** A just-saved record is in focus with no ring. */
  readonly hasRing: boolean;
}

/** Round the selected symbol, or the draft. */
export interface Ring extends Point {
  readonly anchor: Point;
  readonly radiusDp: number;
}

/** Its points are in dp from the top left of the ground that it covers. */
export interface SymbolScene {
  readonly camera: Camera;
  readonly size: Viewport;
  readonly viewport: Viewport;
  readonly isZoomingOut: boolean;
  readonly pixelsPerDp: number;
  readonly specks: readonly SpriteBatch[];
  readonly symbols: readonly SpriteBatch[];
  readonly ring?: Ring;
}

export interface SceneOptions {
  readonly isZoomingOut?: boolean;
  /** A scene with none is quicker to make, and is out of date at the least move. */
  readonly hasMargin?: boolean;
  /** Where the map has been panned from. Most of the margin then lies ahead. */
  readonly pannedFrom?: Camera;
}

const MARGIN_DP = 100;
/** With this much margin left, the next scene is asked for. */
const LEAST_MARGIN_DP = 25;
const MOST_AHEAD_DP = 65;
/** A scene has the symbols this far beyond its edges, though not the specks. */
const UNNOTICED_EDGE_DP = 60;
/** Two fingers that only mean to pan still zoom a little, and the outlines have that to spare. */
const UNNOTICED_LEVELS = 0.02;
const MOST_LEVELS_IN = 0.75;
const ORIGIN = { x: 0, y: 0 };

/** Collects whole symbols. Leaders and slip lines go beneath the rest. */
function createSymbolBatcher(atlas: SpriteAtlas) {
  const { symbolScale } = atlas;
  const [under, over] = [createBatcher(atlas), createBatcher(atlas)];

  function addLabel(
    label: SymbolLabel | undefined,
    { x, y, anchor = { x, y }, fromZoom }: SpriteSpot,
  ): void {
    if (!label) return;
    const spot = {
      x: x + label.xDp * symbolScale,
      y: y + label.yDp * symbolScale,
      anchor,
      fromZoom,
    };
    over.add(atlas.label(label.text), spot);
  }

  return {
    addText: over.add,
    addSymbol(symbol: SymbolGeometry, color: string, spot: SpriteSpot): void {
      const { slipLine } = symbol;
      if (slipLine)
        under.add(
          atlas.glyph(slipLine.glyph, color),
          spot,
          slipLine.rotationDeg * RADIANS_PER_DEGREE,
        );
      over.add(atlas.glyph(symbol.glyph, color), spot, symbol.rotationDeg * RADIANS_PER_DEGREE);
      addLabel(symbol.dipLabel, spot);
      addLabel(symbol.typeLabel, spot);
    },
    addLeader(from: Point, to: Point, shortByDp = 0): void {
      const lengthDp = Math.hypot(to.x - from.x, to.y - from.y) / symbolScale - shortByDp;
      under.add(atlas.leader(lengthDp), from, Math.atan2(to.x - from.x, from.y - to.y));
    },
    finish: () => [...under.finish(), ...over.finish()],
  };
}

/** One symbol about the origin, for the draft. */
export function spritesOfSymbol(atlas: SpriteAtlas, symbol: SymbolGeometry, color: string) {
  const batcher = createSymbolBatcher(atlas);
  batcher.addSymbol(symbol, color, ORIGIN);
  return batcher.finish();
}

function ringOf({ symbols, draft, symbolScale }: Placement, recordId?: string): Ring | undefined {
  if (draft) {
    const { x, y, leaderFrom: anchor = { x, y } } = draft;
    return { x, y, anchor, radiusDp: DRAFT_RADIUS_DP * symbolScale };
  }
  const selected = symbols.find(({ record }) => record.id === recordId);
  if (!selected) return undefined;
  const { x, y, leaderFrom: anchor = { x, y } } = selected;
  const { xDp, yDp, radiusDp } = symbolExtent(selected.geometry);
  return {
    x: x + xDp * symbolScale,
    y: y + yDp * symbolScale,
    anchor,
    radiusDp: (radiusDp + 3.5) * symbolScale,
  };
}

function aheadOf(camera: Camera, from: Camera): Camera {
  const most = MOST_AHEAD_DP / worldSizeDp(camera.zoom);
  const limited = (moved: number) => Math.max(-most, Math.min(most, moved));
  const { x, y, zoom } = camera;
  return { x: x + limited(eastOf(x, from.x)), y: y + limited(y - from.y), zoom };
}

export function* sceneOf(
  layout: SymbolLayout,
  contents: SceneContents,
  view: Camera,
  { isZoomingOut = false, hasMargin = true, pannedFrom }: SceneOptions = {},
): Steps<SymbolScene> {
  const { atlas, formations, viewport } = contents;
  const camera = hasMargin && pannedFrom ? aheadOf(view, pannedFrom) : view;
  const marginDp = hasMargin ? MARGIN_DP : 0;
  const size = { width: viewport.width + 2 * marginDp, height: viewport.height + 2 * marginDp };
  const placement = yield* layout.placeInSteps(contents, camera, size, isZoomingOut);
  const [specks, symbols] = [createBatcher(atlas), createSymbolBatcher(atlas)];

  placement.specks.forEach((speck) =>
    specks.add(atlas.speck(symbolColorOf(speck.record, formations)), speck, 0),
  );
  yield;
  placement.symbols.forEach((symbol) => {
    const { x, y, leaderFrom, fromZoom } = symbol;
    if (leaderFrom) symbols.addLeader(leaderFrom, symbol);
    const spot = { x, y, anchor: leaderFrom ?? symbol, fromZoom };
    symbols.addSymbol(symbol.geometry, symbolColorOf(symbol.record, formations), spot);
  });
  const { draft, counts, names } = placement;
  if (draft?.leaderFrom) symbols.addLeader(draft.leaderFrom, draft, DRAFT_RADIUS_DP);
  for (const count of counts) symbols.addText(atlas.count(count), count);
  for (const name of names) symbols.addText(atlas.name(name.text), name);

  return {
    camera,
    size,
    viewport,
    isZoomingOut,
    pixelsPerDp: atlas.screenPixelsPerDp,
    specks: specks.finish(),
    symbols: symbols.finish(),
    ring: contents.hasRing ? ringOf(placement, contents.focus?.recordId) : undefined,
  };
}

/** How a scene lies on the screen of a camera that may since have moved. */
export function projectionOf(scene: SymbolScene, camera: Camera, viewport: Viewport): Projection {
  "worklet";
  const { width, height } = viewport;
  const worldDp = worldSizeDp(camera.zoom);
  const ratio = worldDp / worldSizeDp(scene.camera.zoom);
  return {
    x: eastOf(scene.camera.x, camera.x) * worldDp + (width - scene.size.width * ratio) / 2,
    y: (scene.camera.y - camera.y) * worldDp + (height - scene.size.height * ratio) / 2,
    ratio,
    zoom: camera.zoom,
    pixelsPerDp: scene.pixelsPerDp,
    within: { x: 0, y: 0, width, height },
  };
}

/** Whether the scene that follows this one should be made for zooming out. */
export function zoomsOutFrom(scene: SymbolScene, camera: Camera, isZooming: boolean): boolean {
  "worklet";
  return isZooming && (scene.isZoomingOut || camera.zoom < scene.camera.zoom - UNNOTICED_LEVELS);
}

/** On the side that has least. It is negative once the view runs past the scene. */
function marginLeftDp(scene: SymbolScene, camera: Camera): number {
  "worklet";
  const { size, viewport } = scene;
  const { x, y, ratio } = projectionOf(scene, camera, viewport);
  const right = x + size.width * ratio - viewport.width;
  const bottom = y + size.height * ratio - viewport.height;
  return Math.min(-x, -y, right, bottom);
}

/** Whether a scene fits the camera too badly to stand in while the next is made. */
export function isLeftBehind(scene: SymbolScene, camera: Camera): boolean {
  return (
    camera.zoom > scene.camera.zoom + 2 * MOST_LEVELS_IN ||
    marginLeftDp(scene, camera) < -UNNOTICED_EDGE_DP
  );
}

/** Never true of the camera that a scene was made for, or new scenes would have no end. */
export function isOutOfDate(scene: SymbolScene, camera: Camera, isZooming: boolean): boolean {
  "worklet";
  const levelsIn = camera.zoom - scene.camera.zoom;
  if (zoomsOutFrom(scene, camera, isZooming) !== scene.isZoomingOut) return true;
  if (isZooming ? levelsIn > MOST_LEVELS_IN : Math.abs(levelsIn) > 0) return true;
  if (levelsIn === 0 && camera.x === scene.camera.x && camera.y === scene.camera.y) return false;
  return marginLeftDp(scene, camera) < LEAST_MARGIN_DP;
}

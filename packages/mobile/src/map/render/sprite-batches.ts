/* Sprites as they cross to the UI thread: a few typed arrays, whatever the number of symbols. */
import type { SkImage, SkRect } from "@shopify/react-native-skia";
import { onWholePixel, type Point, type Rect } from "../camera";
import type { AtlasPage, Sprite, SpriteAtlas } from "./sprite-atlas";

/** The sprites of one page of the atlas. */
export interface SpriteBatch {
  readonly image: SkImage;
  readonly rects: readonly SkRect[];
  /** `STRIDE` numbers for each sprite. */
  readonly rows: Float32Array;
}

const RECT = 0;
/** A point of the ground, which moves as the map zooms. */
const ANCHOR_X = 1;
const ANCHOR_Y = 2;
/** From the anchor to the sprite's corner, which stays the same. */
const OFFSET_X = 3;
const OFFSET_Y = 4;
const COS = 5;
const SIN = 6;
const FROM_ZOOM = 7;
const IS_TEXT = 8;
/** No part of the sprite lies further than this from its corner. */
const REACH = 9;
const STRIDE = 10;

/** Where a sprite's origin goes. */
export interface SpriteSpot extends Point {
  /** The point of the ground that it keeps its distance from. Absent: its own. */
  readonly anchor?: Point;
  readonly fromZoom?: number;
}

export function createBatcher(atlas: Pick<SpriteAtlas, "pixelsPerDp" | "imageOf">) {
  const scale = 1 / atlas.pixelsPerDp;
  const byPage = new Map<AtlasPage, { rects: Map<SkRect, number>; rows: number[] }>();
  return {
    /** Text has no `radians`: it is upright, and falls on whole pixels. */
    add(
      { page, rect, originX, originY, diagonal }: Sprite,
      spot: SpriteSpot,
      radians?: number,
    ): void {
      let batch = byPage.get(page);
      if (!batch) byPage.set(page, (batch = { rects: new Map(), rows: [] }));
      let index = batch.rects.get(rect);
      if (index === undefined) batch.rects.set(rect, (index = batch.rects.size));
      const cos = radians ? Math.cos(radians) * scale : scale;
      const sin = radians ? Math.sin(radians) * scale : 0;
      const { x, y } = spot.anchor ?? spot;
      const right = spot.x - x - cos * originX + sin * originY;
      const down = spot.y - y - sin * originX - cos * originY;
      batch.rows.push(
        index,
        x,
        y,
        right,
        down,
        cos,
        sin,
        spot.fromZoom ?? 0,
        radians === undefined ? 1 : 0,
        diagonal * scale,
      );
    },

    finish: (): SpriteBatch[] =>
      Array.from(byPage, ([page, { rects, rows }]) => ({
        image: atlas.imageOf(page),
        rects: [...rects.keys()],
        rows: new Float32Array(rows),
      })),
  };
}

/** Takes an anchor to the screen: times `ratio`, plus `x` and `y`. */
export interface Projection extends Point {
  readonly ratio: number;
  readonly zoom: number;
  readonly pixelsPerDp: number;
  /** A sprite that cannot reach into this is left out. */
  readonly within: Rect;
}

/** Chooses the sprites of a batch that show, and works out where each goes. */
export function projectSprites(
  { rects, rows }: SpriteBatch,
  { x, y, ratio, zoom, pixelsPerDp, within }: Projection,
  onSprite: (rect: SkRect, cos: number, sin: number, left: number, top: number) => void,
): void {
  "worklet";
  const { x: leftmost, y: topmost } = within;
  const rightmost = leftmost + within.width;
  const lowest = topmost + within.height;
  for (let at = 0; at < rows.length; at += STRIDE) {
    let left = rows[at + ANCHOR_X]! * ratio + x + rows[at + OFFSET_X]!;
    const reach = rows[at + REACH]!;
    if (left + reach < leftmost || left - reach > rightmost) continue;
    let top = rows[at + ANCHOR_Y]! * ratio + y + rows[at + OFFSET_Y]!;
    if (top + reach < topmost || top - reach > lowest || rows[at + FROM_ZOOM]! > zoom) continue;
    if (rows[at + IS_TEXT]) {
      left = onWholePixel(left, pixelsPerDp);
      top = onWholePixel(top, pixelsPerDp);
    }
    onSprite(rects[rows[at + RECT]!]!, rows[at + COS]!, rows[at + SIN]!, left, top);
  }
}

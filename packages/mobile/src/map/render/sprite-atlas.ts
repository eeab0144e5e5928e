import { LABEL_STYLE, NAME_STYLE, type Glyph } from "@outcrop/geology";
import {
  Skia,
  type SkImage,
  type SkRect,
  type SkSurface,
  type SkTypeface,
} from "@shopify/react-native-skia";
import type { PlacedText } from "../placement";
import {
  createTextDrawings,
  glyphDrawing,
  leaderDrawing,
  speckDrawing,
  type Drawing,
} from "./sprite-drawings";

export interface AtlasPage {
  readonly surface: SkSurface;
  /** Absent when a sprite has been added since it was taken. */
  image?: SkImage;
  /** Each holds sprites of about one height, from the left. */
  readonly rows: { readonly top: number; readonly height: number; right: number }[];
}

export interface Sprite {
  readonly page: AtlasPage;
  readonly rect: SkRect;
  /** The drawing's origin, in pixels from the sprite's top left corner. */
  readonly originX: number;
  readonly originY: number;
  /** In pixels. */
  readonly diagonal: number;
}

/** Small, since a page goes to the GPU again whenever a sprite is added to it. */
const PAGE_DP = 256;
const MOST_PAGES = 12;
/** Clear pixels round each sprite, so that a turned edge is smooth and picks up no neighbour. */
const GUTTER_PX = 1;

export type SpriteAtlas = ReturnType<typeof createSpriteAtlas>;

/** Draws each glyph in each colour, and each text, when it is first asked for. */
export function createSpriteAtlas(
  typeface: SkTypeface | undefined,
  screenPixelsPerDp: number,
  symbolScale: number,
) {
  // On a coarse screen, a sprite drawn at twice the density stays sharp when it is turned.
  const pixelsPerDp = screenPixelsPerDp < 2 ? 2 * screenPixelsPerDp : screenPixelsPerDp;
  const magnification = pixelsPerDp * symbolScale;
  const pagePx = Math.ceil(PAGE_DP * magnification);
  const texts = createTextDrawings(typeface);
  const sprites = new Map<Glyph | string, Map<string | number, Sprite>>();
  let pages: AtlasPage[] = [];
  let images: SkImage[] = [];

  function roomFor(width: number, height: number) {
    const page = pages.at(-1);
    const fits = (row: AtlasPage["rows"][number]) =>
      row.height >= height && row.height <= 1.5 * height && row.right + width <= pagePx;
    const used = page?.rows.find(fits);
    if (page && used) return { page, row: used };

    const top = page?.rows.reduce((sum, row) => sum + row.height, 0) ?? pagePx;
    const isFull = top + height > pagePx;
    if (isFull) {
      // Not `MakeOffscreen`: an image on this thread's GPU context cannot be drawn on the UI thread.
      const surface = Skia.Surface.Make(pagePx, pagePx);
      if (!surface) throw new Error("There is not enough memory to draw the map's symbols");
      surface.getCanvas().clear(Skia.Color("transparent"));
      pages.push({ surface, rows: [] });
    }
    const row = { top: isFull ? 0 : top, height, right: 0 };
    pages.at(-1)!.rows.push(row);
    return { page: pages.at(-1)!, row };
  }

  function add({ bounds: { x, y, width, height }, draw }: Drawing): Sprite {
    const pixels = (lengthDp: number) => Math.ceil(lengthDp * magnification) + GUTTER_PX;
    const [originX, originY] = [pixels(-x), pixels(-y)];
    const [widthPx, heightPx] = [originX + pixels(x + width), originY + pixels(y + height)];
    const { page, row } = roomFor(widthPx, heightPx);
    const rect = Skia.XYWHRect(row.right, row.top, widthPx, heightPx);
    const canvas = page.surface.getCanvas();
    canvas.save();
    canvas.translate(row.right + originX, row.top + originY);
    canvas.scale(magnification, magnification);
    draw(canvas);
    canvas.restore();
    row.right += widthPx;
    page.image = undefined;
    return { page, rect, originX, originY, diagonal: Math.hypot(widthPx, heightPx) };
  }

  function spriteOf<Key extends string | number>(
    kind: Glyph | string,
    key: Key,
    drawingOf: (key: Key) => Drawing,
  ): Sprite {
    let ofKind = sprites.get(kind);
    if (!ofKind) sprites.set(kind, (ofKind = new Map()));
    let sprite = ofKind.get(key);
    if (!sprite) ofKind.set(key, (sprite = add(drawingOf(key))));
    return sprite;
  }

  return {
    pixelsPerDp,
    screenPixelsPerDp,
    symbolScale,
    glyph: (glyph: Glyph, color: string) =>
      spriteOf(glyph, color, () => glyphDrawing(glyph, color)),
    speck: (color: string) => spriteOf("speck", color, speckDrawing),
    leader: (lengthDp: number) => spriteOf("leader", Math.round(lengthDp), leaderDrawing),
    label: (text: string) => spriteOf("label", text, () => texts.haloed(text, LABEL_STYLE)),
    name: (text: string) => spriteOf("name", text, () => texts.haloed(text, NAME_STYLE)),
    count: (count: PlacedText) => spriteOf("count", count.text, () => texts.count(count)),

    imageOf(page: AtlasPage): SkImage {
      if (!page.image) images.push((page.image = page.surface.makeImageSnapshot()));
      return page.image;
    },

    /** Names and counts have no end, so a full atlas starts again. Its images stay usable. */
    clearIfFull(): void {
      if (pages.length <= MOST_PAGES) return;
      for (const { surface } of pages) surface.dispose();
      pages = [];
      sprites.clear();
    },

    /** Hands over the images that are out of date and not in use, for the caller to dispose of. */
    takeUnused(inUse: readonly SkImage[]): SkImage[] {
      const isKept = (image: SkImage) =>
        inUse.includes(image) || pages.some((page) => page.image === image);
      const unused = images.filter((image) => !isKept(image));
      images = images.filter(isKept);
      return unused;
    },
  };
}

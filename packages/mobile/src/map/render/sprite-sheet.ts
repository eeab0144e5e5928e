import {
  ALL_GLYPHS,
  DARK_HALO,
  FORMATION_PALETTE,
  HALO_DP,
  haloColorOf,
  LABEL_BASELINE_DP,
  LABEL_FONT_DP,
  LABEL_HALO_DP,
  LIGHT_HALO,
  NO_FORMATION_COLOR,
  type Glyph,
} from "@outcrop/geology";
import {
  Skia,
  type SkCanvas,
  type SkImage,
  type SkRect,
  type SkTypeface,
} from "@shopify/react-native-skia";
import { fillPaint, strokePaint } from "./paints";

export interface Sprite {
  readonly rect: SkRect;
  /** The sprite's origin, in pixels from its top left corner. */
  readonly originX: number;
  readonly originY: number;
}

/** Every glyph and label, drawn once into one image. Glyphs are white, to be tinted. */
export interface SpriteSheet {
  readonly image: SkImage;
  readonly pixelsPerDp: number;
  readonly screenPixelsPerDp: number;
  /** By index in `ALL_GLYPHS`. A glyph's three sprites have the same size and origin. */
  readonly inks: readonly Sprite[];
  readonly whiteHalos: readonly Sprite[];
  /** A dark halo stays dark under any tint, so it can share one sprite with its ink. */
  readonly darkHaloedInks: readonly Sprite[];
  /**
   * A white halo would take the tint, and so needs a sprite of its own. That doubles the work, so
   * the commonest glyphs also come ready-inked in the palette's white-haloed colours, by colour.
   */
  readonly readyInked: Readonly<Record<string, readonly (Sprite | undefined)[]>>;
  readonly labels: readonly Sprite[];
}

interface Drawing {
  /** In dp about the origin. */
  readonly bounds: SkRect;
  draw(canvas: SkCanvas): void;
}

const SHEET_WIDTH_PX = 1024;
/** Clear pixels round each sprite, so that a turned edge is smooth and picks up no neighbour. */
const GUTTER_PX = 1;

interface Coat {
  readonly color: string;
  readonly spreadDp: number;
}

const INK: Coat = { color: "#FFFFFF", spreadDp: 0 };
const WHITE_HALO: Coat = { color: LIGHT_HALO, spreadDp: HALO_DP };

const READY_GLYPHS = new Set(ALL_GLYPHS.filter(({ key }) => key.endsWith("inclined")));
const READY_COLORS = [NO_FORMATION_COLOR, ...FORMATION_PALETTE.map(({ hex }) => hex)].filter(
  (color) => haloColorOf(color) === LIGHT_HALO,
);

function glyphDrawing(
  { strokes, fillPath, discs, upDipDp, downDipDp }: Glyph,
  coats: readonly Coat[],
): Drawing {
  const filled = fillPath && Skia.Path.MakeFromSVGString(fillPath);
  const half = Math.max(...discs.map(({ yDp, radiusDp }) => Math.abs(yDp) + radiusDp)) + HALO_DP;
  return {
    bounds: {
      x: -upDipDp - HALO_DP,
      y: -half,
      width: upDipDp + downDipDp + 2 * HALO_DP,
      height: 2 * half,
    },
    draw(canvas) {
      for (const { color, spreadDp } of coats) {
        for (const { path, widthDp } of strokes)
          canvas.drawPath(
            Skia.Path.MakeFromSVGString(path)!,
            strokePaint(color, widthDp + 2 * spreadDp),
          );
        if (filled) canvas.drawPath(filled, fillPaint(color));
        if (filled && spreadDp > 0) canvas.drawPath(filled, strokePaint(color, 2 * spreadDp));
      }
    },
  };
}

function labelDrawings(texts: readonly string[], typeface: SkTypeface): Drawing[] {
  const font = Skia.Font(typeface, LABEL_FONT_DP);
  const paints = [strokePaint(LIGHT_HALO, 2 * LABEL_HALO_DP), fillPaint(DARK_HALO)];
  return texts.map((text) => {
    const textWidth = font.getTextWidth(text);
    const width = textWidth + 2 * LABEL_HALO_DP;
    // Letters may have accents and tails; digits have neither.
    const height = 2 * (LABEL_HALO_DP + LABEL_BASELINE_DP * (/^\d*$/.test(text) ? 1 : 2));
    return {
      bounds: { x: -width / 2, y: -height / 2, width, height },
      draw: (canvas) =>
        paints.forEach((paint) =>
          canvas.drawText(text, -textWidth / 2, LABEL_BASELINE_DP, paint, font),
        ),
    };
  });
}

export function createSpriteSheet(
  labels: readonly string[],
  typeface: SkTypeface,
  screenPixelsPerDp: number,
): SpriteSheet {
  // On a coarse screen, a sprite drawn at twice the density stays sharp when it is turned.
  const pixelsPerDp = screenPixelsPerDp < 2 ? 2 * screenPixelsPerDp : screenPixelsPerDp;
  const shelved: { sprite: Sprite; drawing: Drawing }[] = [];
  let [left, top, bottom] = [0, 0, 0];

  function shelve(drawing: Drawing): Sprite {
    const pixels = (lengthDp: number) => Math.ceil(lengthDp * pixelsPerDp) + GUTTER_PX;
    const { x, y, width, height } = drawing.bounds;
    const [originX, originY] = [pixels(-x), pixels(-y)];
    const [widthPx, heightPx] = [originX + pixels(x + width), originY + pixels(y + height)];
    if (left + widthPx > SHEET_WIDTH_PX) [left, top] = [0, bottom];
    const sprite = { rect: Skia.XYWHRect(left, top, widthPx, heightPx), originX, originY };
    left += widthPx;
    bottom = Math.max(bottom, top + heightPx);
    shelved.push({ sprite, drawing });
    return sprite;
  }

  const glyphsIn = (...coats: Coat[]) =>
    ALL_GLYPHS.map((glyph) => shelve(glyphDrawing(glyph, coats)));
  const readyIn = (color: string) =>
    ALL_GLYPHS.map((glyph) =>
      READY_GLYPHS.has(glyph)
        ? shelve(glyphDrawing(glyph, [WHITE_HALO, { ...INK, color }]))
        : undefined,
    );
  const sprites = {
    inks: glyphsIn(INK),
    whiteHalos: glyphsIn(WHITE_HALO),
    darkHaloedInks: glyphsIn({ color: DARK_HALO, spreadDp: HALO_DP }, INK),
    readyInked: Object.fromEntries(READY_COLORS.map((color) => [color, readyIn(color)])),
    labels: labelDrawings(labels, typeface).map(shelve),
  };

  // Not `MakeOffscreen`: an image on this thread's GPU context cannot be drawn on the UI thread.
  const surface = Skia.Surface.Make(SHEET_WIDTH_PX, bottom);
  if (!surface) throw new Error("There is not enough memory to draw the map's symbols");
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color("transparent"));
  for (const { sprite, drawing } of shelved) {
    canvas.save();
    canvas.translate(sprite.rect.x + sprite.originX, sprite.rect.y + sprite.originY);
    canvas.scale(pixelsPerDp, pixelsPerDp);
    drawing.draw(canvas);
    canvas.restore();
  }
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return { image, pixelsPerDp, screenPixelsPerDp, ...sprites };
}

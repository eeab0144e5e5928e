/* How each kind of sprite is drawn, in dp about its origin. */
import {
  CASING_DP,
  coatsOf,
  COUNT_STYLE,
  LEADER,
  SPECK,
  symbolExtent,
  type Glyph,
  type MapTextStyle,
} from "@outcrop/geology";
import {
  Skia,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkRect,
  type SkTypeface,
} from "@shopify/react-native-skia";
import type { PlacedText } from "../placement";
import { fillPaint, strokePaint } from "./paints";

export interface Drawing {
  readonly bounds: SkRect;
  draw(canvas: SkCanvas): void;
}

function centred(width: number, height: number): SkRect {
  return { x: -width / 2, y: -height / 2, width, height };
}

/** A browser never collects Skia's objects. */
function withPaint(paint: SkPaint, draw: (paint: SkPaint) => void, opacity = 1): void {
  paint.setAlphaf(opacity);
  draw(paint);
  paint.dispose();
}

export function glyphDrawing(glyph: Glyph, inkColor: string): Drawing {
  const { xDp, yDp, widthDp: width, heightDp: height } = symbolExtent({ glyph, rotationDeg: 0 });
  return {
    bounds: { x: xDp - width / 2, y: yDp - height / 2, width, height },
    draw(canvas) {
      const parts = [...glyph.strokes, { path: glyph.fillPath, widthDp: 0 }]
        .filter(({ path }) => path)
        .map(({ path, widthDp }) => ({ path: Skia.Path.MakeFromSVGString(path)!, widthDp }));
      for (const { color, opacity, spreadDp } of coatsOf(inkColor)) {
        for (const { path, widthDp } of parts) {
          const draw = (paint: SkPaint) => canvas.drawPath(path, paint);
          const penDp = widthDp + 2 * spreadDp;
          withPaint(penDp > 0 ? strokePaint(color, penDp) : fillPaint(color), draw, opacity);
        }
      }
      for (const { path } of parts) path.dispose();
    },
  };
}

export function speckDrawing(inkColor: string): Drawing {
  const across = 2 * (SPECK.radiusDp + SPECK.casingDp);
  return {
    bounds: centred(across, across),
    draw(canvas) {
      for (const { color, opacity, spreadDp } of coatsOf(inkColor)) {
        const radius = SPECK.radiusDp + (SPECK.casingDp * spreadDp) / CASING_DP;
        withPaint(fillPaint(color), (paint) => canvas.drawCircle(0, 0, radius, paint), opacity);
      }
    },
  };
}

/** It runs north from the origin, like an unturned glyph. */
export function leaderDrawing(lengthDp: number): Drawing {
  const { color, widthDp, dashDp, underlay } = LEADER;
  const strip = (width: number, y: number, height: number) => ({ x: -width / 2, y, width, height });
  const bounds = strip(underlay.widthDp, -lengthDp, lengthDp);
  return {
    bounds,
    draw(canvas) {
      withPaint(
        fillPaint(underlay.color),
        (paint) => canvas.drawRect(bounds, paint),
        underlay.opacity,
      );
      withPaint(fillPaint(color), (paint) => {
        for (let y = -lengthDp; y < -dashDp; y += 1.5 * dashDp)
          canvas.drawRect(strip(widthDp, y, dashDp), paint);
      });
    },
  };
}

/** Not `getTextWidth`, which on a tablet cuts each letter's width down to a whole number. */
function widthOf(text: string, font: SkFont): number {
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

export function createTextDrawings(typeface: SkTypeface | undefined) {
  const fonts = new Map<number, SkFont>();

  function fontOf(sizeDp: number): SkFont {
    let font = fonts.get(sizeDp);
    if (!font) {
      fonts.set(sizeDp, (font = Skia.Font(typeface, sizeDp)));
      font.setLinearMetrics(true);
    }
    return font;
  }

  return {
    haloed(text: string, { fontDp, baselineDp, color, haloDp, haloColor }: MapTextStyle): Drawing {
      const font = fontOf(fontDp);
      const width = widthOf(text, font);
      // Letters may have accents and tails; digits have neither.
      const height = 2 * baselineDp * (/^\d*$/.test(text) ? 1 : 2);
      return {
        bounds: centred(width + 2 * haloDp, height + 2 * haloDp),
        draw(canvas) {
          const draw = (paint: SkPaint) =>
            canvas.drawText(text, -width / 2, baselineDp, paint, font);
          withPaint(strokePaint(haloColor, 2 * haloDp), draw);
          withPaint(fillPaint(color), draw);
        },
      };
    },

    count({ text, widthDp, heightDp }: PlacedText): Drawing {
      const { fontDp, baselineDp, color, fill } = COUNT_STYLE;
      const font = fontOf(fontDp);
      const bounds = centred(widthDp, heightDp);
      const pill = { rect: bounds, rx: heightDp / 2, ry: heightDp / 2 };
      return {
        bounds,
        draw(canvas) {
          withPaint(fillPaint(fill), (paint) => canvas.drawRRect(pill, paint));
          withPaint(fillPaint(color), (paint) =>
            canvas.drawText(text, -widthOf(text, font) / 2, baselineDp, paint, font),
          );
        },
      };
    },
  };
}

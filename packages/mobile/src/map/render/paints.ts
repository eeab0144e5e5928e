import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkPaint } from "@shopify/react-native-skia";

export function fillPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  return paint;
}

export function strokePaint(color: string, widthDp: number): SkPaint {
  const paint = fillPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(widthDp);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** CSS colours. */
export interface MapColors {
  readonly ground: string;
  readonly gridLine: string;
  readonly accent: string;
}

export type MapPaints = ReturnType<typeof createMapPaints>;

/** Made once for a theme, so that a frame makes none. */
export function createMapPaints({ ground, gridLine, accent }: MapColors) {
  const wash = fillPaint(accent);
  wash.setAlphaf(0.16);
  const veil = fillPaint("#FFFFFF");
  veil.setAlphaf(0.5);
  const draftRing = strokePaint(accent, 2.5);
  // With square ends, Skia draws a dashed circle directly instead of as a path.
  draftRing.setStrokeCap(StrokeCap.Butt);
  draftRing.setPathEffect(Skia.PathEffect.MakeDash([7, 4.2]));
  const grid = fillPaint(gridLine);
  const image = Skia.Paint();
  // Smoothed edges would show as seams between tiles.
  for (const paint of [grid, image]) paint.setAntiAlias(false);
  return {
    ground: Skia.Color(ground),
    grid,
    image,
    wash,
    washEdge: strokePaint(accent, 1),
    dot: fillPaint(accent),
    dotRim: fillPaint("#FFFFFF"),
    ring: strokePaint(accent, 2.5),
    ringHalo: strokePaint("#FFFFFF", 5),
    draftRing,
    veil,
  };
}

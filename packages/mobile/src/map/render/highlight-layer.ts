import type { SkCanvas, SkRSXform } from "@shopify/react-native-skia";
import { drawCircle } from "./draw-circle";
import { drawSprites } from "./draw-sprites";
import type { MapPaints } from "./paints";
import type { Projection, SpriteBatch } from "./sprite-batches";
import type { Ring } from "./symbol-scene";

/**
 * The ring lies beneath the symbols, so it fades none of them. A draft is drawn here, apart from
 * the scene, so that typing an angle redraws only that.
 */
export function drawHighlight(
  canvas: SkCanvas,
  { x, y, anchor, radiusDp }: Ring,
  draft: readonly SpriteBatch[] | undefined,
  projection: Projection,
  paints: MapPaints,
  pool: SkRSXform[],
): void {
  "worklet";
  const centre = {
    x: x + anchor.x * (projection.ratio - 1) + projection.x,
    y: y + anchor.y * (projection.ratio - 1) + projection.y,
  };
  drawCircle(canvas, centre, radiusDp, paints.veil);
  drawCircle(canvas, centre, radiusDp, paints.ringHalo);
  drawCircle(canvas, centre, radiusDp, draft ? paints.draftRing : paints.ring);
  if (draft) drawSprites(canvas, draft, { ...projection, ...centre }, paints.image, pool);
}

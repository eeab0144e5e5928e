import {
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkRect,
  type SkRSXform,
} from "@shopify/react-native-skia";
import { projectSprites, type Projection, type SpriteBatch } from "./sprite-batches";

/** `pool` keeps the transforms from one call to the next, since each is a native object. */
export function drawSprites(
  canvas: SkCanvas,
  batches: readonly SpriteBatch[],
  projection: Projection,
  paint: SkPaint,
  pool: SkRSXform[],
): void {
  "worklet";
  batches.forEach((batch) => {
    const rects: SkRect[] = [];
    projectSprites(batch, projection, (rect, cos, sin, left, top) => {
      (pool[rects.length] ??= Skia.RSXform(1, 0, 0, 0)).set(cos, sin, left, top);
      rects.push(rect);
    });
    if (rects.length > 0) canvas.drawAtlas(batch.image, rects, pool.slice(0, rects.length), paint);
  });
}

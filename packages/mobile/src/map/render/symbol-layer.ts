import type { SkCanvas, SkPaint, SkPicture, SkRSXform } from "@shopify/react-native-skia";
import { onWholePixel } from "../camera/camera-math";
import { drawSprites } from "./draw-sprites";
import { recordPicture } from "./record-picture";
import type { Projection, SpriteBatch } from "./sprite-batches";
import type { SymbolScene } from "./symbol-scene";

interface Recording {
  readonly picture: SkPicture;
  readonly batches: readonly SpriteBatch[];
  readonly projection: Projection;
}

/** Kept from frame to frame, on the thread that draws. */
export interface SymbolMemory {
  readonly pool: SkRSXform[];
  specks?: Recording;
  symbols?: Recording;
}

/** In a pinch, specks swell or shrink with the ground by this much before they are drawn afresh. */
const MOST_SPECK_STRETCH = 1.25;
/** A fan that reaches into a scene may stick out of it by this much. */
const OVERHANG_DP = 600;

function recordingOf(
  layer: "specks" | "symbols",
  scene: SymbolScene,
  projection: Projection,
  mostStretch: number,
  paint: SkPaint,
  memory: SymbolMemory,
): Recording {
  "worklet";
  const kept = memory[layer];
  const batches = scene[layer];
  const stretch = kept ? projection.ratio / kept.projection.ratio : 0;
  if (kept?.batches === batches && Math.max(stretch, 1 / stretch) <= mostStretch) return kept;

  kept?.picture.dispose();
  const within = {
    x: projection.x - OVERHANG_DP,
    y: projection.y - OVERHANG_DP,
    width: scene.size.width * projection.ratio + 2 * OVERHANG_DP,
    height: scene.size.height * projection.ratio + 2 * OVERHANG_DP,
  };
  const picture = recordPicture(within, (canvas) =>
    drawSprites(canvas, batches, { ...projection, within }, paint, memory.pool),
  );
  return (memory[layer] = { picture, batches, projection });
}

/** There may be thousands, so even a pinch moves one recording of them. */
export function drawSpecks(
  canvas: SkCanvas,
  scene: SymbolScene,
  projection: Projection,
  paint: SkPaint,
  memory: SymbolMemory,
): void {
  "worklet";
  const recording = recordingOf("specks", scene, projection, MOST_SPECK_STRETCH, paint, memory);
  const stretch = projection.ratio / recording.projection.ratio;
  canvas.save();
  canvas.translate(projection.x, projection.y);
  canvas.scale(stretch, stretch);
  canvas.translate(-recording.projection.x, -recording.projection.y);
  canvas.drawPicture(recording.picture);
  canvas.restore();
}

/** A pan moves one recording. Symbols keep their size, so a pinch draws them on every frame. */
export function drawSymbols(
  canvas: SkCanvas,
  scene: SymbolScene,
  projection: Projection,
  paint: SkPaint,
  memory: SymbolMemory,
): void {
  "worklet";
  if (projection.ratio !== 1)
    return drawSprites(canvas, scene.symbols, projection, paint, memory.pool);
  const recording = recordingOf("symbols", scene, projection, 1, paint, memory);
  canvas.save();
  canvas.translate(
    onWholePixel(projection.x - recording.projection.x, scene.pixelsPerDp),
    onWholePixel(projection.y - recording.projection.y, scene.pixelsPerDp),
  );
  canvas.drawPicture(recording.picture);
  canvas.restore();
}

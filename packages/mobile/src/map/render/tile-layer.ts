import { FilterMode, MipmapMode, type SkCanvas, type SkImage } from "@shopify/react-native-skia";
import { toScreen, worldSizeDp, type Camera, type Viewport } from "../camera/camera-math";
import type { MapPaints } from "./paints";

export interface MapTile {
  readonly z: number;
  readonly x: number;
  readonly y: number;
  readonly image: SkImage;
}

/** `tiles` come coarsest first, so a parent shows only where a sharper tile is missing. */
export function drawTiles(
  canvas: SkCanvas,
  tiles: readonly MapTile[],
  camera: Camera,
  viewport: Viewport,
  paints: MapPaints,
): void {
  "worklet";
  const worldDp = worldSizeDp(camera.zoom);
  for (const { z, x, y, image } of tiles) {
    const side = worldDp / 2 ** z;
    const middle = toScreen({ x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z }, camera, viewport);
    const source = { x: 0, y: 0, width: image.width(), height: image.height() };
    // Zoomed far out, the world repeats across the screen.
    const firstLeft =
      middle.x - side / 2 - Math.max(0, Math.floor((middle.x + side / 2) / worldDp)) * worldDp;
    for (let left = firstLeft; left < viewport.width; left += worldDp) {
      const target = { x: left, y: middle.y - side / 2, width: side, height: side };
      canvas.drawImageRectOptions(
        image,
        source,
        target,
        FilterMode.Linear,
        MipmapMode.None,
        paints.image,
      );
    }
  }
}

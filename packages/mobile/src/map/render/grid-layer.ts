import type { SkCanvas } from "@shopify/react-native-skia";
import { worldSizeDp, type Camera, type Viewport } from "../camera/camera-math";
import type { MapPaints } from "./paints";

const SMALLEST_CELL_DP = 64;

/** The plain ground that shows wherever there is no tile. Its lines move with the map. */
export function drawGrid(
  canvas: SkCanvas,
  camera: Camera,
  { width, height }: Viewport,
  paints: MapPaints,
): void {
  "worklet";
  const size = worldSizeDp(camera.zoom);
  const cell = SMALLEST_CELL_DP * 2 ** (camera.zoom % 1);
  canvas.clear(paints.ground);
  for (let x = (width / 2 - camera.x * size) % cell; x < width; x += cell) {
    canvas.drawRect({ x, y: 0, width: 1, height }, paints.grid);
  }
  for (let y = (height / 2 - camera.y * size) % cell; y < height; y += cell) {
    canvas.drawRect({ x: 0, y, width, height: 1 }, paints.grid);
  }
}

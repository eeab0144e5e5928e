import { ClipOp, type SkCanvas } from "@shopify/react-native-skia";
import type { Camera, Viewport } from "../camera/camera-math";
import { drawGrid } from "./grid-layer";
import { drawHighlight } from "./highlight-layer";
import type { MapPaints } from "./paints";
import { drawOwnPosition, type OwnPosition } from "./position-layer";
import type { SpriteBatch } from "./sprite-batches";
import { drawSpecks, drawSymbols, type SymbolMemory } from "./symbol-layer";
import { projectionOf, type SymbolScene } from "./symbol-scene";
import { drawTiles, type MapTile } from "./tile-layer";

export interface MapFrame {
  readonly camera: Camera;
  readonly viewport: Viewport;
  readonly paints: MapPaints;
  readonly tiles: readonly MapTile[];
  readonly ownPosition?: OwnPosition;
  readonly scene?: SymbolScene;
  readonly draft?: readonly SpriteBatch[];
}

/** All the layers, from the bottom up. */
export function drawMap(canvas: SkCanvas, frame: MapFrame, memory: SymbolMemory): void {
  "worklet";
  const { camera, viewport, paints, scene } = frame;
  drawGrid(canvas, camera, viewport, paints);
  // What lies under the side panel is not worth filling in.
  canvas.clipRect({ x: 0, y: 0, ...viewport }, ClipOp.Intersect, false);
  drawTiles(canvas, frame.tiles, camera, viewport, paints);
  if (frame.ownPosition) drawOwnPosition(canvas, frame.ownPosition, camera, viewport, paints);
  if (!scene) return;
  const projection = projectionOf(scene, camera, viewport);
  if (scene.ring) drawHighlight(canvas, scene.ring, frame.draft, projection, paints, memory.pool);
  drawSpecks(canvas, scene, projection, paints.image, memory);
  drawSymbols(canvas, scene, projection, paints.image, memory);
}

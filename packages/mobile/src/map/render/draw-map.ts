import { ClipOp, type SkCanvas } from "@shopify/react-native-skia";
import type { Camera } from "../camera/camera-math";
import { drawGrid } from "./grid-layer";
import { drawHighlight, type Highlight } from "./highlight-layer";
import type { MapPaints } from "./paints";
import { drawOwnPosition, type OwnPosition } from "./position-layer";
import { drawSymbols, type SymbolMemory, type SymbolScene } from "./symbol-layer";
import { drawTiles, type MapTile } from "./tile-layer";

export interface MapFrame {
  readonly camera: Camera;
  readonly isZooming: boolean;
  readonly paints: MapPaints;
  readonly tiles: readonly MapTile[];
  readonly ownPosition?: OwnPosition;
  readonly scene: SymbolScene;
  readonly highlight?: Highlight;
}

/** All the layers, from the bottom up. */
export function drawMap(canvas: SkCanvas, frame: MapFrame, memory: SymbolMemory): void {
  "worklet";
  const { camera, paints, scene } = frame;
  drawGrid(canvas, camera, scene.viewport, paints);
  // What lies under the side panel is not worth filling in.
  canvas.clipRect({ x: 0, y: 0, ...scene.viewport }, ClipOp.Intersect, false);
  drawTiles(canvas, frame.tiles, camera, scene.viewport, paints);
  if (frame.ownPosition) drawOwnPosition(canvas, frame.ownPosition, camera, scene.viewport, paints);
  drawSymbols(canvas, scene, camera, frame.isZooming, memory);
  if (frame.highlight) drawHighlight(canvas, frame.highlight, scene, camera, paints, memory.pool);
}

import type { SkCanvas, SkRSXform } from "@shopify/react-native-skia";
import { toScreen, type Camera } from "../camera/camera-math";
import { drawCircle } from "./draw-circle";
import { drawSprites } from "./draw-sprites";
import type { MapPaints } from "./paints";
import type { SymbolScene } from "./symbol-layer";
import type { SymbolTable } from "./symbol-table";

/** Wide enough to clear every tick and number. */
const RING_RADIUS_DP = 41;

/** The selected record, or the one in the form. */
export interface Highlight {
  /** Has one row. */
  readonly table: SymbolTable;
  readonly isDraft: boolean;
}

/** Drawn apart from the other symbols, so that typing an angle redraws only this one. */
export function drawHighlight(
  canvas: SkCanvas,
  { table, isDraft }: Highlight,
  { kit, viewport }: SymbolScene,
  camera: Camera,
  paints: MapPaints,
  pool: SkRSXform[],
): void {
  "worklet";
  const centre = toScreen({ x: table.worldX[0]!, y: table.worldY[0]! }, camera, viewport);
  // Fades what lies beneath, so that the tenth joint at an outcrop can still be told from the nine.
  drawCircle(canvas, centre, RING_RADIUS_DP, paints.veil);
  drawCircle(canvas, centre, RING_RADIUS_DP, paints.ringHalo);
  drawCircle(canvas, centre, RING_RADIUS_DP, isDraft ? paints.draftRing : paints.ring);
  const placement = {
    rows: [0],
    x: Float32Array.of(centre.x),
    y: Float32Array.of(centre.y),
    isNumbered: Uint8Array.of(1),
  };
  drawSprites(canvas, table, placement, kit, pool);
}

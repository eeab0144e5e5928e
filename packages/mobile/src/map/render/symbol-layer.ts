import type { SkCanvas, SkPicture, SkRSXform } from "@shopify/react-native-skia";
import {
  eastOf,
  onWholePixel,
  worldSizeDp,
  type Camera,
  type Point,
  type Viewport,
} from "../camera/camera-math";
import { drawSprites, type SymbolKit } from "./draw-sprites";
import { recordPicture } from "./record-picture";
import { placeSymbols, SYMBOL_REACH_DP } from "./symbol-placement";
import type { SymbolTable } from "./symbol-table";
import { rowsToDraw } from "./symbols-in-view";
import { ALWAYS_DRAWN_UP_TO } from "./thinning";

export interface SymbolScene {
  readonly table: SymbolTable;
  readonly kit: SymbolKit;
  readonly viewport: Viewport;
  /** The row that the highlight stands in for, or −1. */
  readonly highlightedRow: number;
  readonly clearing?: Point;
}

interface Recording {
  readonly picture: SkPicture;
  readonly scene: SymbolScene;
  readonly camera: Camera;
  /** How far the view may pan before it would show ground that the picture lacks. */
  readonly slackDp: number;
  readonly isRough: boolean;
}

/** Kept from frame to frame, on the thread that draws. */
export interface SymbolMemory {
  readonly pool: SkRSXform[];
  recording?: Recording;
}

const SLACK_DP = 116;
const MARGIN_DP = SLACK_DP + SYMBOL_REACH_DP;

function record(
  scene: SymbolScene,
  camera: Camera,
  isZooming: boolean,
  pool: SkRSXform[],
): Recording {
  "worklet";
  const { table, kit, viewport, highlightedRow, clearing } = scene;
  const marginDp = isZooming ? SYMBOL_REACH_DP : MARGIN_DP;
  const boxWith = (margin: number) => ({
    width: viewport.width + 2 * margin,
    height: viewport.height + 2 * margin,
  });
  const box = boxWith(MARGIN_DP);
  const { rows, isAll } = rowsToDraw(
    table,
    camera,
    boxWith(marginDp),
    isZooming ? ALWAYS_DRAWN_UP_TO : Infinity,
  );
  const drawn = highlightedRow < 0 ? rows : rows.filter((row) => row !== highlightedRow);
  const placement = placeSymbols(table, drawn, camera, box, clearing);
  return {
    picture: recordPicture(box, (canvas) => drawSprites(canvas, table, placement, kit, pool)),
    scene,
    camera,
    // With every symbol in the picture, only going round the world can bring another into view.
    slackDp: Math.max(
      marginDp - SYMBOL_REACH_DP,
      isAll ? worldSizeDp(camera.zoom) / 2 - box.width : 0,
    ),
    isRough: isZooming,
  };
}

/**
 * A pan moves the last recording. A zoom would scale it, so then the symbols are placed afresh on
 * every frame, and thinned further until the zoom ends.
 */
export function drawSymbols(
  canvas: SkCanvas,
  scene: SymbolScene,
  camera: Camera,
  isZooming: boolean,
  memory: SymbolMemory,
): void {
  "worklet";
  const size = worldSizeDp(camera.zoom);
  const shiftOf = (from: Camera) => ({
    x: eastOf(from.x, camera.x) * size,
    y: (from.y - camera.y) * size,
  });
  const serves = (kept: Recording) => {
    const { x, y } = shiftOf(kept.camera);
    const isCovered = Math.max(Math.abs(x), Math.abs(y)) <= kept.slackDp;
    return (
      kept.scene === scene &&
      kept.camera.zoom === camera.zoom &&
      isCovered &&
      (isZooming || !kept.isRough)
    );
  };
  if (!memory.recording || !serves(memory.recording)) {
    memory.recording?.picture.dispose();
    memory.recording = record(scene, camera, isZooming, memory.pool);
  }

  const density = scene.kit.sheet.screenPixelsPerDp;
  const shift = shiftOf(memory.recording.camera);
  canvas.save();
  canvas.translate(
    onWholePixel(shift.x - MARGIN_DP, density),
    onWholePixel(shift.y - MARGIN_DP, density),
  );
  canvas.drawPicture(memory.recording.picture);
  canvas.restore();
}

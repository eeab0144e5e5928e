import type { SkCanvas } from "@shopify/react-native-skia";
import {
  metresPerDp,
  toScreen,
  type Camera,
  type Point,
  type Viewport,
} from "../camera/camera-math";
import { drawCircle } from "./draw-circle";
import type { MapPaints } from "./paints";

export interface OwnPosition extends Point {
  readonly accuracyM?: number;
}

const DOT_RADIUS_DP = 6;
const RIM_RADIUS_DP = 8.5;
/** Tells the user's dot from an Other record in a blue formation. */
const GLOW_RADIUS_DP = 15;

export function drawOwnPosition(
  canvas: SkCanvas,
  position: OwnPosition,
  camera: Camera,
  viewport: Viewport,
  paints: MapPaints,
): void {
  "worklet";
  const centre = toScreen(position, camera, viewport);
  const accuracyDp = (position.accuracyM ?? 0) / metresPerDp(position.y, camera.zoom);
  if (accuracyDp > RIM_RADIUS_DP) {
    drawCircle(canvas, centre, accuracyDp, paints.wash);
    drawCircle(canvas, centre, accuracyDp, paints.washEdge);
  }
  drawCircle(canvas, centre, GLOW_RADIUS_DP, paints.wash);
  drawCircle(canvas, centre, RIM_RADIUS_DP, paints.dotRim);
  drawCircle(canvas, centre, DOT_RADIUS_DP, paints.dot);
}

import type { SkCanvas } from "@shopify/react-native-skia";
import {
  metresPerDp,
  toScreen,
  type Camera,
  type Point,
  type Viewport,
} from "../camera/camera-math";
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
  const { x, y } = toScreen(position, camera, viewport);
  const accuracyDp = (position.accuracyM ?? 0) / metresPerDp(position.y, camera.zoom);
  if (accuracyDp > RIM_RADIUS_DP) {
    canvas.drawCircle(x, y, accuracyDp, paints.wash);
    canvas.drawCircle(x, y, accuracyDp, paints.washEdge);
  }
  canvas.drawCircle(x, y, GLOW_RADIUS_DP, paints.wash);
  canvas.drawCircle(x, y, RIM_RADIUS_DP, paints.dotRim);
  canvas.drawCircle(x, y, DOT_RADIUS_DP, paints.dot);
}

import type { SkCanvas, SkPaint } from "@shopify/react-native-skia";
import type { Point } from "../camera/camera-math";

/** Away from the origin, rounding makes a circle an ellipse, and Skia stops to compile its shaders. */
export function drawCircle(
  canvas: SkCanvas,
  centre: Point,
  radiusDp: number,
  paint: SkPaint,
): void {
  "worklet";
  canvas.save();
  canvas.translate(centre.x, centre.y);
  canvas.drawCircle(0, 0, radiusDp, paint);
  canvas.restore();
}

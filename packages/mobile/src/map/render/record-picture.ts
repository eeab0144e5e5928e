import { Skia, type SkCanvas, type SkPicture } from "@shopify/react-native-skia";
import type { Point, Viewport } from "../camera/camera-math";

/** Like Skia's `createPicture`, but frees the recorder, which a browser would never collect. */
export function recordPicture(
  { x = 0, y = 0, width, height }: Viewport & Partial<Point>,
  draw: (canvas: SkCanvas) => void,
): SkPicture {
  "worklet";
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording({ x, y, width, height }));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

import type { RefObject } from "react";
import type { View } from "react-native";
import type { Viewport } from "./camera-math";
import type { MapCamera } from "./use-live-camera";

/** Only a browser has wheel events. A tablet's trackpad reaches the pinch gesture. */
export function useWheelZoom(
  _view: RefObject<View | null>,
  _camera: MapCamera,
  _viewport: Viewport,
): void {}

import { useEffect, type RefObject } from "react";
import type { View } from "react-native";
import { zoomedAbout, type Viewport } from "./camera-math";
import type { MapCamera } from "./use-live-camera";

const PIXELS_PER_LEVEL = 240;
const PIXELS_PER_LINE = 40;
/** A browser reports a trackpad's pinch as a slow wheel with Ctrl held. */
const PINCH_GAIN = 3.5;

export function useWheelZoom(
  view: RefObject<View | null>,
  { live }: MapCamera,
  viewport: Viewport,
): void {
  useEffect(() => {
    const element: unknown = view.current;
    if (!(element instanceof HTMLElement)) return;
    const zoom = (event: WheelEvent) => {
      event.preventDefault();
      const pixels =
        event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
      const levels = (-pixels * (event.ctrlKey ? PINCH_GAIN : 1)) / PIXELS_PER_LEVEL;
      live.set(zoomedAbout(live.get(), levels, { x: event.offsetX, y: event.offsetY }, viewport));
    };
    element.addEventListener("wheel", zoom, { passive: false });
    return () => element.removeEventListener("wheel", zoom);
  }, [view, live, viewport]);
}

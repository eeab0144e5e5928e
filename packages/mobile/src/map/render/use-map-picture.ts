import type { SkPicture } from "@shopify/react-native-skia";
import { useLayoutEffect } from "react";
import { useAnimatedReaction, useSharedValue, type SharedValue } from "react-native-reanimated";
import type { MapCamera } from "../camera/use-live-camera";
import { drawMap, type MapFrame } from "./draw-map";
import { recordPicture } from "./record-picture";
import type { SymbolMemory } from "./symbol-layer";
import { useSharedPicture } from "./use-shared-picture";

export type MapContent = Pick<MapFrame, "paints" | "ownPosition" | "highlight"> &
  Partial<Pick<MapFrame, "scene">>;

/** Hands a value to the UI thread whenever it changes, and only then. */
function useOnUiThread<Value>(value: Value): SharedValue<Value | undefined> {
  const shared = useSharedValue<Value | undefined>(undefined);
  useLayoutEffect(() => shared.set(value), [shared, value]);
  return shared;
}

/** The map as a picture that the UI thread redraws whenever the camera or the content changes. */
export function useMapPicture(
  { live, restingZoom }: MapCamera,
  tiles: Pick<SharedValue<MapFrame["tiles"]>, "get">,
  content: MapContent,
): SharedValue<SkPicture> {
  const scene = useOnUiThread(content.scene);
  const paints = useOnUiThread(content.paints);
  const ownPosition = useOnUiThread(content.ownPosition);
  const highlight = useOnUiThread(content.highlight);
  const picture = useSharedPicture();
  const memory = useSharedValue<SymbolMemory & { readonly shown: SkPicture[] }>({
    pool: [],
    shown: [],
  });

  useAnimatedReaction(
    () => ({
      camera: live.get(),
      isZooming: live.get().zoom !== restingZoom.get(),
      tiles: tiles.get(),
      scene: scene.get(),
      paints: paints.get(),
      ownPosition: ownPosition.get(),
      highlight: highlight.get(),
    }),
    (state) => {
      if (!state.scene || !state.paints) return;
      const frame = { ...state, scene: state.scene, paints: state.paints };
      const kept = memory.get();
      const next = recordPicture(frame.scene.viewport, (canvas) => drawMap(canvas, frame, kept));
      picture.set(next);
      // The canvas may still be reading the last picture, so it is the one before that is freed.
      if (kept.shown.push(next) > 2) kept.shown.shift()?.dispose();
    },
  );
  return picture;
}

import type { SkPicture } from "@shopify/react-native-skia";
import { useLayoutEffect } from "react";
import { useAnimatedReaction, useSharedValue, type SharedValue } from "react-native-reanimated";
import type { MapCamera } from "../camera/use-live-camera";
import { drawMap, type MapFrame } from "./draw-map";
import { recordPicture } from "./record-picture";
import type { SymbolMemory } from "./symbol-layer";
import { useSharedPicture } from "./use-shared-picture";

type Readable<Key extends keyof MapFrame> = Pick<SharedValue<MapFrame[Key]>, "get">;

export interface MapLayers extends Pick<MapFrame, "viewport" | "paints" | "ownPosition"> {
  readonly tiles: Readable<"tiles">;
  readonly scene: Readable<"scene">;
  readonly draft: Readable<"draft">;
}

/** Hands a value to the UI thread whenever it changes, and only then. */
function useOnUiThread<Value>(value: Value): SharedValue<Value | undefined> {
  const shared = useSharedValue<Value | undefined>(undefined);
  useLayoutEffect(() => shared.set(value), [shared, value]);
  return shared;
}

/** The map as a picture that the UI thread redraws whenever the camera or the content changes. */
export function useMapPicture(
  { live }: MapCamera,
  { tiles, scene, draft, ...content }: MapLayers,
): SharedValue<SkPicture> {
  const viewport = useOnUiThread(content.viewport);
  const paints = useOnUiThread(content.paints);
  const ownPosition = useOnUiThread(content.ownPosition);
  const picture = useSharedPicture();
  const memory = useSharedValue<SymbolMemory & { readonly shown: SkPicture[] }>({
    pool: [],
    shown: [],
  });

  useAnimatedReaction(
    () => ({
      camera: live.get(),
      viewport: viewport.get(),
      tiles: tiles.get(),
      scene: scene.get(),
      paints: paints.get(),
      ownPosition: ownPosition.get(),
      draft: draft.get(),
    }),
    (state) => {
      if (!state.viewport || !state.paints) return;
      const frame = { ...state, viewport: state.viewport, paints: state.paints };
      const kept = memory.get();
      const next = recordPicture(frame.viewport, (canvas) => drawMap(canvas, frame, kept));
      picture.set(next);
      // The canvas may still be reading the last picture, so it is the one before that is freed.
      if (kept.shown.push(next) > 2) kept.shown.shift()?.dispose();
    },
  );
  return picture;
}

import type { SkImage } from "@shopify/react-native-skia";
import { useNetworkState } from "expo-network";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import type { Camera, Viewport } from "../map/camera/camera-math";
import type { MapCamera } from "../map/camera/use-live-camera";
import type { BaseMap } from "./base-map";
import { bannerOf, type ViewFit } from "./base-map-banner";
import { decodeTile } from "./decode-tile";
import { tileRangeOf, tileZoomOf, type TileRange } from "./tile-grid";
import type { LoadedTile } from "./tile-images";
import { createTileLoader, type TileLoader } from "./tile-loader";

/** Queued behind the new list of tiles, so the UI thread never draws an image that is gone. */
function dispose(image: SkImage): void {
  scheduleOnUI(() => {
    "worklet";
    image.dispose();
  });
}

/** The tiles to draw for the view, and what to tell the user about them. */
export function useTiles(
  baseMap: BaseMap,
  { live }: MapCamera,
  viewport: Viewport,
  isInFront: boolean,
) {
  const tiles = useSharedValue<readonly LoadedTile<SkImage>[]>([]);
  const [trouble, setTrouble] = useState<string>();
  const [fit, setFit] = useState<ViewFit>("covered");
  const { isConnected } = useNetworkState();
  const loader = useRef<TileLoader>(undefined);
  const { shallowestZoom, deepestZoom } = baseMap;

  function rangeAt(camera: Camera): TileRange {
    "worklet";
    return tileRangeOf(camera, viewport, tileZoomOf(camera.zoom, { shallowestZoom, deepestZoom }));
  }

  const show = (range: TileRange) => loader.current?.show(range);

  useEffect(() => {
    const opened = createTileLoader(baseMap, {
      decode: decodeTile,
      dispose,
      onTiles: (next) => tiles.set(next),
      onFit: setFit,
      onTrouble: (cause) => loader.current === opened && setTrouble(cause),
    });
    loader.current = opened;
    return opened.close;
  }, [baseMap, tiles]);

  const showView = useEffectEvent(() => show(rangeAt(live.get())));
  // While another screen was in front, the cache may have been cleared.
  useEffect(() => {
    if (isInFront) showView();
  }, [baseMap, isInFront]);

  useAnimatedReaction(
    // A reaction follows only the shared values that it reads itself.
    () => rangeAt(live.get()),
    (range, before) => {
      if (String(range) !== String(before)) scheduleOnRN(show, range);
    },
  );

  useEffect(() => {
    if (isConnected) loader.current?.retry();
  }, [isConnected]);

  return { tiles, banner: bannerOf(baseMap, { trouble, fit, isConnected }) };
}

import { Skia, type SkImage } from "@shopify/react-native-skia";
import { useNetworkState } from "expo-network";
import { useEffect, useRef, useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import type { Viewport } from "../map/camera/camera-math";
import type { MapCamera } from "../map/camera/use-live-camera";
import { tileRangeOf, tilesIn, type Tile, type TileRange } from "./tile-grid";
import {
  createTileLoader,
  type LoadedTile,
  type TileLoader,
  type TileLoaderOptions,
} from "./tile-loader";
import { providerOf } from "./tile-providers";

function decode(bytes: Uint8Array): SkImage | null {
  // The copy has a buffer of its own: `fromBytes` ignores a view's offset.
  const data = Skia.Data.fromBytes(bytes.slice());
  return Skia.Image.MakeImageFromEncoded(data);
}

/** Queued behind the new list of tiles, so the UI thread never draws an image that is gone. */
function dispose(image: SkImage): void {
  scheduleOnUI(() => {
    "worklet";
    image.dispose();
  });
}

export type BaseMap = Pick<TileLoaderOptions<SkImage>, "source" | "cache" | "style" | "template">;

export function useTiles(
  { source, cache, style, template }: BaseMap,
  { live }: MapCamera,
  viewport: Viewport,
) {
  const tiles = useSharedValue<readonly LoadedTile<SkImage>[]>([]);
  const [hasFailed, setHasFailed] = useState(false);
  const { isConnected } = useNetworkState();
  const loader = useRef<TileLoader>(undefined);
  const inView = useRef<readonly Tile[]>([]);
  const { deepestZoom, credit } = providerOf(template);

  useEffect(() => {
    const onTiles = (next: readonly LoadedTile<SkImage>[]) => tiles.set(next);
    const opened = createTileLoader({
      source,
      cache,
      style,
      template,
      decode,
      dispose,
      onTiles,
      onOfflineChange: setHasFailed,
    });
    loader.current = opened;
    opened.show(inView.current.filter(({ z }) => z <= deepestZoom));
    return opened.close;
  }, [source, cache, style, template, deepestZoom, tiles]);

  function show(range: TileRange): void {
    inView.current = tilesIn(range);
    loader.current?.show(inView.current);
  }

  useAnimatedReaction(
    () => tileRangeOf(live.get(), viewport, deepestZoom),
    (range, before) => {
      if (String(range) !== String(before)) scheduleOnRN(show, range);
    },
  );

  useEffect(() => {
    if (isConnected) loader.current?.retry();
  }, [isConnected]);

  // A warm cache makes no request that could fail, so the device's own word counts too.
  return { tiles, credit, isOffline: hasFailed || isConnected === false };
}

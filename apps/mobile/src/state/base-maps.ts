import type { LatLon } from "@outcrop/geology";
import type { MapCamera, Viewport } from "@outcrop/mobile/map";
import { useTiles } from "@outcrop/mobile/tiles";
import { tileCache, tileSource } from "./services";
import { tileTemplateOf, useSettings } from "./settings";

export interface BaseMapBanner {
  readonly icon: "wifi-off" | "alert-circle";
  readonly text: string;
  readonly cause: string;
}

const WHOLE_WORLD: readonly LatLon[] = [];

/** The corners of the ground that an area's base map covers; none if that is the whole world. */
export function useBaseMapCorners(_areaId: string): readonly LatLon[] {
  return WHOLE_WORLD;
}

export function useAreaTiles(_areaId: string, camera: MapCamera, viewport: Viewport) {
  const settings = useSettings();
  const style = settings.mapStyle;
  const template = tileTemplateOf(settings, style);
  const baseMap = { source: tileSource, cache: tileCache, style, template };
  const { tiles, credit, isOffline } = useTiles(baseMap, camera, viewport);
  const banner: BaseMapBanner | undefined = isOffline
    ? { icon: "wifi-off", text: "Offline – showing cached map", cause: "No tiles are arriving." }
    : undefined;
  return { tiles, credit, banner };
}

/** Frees the space that downloaded tiles take. Map files stay. */
export function clearMapTiles(): Promise<void> {
  return tileCache.clear();
}

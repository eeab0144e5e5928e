import type { LatLon, OnProgress } from "@outcrop/geology";
import { logging } from "@outcrop/mobile/errors";
import type { MapCamera, Viewport } from "@outcrop/mobile/map";
import type { PickedFile } from "@outcrop/mobile/sharing";
import {
  httpBaseMapOf,
  MAP_STYLES,
  useTiles,
  type BaseMap,
  type MapFile,
} from "@outcrop/mobile/tiles";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { createStore, useStore } from "zustand";
import { mapLibrary, newId, repository, tileCache, tileSource } from "./services";
import { changeSettings, settingsStore, tileTemplateOf, useSettings } from "./settings";

export type { BaseMapBanner } from "@outcrop/mobile/tiles";

const NO_CORNERS: readonly LatLon[] = [];

const mapFiles = createStore<readonly MapFile[]>(() => []);

async function listMapFiles(): Promise<void> {
  mapFiles.setState(await mapLibrary.list(), true);
}

/** The notebook opens even if its map files cannot be listed. */
export async function loadMapFiles(): Promise<void> {
  await mapLibrary.removeUnfinished().catch(logging("Removing unfinished map files"));
  await listMapFiles().catch(logging("Listing map files"));
}

export function useMapFiles(): readonly MapFile[] {
  return useStore(mapFiles);
}

/** Gives the new base map's style. */
export async function addMapFile(
  picked: PickedFile,
  stage: (label: string) => OnProgress,
): Promise<string> {
  const id = newId();
  await mapLibrary.add(picked, id, stage);
  await listMapFiles();
  return id;
}

export function removeMapFile({ style }: MapFile): Promise<void> {
  return mapLibrary.remove(style).finally(listMapFiles);
}

/** With no area, the choice is for new and empty ones. Those with records keep what they have. */
export async function chooseBaseMap(areaId: string | undefined, style: string): Promise<void> {
  const inUse = areaId
    ? []
    : (await repository.areas.list()).filter((area) => area.recordCount > 0);
  const { mapStyle, areaMapStyles } = settingsStore.getState();
  if (areaId) return changeSettings({ areaMapStyles: { ...areaMapStyles, [areaId]: style } });
  const kept = Object.fromEntries(inUse.map(({ id }) => [id, mapStyle]));
  return changeSettings({ mapStyle: style, areaMapStyles: { ...kept, ...areaMapStyles } });
}

/** An area's base map, or a new area's. One whose file was removed goes back to downloaded tiles. */
export function useBaseMap(areaId: string | undefined): BaseMap {
  const settings = useSettings();
  const chosen = (areaId && settings.areaMapStyles[areaId]) || settings.mapStyle;
  const file = useMapFiles().find(({ style }) => style === chosen);
  const style = MAP_STYLES.find((each) => each === chosen) ?? "satellite";
  const template = tileTemplateOf(settings, style);
  // A new object would start the map's loading afresh.
  const downloaded = useMemo(() => httpBaseMapOf(tileSource, style, template), [style, template]);
  return file ?? downloaded;
}

/** The corners of the ground that an area's base map covers; none if that is the whole world. */
export function useBaseMapCorners(areaId: string): readonly LatLon[] {
  return useBaseMap(areaId).bounds ?? NO_CORNERS;
}

export function useAreaTiles(areaId: string, camera: MapCamera, viewport: Viewport) {
  const baseMap = useBaseMap(areaId);
  return { ...useTiles(baseMap, camera, viewport, useIsFocused()), credit: baseMap.credit };
}

/** Frees the space that downloaded tiles take. Map files stay. */
export function clearMapTiles(): Promise<void> {
  return tileCache.clear();
}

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

/** Existing areas keep what they have, unless they have neither records nor a map file yet. */
async function chooseForNewAreas(style: string): Promise<void> {
  const areas = await repository.areas.list();
  const { mapStyle, areaMapStyles } = settingsStore.getState();
  const isFile = mapFiles.getState().some((file) => file.style === mapStyle);
  const kept = areas.flatMap(({ id, recordCount }) =>
    isFile || recordCount > 0 ? [[id, mapStyle]] : [],
  );
  await changeSettings({
    mapStyle: style,
    areaMapStyles: { ...Object.fromEntries(kept), ...areaMapStyles },
  });
}

export function chooseBaseMap(areaId: string | undefined, style: string): Promise<void> {
  if (!areaId) return chooseForNewAreas(style);
  const { areaMapStyles } = settingsStore.getState();
  return changeSettings({ areaMapStyles: { ...areaMapStyles, [areaId]: style } });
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

/* The one place where the device's services are put together. */
import { openDeviceFiles } from "@outcrop/mobile/files";
import { createPositionTracker, devicePositions } from "@outcrop/mobile/location";
import { createFileRepository } from "@outcrop/mobile/storage";
import {
  createHttpTileSource,
  createMapLibrary,
  createTileCache,
  mapStorage,
} from "@outcrop/mobile/tiles";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { settingsStore, tileTemplateOf } from "./settings";

export { randomUUID as newId } from "expo-crypto";

export const repository = createFileRepository(openDeviceFiles("notebook"));
export const positions = createPositionTracker(devicePositions);
export const tileCache = createTileCache(openDeviceFiles("tiles"));
export const tileSource = createHttpTileSource(
  (style) => tileTemplateOf(settingsStore.getState(), style),
  tileCache,
  Platform.OS === "web" ? undefined : `OutcropNotebook/${Constants.expoConfig?.version}`,
);
export const mapLibrary = createMapLibrary(mapStorage);

import { logging } from "@outcrop/mobile/errors";
import { claimStorage } from "@outcrop/mobile/files";
import { loadFonts } from "@outcrop/ui/theme";
import { unlockAsync } from "expo-screen-orientation";
import { Platform } from "react-native";
import { loadMapFiles } from "../../state/base-maps";
import { loadRecordTypes } from "../../state/record-types";
import { loadSettings } from "../../state/settings";
import { keepErrorLog } from "../../state/stored-error-log";

/** All that must be ready before the first screen. No file is read until the storage is ours. */
export async function launch(onWaitingForOtherTab: () => void): Promise<true> {
  // The layout follows the window either way, so a device that refuses loses nothing.
  if (Platform.OS !== "web") unlockAsync().catch(logging("Unlocking the screen's orientation"));
  await Promise.all([loadFonts(), claimStorage(onWaitingForOtherTab)]);
  await Promise.all([keepErrorLog(), loadSettings(), loadRecordTypes(), loadMapFiles()]);
  return true;
}

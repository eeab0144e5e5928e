import { claimStorage } from "@outcrop/mobile/files";
import { loadFonts } from "@outcrop/ui/theme";
import { unlockAsync } from "expo-screen-orientation";
import { loadRecordTypes } from "../../state/record-types";
import { loadSettings } from "../../state/settings";

/** All that must be ready before the first screen. No file is read until the storage is ours. */
export async function launch(onWaitingForOtherTab: () => void): Promise<true> {
  // The layout follows the window either way, so a device that refuses loses nothing.
  unlockAsync().catch(() => {});
  await Promise.all([loadFonts(), claimStorage(onWaitingForOtherTab)]);
  await Promise.all([loadSettings(), loadRecordTypes()]);
  return true;
}

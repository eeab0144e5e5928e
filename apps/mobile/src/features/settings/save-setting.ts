import { logError } from "@outcrop/mobile/errors";
import { showToast } from "@outcrop/ui/toast";
import { messageOf } from "../../lib/error-message";
import { changeSettings, type Settings } from "../../state/settings";

/** A toast is in sight however far the screen is scrolled. */
export function sayNotSaved(error: unknown): void {
  logError("Saving the settings", error);
  showToast({
    icon: "alert-circle",
    text: `The setting was not saved. ${messageOf(error)}`,
    action: { label: "Try again", run: () => saveSetting({}) },
  });
}

export function saveSetting(change: Partial<Settings>): Promise<void> {
  return changeSettings(change).catch(sayNotSaved);
}

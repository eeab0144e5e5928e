import { COORDINATE_FORMATS, NOTATIONS } from "@outcrop/geology";
import { DEFAULT_PROVIDERS, MAP_STYLES, type MapStyle } from "@outcrop/mobile/tiles";
import { showToast } from "@outcrop/ui/toast";
import { z } from "zod";
import { createStore, useStore } from "zustand";
import { preference } from "./preferences";

/** A value that is missing or unknown falls back alone, and costs none of the others. */
const settingsSchema = z.object({
  /** The base map of an area that has none of its own: `satellite`, `street` or a map file's id. */
  mapStyle: z.string().catch("satellite"),
  areaMapStyles: z.record(z.string(), z.string()).catch({}),
  distanceUnit: z.enum(["metres", "feet"]).catch("metres"),
  coordinateFormat: z.enum(COORDINATE_FORMATS).catch("decimal"),
  notation: z.enum(NOTATIONS).catch("strike-dip"),
  /** What the user's compass reads from. */
  north: z.enum(["true", "magnetic"]).catch("true"),
  symbolSize: z.enum(["small", "medium", "large"]).catch("medium"),
  /** Record names beside their symbols on the map. */
  showsNames: z.boolean().catch(false),
  /** Only the addresses that the user has changed. */
  tileTemplates: z.partialRecord(z.enum(MAP_STYLES), z.string().optional()).catch({}),
});

export type Settings = z.infer<typeof settingsSchema>;

const saved = preference("settings", settingsSchema);

export const settingsStore = createStore<Settings>(() => settingsSchema.parse({}));

export function useSettings(): Settings {
  return useStore(settingsStore);
}

export async function loadSettings(): Promise<void> {
  settingsStore.setState((await saved.read()) ?? settingsStore.getInitialState());
  // A magnetic compass taken for a true one would turn every reading, so this must be said.
  if (saved.isUnread())
    showToast({
      icon: "alert-circle",
      text: "Your settings could not be read, so the defaults are in use, true north among them.",
      action: { label: "Try again", run: loadSettings },
    });
}

export function changeSettings(change: Partial<Settings>): Promise<void> {
  settingsStore.setState(change);
  return saved.write(settingsStore.getState());
}

export function tileTemplateOf({ tileTemplates }: Settings, style: MapStyle): string {
  return tileTemplates[style] ?? DEFAULT_PROVIDERS[style].template;
}

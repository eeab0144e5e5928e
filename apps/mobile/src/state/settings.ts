import { COORDINATE_FORMATS, NOTATIONS } from "@outcrop/geology";
import { DEFAULT_PROVIDERS, MAP_STYLES, type MapStyle } from "@outcrop/mobile/tiles";
import { z } from "zod";
import { createStore, useStore } from "zustand";
import { preference } from "./preferences";

const settingsSchema = z.object({
  mapStyle: z.enum(MAP_STYLES).default("satellite"),
  distanceUnit: z.enum(["metres", "feet"]).default("metres"),
  coordinateFormat: z.enum(COORDINATE_FORMATS).default("decimal"),
  notation: z.enum(NOTATIONS).default("strike-dip"),
  /** What the user's compass reads from. */
  north: z.enum(["true", "magnetic"]).default("true"),
  symbolSize: z.enum(["small", "medium", "large"]).default("medium"),
  /** Record names beside their symbols on the map. */
  showsNames: z.boolean().default(false),
  /** Only the addresses that the user has changed. */
  tileTemplates: z.partialRecord(z.enum(MAP_STYLES), z.string().optional()).default({}),
});

export type Settings = z.infer<typeof settingsSchema>;

const saved = preference("settings", settingsSchema);

export const settingsStore = createStore<Settings>(() => settingsSchema.parse({}));

export function useSettings(): Settings {
  return useStore(settingsStore);
}

export async function loadSettings(): Promise<void> {
  settingsStore.setState((await saved.read()) ?? settingsStore.getInitialState());
}

export function changeSettings(change: Partial<Settings>): Promise<void> {
  settingsStore.setState(change);
  return saved.write(settingsStore.getState());
}

export function tileTemplateOf({ tileTemplates }: Settings, style: MapStyle): string {
  return tileTemplates[style] ?? DEFAULT_PROVIDERS[style].template;
}

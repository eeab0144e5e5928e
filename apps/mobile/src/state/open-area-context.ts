import type { Camera } from "@outcrop/mobile/map";
import { createContext, use } from "react";
import { useStore } from "zustand";
import type { AreaData } from "./area-data";
import type { OpenArea } from "./open-area";

export const OpenAreaContext = createContext<
  (OpenArea & { readonly savedView?: Camera }) | undefined
>(undefined);

export function useOpenArea() {
  const opened = use(OpenAreaContext);
  if (!opened) throw new Error("No mapping area is open");
  return opened;
}

export function useAreaData<Key extends keyof AreaData>(key: Key): AreaData[Key] {
  return useStore(useOpenArea().data, (data) => data[key]);
}

import { createContext, use } from "react";
import { useStore } from "zustand";
import type { MapSession, MapState } from "./map-session";

export const MapSessionContext = createContext<MapSession | undefined>(undefined);

export function useMapSession(): MapSession {
  const session = use(MapSessionContext);
  if (!session) throw new Error("No map is open");
  return session;
}

export function useMapState<Key extends keyof MapState>(key: Key): MapState[Key] {
  return useStore(useMapSession().store, (state) => state[key]);
}

export function useIsFormOpen(): boolean {
  return useStore(useMapSession().form.store, ({ entry }) => entry !== undefined);
}

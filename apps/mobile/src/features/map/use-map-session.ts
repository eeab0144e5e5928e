import type { OutcropRecord, Timeline } from "@outcrop/geology";
import { createContext, use } from "react";
import { useStore } from "zustand";
import { useAreaData, useOpenArea } from "../../state/open-area-context";
import { useIsFormOpen } from "../record-form/use-form";
import type { MapSession } from "./map-session";
import { shownRecord, shownRecords, topPanelOf, type MapState, type Panel } from "./map-state";

export const MapSessionContext = createContext<MapSession | undefined>(undefined);

export function useMapSession(): MapSession {
  const session = use(MapSessionContext);
  if (!session) throw new Error("No map is open");
  return session;
}

export function useMapState<Key extends keyof MapState>(key: Key): MapState[Key] {
  return useStore(useMapSession().store, (state) => state[key]);
}

export function useTopPanel(): Panel {
  const isFormOpen = useIsFormOpen();
  return useStore(useMapSession().store, (state) => topPanelOf(state, isFormOpen));
}

export function useShownRecord(key: "selectedId" | "justSavedId"): OutcropRecord | undefined {
  const id = useMapState(key);
  return useStore(useOpenArea().data, (data) => shownRecord(data, id));
}

export function useShownRecords(ids: ReadonlySet<string>): Timeline {
  return shownRecords(
    { recordsById: useAreaData("recordsById"), filter: useAreaData("filter") },
    ids,
  );
}

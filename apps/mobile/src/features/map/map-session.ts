import {
  filterWithin,
  NO_FILTER,
  passesFilter,
  type LatLon,
  type OnProgress,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";
import { logError } from "@outcrop/mobile/errors";
import { dismissToasts, showToast } from "@outcrop/ui/toast";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { createStore } from "zustand/vanilla";
import { offerUndo } from "../../components/offer-undo";
import { messageOf } from "../../lib/error-message";
import type { AreaData } from "../../state/area-data";
import type { OpenArea, Undoable } from "../../state/open-area";
import type { Correction } from "../corrections/corrections";
import { createFormSession, type FormServices } from "../record-form/session/form-session";
import {
  closingTopPanel,
  shownRecord,
  shownRecords,
  steppingBack,
  withOnlyShown,
  withSplit,
  type MapState,
} from "./map-state";

/** The toasts whose actions mean nothing outside the open area. */
const AREA_TOPIC = "area";

const NOTHING_SELECTED = {
  selectedId: undefined,
  justSavedId: undefined,
  isDetailOpen: false,
  crowd: undefined,
} satisfies Partial<MapState>;

const WHOLE_LIST = { query: "", listScroll: undefined } satisfies Partial<MapState>;

export type MapSession = ReturnType<typeof createMapSession>;

/** What is open and selected on an area's map. Turning the tablet changes none of it. */
export function createMapSession(opened: OpenArea, services: Omit<FormServices, "onSaved">) {
  const store = createStore<MapState>(() => ({ query: "" }));
  const form = createFormSession(opened, { ...services, onSaved });

  /** Rings a record on the map, and leaves the panel as it is. */
  function select(record: OutcropRecord | undefined): void {
    store.setState({
      selectedId: record?.id,
      justSavedId: undefined,
      ...(record && { focus: { kind: "reveal", place: record } }),
    });
  }

  function offerToUndo(text: string, undo: Undoable["undo"]): void {
    async function undoAndShow() {
      const outcome = await undo();
      const record = shownRecord(opened.data.getState(), outcome.records[0]?.id);
      if (record && outcome.records.length === 1 && !form.isOpen()) select(record);
      return outcome;
    }
    offerUndo(text, undoAndShow, AREA_TOPIC);
  }

  function onSaved(record: OutcropRecord, undo?: Undoable["undo"]): void {
    void notificationAsync(NotificationFeedbackType.Success);
    // A record must never seem to vanish as it is saved.
    const isHidden = !passesFilter(record, opened.data.getState().filter);
    if (isHidden) opened.setFilter(NO_FILTER);
    store.setState(({ selectedId }) => ({
      ...NOTHING_SELECTED,
      selectedId: selectedId === record.id ? selectedId : undefined,
      justSavedId: record.id,
      tickedIds: undefined,
      ...WHOLE_LIST,
      focus: { kind: "centre", place: record },
    }));
    const text = `Saved ${record.name}${isHidden ? ". The filter was cleared to show it." : ""}`;
    if (undo) offerToUndo(text, undo);
    else if (isHidden || !form.isOpen()) showToast({ text });
  }

  function followData(data: AreaData, before: AreaData): void {
    store.setState((state) => withOnlyShown(state, data));
    if (data.filter !== before.filter) store.setState({ listScroll: undefined });
    const { arrivals } = data;
    if (!arrivals?.length || arrivals === before.arrivals) return;
    const places = () => {
      const now = opened.data.getState();
      return now.records === data.records
        ? arrivals
        : shownRecords(
            now,
            arrivals.map(({ id }) => id),
          );
    };
    store.setState({ ...NOTHING_SELECTED, ...WHOLE_LIST, focus: { kind: "all", places } });
  }

  return {
    store,
    form,
    select,
    closePanel: () => store.setState((state) => closingTopPanel(state) ?? state),
    openSheet: (sheet: MapState["sheet"]) => store.setState({ sheet }),
    closeSheet: () => store.setState({ sheet: undefined }),
    setSplit: (isSplit: boolean) =>
      store.setState((state) => withSplit(state, isSplit, form.isOpen())),
    setQuery: (query: string) => store.setState({ query, listScroll: undefined }),
    setTicked: (tickedIds: MapState["tickedIds"]) => store.setState({ tickedIds }),
    setCorrecting: (correcting: MapState["correcting"]) => store.setState({ correcting }),
    showPlaces: (places: readonly LatLon[]) =>
      store.setState({ focus: { kind: "all", places: () => places } }),
    scrollMemory: {
      get: () => store.getState().listScroll,
      set: (listScroll: MapState["listScroll"]) => store.setState({ listScroll }),
    },

    openStereonet(): void {
      const place = shownRecord(opened.data.getState(), store.getState().selectedId);
      store.setState({
        isStereonetOpen: true,
        isDetailOpen: false,
        crowd: undefined,
        sheet: undefined,
        focus: place
          ? { kind: "reveal", place }
          : { kind: "keep-all", places: () => opened.data.getState().shown },
      });
    },

    /** Closes whatever is on top, and says whether there was anything. */
    stepBack(): boolean {
      if (form.stepBack()) return true;
      const change = steppingBack(store.getState());
      if (change) store.setState(change);
      return change !== undefined;
    },

    openDetail(record: OutcropRecord, kind: "approach" | "reveal"): void {
      store.setState({
        selectedId: record.id,
        justSavedId: undefined,
        isDetailOpen: true,
        sheet: undefined,
        focus: { kind, place: record },
      });
    },

    /** Takes the records under the finger, with the one that is drawn first. */
    tapMap(records: readonly OutcropRecord[]): void {
      if (form.isOpen()) return;
      const [drawn] = records;
      store.setState({ ...NOTHING_SELECTED, selectedId: drawn?.id });
      if (!drawn || store.getState().isStereonetOpen) return;
      if (records.length === 1) return store.setState({ isDetailOpen: true });
      store.setState({
        crowd: { ids: new Set(records.map(({ id }) => id)), filter: opened.data.getState().filter },
        focus: { kind: "reveal", place: drawn },
      });
    },

    /** Makes it all or not at all, and offers to undo it. */
    async correct({ change, summary }: Correction, onProgress?: OnProgress): Promise<void> {
      if (change) offerToUndo(summary, (await opened.applyChange(change, { onProgress })).undo);
      else showToast({ text: summary });
      store.setState({ tickedIds: undefined, correcting: undefined });
    },

    /** Takes deleted types out of the filter. */
    limitFilterTo(types: readonly RecordType[]): void {
      opened.setFilter(filterWithin(opened.data.getState().filter, "typeIds", types));
    },

    /** Runs the form and follows the area's records until the returned function is called. */
    connect(): () => void {
      form.recover().catch((error) => {
        logError("Bringing back a form", error);
        showToast({
          icon: "alert-circle",
          text: `An unfinished form could not be brought back, but is still stored. ${messageOf(error)}`,
          action: { label: "Try again", run: form.recover },
          topic: AREA_TOPIC,
        });
      });
      const stops = [
        form.connect(),
        opened.data.subscribe(followData),
        () => dismissToasts(AREA_TOPIC),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

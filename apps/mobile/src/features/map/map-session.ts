import {
  NO_FILTER,
  passesFilter,
  toTimeline,
  type LatLon,
  type OutcropRecord,
  type Timeline,
} from "@outcrop/geology";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { createStore } from "zustand/vanilla";
import { messageOf } from "../../lib/error-message";
import type { OpenArea } from "../../state/open-area";
import { createFormSession, type FormServices } from "../record-form/session/form-session";

export type Panel =
  | { readonly kind: "list" }
  | { readonly kind: "detail" }
  /** Several records lie under one finger. */
  | { readonly kind: "choice"; readonly records: Timeline };

export interface MapState {
  /** What the side panel shows while the form is closed. */
  readonly panel: Panel;
  readonly selected?: OutcropRecord;
  readonly sheet?: "list" | "filter" | "tools";
  readonly query: string;
  /** A place for the camera to go to. It stays put for one that is in view, unless `isCentred`. */
  readonly focus?: { readonly place: LatLon; readonly isCentred: boolean };
  /** A passing word. */
  readonly toast?: { readonly text: string };
  /** Deleted records that Undo can still bring back, the latest last. */
  readonly undoable: readonly OutcropRecord[];
}

const LIST: Panel = { kind: "list" };

export type MapSession = ReturnType<typeof createMapSession>;

/** What is open and selected on an area's map. Turning the tablet changes none of it. */
export function createMapSession(opened: OpenArea, services: Omit<FormServices, "onSaved">) {
  const store = createStore<MapState>(() => ({ panel: LIST, query: "", undoable: [] }));
  const say = (text: string) => store.setState({ toast: { text } });

  const form = createFormSession(opened, {
    ...services,
    onSaved(record) {
      void notificationAsync(NotificationFeedbackType.Success);
      if (!passesFilter(record, opened.data.getState().filter)) opened.setFilter(NO_FILTER);
      const wasSelected = store.getState().selected?.id === record.id;
      store.setState({
        panel: LIST,
        query: "",
        selected: wasSelected ? record : undefined,
        focus: { place: record, isCentred: true },
      });
      if (!form.store.draft()) say(`Saved ${record.name}`);
    },
  });

  function select(record: OutcropRecord): void {
    store.setState({ selected: record, panel: { kind: "detail" }, sheet: undefined });
  }

  return {
    store,
    form,
    say,
    closePanel: () => store.setState({ panel: LIST }),
    clearSelection: () => store.setState({ panel: LIST, selected: undefined }),
    openSheet: (sheet: MapState["sheet"]) => store.setState({ sheet }),
    closeSheet: () => store.setState({ sheet: undefined }),
    setQuery: (query: string) => store.setState({ query }),

    selectInList(record: OutcropRecord): void {
      select(record);
      store.setState({ focus: { place: record, isCentred: false } });
    },

    selectOnMap(records: readonly OutcropRecord[]): void {
      if (form.store.draft()) return;
      const [nearest] = records;
      if (nearest && records.length === 1) select(nearest);
      else
        store.setState({
          selected: nearest,
          panel: nearest ? { kind: "choice", records: toTimeline(records) } : LIST,
        });
    },

    async deleteRecord(record: OutcropRecord): Promise<void> {
      await opened.deleteRecord(record.id);
      store.setState(({ undoable }) => ({
        panel: LIST,
        selected: undefined,
        toast: undefined,
        undoable: [...undoable, record],
      }));
    },

    undoDelete: (record: OutcropRecord) =>
      opened.saveRecord(record, (restored) =>
        store.setState(({ undoable }) => ({
          selected: restored,
          focus: { place: restored, isCentred: false },
          undoable: undoable.filter((other) => other !== record),
        })),
      ),

    /** Makes the deletions final. */
    forgetDeleted(): void {
      const photos = store.getState().undoable.flatMap((record) => record.photos ?? []);
      store.setState({ undoable: [] });
      void form.photos.release(photos);
    },

    /** Runs the form until the returned function is called. */
    connect(): () => void {
      form
        .recover()
        .catch((error) => say(`An unfinished form could not be brought back. ${messageOf(error)}`));
      return form.connect();
    },
  };
}

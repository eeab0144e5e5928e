import {
  isFiltering,
  passesFilter,
  toTimeline,
  type LatLon,
  type OutcropRecord,
  type RecordFilter,
  type Timeline,
} from "@outcrop/geology";
import { recordById, type AreaData } from "../../state/area-data";
import type { CorrectionRequest } from "../corrections/corrections";
import type { ListScroll } from "../record-list/list-rows";

/**
 * Somewhere for the camera to go, once the map is in sight.
 * - `centre` puts the place in the middle, close enough to read the outcrop.
 * - `approach` does that unless it can be read where it is.
 * - `reveal` moves only if the place is hidden, and never zooms.
 * - `all` fits the places in. They are read only then, as an import may have been undone meanwhile.
 * - `keep-all` does that only if they were all in view before a panel took part of the map.
 */
export type Focus =
  | { readonly kind: "centre" | "approach" | "reveal"; readonly place: LatLon }
  | { readonly kind: "all" | "keep-all"; readonly places: () => readonly LatLon[] };

/** The records under a tap, as the filter of that moment had them. */
export interface Crowd {
  readonly ids: ReadonlySet<string>;
  readonly filter: RecordFilter;
}

/** Records are named by id, so that no edit, deletion or filter leaves an old copy on screen. */
export interface MapState {
  readonly selectedId?: string;
  /** Its outcrop stays fanned out until something is selected. */
  readonly justSavedId?: string;
  readonly isDetailOpen?: boolean;
  readonly crowd?: Crowd;
  readonly isStereonetOpen?: boolean;
  /** The list has tick boxes for as long as this is set. A tick counts only while its row is listed. */
  readonly tickedIds?: ReadonlySet<string>;
  readonly correcting?: CorrectionRequest;
  readonly sheet?: "list" | "filter" | "tools";
  /** The list stands beside the map. Otherwise it is a sheet. */
  readonly isSplit?: boolean;
  readonly query: string;
  readonly listScroll?: ListScroll;
  readonly focus?: Focus;
}

export type Panel = "form" | "detail" | "crowd" | "stereonet" | "list";

/** The panels lie one over another, so closing one brings back the one that it was opened from. */
export function topPanelOf(state: MapState, isFormOpen: boolean): Panel {
  if (isFormOpen) return "form";
  if (state.isDetailOpen) return "detail";
  if (state.crowd) return "crowd";
  return state.isStereonetOpen ? "stereonet" : "list";
}

const CLOSINGS: { readonly [Each in Panel]?: Partial<MapState> } = {
  detail: { isDetailOpen: false },
  crowd: { crowd: undefined },
  stereonet: { isStereonetOpen: false },
};

/** The list is never closed. */
export function closingTopPanel(state: MapState): Partial<MapState> | undefined {
  return CLOSINGS[topPanelOf(state, false)];
}

/** Closes the uppermost thing in sight, if there is any. */
export function steppingBack(state: MapState): Partial<MapState> | undefined {
  const { sheet, tickedIds, isSplit } = state;
  const isListOnTop = sheet ? sheet === "list" : isSplit && topPanelOf(state, false) === "list";
  if (tickedIds && isListOnTop) return { tickedIds: undefined };
  return sheet ? { sheet: undefined } : closingTopPanel(state);
}

/** As the tablet turns, a list that is being searched or ticked stays in sight. */
export function withSplit(state: MapState, isSplit: boolean, isFormOpen: boolean): MapState {
  const { sheet, tickedIds, query } = state;
  if (isSplit) return { ...state, isSplit, sheet: sheet === "list" ? undefined : sheet };
  const isListInUse = topPanelOf(state, isFormOpen) === "list" && (tickedIds || query);
  return { ...state, isSplit, sheet: sheet ?? (isListInUse ? "list" : undefined) };
}

type Shown = Pick<AreaData, "recordsById" | "filter">;

export function shownRecord(data: Shown, id: string | undefined): OutcropRecord | undefined {
  const record = recordById(data, id);
  return record && passesFilter(record, data.filter) ? record : undefined;
}

export function shownRecords(data: Shown, ids: Iterable<string>): Timeline {
  return toTimeline([...ids].flatMap((id) => shownRecord(data, id) ?? []));
}

/** One that was tapped under a filter may lack records that the next filter shows. */
function isCurrent({ ids, filter }: Crowd, data: Shown): boolean {
  if (isFiltering(filter) && filter !== data.filter) return false;
  return [...ids].some((id) => shownRecord(data, id));
}

/** Lets go of the records that are gone or filtered out. */
export function withOnlyShown(state: MapState, data: Shown): MapState {
  const { selectedId, crowd } = state;
  return {
    ...state,
    ...(!shownRecord(data, selectedId) && { selectedId: undefined, isDetailOpen: false }),
    ...(crowd && !isCurrent(crowd, data) && { crowd: undefined }),
  };
}

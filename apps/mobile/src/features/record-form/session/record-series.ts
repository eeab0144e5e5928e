import {
  BUILT_IN,
  distanceM,
  isSamePlace,
  nameKey,
  nextNameInStation,
  nextUnusedName,
  stationAt,
  stationNameOf,
  type OutcropRecord,
} from "@outcrop/geology";
import type { OpenArea } from "../../../state/open-area";
import type { Draft } from "../draft";
import type { TypeOf } from "../draft-values";
import { formationsAfter } from "../new-drafts";
import { currentPlace } from "../place";

/** This near the last station, a new record may be added to it. */
const SAME_OUTCROP_M = 10;
/** The latest place is looked for among this many, so that a large area opens its form as fast. */
const RECENT_RECORDS = 200;

const bySaveOrder = ({ createdAt: a }: OutcropRecord, { createdAt: b }: OutcropRecord) =>
  a < b ? -1 : Number(a > b);

function isAtItsStation(draft: Draft): boolean {
  const place = currentPlace(draft);
  return !!place && !!draft.station && isSamePlace(place, draft.station);
}

export type RecordSeries = ReturnType<typeof createRecordSeries>;

/** How each new record follows from those saved before it: its station, name, type and formation. */
export function createRecordSeries({ area, data }: OpenArea, typeOf: TypeOf) {
  /** Records made with a plain +. One may fall on another's exact position, as a resting GPS repeats itself. */
  const plainIds = new Set<string>();

  const isInUse = (name: string) => data.getState().recordsByName.get(nameKey(name)).length > 0;

  /** The record that began this one's station. */
  function firstOf(record: OutcropRecord): OutcropRecord {
    const earlier = stationAt(data.getState().stations, record)
      .filter((other) => bySaveOrder(other, record) <= 0)
      .sort(bySaveOrder);
    return earlier.findLast(({ id }) => plainIds.has(id)) ?? earlier[0] ?? record;
  }

  const isFirst = (record: OutcropRecord) => firstOf(record).id === record.id;

  /** The record that began the latest place. Adding to an older station leaves the series there. */
  function latestPlace(): OutcropRecord | undefined {
    const { lastEntered, records } = data.getState();
    if (!lastEntered || isFirst(lastEntered)) return lastEntered;
    return [firstOf(lastEntered), ...records.slice(-RECENT_RECORDS)]
      .filter(({ origin }) => !origin)
      .sort(bySaveOrder)
      .findLast(isFirst);
  }

  return {
    isInUse,

    stationOf: (record: OutcropRecord) => ({
      name: stationNameOf(firstOf(record).name),
      lat: record.lat,
      lon: record.lon,
    }),

    nameFor: (draft: Draft): string =>
      draft.station && isAtItsStation(draft)
        ? nextNameInStation(draft.station.name, isInUse)
        : nextUnusedName(latestPlace()?.name, area.name, isInUse),

    /** The type and formation that a new place starts with. */
    nextPlace() {
      const last = data.getState().lastEntered;
      if (!last) return { typeId: BUILT_IN.bedding.id };
      return {
        typeId: typeOf(firstOf(last).typeId).id,
        ...formationsAfter(last, typeOf(last.typeId)),
      };
    },

    /** The last record, if this draft lies near enough to be added to its station. */
    recordToJoin(draft: Draft): OutcropRecord | undefined {
      const last = data.getState().lastEntered;
      const place = currentPlace(draft);
      if (!last || !place || draft.editing || isAtItsStation(draft)) return undefined;
      return distanceM(place, last) <= SAME_OUTCROP_M ? last : undefined;
    },

    noteSaved(draft: Draft): void {
      if (!draft.editing && !isAtItsStation(draft)) plainIds.add(draft.recordId);
    },
  };
}

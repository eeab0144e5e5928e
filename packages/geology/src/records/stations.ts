/* A station is the records that share exactly one position. It is derived, and never stored. */
import type { LatLon, OutcropRecord } from "../entities";
import { indexRecords, type RecordIndex } from "./record-index";
import { toTimeline, type Timeline } from "./timeline";

export type Stations = RecordIndex<number>;

export function isSamePlace(a: LatLon, b: LatLon): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}

/** Far cheaper than text as a key. The factor is irrational, so the points of a grid differ. */
function hashOf({ lat, lon }: LatLon): number {
  return lat + Math.PI * lon;
}

export function stationsOf(records: readonly OutcropRecord[]): Stations {
  return indexRecords(records, hashOf);
}

/** The records at exactly this place, oldest first. */
export function stationAt(stations: Stations, place: LatLon): Timeline {
  return toTimeline(stations.get(hashOf(place)).filter((record) => isSamePlace(record, place)));
}

import {
  ATTRIBUTE_KEYS,
  BUILT_IN,
  isOverturned,
  LINE_ANGLES,
  PLANE_ANGLES,
  tidyRecord,
  typeById,
  type OutcropRecord,
} from "@outcrop/geology";
import { VALUE_KEYS, type PartialSource, type ValueKey } from "@outcrop/geology/merge";
import { withNewLines } from "../../text/words";
import type { RecordColumn } from "../columns/targets";
import type { ReadRecords } from "./read-records";

const TIME = ["observedAt", "utcOffsetMinutes"] as const;

/** The values that a column gives, where they do not go by its own name. */
const VALUES_OF: { readonly [column in RecordColumn]?: readonly ValueKey[] } = {
  type: ["typeId"],
  point: ["lat", "lon"],
  accuracy: ["accuracyM"],
  elevation: ["elevationM"],
  declination: ["declinationDeg"],
  date: TIME,
  year: TIME,
  dipAmount: PLANE_ANGLES,
  reading: [...PLANE_ANGLES, ...LINE_ANGLES],
};

/** Overwriting changes only what the file has columns for. */
export function partialSourceOf(read: ReadRecords): PartialSource {
  const { columns, newTypes = [] } = read.choices;
  const types = [...read.context.types, ...newTypes];
  const given = new Set<string>(
    (Object.keys(columns) as RecordColumn[]).flatMap((column): readonly string[] =>
      columns[column] === undefined ? [] : (VALUES_OF[column] ?? [column]),
    ),
  );
  const keys = VALUE_KEYS.filter((key) => given.has(key));

  /** With no column for it, only some files can say that a bed is no longer overturned. */
  const deniesOverturning = (mine: OutcropRecord) =>
    isOverturned(mine) &&
    (given.has("overturned") || (read.table.isOwnExport && mine.typeId === BUILT_IN.bedding.id));

  function overlay(mine: OutcropRecord, theirs: OutcropRecord): OutcropRecord {
    const next: Record<string, unknown> = { ...mine };
    const unread = read.unreadKeys.get(theirs);
    if (deniesOverturning(mine)) next.wayUp = undefined;
    for (const key of keys) next[key] = unread?.includes(key) ? mine[key] : theirs[key];
    for (const key of ATTRIBUTE_KEYS) if (theirs[key] !== undefined) next[key] = theirs[key];

    if (theirs.typeId === BUILT_IN.other.id) next.typeId = mine.typeId;
    if (theirs.name === "") next.name = mine.name;
    if (!given.has("notes")) next.notes = withNewLines(mine.notes, theirs.notes);
    else if (mine.notes?.trim() === theirs.notes) next.notes = mine.notes;
    if (next.elevationM !== mine.elevationM) next.elevationDatum = theirs.elevationDatum;
    // The GPS did not give a position or accuracy that has since been changed.
    if (next.lat !== mine.lat || next.lon !== mine.lon || next.accuracyM !== mine.accuracyM) {
      next.locationSource = theirs.locationSource;
      next.accuracyM = theirs.accuracyM;
    }
    const record = next as unknown as OutcropRecord;
    return tidyRecord(record, typeById(types, record.typeId));
  }

  // A line may come out of the plane's columns, and must still tell one row from another.
  const lineKeys = given.has("dipAmount") && !given.has("plunge") ? LINE_ANGLES : [];
  return { keys: [...keys, ...lineKeys], withoutIds: read.withoutIds, overlay };
}

import type { AttributeKey, Measurement } from "../attributes";
import {
  customKeyOf,
  type CustomKey,
  type CustomValues,
  type LatLon,
  type OutcropRecord,
  type RecordType,
} from "../entities";
import { LIMITS } from "../limits";
import { formatCount } from "../text";
import type { DescribedType } from "../type-descriptions";
import { measurementProblems, withTidyMeasurement } from "./measurement-rules";
import { isWithin, nameProblem, type Problem, type Problems } from "./problems";
import { fieldHolds } from "./type-rules";

export type RecordInput = "name" | "lat" | "lon" | "photos" | AttributeKey | CustomKey;

/** A record as typed or imported: a number is `undefined` when blank and `NaN` when unreadable. */
export type RecordValues = Pick<OutcropRecord, "name" | "photos"> &
  Partial<LatLon> &
  Measurement &
  CustomValues;

export function positionProblems({ lat, lon }: Partial<LatLon>): Problems<"lat" | "lon"> {
  const problems: Problems<"lat" | "lon"> = {};
  if (!isWithin(lat, -90, 90))
    problems.lat = { code: "invalid", message: "Latitude must be −90 to 90" };
  if (!isWithin(lon, -180, 180))
    problems.lon = { code: "invalid", message: "Longitude must be −180 to 180" };
  return problems;
}

/**
 * The limit on notes, and on a field's text, as they are typed or imported. Text that is already
 * stored past the limit stays whole and can be edited, so this is not among `recordProblems`.
 */
export function notesProblem(text: string, stored = "", label = "Notes"): Problem | undefined {
  if (text.length <= LIMITS.notesLength || stored.length > LIMITS.notesLength) return undefined;
  return {
    code: "too-long",
    message: `${label} must be at most ${formatCount(LIMITS.notesLength)} characters, not ${formatCount(text.length)}`,
  };
}

/**
 * The record's rules, for the form, the importer and the repository alike. They are plain checks
 * because an import runs them 100,000 times on an engine with no JIT.
 */
export function recordProblems(values: RecordValues, type: RecordType): Problems<RecordInput> {
  const problems: Problems<RecordInput> = positionProblems(values);

  const name = nameProblem(values.name, LIMITS.recordNameLength);
  if (name !== undefined) problems.name = name;
  measurementProblems(values, problems);

  for (const field of type.fields) {
    const key = customKeyOf(field.slot);
    if (field.kind === "number" && !fieldHolds(field, values[key] ?? "")) {
      problems[key] = { code: "invalid", message: `${field.label} must be a number` };
    }
  }
  if (values.photos !== undefined && values.photos.length > LIMITS.photosPerRecord) {
    problems.photos = {
      code: "too-many",
      message: `A record can have at most ${LIMITS.photosPerRecord} photos`,
    };
  }
  return problems;
}

/** A valid record as it is stored. One that is already tidy is returned as it is. */
export function tidyRecord(record: OutcropRecord, type: DescribedType): OutcropRecord {
  const name = record.name.trim();
  return withTidyMeasurement(name === record.name ? record : { ...record, name }, type);
}

import {
  customKeyOf,
  type CustomKey,
  type CustomValues,
  type LatLon,
  type Measurement,
  type OutcropRecord,
  type RecordKind,
  type RecordType,
} from "../entities";
import { LIMITS } from "../limits";
import { canBeOverturned, roundToTenth, wrapAzimuth } from "../orientation";
import { nameProblem, type Problems } from "./problems";
import { fieldHolds } from "./type-rules";

export type RecordInput =
  "name" | "lat" | "lon" | "dipAmount" | "dipDirection" | "photos" | CustomKey;

/** A record as typed or imported: a number is `undefined` when blank and `NaN` when unreadable. */
export type RecordValues = Pick<OutcropRecord, "name" | "photos"> &
  Partial<LatLon> &
  Measurement &
  CustomValues;

function isWithin(value: number | undefined, least: number, most: number): boolean {
  return value !== undefined && value >= least && value <= most;
}

export function positionProblems({ lat, lon }: Partial<LatLon>): Problems<"lat" | "lon"> {
  const problems: Problems<"lat" | "lon"> = {};
  if (!isWithin(lat, -90, 90)) problems.lat = "Latitude must be −90 to 90";
  if (!isWithin(lon, -180, 180)) problems.lon = "Longitude must be −180 to 180";
  return problems;
}

/**
 * The record's rules, for the form, the importer and the repository alike. They are plain checks
 * because an import runs them 100,000 times on an engine with no JIT.
 */
export function recordProblems(values: RecordValues, type: RecordType): Problems<RecordInput> {
  const { dipAmount, dipDirection } = values;
  const problems: Problems<RecordInput> = positionProblems(values);

  const name = nameProblem(values.name, LIMITS.recordNameLength);
  if (name !== undefined) problems.name = name;

  if (dipAmount !== undefined || dipDirection !== undefined) {
    if (dipAmount === undefined) problems.dipAmount = "Dip is required with a dip direction";
    else if (!isWithin(dipAmount, 0, 90)) problems.dipAmount = "Dip must be 0–90";
    if (dipDirection === undefined) problems.dipDirection = "Dip direction is required with a dip";
    else if (!isWithin(dipDirection, 0, 360)) problems.dipDirection = "Dip direction must be 0–360";
  }

  for (const field of type.fields) {
    const key = customKeyOf(field.slot);
    if (field.kind === "number" && !fieldHolds(field, values[key] ?? "")) {
      problems[key] = `${field.label} must be a number`;
    }
  }
  if (values.photos !== undefined && values.photos.length > LIMITS.photosPerRecord) {
    problems.photos = `A record can have at most ${LIMITS.photosPerRecord} photos`;
  }
  return problems;
}

/** A valid measurement as it is stored: to 0.1°, 360 as 0, and overturned only where that applies. */
export function tidyMeasurement(
  { dipAmount, dipDirection, overturned }: Measurement,
  kind: RecordKind,
): Measurement {
  const tidy: { -readonly [key in keyof Measurement]: Measurement[key] } = {
    dipAmount: dipAmount === undefined ? undefined : roundToTenth(dipAmount),
    dipDirection: dipDirection === undefined ? undefined : wrapAzimuth(dipDirection),
    overturned: undefined,
  };
  if (overturned && canBeOverturned(kind, tidy)) tidy.overturned = true;
  return tidy;
}

/** A valid record as it is stored. One that is already tidy is returned as it is. */
export function tidyRecord(record: OutcropRecord, kind: RecordKind): OutcropRecord {
  const name = record.name.trim();
  const measurement = tidyMeasurement(record, kind);
  const isTidy =
    name === record.name &&
    measurement.dipAmount === record.dipAmount &&
    measurement.dipDirection === record.dipDirection &&
    measurement.overturned === record.overturned;
  return isTidy ? record : { ...record, ...measurement, name };
}

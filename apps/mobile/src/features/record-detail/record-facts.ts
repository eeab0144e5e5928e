import {
  ANGLE_PAIRS,
  attitudeOf,
  ATTRIBUTES,
  countOf,
  customKeyOf,
  detailFactsOf,
  FIELD_SLOTS,
  formatAzimuth,
  formatDayAndTime,
  formatDirection,
  formatDistance,
  formatLatLon,
  formatOrigin,
  formatPositionSource,
  formatUtcOffset,
  NO_FORMATION,
  rolesOfRecord,
  slotLabelOf,
  stationNameOf,
  strikeOf,
  turnedBy,
  type FormationsById,
  type Notation,
  type OutcropRecord,
  type RecordType,
  type Timeline,
} from "@outcrop/geology";
import { ROLE_LABELS } from "@outcrop/geology/retype";
import type { Settings } from "../../state/settings";

export interface Fact {
  readonly label: string;
  readonly value: string;
  readonly color?: string;
}

const NO_DIRECTION = "–";
const DATUM_WORDS = { "sea level": "sea level", ellipsoid: "the WGS 84 ellipsoid" } as const;

/** A row for each reading that the record has. A plane's begins with its strike. */
export function angleFacts(record: OutcropRecord, notation: Notation): Fact[][] {
  return ANGLE_PAIRS.flatMap(([steepness, azimuth]) => {
    const azimuthDeg = record[azimuth];
    if (azimuthDeg === undefined) return [];
    const isPlane = azimuth === "dipDirection";
    const isFlat = isPlane && attitudeOf(record) === "horizontal";
    const strike = isFlat ? NO_DIRECTION : formatDirection(strikeOf(azimuthDeg), notation);
    const direction =
      isFlat && azimuthDeg === 0 ? NO_DIRECTION : formatDirection(azimuthDeg, notation);
    return [
      [
        ...(isPlane ? [{ label: "Strike", value: strike }] : []),
        { label: ATTRIBUTES[steepness].label, value: String(record[steepness]) },
        { label: ATTRIBUTES[azimuth].label, value: direction },
      ],
    ];
  });
}

/** `9.8° east, applied to 300 magnetic`. */
function declinationText(record: OutcropRecord): string | undefined {
  const { declinationDeg } = record;
  if (declinationDeg === undefined) return undefined;
  const asRead = turnedBy(record, -declinationDeg);
  const read = ANGLE_PAIRS.flatMap(([, azimuth]) => asRead[azimuth] ?? []).map(formatAzimuth);
  const size = `${Math.abs(declinationDeg)}° ${declinationDeg < 0 ? "west" : "east"}`;
  return read.length > 0 ? `${size}, applied to ${read.join(" and ")} magnetic` : size;
}

/** `1520 m above sea level`. */
function elevationText(
  { elevationM, elevationDatum }: OutcropRecord,
  { distanceUnit }: FactSettings,
) {
  if (elevationM === undefined) return undefined;
  const height = formatDistance(Math.abs(elevationM), distanceUnit);
  if (!elevationDatum) return `${elevationM < 0 ? "−" : ""}${height}`;
  return `${height} ${elevationM < 0 ? "below" : "above"} ${DATUM_WORDS[elevationDatum]}`;
}

type FactSettings = Pick<Settings, "notation" | "coordinateFormat" | "distanceUnit">;

interface FactSources {
  readonly type: RecordType;
  readonly station: Timeline;
  readonly formations: FormationsById;
  readonly settings: FactSettings;
}

export function otherFacts(
  record: OutcropRecord,
  { type, station, formations, settings }: FactSources,
): Fact[] {
  const fact = (label: string, value: string | undefined): Fact[] =>
    value ? [{ label, value }] : [];
  const { utcOffsetMinutes, locationSource, accuracyM, origin } = record;
  const zone = utcOffsetMinutes === undefined ? "" : ` (UTC${formatUtcOffset(utcOffsetMinutes)})`;
  const [first, second] = station;

  return [
    ...detailFactsOf(type, record, settings.notation).flatMap(({ label, text }) =>
      fact(label, text),
    ),
    ...rolesOfRecord(record).map((role) => {
      const { name, colorHex } = formations.get(record[role] ?? NO_FORMATION.id) ?? NO_FORMATION;
      return { label: ROLE_LABELS[role], value: name, color: colorHex };
    }),
    ...FIELD_SLOTS.flatMap((slot) => fact(slotLabelOf(type, slot), record[customKeyOf(slot)])),
    ...fact("Notes", record.notes),
    ...fact(
      "Station",
      first && second && `${stationNameOf(first.name)}, with ${countOf(station.length, "reading")}`,
    ),
    ...fact("Location", formatLatLon(record, settings.coordinateFormat)),
    ...fact("Elevation", elevationText(record, settings)),
    ...fact(
      "Position from",
      formatPositionSource(locationSource, accuracyM, settings.distanceUnit),
    ),
    ...fact("Declination", declinationText(record)),
    ...fact("Date and time", formatDayAndTime(record) + zone),
    ...fact("Source", origin && formatOrigin(origin)),
  ];
}

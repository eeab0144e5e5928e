import {
  attitudeOf,
  customKeyOf,
  FIELD_SLOTS,
  formatAzimuth,
  formatDayAndTime,
  formatLatLon,
  formatPositionSource,
  formatUtcOffset,
  NO_FORMATION,
  slotLabelOf,
  strikeOf,
  type FormationsById,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";
import type { Settings } from "../../state/settings";

export interface Fact {
  readonly label: string;
  readonly value: string;
  readonly color?: string;
}

export function angleFacts(record: OutcropRecord): Fact[] {
  const { dipAmount, dipDirection } = record;
  if (dipAmount === undefined || dipDirection === undefined) return [];
  const isFlat = attitudeOf(record) === "horizontal";
  return [
    { label: "Strike", value: isFlat ? "–" : formatAzimuth(strikeOf(dipDirection)) },
    { label: "Dip", value: String(dipAmount) },
    {
      label: "Dip direction",
      value: isFlat && dipDirection === 0 ? "–" : formatAzimuth(dipDirection),
    },
  ];
}

export function otherFacts(
  record: OutcropRecord,
  type: RecordType,
  formations: FormationsById,
  settings: Settings,
): Fact[] {
  function formation(label: string, id: string | undefined, isExpected: boolean): Fact[] {
    const { name, colorHex } = formations.get(id ?? NO_FORMATION.id) ?? NO_FORMATION;
    return id !== undefined || isExpected ? [{ label, value: name, color: colorHex }] : [];
  }
  const text = (label: string, value: string | undefined): Fact[] =>
    value ? [{ label, value }] : [];
  const isContact = type.kind === "contact";
  const zone =
    record.utcOffsetMinutes === undefined
      ? ""
      : ` (UTC${formatUtcOffset(record.utcOffsetMinutes)})`;

  return [
    ...formation("Formation", record.formationId, !isContact),
    ...formation("Upper formation", record.upperFormationId, isContact),
    ...formation("Lower formation", record.lowerFormationId, isContact),
    ...FIELD_SLOTS.flatMap((slot) => text(slotLabelOf(type, slot), record[customKeyOf(slot)])),
    ...text("Notes", record.notes),
    { label: "Location", value: formatLatLon(record, settings.coordinateFormat) },
    {
      label: "Position from",
      value: formatPositionSource(record.locationSource, record.accuracyM, settings.distanceUnit),
    },
    { label: "Date and time", value: formatDayAndTime(record) + zone },
  ];
}

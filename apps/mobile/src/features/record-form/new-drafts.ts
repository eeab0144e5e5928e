/* What the form starts with, for each way of opening it. */
import {
  ATTRIBUTE_KEYS,
  BUILT_IN,
  customKeyOf,
  describeType,
  FIELD_SLOTS,
  formatPlainNumber,
  NO_FORMATION_ID,
  observedTimeOf,
  turnedBy,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";
import { FORMATION_ROLES, hasDirection, VALUE_KEYS } from "@outcrop/geology/retype";
import { draftSchema, fieldKeyOf, fromKeys, type Draft } from "./draft";
import { asManual, placeOfRecord, type Place } from "./place";
import { sidePickedAt } from "./reading";

export function blankDraft(recordId: string, isMagnetic: boolean): Draft {
  const time = observedTimeOf(new Date());
  return draftSchema.parse({ recordId, typeId: BUILT_IN.bedding.id, name: "", time, isMagnetic });
}

export function carriedFormations(from: OutcropRecord | undefined, roles = FORMATION_ROLES) {
  const links = fromKeys(
    FORMATION_ROLES,
    (role) => (roles.includes(role) && from?.[role]) || NO_FORMATION_ID,
  );
  return { ...links, carried: from && { from: from.name, links } };
}

/** The next place is in the last record's formation, unless that record lay on a boundary. */
export function formationsAfter(last: OutcropRecord | undefined, lastType: RecordType) {
  return carriedFormations(describeType(lastType).isBoundary ? undefined : last, ["formationId"]);
}

/** The new record is entered here, so the source of its position is known. */
export function placeSharedWith(record: OutcropRecord): Place {
  const place = placeOfRecord(record);
  return place.source === "gps" && !record.origin ? place : asManual(place);
}

/** A reading shows as it was taken. `isMagnetic` is for one that the record does not have yet. */
export function draftEditing(record: OutcropRecord, type: RecordType, isMagnetic: boolean): Draft {
  const { observedAt, utcOffsetMinutes, createdAt, updatedAt, origin } = record;
  const declinationDeg = hasDirection(record) ? record.declinationDeg : undefined;
  const read = turnedBy(record, -(declinationDeg ?? 0));
  const slots = FIELD_SLOTS.filter((slot) => record[customKeyOf(slot)] !== undefined);
  const keys = VALUE_KEYS.filter((key) => record[key] !== undefined);
  return {
    recordId: record.id,
    editing: { createdAt, updatedAt, origin },
    original: { typeId: type.id, keys: [...keys, ...slots.map(customKeyOf)] },
    typeId: type.id,
    name: record.name,
    time: { observedAt, utcOffsetMinutes },
    place: placeOfRecord(record),
    ...fromKeys(VALUE_KEYS, (key) => {
      const value = read[key];
      return typeof value === "string" ? value : formatPlainNumber(value);
    }),
    custom: Object.fromEntries(
      slots.map((slot) => [fieldKeyOf(type.id, slot), record[customKeyOf(slot)] ?? ""]),
    ),
    wantsAngles: false,
    isDirectionAssumed: record.dipAmount === 0 && record.dipDirection === 0,
    isMagnetic: hasDirection(record) ? declinationDeg !== undefined : isMagnetic,
    declinationDeg,
    isRakeFromLeft: false,
    sidesPickedAt: fromKeys(
      ATTRIBUTE_KEYS.filter((key) => keys.includes(key)),
      (key) => sidePickedAt(key, read),
    ),
    notes: record.notes ?? "",
    photos: record.photos ?? [],
  };
}

/** The record's values and place, with the blank draft's id and time, and no photos. */
export function draftDuplicating(record: OutcropRecord, type: RecordType, blank: Draft): Draft {
  const { recordId, time, photos, isMagnetic } = blank;
  return {
    ...draftEditing(record, type, isMagnetic),
    recordId,
    editing: undefined,
    time,
    place: placeSharedWith(record),
    photos,
  };
}

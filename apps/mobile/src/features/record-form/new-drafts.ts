import {
  BUILT_IN,
  customKeyOf,
  FIELD_SLOTS,
  formatPlainNumber,
  NO_FORMATION_ID,
  observedTimeOf,
  type LatLon,
  type OutcropRecord,
} from "@outcrop/geology";
import type { Draft, Place } from "./draft";

/** What makes a draft a new record. */
export interface Fresh {
  readonly recordId: string;
  readonly name: string;
  readonly now: Date;
}

export function manualPlaceAt({ lat, lon }: LatLon): Place {
  return { source: "manual", lat: formatPlainNumber(lat), lon: formatPlainNumber(lon) };
}

/** Six places are a tenth of a metre, which is finer than any finger. */
export function pressedPlaceAt({ lat, lon }: LatLon): Place {
  return manualPlaceAt({ lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) });
}

function placeOf(record: OutcropRecord): Place {
  const { locationSource: source, lat, lon, accuracyM } = record;
  return source === "manual" ? manualPlaceAt(record) : { source, lat, lon, accuracyM };
}

/** Starts from the last record's type, and from its formation unless the unit has probably changed. */
export function draftAfter(
  last: OutcropRecord | undefined,
  { recordId, name, now }: Fresh,
  place: Place = { source: "pending" },
): Draft {
  const crossedBoundary =
    last?.typeId === BUILT_IN.contact.id || last?.typeId === BUILT_IN.fault.id;
  const formationId = crossedBoundary ? undefined : last?.formationId;
  return {
    recordId,
    typeId: last?.typeId ?? BUILT_IN.bedding.id,
    name,
    time: observedTimeOf(now),
    place,
    dipAmount: "",
    dipDirection: "",
    overturned: false,
    wantsAngles: false,
    formationId: formationId ?? NO_FORMATION_ID,
    upperFormationId: NO_FORMATION_ID,
    lowerFormationId: NO_FORMATION_ID,
    formationFrom: formationId === undefined ? undefined : last?.name,
    notes: "",
    custom: {},
    held: { angles: false, formation: false, contact: false, custom: {} },
    photos: [],
  };
}

function formationsOf(record: OutcropRecord) {
  return {
    formationId: record.formationId ?? NO_FORMATION_ID,
    upperFormationId: record.upperFormationId ?? NO_FORMATION_ID,
    lowerFormationId: record.lowerFormationId ?? NO_FORMATION_ID,
  };
}

/** For "Save and add another": the same place, type and formations, and the rest afresh. */
export function draftBeside(saved: OutcropRecord, fresh: Fresh): Draft {
  return { ...draftAfter(saved, fresh, placeOf(saved)), ...formationsOf(saved) };
}

export function draftEditing(record: OutcropRecord): Draft {
  const { observedAt, utcOffsetMinutes, createdAt, updatedAt } = record;
  const custom = FIELD_SLOTS.flatMap((slot) => {
    const value = record[customKeyOf(slot)];
    return value === undefined ? [] : [[slot, value] as const];
  });
  return {
    recordId: record.id,
    editing: { createdAt, updatedAt },
    typeId: record.typeId,
    name: record.name,
    time: { observedAt, utcOffsetMinutes },
    place: placeOf(record),
    dipAmount: formatPlainNumber(record.dipAmount),
    dipDirection: formatPlainNumber(record.dipDirection),
    overturned: record.wayUp === "overturned",
    wantsAngles: false,
    ...formationsOf(record),
    notes: record.notes ?? "",
    custom: {},
    held: {
      angles: record.dipAmount !== undefined,
      formation: record.formationId !== undefined,
      contact: (record.upperFormationId ?? record.lowerFormationId) !== undefined,
      custom: Object.fromEntries(custom),
    },
    photos: record.photos ?? [],
  };
}

export function draftDuplicating(record: OutcropRecord, { recordId, name, now }: Fresh): Draft {
  // The copy is entered here, so it cannot claim to be imported.
  const place = record.locationSource === "none" ? manualPlaceAt(record) : placeOf(record);
  return {
    ...draftEditing(record),
    recordId,
    editing: undefined,
    name,
    time: observedTimeOf(now),
    place,
    photos: [],
  };
}

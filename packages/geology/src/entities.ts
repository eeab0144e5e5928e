/** An instant in UTC, as `Date.prototype.toISOString` writes it, so that text order is time order. */
export type Instant = string;

export interface MappingArea {
  readonly id: string;
  readonly name: string;
  readonly createdAt: Instant;
  readonly updatedAt: Instant;
}

export interface Formation {
  readonly id: string;
  readonly areaId: string;
  readonly name: string;
  readonly colorHex: string;
  readonly description?: string;
  /** Lowest first; the top of the list is the youngest unit. */
  readonly sortOrder: number;
}

export const FIELD_SLOTS = [1, 2, 3, 4, 5] as const;
export type FieldSlot = (typeof FIELD_SLOTS)[number];
export type CustomKey = `custom${FieldSlot}`;
export type FieldKind = "text" | "number" | "choice";

export function customKeyOf(slot: FieldSlot): CustomKey {
  return `custom${slot}`;
}

export interface FieldDef {
  readonly id: string;
  readonly typeId: string;
  readonly slot: FieldSlot;
  readonly label: string;
  readonly kind: FieldKind;
  readonly choices?: readonly string[];
}

export type BuiltInKind = "bedding" | "contact" | "fault" | "joint" | "other";
export type RecordKind = BuiltInKind | "custom";

export interface RecordType {
  readonly id: string;
  readonly name: string;
  readonly builtIn: boolean;
  readonly kind: RecordKind;
  readonly planar: boolean;
  /** Types are shared by all areas. */
  readonly areaId: null;
  readonly fields: readonly FieldDef[];
}

export interface Photo {
  readonly id: string;
  readonly recordId: string;
  /** Relative to the notebook's folder, which moves when an iOS app is updated. */
  readonly localUri: string;
  readonly takenAt: Instant;
  readonly width: number;
  readonly height: number;
}

/** WGS 84 degrees. */
export interface LatLon {
  readonly lat: number;
  readonly lon: number;
}

/** `none` marks an imported position. A manual position has no accuracy. */
export type Position = LatLon &
  (
    | { readonly locationSource: "gps" | "none"; readonly accuracyM?: number }
    | { readonly locationSource: "manual"; readonly accuracyM?: undefined }
  );

/** Degrees, to 0.1. Both angles are absent when the plane was not measured; zero is a measurement. */
export interface Measurement {
  readonly dipAmount?: number;
  /** Clockwise from true north. */
  readonly dipDirection?: number;
  readonly overturned?: boolean;
}

/**
 * An imported record may have no time, or a clock reading in no known zone. Such a reading is
 * held in `observedAt` as if it were UTC, with no offset.
 */
export interface ObservedTime {
  readonly observedAt?: Instant;
  readonly utcOffsetMinutes?: number;
}

export interface FormationLinks {
  readonly formationId?: string;
  readonly lowerFormationId?: string;
  readonly upperFormationId?: string;
}

export type CustomValues = { readonly [key in CustomKey]?: string };

/** Identified by area and id together: one imported file can go into two areas. */
export type OutcropRecord = Position &
  Measurement &
  ObservedTime &
  FormationLinks &
  CustomValues & {
    readonly id: string;
    readonly areaId: string;
    readonly typeId: string;
    readonly name: string;
    readonly notes?: string;
    readonly photos?: readonly Photo[];
    readonly createdAt: Instant;
    readonly updatedAt: Instant;
  };

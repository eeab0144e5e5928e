import type { Measurement } from "./attributes";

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

export type CustomSymbol =
  "lettered" | "cleavage" | "foliation" | "vein" | "lineation" | "hinge" | "sample" | "dot";

export interface RecordType {
  readonly id: string;
  readonly name: string;
  readonly builtIn: boolean;
  readonly kind: RecordKind;
  readonly planar: boolean;
  /** A custom type with none is a lettered plane if it is planar, and otherwise a dot. */
  readonly symbol?: CustomSymbol;
  /** Tells a custom type from others with its symbol: `S1`. */
  readonly mark?: string;
  /** `null` for a type that all areas share. */
  readonly areaId: string | null;
  readonly fields: readonly FieldDef[];
}

export interface Photo {
  readonly id: string;
  readonly recordId: string;
  /** The bare name of a file in its area's photo folder. */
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

/** The source is `none` when nobody knows how the position was got. A manual one has no accuracy. */
export type Position = LatLon &
  (
    | { readonly locationSource: "gps" | "none"; readonly accuracyM?: number }
    | { readonly locationSource: "manual"; readonly accuracyM?: undefined }
  );

/** iOS measures from sea level and Android from the WGS 84 ellipsoid. They differ by up to 100 m. */
export const ELEVATION_DATUMS = ["sea level", "ellipsoid"] as const;

export interface Elevation {
  readonly elevationM?: number;
  /** Absent for an imported elevation whose file does not say. */
  readonly elevationDatum?: (typeof ELEVATION_DATUMS)[number];
}

/** Where a record came from, if it was not entered in this area. */
export interface Origin {
  readonly kind: "import" | "merge";
  /** The file, or the partner's area. */
  readonly name?: string;
}

/**
 * An imported record may have no time, or a clock reading in no known zone. Such a reading is
 * kept in `observedAt` as if it were UTC, with no offset.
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

export type FormationRole = keyof FormationLinks;

export type CustomValues = { readonly [key in CustomKey]?: string };

/** Identified by area and id together: one imported file can go into two areas. */
export type OutcropRecord = Position &
  Elevation &
  Measurement &
  ObservedTime &
  FormationLinks &
  CustomValues & {
    readonly id: string;
    readonly areaId: string;
    readonly typeId: string;
    readonly name: string;
    /** What was added to a magnetic compass's directions, east positive. Those stored are true. */
    readonly declinationDeg?: number;
    readonly origin?: Origin;
    readonly notes?: string;
    readonly photos?: readonly Photo[];
    readonly createdAt: Instant;
    readonly updatedAt: Instant;
  };

/*
 * Everything that can be measured or noted about a structure. A new attribute needs a row here,
 * a place in a type's description, and a CSV column; the rules, form and detail follow.
 */
import type { Attitude } from "./orientation";

interface AttributeBase {
  readonly label: string;
  /** It means something only on a plane with one of these attitudes. Absent: always. */
  readonly attitudes?: readonly Attitude[];
}

/** Degrees, to 0.1. Zero is a measurement. */
export interface AngleAttribute extends AttributeBase {
  readonly kind: "angle";
  readonly maxDeg: number;
  /** Clockwise from true north: 360 is 0, and a declination applies to it. */
  readonly isAzimuth?: boolean;
}

export interface ChoiceAttribute extends AttributeBase {
  readonly kind: "choice";
  /** In lower case, as stored and exported. */
  readonly choices: readonly string[];
}

export type Attribute = AngleAttribute | ChoiceAttribute;

const WITH_STRIKE = ["inclined", "vertical"] as const;

const TABLE = {
  dipAmount: { kind: "angle", label: "Dip", maxDeg: 90 },
  dipDirection: { kind: "angle", label: "Dip direction", maxDeg: 360, isAzimuth: true },
  plunge: { kind: "angle", label: "Plunge", maxDeg: 90 },
  trend: { kind: "angle", label: "Trend", maxDeg: 360, isAzimuth: true },
  /** Either value says that the top is known. A vertical bed that is upright faces its dip direction. */
  wayUp: {
    kind: "choice",
    label: "Way up",
    choices: ["upright", "overturned"],
    attitudes: WITH_STRIKE,
  },
  contactKind: {
    kind: "choice",
    label: "Contact kind",
    choices: ["depositional", "unconformity", "intrusive", "gradational"],
  },
  /** On a vertical fault, normal has the dip direction's side down, and reverse the other side. */
  sense: { kind: "choice", label: "Sense", choices: ["normal", "reverse", "dextral", "sinistral"] },
  /** In the plane, downward from the right-hand strike direction: 90 is straight down dip. */
  rake: { kind: "angle", label: "Rake", maxDeg: 180, attitudes: WITH_STRIKE },
  certainty: { kind: "choice", label: "Certainty", choices: ["observed", "inferred", "concealed"] },
} as const satisfies Record<string, Attribute>;

type Table = typeof TABLE;

export type AttributeKey = keyof Table;
export type AttributeValue<Key extends AttributeKey> = Table[Key] extends ChoiceAttribute
  ? Table[Key]["choices"][number]
  : number;
export type AngleKey = {
  [Key in AttributeKey]: Table[Key] extends AngleAttribute ? Key : never;
}[AttributeKey];
export type ChoiceKey = Exclude<AttributeKey, AngleKey>;

/** An absent attribute was not measured or not established. */
export type Measurement = { readonly [Key in AttributeKey]?: AttributeValue<Key> };

export const ATTRIBUTES: {
  readonly [Key in AttributeKey]: Table[Key] &
    (Key extends AngleKey ? AngleAttribute : AttributeBase);
} = TABLE;

export const ATTRIBUTE_KEYS = Object.keys(TABLE) as readonly AttributeKey[];

/** The two angles of one reading, of which neither means anything alone. */
export type AnglePair = readonly [steepness: AngleKey, azimuth: AngleKey];
export const PLANE_ANGLES: AnglePair = ["dipAmount", "dipDirection"];
export const LINE_ANGLES: AnglePair = ["plunge", "trend"];
export const ANGLE_PAIRS = [PLANE_ANGLES, LINE_ANGLES] as const;

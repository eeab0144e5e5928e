/* What each type of record is. Other code reads this, and does not ask for a type's kind. */
import {
  ATTRIBUTES,
  LINE_ANGLES,
  PLANE_ANGLES,
  type AnglePair,
  type AttributeKey,
  type Measurement,
} from "./attributes";
import type { BuiltInKind, CustomSymbol, FormationRole, RecordType } from "./entities";
import { attitudeOf } from "./orientation";

export type SymbolName = Exclude<BuiltInKind, "other"> | CustomSymbol;

export interface TypeDescription {
  readonly shape: "point" | "plane" | "line";
  readonly symbol: SymbolName;
  /** The reading that it takes. A record keeps any other that it came with. */
  readonly angles?: AnglePair;
  /** A reading that the user may add, and that the symbol does not show. */
  readonly optionalAngles?: AnglePair;
  /** The optional attributes, in the order shown. */
  readonly details: readonly AttributeKey[];
  /** The first gives the symbol its colour. */
  readonly formationRoles: readonly [FormationRole, ...FormationRole[]];
  /** The formation probably changes across it. */
  readonly isBoundary?: boolean;
  /** Its planes come in sets that cross, so a girdle of their poles is no sign of a fold. */
  readonly isFracture?: boolean;
  /** Where symbols crowd, the higher rank gets the room. */
  readonly rank: number;
}

const CUSTOM_RANK = 2;
const POINT = {
  shape: "point",
  details: [],
  formationRoles: ["formationId"],
  rank: CUSTOM_RANK,
} as const;
const PLANE = { ...POINT, shape: "plane", angles: PLANE_ANGLES } as const;
const LINE = { ...POINT, shape: "line", angles: LINE_ANGLES } as const;

const BUILT_IN_DESCRIPTIONS: Readonly<Record<BuiltInKind, TypeDescription>> = {
  bedding: { ...PLANE, symbol: "bedding", details: ["wayUp"], rank: 5 },
  fault: {
    ...PLANE,
    symbol: "fault",
    details: ["sense", "rake", "certainty"],
    isBoundary: true,
    isFracture: true,
    rank: 4,
  },
  contact: {
    ...PLANE,
    symbol: "contact",
    details: ["contactKind", "certainty", "wayUp"],
    formationRoles: ["upperFormationId", "lowerFormationId"],
    isBoundary: true,
    rank: 3,
  },
  joint: { ...PLANE, symbol: "joint", isFracture: true, rank: 1 },
  other: { ...POINT, symbol: "dot", optionalAngles: PLANE_ANGLES, rank: 0 },
};

/** The symbols that a custom type can take, in the order offered. */
export const CUSTOM_SYMBOLS: {
  readonly [Symbol in CustomSymbol]: TypeDescription & {
    readonly symbol: Symbol;
    readonly name: string;
  };
} = {
  lettered: { ...PLANE, symbol: "lettered", name: "Lettered plane" },
  cleavage: { ...PLANE, symbol: "cleavage", name: "Cleavage" },
  foliation: { ...PLANE, symbol: "foliation", name: "Foliation" },
  vein: { ...PLANE, symbol: "vein", isFracture: true, name: "Vein" },
  lineation: { ...LINE, symbol: "lineation", name: "Lineation" },
  hinge: { ...LINE, symbol: "hinge", name: "Fold hinge" },
  sample: { ...POINT, symbol: "sample", name: "Sample" },
  dot: { ...POINT, symbol: "dot", name: "Dot" },
};

export type DescribedType = Pick<RecordType, "kind" | "planar" | "symbol">;

export function customSymbolOf({ symbol, planar }: DescribedType): CustomSymbol {
  return symbol ?? (planar ? "lettered" : "dot");
}

export function describeType(type: DescribedType): TypeDescription {
  return type.kind === "custom"
    ? CUSTOM_SYMBOLS[customSymbolOf(type)]
    : BUILT_IN_DESCRIPTIONS[type.kind];
}

/** The symbol decides whether a custom type is planar. */
export function withSymbol(type: RecordType, symbol: CustomSymbol): RecordType {
  return { ...type, symbol, planar: CUSTOM_SYMBOLS[symbol].shape === "plane" };
}

const ROLES_BY_TYPE_ID = new Map(
  Object.entries(BUILT_IN_DESCRIPTIONS).map(([id, { formationRoles }]) => [id, formationRoles]),
);

/** The id is enough: a built-in type's is its kind, and every custom type has one formation. */
export function formationRolesOf(typeId: string): TypeDescription["formationRoles"] {
  return ROLES_BY_TYPE_ID.get(typeId) ?? POINT.formationRoles;
}

/** Whether a record of this type, lying as measured, can have this detail. */
export function takesDetail(
  type: DescribedType,
  key: AttributeKey,
  measurement: Measurement,
): boolean {
  const { attitudes } = ATTRIBUTES[key];
  const suitsAttitude = attitudes?.some((attitude) => attitude === attitudeOf(measurement)) ?? true;
  return suitsAttitude && describeType(type).details.includes(key);
}

/*
 * The key to the symbols in use. As on a printed map, each row explains one thing: an inferred
 * normal fault is under both "Fault, normal" and "Fault, inferred".
 */
import { ATTRIBUTES, type Attribute, type AttributeKey, type Measurement } from "../attributes";
import type { OutcropRecord, RecordType } from "../entities";
import { attitudeOf, lineAttitudeOf, type Attitude } from "../orientation";
import { typeById } from "../record-types";
import { DETAIL_KEYS } from "../rules/measurement-rules";
import { isDipSlip } from "../slip";
import { symbolOf, typeMarks, type SymbolGeometry } from "../symbols";
import { describeType, takesDetail } from "../type-descriptions";

type Keyed = Measurement & Pick<OutcropRecord, "typeId">;

/** Records whose symbols differ only in angle and colour are of one variant. */
export type SymbolVariants = ReadonlyMap<
  string,
  { readonly example: Keyed; readonly count: number }
>;

export interface KeyRow {
  readonly label: string;
  /** A plane strikes east–west, and a line points east. It has no number. */
  readonly symbol: SymbolGeometry;
}

/** In the key's order, each with the dip or plunge that it is drawn at. */
const ATTITUDES: readonly { attitude: Attitude; words?: string; steepnessDeg?: number }[] = [
  { attitude: "inclined", steepnessDeg: 45 },
  { attitude: "vertical", words: "vertical", steepnessDeg: 90 },
  { attitude: "horizontal", words: "horizontal", steepnessDeg: 0 },
  { attitude: "unmeasured", words: "not measured" },
];

/** Nearly every record is plain, and joining its id afresh would be most of the cost of counting. */
const plainVariants = new Map<string, { [Each in Attitude]?: string }>();

function variantOf(record: Keyed): string {
  const attitude = attitudeOf(record);
  let plain = plainVariants.get(record.typeId);
  if (!plain) plainVariants.set(record.typeId, (plain = {}));
  let variant = (plain[attitude] ??= record.typeId + attitude);
  if (record.trend !== undefined) variant += lineAttitudeOf(record);
  for (let index = 0; index < DETAIL_KEYS.length; index++) {
    const key = DETAIL_KEYS[index]!;
    const value = record[key];
    if (value !== undefined) variant += typeof value === "string" ? key + value : key;
  }
  return variant;
}

/** The variants with these records counted in, or with a `step` of −1 counted out. */
export function countVariants(
  records: readonly Keyed[],
  step: 1 | -1 = 1,
  counted: SymbolVariants = new Map(),
): SymbolVariants {
  const variants = new Map([...counted].map(([id, tally]) => [id, { ...tally }]));
  for (const record of records) {
    const id = variantOf(record);
    const tally = variants.get(id);
    if (!tally) variants.set(id, { example: record, count: step });
    else if ((tally.count += step) === 0) variants.delete(id);
  }
  return variants;
}

/** On a vertical plane a ball marks a side, whichever value put it there. */
function detailWordsOf(key: AttributeKey, sample: Measurement): string {
  const isVertical = attitudeOf(sample) === "vertical";
  if (sample.wayUp === "upright" || (sample.wayUp && isVertical)) return "top known";
  if (sample.sense && isVertical && isDipSlip(sample.sense)) return "ball on the down side";
  if (sample.rake !== undefined) return "slip line";
  const value = sample[key];
  return typeof value === "string" ? value : ATTRIBUTES[key].label.toLowerCase();
}

/** One sample of each value that these records have for a detail. */
function valuesInUse(key: AttributeKey, records: readonly Keyed[]): (string | number)[] {
  const attribute: Attribute = ATTRIBUTES[key];
  const values: unknown[] = records.flatMap((record) => record[key] ?? []);
  if (attribute.kind === "angle") return values.length > 0 ? [attribute.maxDeg / 4] : [];
  return attribute.choices.filter((choice) => values.includes(choice));
}

/** A horizontal fault keeps its sense as a word, but no mark shows it. */
function isDrawn(type: RecordType, key: AttributeKey, lying: Measurement): boolean {
  const attribute: Attribute = ATTRIBUTES[key];
  function inkOf(value?: string): string {
    const { strokes, fillPath } = symbolOf(type, { ...lying, [key]: value }).glyph;
    return fillPath + strokes.map(({ path }) => path).join();
  }
  return (
    takesDetail(type, key, lying) &&
    (attribute.kind === "angle" || attribute.choices.some((value) => inkOf(value) !== inkOf()))
  );
}

function rowsOf(type: RecordType, examples: readonly Keyed[], mark?: string): KeyRow[] {
  const { shape, angles, details } = describeType(type);
  const rows = new Map<string, KeyRow>();
  function add(sample: Measurement, ...words: (string | undefined)[]): void {
    const label = [type.name, ...words].filter(Boolean).join(", ");
    const symbol = { ...symbolOf(type, sample, mark), dipLabel: undefined };
    if (!rows.has(label)) rows.set(label, { label, symbol });
  }

  for (const { attitude, words, steepnessDeg } of ATTITUDES) {
    const alike = examples.filter(
      (record) => (shape === "line" ? lineAttitudeOf(record) : attitudeOf(record)) === attitude,
    );
    const lying = angles
      ? { [angles[0]]: steepnessDeg, [angles[1]]: shape === "line" ? 90 : 0 }
      : {};
    const keys = details.filter((key) => isDrawn(type, key, lying));
    if (alike.some((record) => keys.every((key) => record[key] === undefined)))
      add(lying, angles && words);
    for (const key of keys) {
      for (const value of valuesInUse(key, alike)) {
        const sample = { ...lying, [key]: value };
        add(sample, words, detailWordsOf(key, sample));
      }
    }
  }
  return [...rows.values()];
}

export function symbolKeyOf(variants: SymbolVariants, types: readonly RecordType[]): KeyRow[] {
  const marks = typeMarks(types);
  const examples = [...variants.values()].map(({ example }) => example);
  return types.flatMap((type) =>
    rowsOf(
      type,
      examples.filter(({ typeId }) => typeById(types, typeId).id === type.id),
      marks.get(type.id),
    ),
  );
}

import { ATTRIBUTE_KEYS, ATTRIBUTES } from "../attributes";
import { formatAttribute } from "../details";
import { customKeyOf, FIELD_SLOTS, type OutcropRecord, type RecordType } from "../entities";
import type { Notation } from "../notation";
import { slotLabelOf, typeById } from "../record-types";
import { formatPositionSource, type FormationsById } from "../records";
import { formatIsoTime } from "../time";
import type { RecordPair } from "./compare-records";
import { COMMON_KEYS, COMMON_LABELS, type CommonKey } from "./record-values";

/** In words. A value that one side lacks is empty. */
export interface Difference {
  readonly label: string;
  readonly mine: string;
  readonly theirs: string;
}

/** The types and formations include any that the merge would add. */
export interface Wording {
  readonly types: readonly RecordType[];
  readonly formations: FormationsById;
  readonly notation: Notation;
}

function textOf(key: CommonKey, record: OutcropRecord, { types, formations }: Wording): string {
  switch (key) {
    case "typeId":
      return typeById(types, record.typeId).name;
    case "lat":
    case "lon":
      return `${record.lat}, ${record.lon}`;
    case "locationSource":
    case "accuracyM":
      return formatPositionSource(record.locationSource, record.accuracyM, "metres");
    case "elevationM":
    case "elevationDatum":
      if (record.elevationM === undefined) return "";
      return [`${record.elevationM} m`, record.elevationDatum].filter(Boolean).join(", ");
    case "observedAt":
    case "utcOffsetMinutes":
      return formatIsoTime(record).replace("T", " ");
    case "formationId":
    case "upperFormationId":
    case "lowerFormationId":
      return formations.get(record[key] ?? "")?.name ?? "";
    default:
      return String(record[key] ?? "");
  }
}

/** What choosing theirs would change. */
export function differencesOf({ mine, updated }: RecordPair, wording: Wording): Difference[] {
  const differences: Difference[] = [];
  function compare(label: string, wordsOf: (record: OutcropRecord) => string): void {
    const [before, after] = [wordsOf(mine), wordsOf(updated)];
    const last = differences.at(-1);
    const isListed = last?.label === label && last.mine === before;
    if (before !== after && !isListed) differences.push({ label, mine: before, theirs: after });
  }

  for (const key of ATTRIBUTE_KEYS)
    compare(ATTRIBUTES[key].label, (record) => formatAttribute(key, record, wording.notation));
  for (const key of COMMON_KEYS)
    compare(COMMON_LABELS[key], (record) => textOf(key, record, wording));
  const type = typeById(wording.types, updated.typeId);
  for (const slot of FIELD_SLOTS)
    compare(slotLabelOf(type, slot), (record) => record[customKeyOf(slot)] ?? "");
  compare("Photos", ({ photos }) => String(photos?.length ?? 0));
  return differences;
}

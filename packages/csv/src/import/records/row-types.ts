import {
  BUILT_IN,
  describeType,
  nameKey,
  OVERTURNED_BEDDING_NAME,
  typeById,
  type AttributeKey,
  type CustomSymbol,
  type RecordType,
} from "@outcrop/geology";
import { CSV_LIMITS } from "../../limits";
import type { Table } from "../../table/table";
import { meansBlank } from "../../text/cell-text";
import { cutToFit, memoised } from "../../text/words";
import { OVERTURNED_BEDDING_ID, type RecordChoices } from "./choices";
import { detailsNamedIn } from "./details";
import { createTypeFinder, fittingSymbol, namesLine } from "./type-words";

/** A word in the file that names no type here. */
export interface UnknownType {
  readonly word: string;
  /** For a new type of that name. */
  readonly symbol: CustomSymbol;
}

interface WordTally {
  readonly word: string;
  planes: number;
  lines: number;
}

/** What a type cell makes of its rows. */
interface TypeMeaning {
  readonly type: RecordType;
  readonly details: readonly (readonly [AttributeKey, string])[];
  readonly isLine: boolean;
  /** The cell, where it says more than the type does. */
  readonly note: string;
  /** For a word that is not known here: what its rows hold. */
  readonly tally?: WordTally;
}

export function createTypeReader(
  { isOwnExport }: Table,
  { columns, typeIdForAll, typeIdByWord, newTypes = [] }: RecordChoices,
  existing: readonly RecordType[],
) {
  const findType = createTypeFinder(existing);
  const tallies = new Map<string, WordTally>();

  function meaningAs(type: RecordType, words: string, note = ""): TypeMeaning {
    const { shape, details } = describeType(type);
    return {
      type,
      details: detailsNamedIn(words).filter(([key]) => details.includes(key)),
      isLine: shape === "line",
      note,
    };
  }

  function chosen(typeId: string, word: string): TypeMeaning {
    return typeId === OVERTURNED_BEDDING_ID
      ? meaningAs(BUILT_IN.bedding, OVERTURNED_BEDDING_NAME)
      : meaningAs(typeById([...existing, ...newTypes], typeId), word);
  }

  const meaningOf = memoised((text): TypeMeaning => {
    if (columns.type === undefined && text === "") return chosen(typeIdForAll ?? "", "");
    const found = findType(text);
    if (found && (found.isExact || !isOwnExport))
      return meaningAs(found.type, text, found.isExact ? "" : text);
    if (meansBlank(text)) return meaningAs(BUILT_IN.other, "");

    const word = cutToFit(text, CSV_LIMITS.nameLength);
    const key = nameKey(word);
    const tally = tallies.get(key) ?? { word, planes: 0, lines: 0 };
    tallies.set(key, tally);
    const typeId = typeIdByWord?.get(key);
    if (typeId) return { ...chosen(typeId, word), tally };
    return { type: BUILT_IN.other, details: [], isLine: namesLine(word), note: text, tally };
  });

  function unknownTypes(): UnknownType[] {
    return Array.from(tallies.values(), ({ word, planes, lines }) => {
      const shape = lines > planes ? "line" : planes > 0 ? "plane" : "point";
      return { word, symbol: fittingSymbol(word, shape) };
    });
  }

  return { meaningOf, unknownTypes };
}

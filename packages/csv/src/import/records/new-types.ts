import {
  capitalised,
  firstProblem,
  LIMITS,
  nameKey,
  typeProblems,
  withSymbol,
  type RecordType,
} from "@outcrop/geology";
import { cutToFit } from "../../text/words";
import type { ImportContext } from "../import-plan";
import type { RecordChoices } from "./choices";
import type { UnknownType } from "./row-types";

/** The custom type that a word would make. Nothing if there is no room, or its name is taken. */
export function newTypeFor(
  { word, symbol }: UnknownType,
  { newTypes = [] }: RecordChoices,
  { types, newId }: ImportContext,
): RecordType | undefined {
  const name = cutToFit(capitalised(word.replace(/\s+/g, " ")), LIMITS.typeNameLength);
  const type = withSymbol(
    { id: newId(), name, builtIn: false, kind: "custom", planar: false, areaId: null, fields: [] },
    symbol,
  );
  return firstProblem(typeProblems(type, [...types, ...newTypes])) ? undefined : type;
}

/** Matches a word to a type, which may be `newType`. A new type that no word uses is dropped. */
export function withTypeForWord(
  choices: RecordChoices,
  word: string,
  typeId: string | undefined,
  newType?: RecordType,
): Pick<RecordChoices, "typeIdByWord" | "newTypes"> {
  const typeIdByWord = new Map(choices.typeIdByWord).set(nameKey(word), typeId);
  const usedIds = new Set(typeIdByWord.values());
  const newTypes = (choices.newTypes ?? []).concat(newType ?? []);
  return { typeIdByWord, newTypes: newTypes.filter(({ id }) => usedIds.has(id)) };
}

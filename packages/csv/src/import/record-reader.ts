import {
  BUILT_IN,
  customKeyOf,
  FIELD_SLOTS,
  fieldInSlot,
  LIMITS,
  nameKey,
  parseCoordinate,
  parseTypedNumber,
  recordProblems,
  tidyCustomValue,
  tidyMeasurement,
  typeById,
  unusedRecordNames,
  type CustomKey,
  type OutcropRecord,
  type Problem,
  type RecordInput,
} from "@outcrop/geology";
import { meansBlank } from "../text/cell-text";
import type { Row } from "../text/row-reader";
import { readAngles } from "./angles";
import { dateOrderOf, readDate } from "./dates";
import { createFormationFinder } from "./formation-finder";
import { cutToFit, withFound, type ImportContext } from "./import-plan";
import { angleCellsOf, typeWords, type RecordChoices, type TypeMeaning } from "./record-choices";
import { cellAt } from "./sheet";

type RowReading =
  | { readonly problem: string }
  | { readonly record: OutcropRecord; readonly warnings: readonly string[] };

const YES = /^(?:y|yes|true|1|x|overturned)$/i;
const NO = /^(?:n|no|false|0|upright)$/i;

/** A file repeats a few words thousands of times, so each is looked up once. */
function remembering<Value>(lookUp: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    if (!known.has(text)) known.set(text, lookUp(text));
    return known.get(text) as Value;
  };
}

/** Turns rows into records. Whatever has no place in a record is kept in its notes. */
export function createRecordReader(choices: RecordChoices, context: ImportContext) {
  const {
    columns,
    typeIdForAll = BUILT_IN.bedding.id,
    typeIdByWord,
    formationIdByName,
    dateOrder,
  } = choices;
  const { area, types, newId, now } = context;
  const finder = createFormationFinder(context);
  const nextName = unusedRecordNames(context.records, area.name);
  const customSlots = FIELD_SLOTS.filter((slot) => columns[customKeyOf(slot)] !== undefined);
  const words = typeWords(types);

  const meaningOf = remembering((word): TypeMeaning | undefined => {
    const chosenId = columns.type === undefined ? typeIdForAll : typeIdByWord?.get(nameKey(word));
    return chosenId ? { type: typeById(types, chosenId) } : words.get(nameKey(word));
  });
  const formationIdOf = remembering((name) =>
    name === "" ? undefined : formationIdByName?.get(nameKey(name)) || finder.findOrCreate(name).id,
  );

  function problemWith(row: Row, input: RecordInput, { code, message }: Problem): string {
    const columnOf: { [input in RecordInput]?: number } = { ...columns, dipAmount: columns.dip };
    return code === "invalid" ? withFound(message, cellAt(row, columnOf[input])) : message;
  }

  function timeOf(row: Row) {
    const day = cellAt(row, columns.date);
    const text = day && `${day} ${cellAt(row, columns.timeOfDay)}`.trim();
    const ownOrder = dateOrderOf(text);
    return {
      text,
      time: text ? readDate(text, ownOrder === "either" ? dateOrder : ownOrder) : undefined,
    };
  }

  function read(row: Row): RowReading {
    const word = cellAt(row, columns.type);
    const meaning = meaningOf(word);
    const type = meaning?.type ?? BUILT_IN.other;
    const { dipAmount, dipDirection, problem, warning } = readAngles(angleCellsOf(row, columns));
    if (problem) return { problem };

    const custom: { [key in CustomKey]?: string } = {};
    for (const slot of customSlots) {
      const key = customKeyOf(slot);
      const value = cellAt(row, columns[key]);
      if (value) custom[key] = tidyCustomValue(value, fieldInSlot(type, slot));
    }
    const fullName = cellAt(row, columns.name);
    const name = cutToFit(fullName, LIMITS.recordNameLength) || nextName();
    const lat = parseCoordinate(cellAt(row, columns.lat), "lat") ?? NaN;
    const lon = parseCoordinate(cellAt(row, columns.lon), "lon") ?? NaN;
    const problems = Object.entries(
      recordProblems({ name, lat, lon, dipAmount, dipDirection, ...custom }, type),
    );
    if (problems.length > 0) {
      return {
        problem: problems
          .map(([input, text]) => problemWith(row, input as RecordInput, text))
          .join(". "),
      };
    }

    const { text: dateText, time } = timeOf(row);
    const warnings = warning ? [warning] : [];
    const notes = [cellAt(row, columns.notes)];
    if (word && !meaning) notes.push(`Type: ${word}`);
    if (fullName && fullName !== name) notes.push(`Name: ${fullName}`);
    function keepUnread(label: string, text: string): void {
      if (meansBlank(text)) return;
      notes.push(`${label}: ${text}`);
      warnings.push(`${withFound(`${label} could not be read`, text)}. It is kept in the notes`);
    }

    const accuracyText = cellAt(row, columns.accuracy);
    const accuracyM = parseTypedNumber(accuracyText.replace(/^±| ?m$/g, "")) ?? 0;
    const wayUp = cellAt(row, columns.overturned);
    const overturned = meaning?.overturned || YES.test(wayUp);
    if (!time) keepUnread("Date", dateText);
    if (Number.isNaN(accuracyM)) keepUnread("Accuracy", accuracyText);
    if (!overturned && !NO.test(wayUp)) keepUnread("Overturned", wayUp);

    const record: OutcropRecord = {
      id: cellAt(row, columns.id) || newId(),
      areaId: area.id,
      typeId: type.id,
      name,
      lat,
      lon,
      locationSource: "none",
      accuracyM: accuracyM > 0 ? accuracyM : undefined,
      observedAt: time?.observedAt,
      utcOffsetMinutes: time?.utcOffsetMinutes,
      formationId: formationIdOf(cellAt(row, columns.formation)),
      upperFormationId: formationIdOf(cellAt(row, columns.upperFormation)),
      lowerFormationId: formationIdOf(cellAt(row, columns.lowerFormation)),
      notes: notes.filter(Boolean).join("\n") || undefined,
      origin: { kind: "import" },
      createdAt: now,
      updatedAt: now,
      ...tidyMeasurement(
        { dipAmount, dipDirection, wayUp: overturned ? "overturned" : undefined },
        type,
      ),
      ...custom,
    };
    return { record, warnings };
  }

  return { read, createdFormations: finder.created };
}

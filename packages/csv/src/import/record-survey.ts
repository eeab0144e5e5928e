import { forEachWithProgress, nameKey, parseTypedNumber, type OnProgress } from "@outcrop/geology";
import { readAngles } from "./angles";
import type { ColumnMap, RecordTarget } from "./columns";
import { dateOrderOf, type DateOrder } from "./dates";
import { createFormationFinder } from "./formation-finder";
import type { ImportContext } from "./import-plan";
import { angleCellsOf, typeWords, type RecordChoices } from "./record-choices";
import { cellAt, type Sheet } from "./sheet";

/** What the preview has to tell or ask, from a look at every row. */
export interface RecordSurvey {
  /** Why no row could be imported with these columns. */
  readonly problem?: string;
  readonly unknownTypeWords: readonly string[];
  readonly unknownFormationNames: readonly string[];
  readonly needsRightHandRule: boolean;
  /** Set when the dates themselves settle it. */
  readonly dateOrder?: DateOrder;
  /** Set when they do not: one of the dates that could be read both ways. */
  readonly ambiguousDate?: string;
}

/** No slip of the finger makes degrees this large. */
const LEAST_PROJECTED = 1000;

function columnsProblem({
  lat,
  lon,
  dip,
  dipDirection,
  strike,
}: ColumnMap<RecordTarget>): string | undefined {
  if (lat === undefined || lon === undefined) {
    return "No coordinates were found. Every record needs a latitude and a longitude: choose their columns, if the file has them.";
  }
  const hasDirection = (dipDirection ?? strike) !== undefined;
  if (dip !== undefined && !hasDirection)
    return "Choose the column that holds the dip direction or the strike.";
  return dip === undefined && hasDirection ? "Choose the column that holds the dip." : undefined;
}

/** One spelling of each name that is not known. */
function unknownAmong(names: ReadonlySet<string>, isKnown: (name: string) => boolean): string[] {
  const unknown = [...names].filter((name) => name !== "" && !isKnown(name));
  return [...new Map(unknown.reverse().map((name) => [nameKey(name), name])).values()].reverse();
}

export async function surveyRecords(
  sheet: Sheet,
  columns: ColumnMap<RecordTarget>,
  context: ImportContext,
  onProgress?: OnProgress,
): Promise<RecordSurvey> {
  const words = new Set<string>();
  const names = new Set<string>();
  const dateExamples = new Map<ReturnType<typeof dateOrderOf>, string>();
  let projectedCount = 0;
  let needsRightHandRule = false;

  await forEachWithProgress(sheet.rows, onProgress, (row) => {
    words.add(cellAt(row, columns.type));
    names
      .add(cellAt(row, columns.formation))
      .add(cellAt(row, columns.upperFormation))
      .add(cellAt(row, columns.lowerFormation));
    const date = cellAt(row, columns.date);
    dateExamples.set(dateOrderOf(date), date);
    const sizeOf = (column?: number) => Math.abs(parseTypedNumber(cellAt(row, column)) ?? 0);
    if (sizeOf(columns.lat) > LEAST_PROJECTED && sizeOf(columns.lon) > LEAST_PROJECTED)
      projectedCount++;
    needsRightHandRule ||= readAngles(angleCellsOf(row, columns)).assumesRightHandRule === true;
  });

  const known = typeWords(context.types);
  const finder = createFormationFinder(context);
  const orders = (["day-first", "month-first"] as const).filter((order) => dateExamples.has(order));
  return {
    problem:
      projectedCount > sheet.rows.length / 2
        ? "The coordinates in this file are projected (metres or feet). Latitude and longitude are needed: convert them to WGS 84 in your GIS."
        : columnsProblem(columns),
    unknownTypeWords: unknownAmong(words, (word) => known.has(nameKey(word))),
    unknownFormationNames: unknownAmong(names, (name) => finder.find(name) !== undefined),
    needsRightHandRule,
    ...(orders.length === 1
      ? { dateOrder: orders[0] }
      : { ambiguousDate: dateExamples.get("either") }),
  };
}

/** What still stands between the user and the import. */
export function openQuestion(survey: RecordSurvey, choices: RecordChoices): string | undefined {
  if (survey.problem) return survey.problem;
  if (survey.needsRightHandRule && !choices.isRightHandRule) {
    return "Some rows have a strike and no dip side. Confirm the right-hand rule, or choose a dip side column.";
  }
  if (survey.ambiguousDate && !choices.dateOrder)
    return `Say whether the day or the month comes first in ${survey.ambiguousDate}.`;
  return undefined;
}

import {
  forEachWithProgress,
  hexOfRgb,
  parseColorHex,
  parseTypedNumber,
  type Formation,
  type OnProgress,
} from "@outcrop/geology";
import type { ColumnMap, FormationTarget } from "./columns";
import { createFormationFinder, describedAs } from "./formation-finder";
import { aboutRow, withFound, type ImportContext, type ImportPlan } from "./import-plan";
import { cellAt, overflowProblem, type Sheet } from "./sheet";

const RGB = /^(?:rgb\()?(\d{1,3})[ ,;]+(\d{1,3})[ ,;]+(\d{1,3})\)?$/i;

/** `#E2B854`, or `226;184;084` as geological surveys write it. */
function readColor(text: string): string | undefined {
  const [red = NaN, green = NaN, blue = NaN] = RGB.exec(text)?.slice(1).map(Number) ?? [];
  return Math.max(red, green, blue) <= 255 ? hexOfRgb([red, green, blue]) : parseColorHex(text);
}

export function formationColumnsProblem(columns: ColumnMap<FormationTarget>): string | undefined {
  return columns.name === undefined
    ? "Choose the column that holds the formations' names."
    : undefined;
}

/**
 * Formations that the area already has take the file's colour, description and order, so that a
 * team ends up with one map. Those that the file does not name follow them.
 */
export async function planFormationImport(
  sheet: Sheet,
  columns: ColumnMap<FormationTarget>,
  context: ImportContext,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const finder = createFormationFinder(context);
  const listed = new Map<string, { formation: Formation; order: number }>();
  const errors: string[] = [];
  const warnings: string[] = [];

  await forEachWithProgress(sheet.rows, onProgress, (row, index) => {
    const cell = (target: FormationTarget) => cellAt(row, columns[target]);
    const note = (list: string[], message: string) =>
      void list.push(aboutRow(index, row.line, message));
    const problem = overflowProblem(sheet, row) ?? (cell("name") ? undefined : "Name is required");
    if (problem) return note(errors, problem);
    const found = finder.findOrCreate(cell("name"));
    if (listed.has(found.id))
      return note(warnings, `${found.name} is in the file already, so this row was skipped`);

    const colorHex = readColor(cell("color"));
    if (columns.color !== undefined && !colorHex)
      note(
        warnings,
        `${withFound("Colour must be like #2E9E5B or 46;158;91", cell("color"))}. ${found.name} is ${found.colorHex} instead`,
      );
    const order = parseTypedNumber(cell("order")) ?? Number.MAX_VALUE;
    if (Number.isNaN(order))
      note(warnings, `${withFound("Order must be a number", cell("order"))}. It goes last`);
    listed.set(found.id, {
      formation: {
        ...found,
        colorHex: colorHex ?? found.colorHex,
        description: describedAs(found, cell("description")),
      },
      order: Number.isNaN(order) ? Number.MAX_VALUE : order,
    });
  });

  const inFile = [...listed.values()]
    .sort((a, b) => a.order - b.order)
    .map(({ formation }) => formation);
  const others = context.formations.filter(({ id }) => !listed.has(id));
  const formations = [...inFile, ...others].map((formation, sortOrder) => ({
    ...formation,
    sortOrder,
  }));
  return { formations, records: [], importedCount: inFile.length, errors, warnings };
}

import {
  countOf,
  forEachWithProgress,
  hexOfRgb,
  notesProblem,
  parseColorHex,
  parseWrittenNumber,
  type Formation,
  type OnProgress,
} from "@outcrop/geology";
import { createRowChecker } from "../../table/row-shapes";
import { columnName, otherColumns, titleRowsLeftOut, type Table } from "../../table/table";
import { meansBlank, readTextCell } from "../../text/cell-text";
import { listOf, withFound } from "../../text/words";
import type { ColumnMap, FormationTarget } from "../columns/targets";
import { aboutRow, leftOutSentence, type ImportContext, type ImportPlan } from "../import-plan";
import {
  createFormationFinder,
  describedAs,
  longNameProblem,
  meansNoFormation,
} from "./formation-finder";
import { reordered } from "./formation-order";

type Columns = ColumnMap<FormationTarget>;

const RGB =
  /^(?:rgba?)?[([]?(\d{1,3})[ ,;/-]{1,3}(\d{1,3})[ ,;/-]{1,3}(\d{1,3})(?:, ?255)?[)\]]?$/i;
const CHANNELS = ["red", "green", "blue"] as const;

/** `#E2B854`, or `226;184;084` as geological surveys write it. */
function parseColor(text: string): string | undefined {
  const [red = NaN, green = NaN, blue = NaN] = RGB.exec(text)?.slice(1).map(Number) ?? [];
  return Math.max(red, green, blue) <= 255 ? hexOfRgb([red, green, blue]) : parseColorHex(text);
}

function valuesOf(cells: readonly string[], columns: Columns) {
  const cell = (target: FormationTarget) => readTextCell(cells[columns[target] ?? -1]);
  const channels = CHANNELS.map((channel) => cell(channel).replace(/[.,]0$/, ""));
  return {
    name: cell("name"),
    color: cell("color") || channels.filter(Boolean).join(";"),
    description: cell("description"),
    order: cell("order"),
  };
}

export function formationsLeftOut(table: Table, columns: Columns): string | undefined {
  const names = otherColumns(table, Object.values(columns)).map((at) => columnName(table, at));
  return leftOutSentence([listOf(names), ...titleRowsLeftOut(table)]);
}

/**
 * Formations that the area already has take the file's colour, description and order, so that a
 * team ends up with one map. New ones that the file does not place go last, in the file's order.
 */
export async function planFormationImport(
  table: Table,
  columns: Columns,
  context: ImportContext,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const colorsInFile: string[] = [];
  await forEachWithProgress(table.rows, onProgress && (() => onProgress(0)), ({ cells }) => {
    const colorHex = parseColor(valuesOf(cells, columns).color);
    if (colorHex) colorsInFile.push(colorHex);
  });
  const finder = createFormationFinder(context, colorsInFile);
  const check = createRowChecker(table, [columns.name]);
  const listed = new Map<string, Formation>();
  const orders = new Map<string, number>();
  const errors: string[] = [];
  const warnings: string[] = [];

  function problemWith(name: string, description: string): string | undefined {
    const existing = finder.find(name);
    if (existing || table.isOwnExport ? name === "" : meansNoFormation(name))
      return "Name is required";
    return notesProblem(description, existing?.description, "Description")?.message;
  }

  await forEachWithProgress(table.rows, onProgress, (row, index) => {
    const warn = (message: string) => void warnings.push(aboutRow(index, row.line, message));
    const checked = check(row);
    const { name, color, description, order } = valuesOf(checked.cells, columns);
    const problem = checked.problem ?? longNameProblem(name) ?? problemWith(name, description);
    if (problem) return void errors.push(aboutRow(index, row.line, problem));
    const found = finder.findOrCreate(name);
    if (listed.has(found.id))
      return warn(`${found.name} is in the file already, so this row was skipped`);
    if (checked.warning) warn(checked.warning);

    const colorHex = parseColor(color);
    if ((columns.color ?? columns.red) !== undefined && !colorHex)
      warn(
        `${withFound("Colour must be like #2E9E5B or 46;158;91", color)}. ${found.name} is ${found.colorHex} instead`,
      );
    const place = meansBlank(order) ? undefined : parseWrittenNumber(order);
    if (Number.isNaN(place)) warn(`${withFound("Order must be a number", order)}. It was not used`);
    else if (place !== undefined) orders.set(found.id, place);
    listed.set(found.id, {
      ...found,
      colorHex: colorHex ?? found.colorHex,
      description: describedAs(found, description),
    });
  });

  const all = [...context.formations, ...finder.created].map((each) => listed.get(each.id) ?? each);
  const remarks = [
    finder.created.length > 0 &&
      `${countOf(finder.created.length, "formation")} added to this area.`,
    formationsLeftOut(table, columns),
  ];
  return {
    formations: reordered(all, orders),
    records: [],
    types: [],
    report: {
      importedCount: listed.size,
      skippedCount: table.rows.length - listed.size,
      errors,
      warnings,
      remarks: remarks.flatMap((remark) => remark || []),
    },
  };
}

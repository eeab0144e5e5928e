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
import type { Table } from "../../table/table";
import { meansBlank, readTextCell } from "../../text/cell-text";
import { withFound, withNewLines } from "../../text/words";
import type { ColumnMap, FormationTarget } from "../columns/targets";
import { aboutRow, type ImportContext, type ImportPlan } from "../import-plan";
import { leftOutSentence, spareColumnsOf, type ColumnChoices } from "../spare-columns";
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
const TOTAL = /^(?:grand |sub-?)?totals?:?$/i;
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

/**
 * Formations that the area already has take the file's colour, description and order, so that a
 * team ends up with one map. New ones that the file does not place go last, in the file's order.
 */
export async function planFormationImport(
  table: Table,
  choices: ColumnChoices<FormationTarget>,
  context: ImportContext,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const { columns } = choices;
  const spare = spareColumnsOf(table, choices);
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

  function keptLines(cells: readonly string[]): string {
    const lines = spare.flatMap(({ column, name, isKept }) => {
      const text = isKept && readTextCell(cells[column]);
      return text ? `${name}: ${text}` : [];
    });
    return lines.join("\n");
  }

  function problemWith(name: string, description: string, kept: string): string | undefined {
    const existing = finder.find(name);
    const isAsWritten = existing ?? table.isOwnExport;
    if (isAsWritten ? name === "" : meansNoFormation(name)) return "Name is required";
    if (!isAsWritten && TOTAL.test(name)) return "It is a total, and not a formation";
    const whole = withNewLines(description || existing?.description, kept) ?? "";
    return notesProblem(whole, existing?.description, "Description")?.message;
  }

  await forEachWithProgress(table.rows, onProgress, (row, index) => {
    const warn = (message: string) => void warnings.push(aboutRow(index, row.line, message));
    const checked = check(row);
    const { name, color, description, order } = valuesOf(checked.cells, columns);
    const kept = keptLines(checked.cells);
    const problem =
      checked.problem ?? longNameProblem(name) ?? problemWith(name, description, kept);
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
      description: withNewLines(describedAs(found, description), kept),
    });
  });

  const all = [...context.formations, ...finder.created].map((each) => listed.get(each.id) ?? each);
  const remarks = [
    finder.created.length > 0 &&
      `${countOf(finder.created.length, "formation")} added to this area.`,
    leftOutSentence(table, spare),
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

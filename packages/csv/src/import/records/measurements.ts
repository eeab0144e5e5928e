import {
  ATTRIBUTES,
  BUILT_IN,
  describeType,
  RADIANS_PER_DEGREE,
  slipLineOf,
  takesDetail,
  type Line,
  type Measurement,
  type RecordType,
} from "@outcrop/geology";
import { parseAngle, parseBearing } from "@outcrop/geology/bearings";
import { mostOf, sampleOf, type Table } from "../../table/table";
import { headerWords } from "../columns/header-names";
import { angleCellsOf, asLine, readingOrderOf, readPlane, type AngleCells } from "./angles";
import type { RecordChoices } from "./choices";
import type { CurrentRow } from "./current-row";
import { createDetailReader, type Values } from "./details";
import { createTypeReader } from "./row-types";
import { marksLine, marksShape } from "./type-words";

/** Whole degrees in a file put a slip line this far from the one that its rake gives. */
const SAME_LINE_DEG = 3;

function repeatsRake({ plunge, trend }: Partial<Line>, measurement: Measurement): boolean {
  const slip = slipLineOf(measurement);
  if (!slip || plunge === undefined || trend === undefined) return false;
  const [a, b] = [plunge * RADIANS_PER_DEGREE, slip.plunge * RADIANS_PER_DEGREE];
  const turn = (trend - slip.trend) * RADIANS_PER_DEGREE;
  const cosine = Math.sin(a) * Math.sin(b) + Math.cos(a) * Math.cos(b) * Math.cos(turn);
  return Math.abs(cosine) >= Math.cos(SAME_LINE_DEG * RADIANS_PER_DEGREE);
}

/** A file may name a row's plane in one column and its line in another. */
function typeWordOf(row: CurrentRow, cells: AngleCells): string {
  const planeWord = row.text("type");
  const lineWord = row.value("lineType");
  if (!lineWord) return planeWord;
  const isPlane = cells.dipAmount !== "" && planeWord !== "";
  if (isPlane) row.keep("Line type", lineWord);
  else row.keep("Plane type", row.value("type"));
  return isPlane ? planeWord : lineWord;
}

export interface MeasuredRow {
  readonly type: RecordType;
  /** Not yet checked by the record's rules. */
  readonly measurement: Measurement;
  /** What its angles were read from. */
  readonly cells: AngleCells;
}

/** Reads a row's type, plane, line and details, each of which bears on the others. */
export function createMeasurementReader(
  table: Table,
  choices: RecordChoices,
  types: readonly RecordType[],
  spareColumns: readonly number[],
) {
  const { columns } = choices;
  const { isOwnExport } = table;
  const { meaningOf, unknownTypes } = createTypeReader(table, choices, types);
  const looseColumns = isOwnExport ? [] : spareColumns.concat(columns.notes ?? []);
  const addDetails = createDetailReader(table, columns, looseColumns);
  const order = choices.readingOrder ?? readingOrderOf(table.header[columns.reading ?? -1]);
  const isShared = columns.plunge !== undefined && columns.plunge === columns.dipAmount;
  const shapeColumn = looseColumns.find(
    (at) =>
      headerWords(table.header[at] ?? "").includes("type") &&
      mostOf(sampleOf(table, at), marksShape),
  );
  const found = { needsRightHandRule: false, hasRakes: false };

  function addLine(row: CurrentRow, cells: AngleCells, type: RecordType, values: Values): void {
    const line = { plunge: parseAngle(cells.plunge), trend: parseBearing(cells.trend) };
    const hasPlane = values.dipAmount !== undefined;
    const slip = slipLineOf(values as Measurement);
    const isRepeat = isOwnExport
      ? line.plunge === slip?.plunge && line.trend === slip?.trend
      : repeatsRake(line, values as Measurement);
    if (isRepeat) return;
    if (!hasPlane || isOwnExport || describeType(type).shape === "line")
      Object.assign(values, line);
    else
      for (const key of ["trend", "plunge"] as const) row.keep(ATTRIBUTES[key].label, cells[key]);
  }

  function read(row: CurrentRow): MeasuredRow {
    let cells = angleCellsOf(row, order);
    const word = typeWordOf(row, cells);
    const meaning = meaningOf(word);
    const isLine =
      meaning.isLine ||
      (shapeColumn !== undefined && marksLine(row.cells[shapeColumn]?.trim() ?? ""));
    if (isLine && !isOwnExport) cells = asLine(cells, isShared);
    else if (isShared) cells = { ...cells, plunge: "", trend: "" };

    const plane = readPlane(row, cells);
    const hasLine = cells.plunge !== "" || cells.trend !== "";
    const isOnlyLine = hasLine && plane.dipAmount === undefined;
    // A line is never a bed, whatever it was measured on.
    const isMistyped = isOnlyLine && !isOwnExport && describeType(meaning.type).shape === "plane";
    const type = isMistyped ? BUILT_IN.other : meaning.type;
    row.keep("Type", isMistyped ? word : meaning.note);
    if (isMistyped)
      row.warnings.push(`It has a line and no plane, so it is Other and not ${meaning.type.name}`);

    const values: Values = { dipAmount: plane.dipAmount, dipDirection: plane.dipDirection };
    meaning.details.forEach(([key, choice]) => {
      if (takesDetail(type, key, plane)) values[key] = choice;
      else if (!meaning.note) row.keep(ATTRIBUTES[key].label, choice);
    });
    addDetails(row, type, plane, values);
    if (hasLine) addLine(row, cells, type, values);

    if (plane.assumesRightHandRule) found.needsRightHandRule = true;
    if (columns.rake !== undefined && row.value("rake")) found.hasRakes = true;
    if (meaning.tally && isOnlyLine) meaning.tally.lines++;
    else if (meaning.tally && plane.dipAmount !== undefined) meaning.tally.planes++;
    return { type, measurement: values as Measurement, cells };
  }

  return { read, findings: () => ({ ...found, unknownTypes: unknownTypes() }) };
}

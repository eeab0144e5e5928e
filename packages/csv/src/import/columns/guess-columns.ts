/* Which column fills what, from the headers and a sample of the values. */
import type { RecordType } from "@outcrop/geology";
import { parseSide, splitReading } from "@outcrop/geology/bearings";
import { RECORD_COLUMNS } from "../../record-columns";
import { mostOf, sampleOf, sampleSize, type Table } from "../../table/table";
import { readingOrderOf } from "../records/angles";
import { holdsMetres, isProjected, isWktPoint, isZoneLike, splitPoint } from "../records/positions";
import { createTypeFinder } from "../records/type-words";
import {
  candidatesOf,
  headerKey,
  headerWords,
  targetsNamedIn,
  type Candidate,
} from "./header-names";
import {
  FORMATION_TARGETS,
  RECORD_TARGETS,
  type ColumnMap,
  type FormationTarget,
  type RecordColumn,
  type RecordColumns,
  type RecordTarget,
  type Target,
} from "./targets";

type Guess<Key extends string> = { [key in Key]?: number };
type Candidates = readonly Candidate<RecordTarget>[];

const AZIMUTH_WORDS = new Set(["azimuth", "azi", "azm", "az", "bearing", "direction", "dir"]);
const SIDE_HEADER = /^(?:(?:strike)?dir(?:ection)?|side|quad(?:rant)?|to|towards?|from|end)?\d*$/;
const hasDigit = (value: string) => /[\d０-９]/.test(value);
const isSide = (value: string) => parseSide(value) !== undefined;

/** A name inside a longer header counts only if the values suit it. Empty columns come last. */
function likelyCandidates<Key extends string>(
  table: Table,
  targets: Readonly<Record<Key, Target>>,
): Candidate<Key>[] {
  const all = candidatesOf(table.header, targets);
  const keys = table.header.map(headerKey);
  const filled: Candidate<Key>[] = [];
  const empty: Candidate<Key>[] = [];
  for (const candidate of all) {
    const { column, target, isExact } = candidate;
    // A name that two columns share is left for the user.
    if (keys.filter((key) => key === keys[column]).length > 1) continue;
    const values = sampleOf(table, column);
    const suits = targets[target].isNumeric
      ? (value: string) => hasDigit(value) || isSide(value)
      : (value: string) => !/^[\d.,]{2,}$/.test(value.slice(0, 20)) || target === "name";
    if (values.length === 0) empty.push(candidate);
    else if (isExact || mostOf(values, suits)) filled.push(candidate);
  }
  return [...filled, ...empty];
}

function firstOfEach<Key extends string>(candidates: readonly Candidate<Key>[]): Guess<Key> {
  const columns: Guess<Key> = {};
  for (const { target, column } of candidates) columns[target] ??= column;
  return columns;
}

/**
 * Drops the candidates that do not belong with the likeliest complete set, so that a drill core's
 * `dip` is not paired with `bed_dip_direction` while there is a `bed_dip`.
 */
function keepingTogether(
  candidates: Candidates,
  lead: RecordTarget,
  partners: readonly RecordTarget[],
): Candidates {
  const isPartner = ({ target }: Candidate<RecordTarget>) => partners.includes(target);
  const chosen = candidates.find(
    ({ target, qualifier }) =>
      target === lead && candidates.some((each) => isPartner(each) && each.qualifier === qualifier),
  );
  return candidates.filter(
    (each) =>
      !chosen || (each.target !== lead && !isPartner(each)) || each.qualifier === chosen.qualifier,
  );
}

/** `polarity` is also the word for a rock's magnetisation, whose `n` would read as north. */
function isMagneticPolarity(table: Table, { target, column }: Candidate<RecordTarget>): boolean {
  return (
    target === "wayUp" &&
    /polarity/i.test(table.header[column] ?? "") &&
    sampleOf(table, column).some((value) => /^[nr]$/i.test(value))
  );
}

/** Of `survey_date` and `scan_date`, neither is known to be the day in the field. */
function withoutRivalDates(candidates: Candidates, table: Table): Candidates {
  const isDate = ({ target }: Candidate<RecordTarget>) => target === "date";
  const [first, second] = candidates.filter(isDate);
  const isTied = first && second?.rank === first.rank && sampleOf(table, second.column).length > 0;
  return isTied ? candidates.filter((each) => !isDate(each)) : candidates;
}

/** The columns named as coordinates that hold metres. */
export function metreColumns(table: Table): number[] {
  return candidatesOf(table.header, RECORD_TARGETS)
    .filter(({ target, column }) => ["lat", "lon"].includes(target) && holdsMetres(table, column))
    .map(({ column }) => column);
}

function preferringDegrees(candidates: Candidates, table: Table): Candidates {
  const metres = metreColumns(table);
  const others = candidates.filter(({ column }) => !metres.includes(column));
  const { lat, lon } = firstOfEach(others);
  return [lat, lon].every((column) => sampleOf(table, column).length > 0) ? others : candidates;
}

function freeColumns({ header }: Table, columns: RecordColumns): number[] {
  const used = new Set(Object.values(columns));
  return header.map((_, column) => column).filter((column) => !used.has(column));
}

/** Tables put an angle's compass side in the column after it, under a header such as `Dir`. */
function sideColumnAfter(table: Table, angleColumn = NaN): number | undefined {
  const column = angleColumn + 1;
  const header = table.header[column];
  const isNamedSo = header !== undefined && SIDE_HEADER.test(headerKey(header));
  return isNamedSo && mostOf(sampleOf(table, column), isSide) ? column : undefined;
}

/** A free column that holds some direction, without saying which. */
export function azimuthColumn(table: Table, columns: RecordColumns): number | undefined {
  return freeColumns(table, columns).find((column) => {
    const header = table.header[column] ?? "";
    return AZIMUTH_WORDS.has(headerWords(header).at(-1) ?? "") && !targetsNamedIn(header).length;
  });
}

/** A column named as the type always counts. Any other must mostly name types that exist. */
function typeColumn(
  table: Table,
  candidates: Candidates,
  columns: RecordColumns,
  types: readonly RecordType[],
): number | undefined {
  const findType = createTypeFinder(types);
  function bestOf(among: readonly number[], namesType: (value: string) => unknown) {
    const shareOf = (column: number) =>
      sampleOf(table, column).filter((value) => /[^\d.,-]/.test(value) && namesType(value)).length /
      sampleSize(table);
    const shares = among.map((column) => ({ column, share: shareOf(column) }));
    return shares.sort((a, b) => b.share - a.share)[0];
  }

  const named = bestOf(
    candidates.flatMap(({ target, column }) => (target === "type" ? column : [])),
    findType,
  );
  if ((named && named.share > 0.5) || columns.lineType !== undefined) return named?.column;
  // `Bedding, inclined` names a type. `contact_orientations` only mentions one.
  const other = bestOf(
    freeColumns(table, columns),
    (value) => findType(value.split(/[,;:(]| - /, 1)[0] ?? "")?.isExact,
  );
  return other && other.share > 0.5 ? other.column : named?.column;
}

function ownColumns({ header }: Table): RecordColumns {
  const found = Object.entries(RECORD_COLUMNS).map(([key, each]) => [
    key,
    header.indexOf(each.header),
  ]);
  return Object.fromEntries(found.filter(([, column]) => column !== -1));
}

export function guessRecordColumns(table: Table, types: readonly RecordType[]): RecordColumns {
  if (table.isOwnExport) return ownColumns(table);
  let candidates = preferringDegrees(likelyCandidates(table, RECORD_TARGETS), table);
  candidates = candidates.filter((each) => !isMagneticPolarity(table, each));
  candidates = withoutRivalDates(candidates, table);
  candidates = keepingTogether(candidates, "lat", ["lon"]);
  candidates = keepingTogether(candidates, "dipAmount", ["dipDirection", "strike"]);
  candidates = keepingTogether(candidates, "plunge", ["trend"]);
  const columns: Guess<RecordColumn> = firstOfEach(candidates);
  const has = (...targets: RecordTarget[]) => targets.every((key) => columns[key] !== undefined);
  const holds = (column: number | undefined, test: (value: string) => unknown) =>
    mostOf(sampleOf(table, column), (value) => Boolean(test(value)));
  const findFree = (test: (column: number) => boolean) => freeColumns(table, columns).find(test);

  // Two bare numbers could be either way round, unless their header starts with the latitude.
  const isPoint = /^lat/i.test(table.header[columns.point ?? -1] ?? "") ? splitPoint : isWktPoint;
  if (has("lat", "lon") || !holds(columns.point, isPoint)) delete columns.point;
  if (!has("lat", "lon")) columns.point ??= findFree((column) => holds(column, isWktPoint));
  if (!isProjected(table, columns) || !holds(columns.utmZone, isZoneLike)) delete columns.utmZone;

  if (!has("dipSide") && !has("strike") && holds(columns.dipDirection, isSide))
    [columns.dipSide, columns.dipDirection] = [columns.dipDirection, undefined];
  if (has("rake")) columns.rakeSide ??= sideColumnAfter(table, columns.rake);
  else delete columns.rakeSide;
  if (columns.dipSide === columns.rakeSide) delete columns.dipSide;
  if (has("strike") && !has("dipDirection"))
    columns.dipSide ??= sideColumnAfter(table, columns.dipAmount);
  if (!has("strike") && !has("dipDirection") && holds(columns.dipAmount, splitReading))
    [columns.reading, columns.dipAmount] = [columns.dipAmount, undefined];
  if (has("dipAmount") || !holds(columns.reading, splitReading)) delete columns.reading;
  if (!has("dipAmount")) {
    columns.reading ??= findFree(
      (column) => !!readingOrderOf(table.header[column]) && holds(column, splitReading),
    );
    if (has("plunge")) columns.trend ??= azimuthColumn(table, columns);
  } else if (!has("plunge", "trend")) columns.plunge = columns.trend = undefined;

  if (has("date") || !has("day", "month", "year"))
    columns.day = columns.month = columns.year = undefined;
  if (!has("date") && !has("year") && holds(columns.timeOfDay, (value) => value.length > 9))
    [columns.date, columns.timeOfDay] = [columns.timeOfDay, undefined];

  columns.type = typeColumn(table, candidates, columns, types);
  if (!has("type")) [columns.type, columns.lineType] = [columns.lineType, undefined];
  return columns;
}

export function guessFormationColumns(table: Table): ColumnMap<FormationTarget> {
  const { red, green, blue, ...columns } = firstOfEach(likelyCandidates(table, FORMATION_TARGETS));
  const hasChannels = columns.color === undefined && ![red, green, blue].includes(undefined);
  return hasChannels ? { ...columns, red, green, blue } : columns;
}

/** It has positions or angles: by its headers, or as two columns of fine decimals under any. */
export function looksLikeRecords(table: Table): boolean {
  const { lat, lon, point, dipAmount, strike, plunge, reading } = guessRecordColumns(table, []);
  const isCoordinate = (value: string) => /^[-+]?\d{1,8}[.,]\d{2,20}$/.test(value);
  return (
    (lat ?? lon ?? point ?? dipAmount ?? strike ?? plunge ?? reading) !== undefined ||
    table.header.filter((_, column) => mostOf(sampleOf(table, column), isCoordinate)).length >= 2
  );
}

export function looksLikeFormations(table: Table): boolean {
  const { name, color, red, order } = guessFormationColumns(table);
  return name !== undefined && (color ?? red ?? order) !== undefined && !looksLikeRecords(table);
}

import {
  BUILT_IN,
  forEachWithProgress,
  utmOf,
  type Formation,
  type MappingArea,
  type OnProgress,
  type OutcropRecord,
  type Photo,
  type RecordType,
  type UtmPosition,
} from "@outcrop/geology";
import {
  DETAIL_COLUMNS,
  MAIN_COLUMNS,
  RECORD_COLUMNS,
  type CellContext,
  type Column,
} from "../record-columns";
import { writeTextCell } from "../text/cell-text";
import { photoFileNames } from "./file-names";

export const FORMATION_COLUMNS: Record<
  string,
  (formation: Formation, index: number) => string | number
> = {
  name: ({ name }) => writeTextCell(name),
  color: ({ colorHex }) => colorHex,
  description: ({ description }) => writeTextCell(description),
  order: (_, index) => index + 1,
};

/** The byte-order mark makes Excel read the file as UTF-8. */
function fileOf(header: readonly string[], lines: readonly string[]): string {
  return [`\uFEFF${header.join(",")}`].concat(lines, "").join("\r\n");
}

interface ExportSource {
  readonly area: Pick<MappingArea, "name">;
  readonly formations: readonly Formation[];
  readonly types: readonly RecordType[];
  readonly records: readonly OutcropRecord[];
  /** By default, as `needsDetailColumns` says. */
  readonly hasDetailColumns?: boolean;
  /** By default, as `photoFileNames` names them. */
  readonly photoNameOf?: (photo: Photo) => string;
}

function typeLookup(types: readonly RecordType[]): (record: OutcropRecord) => RecordType {
  const typesById = new Map(types.map((type) => [type.id, type]));
  return ({ typeId }) => typesById.get(typeId) ?? BUILT_IN.other;
}

/** Whether any record has a detail that the main columns would lose. Elevation does not count. */
export function needsDetailColumns({
  records,
  types,
}: Pick<ExportSource, "records" | "types">): boolean {
  const typeOf = typeLookup(types);
  return Object.values<Column>(DETAIL_COLUMNS).some(
    ({ key, isImplied }) =>
      key &&
      records.some((record) => record[key] !== undefined && !isImplied?.(record, typeOf(record))),
  );
}

function cellContextOf({ area, formations, records, photoNameOf }: ExportSource): CellContext {
  const photoNames = photoNameOf ? undefined : photoFileNames(records);
  let last: { record?: OutcropRecord; utm?: UtmPosition } = {};
  return {
    areaCell: writeTextCell(area.name),
    formationCells: new Map(formations.map(({ id, name }) => [id, writeTextCell(name)])),
    photoNameOf: photoNameOf ?? ((photo) => photoNames?.get(photo)),
    // A row's three UTM cells share one projection.
    utmOf(record) {
      if (last.record !== record) last = { record, utm: utmOf(record) };
      return last.utm;
    },
  };
}

export async function recordsCsv(source: ExportSource, onProgress?: OnProgress): Promise<string> {
  const { records, types, hasDetailColumns = needsDetailColumns(source) } = source;
  const columns = Object.values<Column>(hasDetailColumns ? RECORD_COLUMNS : MAIN_COLUMNS);
  const cells = columns.map(({ cell }) => cell);
  const context = cellContextOf(source);
  const typeOf = typeLookup(types);
  const lines: string[] = [];
  const row: ReturnType<Column["cell"]>[] = [];
  await forEachWithProgress(records, onProgress, (record) => {
    const type = typeOf(record);
    for (let at = 0, cell; (cell = cells[at]); at++) row[at] = cell(record, type, context);
    lines.push(row.join(","));
  });
  return fileOf(
    columns.map(({ header }) => header),
    lines,
  );
}

/** `formations` are in their order, which the file numbers from 1. */
export function formationsCsv(formations: readonly Formation[]): string {
  const cells = Object.values(FORMATION_COLUMNS);
  return fileOf(
    Object.keys(FORMATION_COLUMNS),
    formations.map((formation, index) => cells.map((cell) => cell(formation, index)).join(",")),
  );
}

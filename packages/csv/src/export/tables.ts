import {
  BUILT_IN,
  fieldHolds,
  fieldInSlot,
  forEachWithProgress,
  formatIsoTime,
  formatPlainNumber,
  strikeOf,
  tidyCustomValue,
  typeNameOf,
  type FieldSlot,
  type Formation,
  type MappingArea,
  type OutcropRecord,
  type OnProgress,
  type RecordType,
} from "@outcrop/geology";
import { writeTextCell } from "../text/cell-text";
import { photoFileNames } from "./file-names";

const RECORD_HEADER =
  "id,area,type,name,latitude,longitude,accuracy_m,observed_at,dip,dip_direction,strike," +
  "formation,lower_formation,upper_formation,notes,custom1,custom2,custom3,custom4,custom5,photos";
const FORMATION_HEADER = "name,color,description,order";

/** The byte-order mark makes Excel read the file as UTF-8. */
function fileOf(header: string, lines: readonly string[]): string {
  return [`\uFEFF${header}`].concat(lines, "").join("\r\n");
}

/** A number field's `-5` is a number, and must not get the apostrophe that text would. */
function customCell(
  value: string | undefined,
  type: RecordType,
  slot: FieldSlot,
): string | undefined {
  if (value === undefined) return "";
  const field = fieldInSlot(type, slot);
  return field?.kind === "number" && fieldHolds(field, value)
    ? tidyCustomValue(value, field)
    : writeTextCell(value);
}

export interface ExportSource {
  readonly area: Pick<MappingArea, "name">;
  readonly formations: readonly Formation[];
  readonly types: readonly RecordType[];
  readonly records: readonly OutcropRecord[];
}

export async function recordsCsv(
  { area, formations, types, records }: ExportSource,
  onProgress?: OnProgress,
): Promise<string> {
  const areaCell = writeTextCell(area.name);
  const formationCells = new Map<string | undefined, string>(
    formations.map(({ id, name }) => [id, writeTextCell(name)]),
  );
  const typesById = new Map(types.map((type) => [type.id, type]));
  const photoNames = photoFileNames(records);
  const lines: string[] = [];

  await forEachWithProgress(records, onProgress, (record) => {
    const type = typesById.get(record.typeId) ?? BUILT_IN.other;
    const { dipDirection } = record;
    const cells = [
      writeTextCell(record.id),
      areaCell,
      type.builtIn ? typeNameOf(type, record).toLowerCase() : writeTextCell(type.name),
      writeTextCell(record.name),
      formatPlainNumber(record.lat),
      formatPlainNumber(record.lon),
      formatPlainNumber(record.accuracyM),
      formatIsoTime(record),
      record.dipAmount,
      dipDirection,
      dipDirection === undefined ? "" : strikeOf(dipDirection),
      formationCells.get(record.formationId),
      formationCells.get(record.lowerFormationId),
      formationCells.get(record.upperFormationId),
      writeTextCell(record.notes),
      customCell(record.custom1, type, 1),
      customCell(record.custom2, type, 2),
      customCell(record.custom3, type, 3),
      customCell(record.custom4, type, 4),
      customCell(record.custom5, type, 5),
      writeTextCell(record.photos?.map((photo) => photoNames.get(photo)).join(";")),
    ];
    lines.push(cells.join(","));
  });
  return fileOf(RECORD_HEADER, lines);
}

/** `formations` are in their order, which the file numbers from 1. */
export function formationsCsv(formations: readonly Formation[]): string {
  const lineOf = ({ name, colorHex, description }: Formation, index: number) =>
    [writeTextCell(name), colorHex, writeTextCell(description), index + 1].join(",");
  return fileOf(FORMATION_HEADER, formations.map(lineOf));
}

import {
  customKeyOf,
  ELEVATION_DATUMS,
  FIELD_SLOTS,
  fieldInSlot,
  LIMITS,
  nameKey,
  NO_FORMATION_ID,
  notesProblem,
  recordProblems,
  slotLabelOf,
  tidyCustomValue,
  withTidyMeasurement,
  type FormationRole,
  type LatLon,
  type Origin,
  type OutcropRecord,
  type RecordInput,
  type RecordType,
} from "@outcrop/geology";
import type { Table } from "../../table/table";
import { meansBlank, readTextCell } from "../../text/cell-text";
import { cutToFit, memoised, withFound } from "../../text/words";
import {
  createFormationFinder,
  longNameProblem,
  meansNoFormation,
} from "../formations/formation-finder";
import type { ImportContext } from "../import-plan";
import type { SpareColumn } from "../spare-columns";
import { readAmount } from "./amounts";
import type { RecordChoices } from "./choices";
import type { CurrentRow } from "./current-row";
import { createMeasurementReader, type MeasuredRow } from "./measurements";
import { createPhotoReader, type PickedPhotos } from "./photos";
import { createPositionReader } from "./positions";
import { readTime } from "./times";

/** A file of records, as it was picked. */
export interface RecordsFile {
  readonly name: string;
  readonly table: Table;
  readonly photos?: PickedPhotos;
}

type Draft = { -readonly [Key in keyof OutcropRecord]: OutcropRecord[Key] };

/** Turns rows into records. Whatever has no place in a record is kept in its notes. */
export function createRecordReader(
  file: RecordsFile,
  choices: RecordChoices,
  context: ImportContext,
  spare: readonly SpareColumn[],
) {
  const { table } = file;
  const { columns, formationIdByName, dateOrder } = choices;
  const { area, types, newId, now } = context;
  const origin: Origin = { kind: "import", name: file.name };
  const finder = createFormationFinder(context);
  const readPosition = createPositionReader(table, choices);
  const spareColumns = spare.map(({ column }) => column);
  const measurements = createMeasurementReader(table, choices, types, spareColumns);
  const photos = createPhotoReader(context, file.photos, table.isOwnExport);
  const customSlots = FIELD_SLOTS.filter((slot) => columns[customKeyOf(slot)] !== undefined).map(
    (slot) => ({ slot, key: customKeyOf(slot) }),
  );
  const forNotes = spare.filter(({ isKept }) => isKept);
  const ownIds = new Set(context.formations.map(({ id }) => id));
  const places: LatLon[] = [];
  const unknownFormations = new Map<string, string>();

  const formationNamed = memoised((name) => {
    const existing = finder.find(name);
    if (existing && ownIds.has(existing.id)) return existing.id;
    if (!table.isOwnExport && meansNoFormation(name)) return undefined;
    const key = nameKey(name);
    if (!unknownFormations.has(key)) unknownFormations.set(key, name);
    const id = formationIdByName?.get(key) ?? finder.findOrCreate(name).id;
    return id === NO_FORMATION_ID ? undefined : id;
  });

  function formationIn(row: CurrentRow, role: FormationRole): string | undefined {
    const name = row.text(role);
    if (name === "") return undefined;
    const problem = longNameProblem(name);
    return problem ? void row.problems.push(problem) : formationNamed(name);
  }

  /** Our own export may hold text that was stored before there was a limit. */
  function checkLength(row: CurrentRow, text: string, label?: string): void {
    const problem = table.isOwnExport ? undefined : notesProblem(text, "", label);
    if (problem) row.problems.push(problem.message);
  }

  function addCustomValues(row: CurrentRow, record: Draft, type: RecordType): void {
    customSlots.forEach(({ slot, key }) => {
      const text = row.text(key);
      if (text === "") return;
      const field = fieldInSlot(type, slot);
      checkLength(row, text, slotLabelOf(type, slot));
      if (field?.kind !== "number" || !meansBlank(text)) record[key] = tidyCustomValue(text, field);
    });
  }

  function checkRules(row: CurrentRow, record: Draft, { type, cells }: MeasuredRow): void {
    const problems = recordProblems(record, type);
    // A row with no name gets one when it is saved.
    if (problems.name) delete problems.name;
    if (!problems.lat && !problems.lon) places.push(record);
    for (const key in problems) {
      const input = key as RecordInput;
      const { code, message = "" } = problems[input] ?? {};
      const found: { [input in RecordInput]?: string } = cells;
      const text = found[input] ?? (row.text(input) || row.text("point"));
      row.problems.push(code === "invalid" ? withFound(message, text) : message);
    }
  }

  /** With no `id`, the row's own is not one: it names a station, or is absent. */
  function read(row: CurrentRow, id: string | undefined): OutcropRecord | undefined {
    const { lat, lon } = readPosition(row);
    const measured = measurements.read(row);
    if (row.problems.length > 0) return undefined;

    const station = id === undefined ? row.value("id") : "";
    const fullName = row.text("name") || station;
    const name = cutToFit(fullName, LIMITS.recordNameLength);
    if (fullName !== name) row.keep("Name", fullName);
    if (station !== fullName) row.keep("Id", station);
    const time = readTime(row, dateOrder);
    const accuracyM = readAmount(row, "accuracy") ?? -1;
    // Other programs write 0 or −1 for an accuracy that they do not know.
    const hasAccuracy = accuracyM > 0 || (accuracyM === 0 && table.isOwnExport);
    const record: Draft = {
      id: id ?? newId(),
      areaId: area.id,
      typeId: measured.type.id,
      name,
      lat,
      lon,
      locationSource: "none",
      accuracyM: hasAccuracy ? accuracyM : undefined,
      observedAt: time?.observedAt,
      utcOffsetMinutes: time?.utcOffsetMinutes,
      formationId: formationIn(row, "formationId"),
      upperFormationId: formationIn(row, "upperFormationId"),
      lowerFormationId: formationIn(row, "lowerFormationId"),
      elevationM: readAmount(row, "elevation"),
      declinationDeg: readAmount(row, "declination"),
      // Named here so that all records share one layout in memory.
      dipAmount: undefined,
      dipDirection: undefined,
      notes: undefined,
      origin,
      createdAt: now,
      updatedAt: now,
    };
    Object.assign(record, measured.measurement);
    if (record.elevationM !== undefined)
      record.elevationDatum = ELEVATION_DATUMS.find((each) => each === row.text("elevationDatum"));
    addCustomValues(row, record, measured.type);
    checkRules(row, record, measured);
    if (row.problems.length > 0) return undefined;

    const attached = photos.read(row, record.id, id !== undefined, record.observedAt ?? now);
    if (attached) record.photos = attached;
    forNotes.forEach((each) => row.keep(each.name, readTextCell(row.cells[each.column])));
    const ownNotes = row.text("notes");
    const notes = row.notes.length > 0 ? [ownNotes, ...row.notes].join("\n").trim() : ownNotes;
    if (notes) checkLength(row, (record.notes = notes));
    if (row.problems.length > 0) return undefined;
    return withTidyMeasurement(record, measured.type) as OutcropRecord;
  }

  const findings = () => ({
    ...measurements.findings(),
    unknownFormations: [...unknownFormations.values()],
    places,
    newFormations: finder.created,
    photoSources: photos.sources,
    photosLeftOut: photos.leftOut(),
  });
  return { read, findings };
}

/* Each gives its subject as it is to be stored, or throws at the first thing wrong with it. */
import {
  BUILT_IN,
  BUILT_IN_TYPES,
  firstProblem,
  formationIdsOf,
  formationProblems,
  formationsByName,
  nameKey,
  recordProblems,
  tidyRecord,
  typeProblems,
  withSymbol,
  type Formation,
  type OutcropRecord,
  type OnProgress,
  type Problems,
  type RecordType,
} from "@outcrop/geology";
import { liveRecord, liveRecords, type AreaContents } from "./area-contents";
import { formationDeletion, refuseIfInUse } from "./in-use";
import type { AreaChange } from "./repository";

const RECORDS_PER_STEP = 1000;

export function refuseProblems(problems: Problems): void {
  const problem = firstProblem(problems);
  if (problem !== undefined) throw new Error(problem.message);
}

export function refuseBuiltIn(typeId: string): void {
  if (BUILT_IN_TYPES.some(({ id }) => id === typeId))
    throw new Error("Built-in types cannot be changed");
}

/** `areaId` is the owner of the list that it goes into. */
export function checkedType(
  untidy: RecordType,
  areaId: string | null,
  inList: readonly RecordType[],
): RecordType {
  refuseBuiltIn(untidy.id);
  const fields = untidy.fields.map(({ id, slot, label, kind, choices }) => ({
    id,
    typeId: untidy.id,
    slot,
    label: label.trim(),
    kind,
    ...(kind === "choice" && { choices: choices?.map((choice) => choice.trim()) }),
  }));
  const { mark = "", ...rest } = untidy.symbol ? withSymbol(untidy, untidy.symbol) : untidy;
  const type: RecordType = {
    ...rest,
    name: rest.name.trim(),
    builtIn: false,
    kind: "custom",
    ...(mark.trim() && { mark: mark.trim() }),
    areaId,
    fields: fields.sort((a, b) => a.slot - b.slot),
  };
  refuseProblems(typeProblems(type, inList));
  return type;
}

export function checkedNewTypes(
  added: readonly RecordType[],
  areaId: string | null,
  inList: readonly RecordType[],
): RecordType[] {
  const all = [...inList];
  for (const type of added) {
    if (all.some(({ id }) => id === type.id))
      throw new Error(`There is already a type with the id of ${type.name}`);
    all.push(checkedType(type, areaId, all));
  }
  return all.slice(inList.length);
}

export interface ChangeTarget {
  readonly id: string;
  readonly contents: AreaContents;
}

function checkedFormations(change: AreaChange, { id: areaId, contents }: ChangeTarget) {
  const { formations = [], deletedFormationIds = [] } = change;
  const changedIds = new Set([...formations.map(({ id }) => id), ...deletedFormationIds]);
  if (changedIds.size < formations.length + deletedFormationIds.length)
    throw new Error("A change names the same formation twice");
  if (formations.length === 0) return undefined;
  const names = formationsByName(
    [...contents.formations.values()].filter(({ id }) => !changedIds.has(id)),
  );
  return formations.map((formation): Formation => {
    refuseProblems(formationProblems(formation, names));
    if (formation.areaId !== areaId) throw new Error(`${formation.name} belongs to another area`);
    names.set(nameKey(formation.name), formation);
    return {
      ...formation,
      name: formation.name.trim(),
      colorHex: formation.colorHex.toUpperCase(),
    };
  });
}

async function checkedRecords(
  change: AreaChange,
  { id: areaId, contents }: ChangeTarget,
  customTypes: readonly RecordType[],
  onProgress?: OnProgress,
): Promise<Map<string, OutcropRecord>> {
  const typesById = new Map([...BUILT_IN_TYPES, ...customTypes].map((type) => [type.id, type]));
  const saved = new Set(change.formations?.map(({ id }) => id));
  const deleted = new Set(change.deletedFormationIds);
  const isKnownFormation = (id: string) =>
    saved.has(id) || (contents.formations.has(id) && !deleted.has(id));
  /** A record whose type was lost with a damaged file can still be edited, as Other. */
  const lostTypeOf = ({ id, typeId }: OutcropRecord) =>
    contents.records.get(id)?.typeId === typeId ? BUILT_IN.other : undefined;
  const checked = new Map<string, OutcropRecord>();

  const { records = [] } = change;
  for (let index = 0, record; (record = records[index]); index++) {
    const type = typesById.get(record.typeId) ?? lostTypeOf(record);
    if (!type) throw new Error(`The record type of ${record.name} no longer exists`);
    refuseProblems(recordProblems(record, type));
    if (record.areaId !== areaId) throw new Error(`${record.name} belongs to another area`);
    if (!formationIdsOf(record).every(isKnownFormation))
      throw new Error(`A formation of ${record.name} no longer exists`);
    checked.set(record.id, tidyRecord(record, type));
    if (checked.size === index) throw new Error(`Two records have the id ${record.id}`);
    if (checked.size % RECORDS_PER_STEP === 0) await onProgress?.(0);
  }
  return checked;
}

/** `customTypes` are all that the area will have. The change's own are not checked here. */
export async function checkedChange(
  change: AreaChange,
  target: ChangeTarget,
  customTypes: readonly RecordType[],
  onProgress?: OnProgress,
): Promise<AreaChange> {
  const { contents } = target;
  const formations = checkedFormations(change, target);
  const records = await checkedRecords(change, target, customTypes, onProgress);
  const deletedIds = new Set(change.deletedRecordIds?.filter((id) => liveRecord(contents, id)));
  if ([...deletedIds].some((id) => records.has(id)))
    throw new Error("A change cannot both save and delete a record");

  const { deletedFormationIds } = change;
  for (const id of deletedFormationIds ?? []) {
    const untouched = liveRecords(contents).filter(
      (record) => !records.has(record.id) && !deletedIds.has(record.id),
    );
    refuseIfInUse(contents.formations.get(id)?.name ?? "It", formationDeletion(id, untouched));
  }
  return {
    formations,
    records: change.records && Array.from(records.values()),
    deletedRecordIds: [...deletedIds],
    deletedFormationIds,
  };
}

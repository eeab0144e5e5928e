import {
  firstProblem,
  formationIdsOf,
  formationProblems,
  formationsByName,
  nameKey,
  recordProblems,
  tidyRecord,
  type Formation,
  type OutcropRecord,
  type OnProgress,
  type Problems,
  type RecordType,
} from "@outcrop/geology";
import type { FileStore } from "../files/file-store";
import type { AreaContents } from "./area-contents";
import { photoPath } from "./format";
import type { Batch } from "./repository";

const RECORDS_PER_STEP = 1000;

export function refuseProblems(problems: Problems): void {
  const problem = firstProblem(problems);
  if (problem !== undefined) throw new Error(problem.message);
}

export interface BatchTarget {
  readonly areaId: string;
  readonly area: AreaContents;
  readonly types: readonly RecordType[];
  readonly files: FileStore;
}

function checkedFormations(
  formations: readonly Formation[],
  { areaId, area }: BatchTarget,
): Formation[] {
  const ids = new Set(formations.map(({ id }) => id));
  const names = formationsByName([...area.formations.values()].filter(({ id }) => !ids.has(id)));
  return formations.map((formation) => {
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
  batch: Batch,
  { areaId, area, types, files }: BatchTarget,
  onProgress?: OnProgress,
): Promise<OutcropRecord[]> {
  const typesById = new Map(types.map((type) => [type.id, type]));
  const newFormationIds = new Set(batch.formations?.map(({ id }) => id));
  const isKnownFormation = (id: string) => area.formations.has(id) || newFormationIds.has(id);
  const checked = new Map<string, OutcropRecord>();

  for (const record of batch.records ?? []) {
    const type = typesById.get(record.typeId);
    if (!type) throw new Error(`The record type of ${record.name} no longer exists`);
    refuseProblems(recordProblems(record, type));
    if (record.areaId !== areaId) throw new Error(`${record.name} belongs to another area`);
    if (checked.has(record.id)) throw new Error(`Two records have the id ${record.id}`);
    if (!formationIdsOf(record).every(isKnownFormation))
      throw new Error(`A formation of ${record.name} no longer exists`);
    for (const { localUri } of record.photos ?? []) {
      const isKept = area.records
        .get(record.id)
        ?.photos?.some((photo) => photo.localUri === localUri);
      if (!isKept && !(await files.exists(photoPath(areaId, localUri))))
        throw new Error("A photo's file is missing. Remove that photo and add it again.");
    }
    checked.set(record.id, tidyRecord(record, type));
    if (checked.size % RECORDS_PER_STEP === 0) await onProgress?.(0);
  }
  return [...checked.values()];
}

/** The batch as it is to be stored. Throws at the first thing wrong with it. */
export async function checkedBatch(
  batch: Batch,
  target: BatchTarget,
  onProgress?: OnProgress,
): Promise<Batch> {
  return {
    formations: batch.formations && checkedFormations(batch.formations, target),
    records: batch.records && (await checkedRecords(batch, target, onProgress)),
  };
}

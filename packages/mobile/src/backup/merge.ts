import {
  BUILT_IN_TYPES,
  forEachWithProgress,
  formatDay,
  nameKey,
  observedTimeOf,
  typeById,
  type Formation,
  type Instant,
  type OnProgress,
  type Origin,
  type OutcropRecord,
  type Photo,
  type RecordType,
} from "@outcrop/geology";
import {
  adoptRecords,
  compareRecords,
  matchFormations,
  planMerge,
  type Comparison,
  type MergeChoice,
  type PhotoCopy,
  type RecordPair,
  type Wording,
} from "@outcrop/geology/merge";
import { retypedRecord } from "@outcrop/geology/retype";
import type { MergeTypes } from "./merge-types";
import type { Notebook } from "./notebook-file";
import { readPhotoFile, type Backup } from "./open-backup";
import type { AreaEntities } from "./services";

export interface MergeRequest {
  readonly mine: AreaEntities;
  readonly backup: Backup;
  readonly types: MergeTypes;
  /** For each of `types.questions`, from the id of their type to the id of mine. */
  readonly answers: ReadonlyMap<string, string | undefined>;
  /** Of one of my photos. Nothing if its file is lost. */
  sizeOf(photo: Photo): Promise<number | undefined>;
}

/** Its types and formations are the area's as they would be after the merge. */
export interface MergePreview extends Pick<Wording, "types" | "formations"> {
  readonly backup: Backup;
  readonly comparison: Comparison;
  readonly addedFormations: readonly Formation[];
  readonly addedTypes: readonly RecordType[];
  /** Photos of mine whose files are lost, and that the backup has. */
  readonly foundPhotos: readonly (PhotoCopy & { readonly record: OutcropRecord })[];
}

/** Areas made from one template share a name, so there the day tells them apart. */
function originOf({ area, backedUpAt }: Notebook, myName: string): Origin {
  const day = formatDay(observedTimeOf(new Date(backedUpAt)));
  const isNamesake = nameKey(area.name) === nameKey(myName);
  return { kind: "merge", name: isNamesake ? `${area.name}, backup of ${day}` : area.name };
}

async function findLostPhotos(
  pairs: readonly RecordPair[],
  { backup, sizeOf }: MergeRequest,
  onProgress?: OnProgress,
): Promise<MergePreview["foundPhotos"]> {
  const found = [];
  for (const [index, { mine, theirs }] of pairs.entries()) {
    for (const photo of mine.photos ?? []) {
      const from = theirs.photos?.find(({ id }) => id === photo.id)?.localUri;
      if (from === undefined || !backup.photoFiles.has(from)) continue;
      await onProgress?.(index / pairs.length);
      if (!(await sizeOf(photo))) found.push({ from, photo, record: mine });
    }
  }
  return found;
}

/** Changes nothing. */
export async function previewMerge(
  request: MergeRequest,
  onProgress?: OnProgress,
): Promise<MergePreview> {
  const { mine, backup, answers } = request;
  const { notebook } = backup;
  const areaId = mine.area.id;
  const { added, formationIds } = matchFormations(mine.formations, notebook.formations, areaId);
  const formations = new Map([...mine.formations, ...added].map((each) => [each.id, each]));
  const types = [...BUILT_IN_TYPES, ...mine.types, ...request.types.added];

  const origin = originOf(notebook, mine.area.name);
  const adoption = { areaId, origin, typeIds: request.types.matchedIds, formationIds };
  function withAnswer(record: OutcropRecord, theirTypeId: string): OutcropRecord {
    const myTypeId = answers.get(theirTypeId);
    if (myTypeId === undefined) return record;
    // Two editions of one type share an id, and their fields must still be matched by label.
    const [from, to] = [typeById(notebook.types, theirTypeId), typeById(types, myTypeId)];
    return retypedRecord({ ...record, typeId: "" }, from, to, formations);
  }
  const adopted: OutcropRecord[] = [];
  await forEachWithProgress(notebook.records, onProgress && (() => onProgress(0)), (theirs) => {
    for (const record of adoptRecords([theirs], adoption))
      adopted.push(withAnswer(record, theirs.typeId));
  });

  const comparison = await compareRecords(mine.records, adopted, onProgress);
  const pairs = [...comparison.same, ...comparison.differing];
  return {
    backup,
    comparison,
    types,
    formations,
    addedFormations: added,
    addedTypes: request.types.added,
    foundPhotos: await findLostPhotos(pairs, request, onProgress),
  };
}

/** The one change that carries a merge out, and the source of its photos. It deletes nothing. */
export function mergeChangeOf(
  { backup, comparison, addedFormations, addedTypes, foundPhotos }: MergePreview,
  choose: (pair: RecordPair) => MergeChoice,
  now: Instant,
) {
  const merged = planMerge(comparison, choose, now);
  // Saving a record as it is brings in the files that it lacks.
  const saved = [...foundPhotos.map(({ record }) => record), ...merged.records];
  const files = new Map(
    [...foundPhotos, ...merged.photos].map(({ from, photo }) => [
      photo.localUri,
      backup.photoFiles.get(from),
    ]),
  );
  return {
    change: {
      records: [...new Map(saved.map((record) => [record.id, record])).values()],
      formations: addedFormations,
      types: addedTypes,
    },
    readPhoto: (localUri: string) => readPhotoFile(files.get(localUri)),
  };
}

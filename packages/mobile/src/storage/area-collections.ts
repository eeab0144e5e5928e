import {
  areaProblems,
  formationIdsOf,
  withItem,
  type OutcropRecord,
  type OnProgress,
  type Photo,
} from "@outcrop/geology";
import type { AreaShelf } from "./area-shelf";
import { checkedBatch, refuseProblems } from "./checks";
import { areaFolders, photoPath } from "./format";
import type { Batch, Repository } from "./repository";
import type { StoredFiles } from "./stored-files";

type AreaCollections = Pick<
  Repository,
  "areas" | "formations" | "records" | "photos" | "photoFiles" | "saveBatch"
>;

export function areaCollections(
  stored: StoredFiles,
  shelf: AreaShelf,
  recordTypes: Repository["recordTypes"],
): AreaCollections {
  const { files } = stored;
  const getRecord = async (areaId: string, id: string) =>
    (await shelf.open(areaId)).records.get(id);
  const listPhotos = async (areaId: string, recordId: string) =>
    (await getRecord(areaId, recordId))?.photos ?? [];

  async function existingRecord(areaId: string, id: string): Promise<OutcropRecord> {
    const record = await getRecord(areaId, id);
    if (!record) throw new Error("This record no longer exists");
    return record;
  }

  async function saveBatch(areaId: string, batch: Batch, onProgress?: OnProgress): Promise<void> {
    const area = await shelf.open(areaId);
    const target = { areaId, area, types: await recordTypes.list(), files };
    await area.commit(await checkedBatch(batch, target, onProgress), onProgress);
  }

  async function release(areaId: string, photos: readonly Photo[]): Promise<void> {
    for (const { recordId, localUri } of photos) {
      const isSaved = (await listPhotos(areaId, recordId)).some(
        (saved) => saved.localUri === localUri,
      );
      if (!isSaved && !stored.hasFaultUnder(areaFolders(areaId).root))
        await files.remove(photoPath(areaId, localUri));
    }
  }

  return {
    saveBatch,
    areas: {
      list: shelf.summaries,
      get: async (id) => (await shelf.summaries()).find((area) => area.id === id),
      async save(area) {
        refuseProblems(areaProblems(area));
        await (await shelf.open(area.id)).saveArea({ ...area, name: area.name.trim() });
      },
      delete: shelf.remove,
    },
    formations: {
      list: async (areaId) =>
        [...(await shelf.open(areaId)).formations.values()].sort(
          (a, b) => a.sortOrder - b.sortOrder,
        ),
      get: async (areaId, id) => (await shelf.open(areaId)).formations.get(id),
      save: (formation) => saveBatch(formation.areaId, { formations: [formation] }),
      async delete(areaId, id) {
        const area = await shelf.open(areaId);
        const users = [...area.records.values()].filter((record) =>
          formationIdsOf(record).includes(id),
        );
        if (users.length > 0) return { status: "in-use", recordCount: users.length };
        await area.commit({ deletedFormationId: id });
        return { status: "deleted" };
      },
    },
    records: {
      list: async (areaId) => Array.from((await shelf.open(areaId)).records.values()),
      get: getRecord,
      async save(record) {
        await saveBatch(record.areaId, { records: [record] });
        return existingRecord(record.areaId, record.id);
      },
      delete: async (areaId, id) => (await shelf.open(areaId)).commit({ deletedRecordId: id }),
    },
    photos: {
      list: listPhotos,
      get: async (areaId, recordId, id) =>
        (await listPhotos(areaId, recordId)).find((photo) => photo.id === id),
      async save(areaId, photo) {
        const record = await existingRecord(areaId, photo.recordId);
        await saveBatch(areaId, {
          records: [{ ...record, photos: withItem(record.photos ?? [], photo) }],
        });
      },
      async delete(areaId, recordId, id) {
        const record = await existingRecord(areaId, recordId);
        const photos = record.photos ?? [];
        await saveBatch(areaId, {
          records: [{ ...record, photos: photos.filter((photo) => photo.id !== id) }],
        });
        await release(areaId, photos);
      },
    },
    photoFiles: {
      async add(areaId, sourceUri, fileName) {
        // Opening first gets the area's leftovers cleared before this file could look like one.
        await shelf.open(areaId);
        stored.assertWritable(areaFolders(areaId).root);
        const path = photoPath(areaId, fileName);
        if (await files.exists(path)) throw new Error(`There is already a photo named ${fileName}`);
        try {
          await files.copyIn(sourceUri, path);
        } catch (error) {
          await files.remove(path);
          throw error;
        }
        return fileName;
      },
      release,
      async uriOf(areaId, { localUri }) {
        const path = photoPath(areaId, localUri);
        if (!(await files.exists(path))) throw new Error("The photo's file is missing");
        return files.uriOf(path);
      },
    },
  };
}

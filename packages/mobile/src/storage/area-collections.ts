import { BUILT_IN, withItem, type Instant, type OutcropRecord } from "@outcrop/geology";
import type { AreaChanges } from "./area-changes";
import { liveRecord, liveRecords, orderedFormations } from "./area-contents";
import { areaCreation } from "./area-creation";
import { formationDeletion } from "./in-use";
import { removeUnnamedPhotos } from "./photo-files";
import type { AreaSnapshot, Repository } from "./repository";
import type { SharedTypes } from "./shared-types";
import type { StoredAreas } from "./stored-areas";
import type { StoredFiles } from "./stored-files";

export function areaCollections(
  stored: StoredFiles,
  areas: StoredAreas,
  shared: SharedTypes,
  changes: AreaChanges,
): Pick<Repository, "areas" | "formations" | "records" | "photos"> {
  const contentsOf = async (areaId: string) => (await areas.open(areaId)).contents;
  const getRecord = async (areaId: string, id: string) => liveRecord(await contentsOf(areaId), id);
  const listPhotos = async (areaId: string, recordId: string) =>
    (await getRecord(areaId, recordId))?.photos ?? [];

  async function existingRecord(areaId: string, id: string): Promise<OutcropRecord> {
    const record = liveRecord((await areas.openWhole(areaId)).contents, id);
    if (!record) throw new Error("This record no longer exists");
    return record;
  }

  async function snapshot(id: string): Promise<AreaSnapshot> {
    const area = await areas.openWhole(id);
    const { name, createdAt, updatedAt } = area.existingHeader().summary;
    const types = await changes.customTypesOf(area);
    const typeIds = new Set([...Object.keys(BUILT_IN), ...types.map((type) => type.id)]);
    return {
      area: { id, name, createdAt, updatedAt },
      formations: orderedFormations(area.contents),
      types,
      // A record whose type was lost with a damaged file goes as the Other that it shows as.
      records: liveRecords(area.contents).map((record) =>
        typeIds.has(record.typeId) ? record : { ...record, typeId: BUILT_IN.other.id },
      ),
      revision: area.revision(),
    };
  }

  /** It lists what was saved since, because a checkpoint does not keep when each record was. */
  async function markBackedUp(id: string, revision: number, backedUpAt: Instant): Promise<void> {
    const area = await areas.openWhole(id);
    const notBackedUpIds: string[] = [];
    area.contents.notBackedUp.forEach((savedIn, recordId) => {
      if (savedIn > revision) notBackedUpIds.push(recordId);
    });
    await area.commit(
      { backedUpEntry: area.revision(), notBackedUpIds },
      { summary: { backedUpAt } },
    );
  }

  return {
    areas: {
      list: async () =>
        (await areas.headers())
          .map(({ summary }) => summary)
          .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)),
      get: async (id) => (await areas.header(id))?.summary,
      ...areaCreation(stored, areas, shared),
      delete: areas.remove,
      snapshot,
      markBackedUp,
    },
    formations: {
      list: async (areaId) => orderedFormations(await contentsOf(areaId)),
      get: async (areaId, id) => (await contentsOf(areaId)).formations.get(id),
      async save(formation) {
        await changes.apply(formation.areaId, { formations: [formation] });
      },
      async delete(areaId, id) {
        const { contents } = await areas.openWhole(areaId);
        const outcome = formationDeletion(id, liveRecords(contents));
        if (outcome.status === "deleted")
          await changes.apply(areaId, { deletedFormationIds: [id] });
        return outcome;
      },
    },
    records: {
      list: async (areaId) => liveRecords(await contentsOf(areaId)),
      get: getRecord,
      async save(record) {
        await changes.apply(record.areaId, { records: [record] });
        return existingRecord(record.areaId, record.id);
      },
      async delete(areaId, id) {
        await changes.apply(areaId, { deletedRecordIds: [id] });
      },
    },
    photos: {
      list: listPhotos,
      get: async (areaId, recordId, id) =>
        (await listPhotos(areaId, recordId)).find((photo) => photo.id === id),
      async save(areaId, photo) {
        const record = await existingRecord(areaId, photo.recordId);
        const photos = withItem(record.photos ?? [], photo);
        await changes.apply(areaId, { records: [{ ...record, photos }] });
      },
      async delete(areaId, recordId, id) {
        const record = await existingRecord(areaId, recordId);
        const photos = record.photos?.filter((photo) => photo.id !== id);
        await changes.apply(areaId, { records: [{ ...record, photos }] });
        const names = record.photos?.map(({ localUri }) => localUri) ?? [];
        await removeUnnamedPhotos(stored, await areas.open(areaId), names);
      },
    },
  };
}

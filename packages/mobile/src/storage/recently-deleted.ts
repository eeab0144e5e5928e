import { BUILT_IN_TYPES, typeById } from "@outcrop/geology";
import { isStorageFull } from "../errors";
import { daysSince } from "./area-age";
import type { AreaChanges } from "./area-changes";
import { photoUrisOf, type AreaContents } from "./area-contents";
import type { LoadedArea } from "./loaded-area";
import { removePhotos } from "./photo-files";
import { createPutBack } from "./put-back";
import type { Repository } from "./repository";
import type { StoredAreas } from "./stored-areas";
import type { StoredFiles } from "./stored-files";

export const DAYS_KEPT = 30;

function deletedAmong({ records, deletions }: AreaContents, ids: Iterable<string>) {
  return [...new Set(ids)].flatMap((id) => {
    const [record, deletion] = [records.get(id), deletions.get(id)];
    return record && deletion ? { id, record, deletion } : [];
  });
}

/**
 * A record goes once both the device's clock and the area's age say that its time is up. The age
 * is the one stored before now, so that one reading of a wrong clock erases nothing.
 */
export async function eraseExpired(area: LoadedArea): Promise<void> {
  const { deletions } = area.contents;
  const { age } = area.existingHeader();
  if (!age || deletions.size === 0) return;
  const erasedRecordIds: string[] = [];
  deletions.forEach(({ ageDays, deletedAt }, id) => {
    if (age.days - ageDays >= DAYS_KEPT && daysSince(deletedAt) >= DAYS_KEPT)
      erasedRecordIds.push(id);
  });
  // An entry with nothing to erase still moves the age on.
  if (erasedRecordIds.length > 0 || Math.abs(daysSince(age.at)) >= 1)
    await area.commit({ erasedRecordIds });
}

export function recentlyDeletedCollection(
  stored: StoredFiles,
  areas: StoredAreas,
  changes: AreaChanges,
): Repository["recentlyDeleted"] {
  return {
    async list(areaId) {
      const { contents } = await areas.open(areaId);
      return deletedAmong(contents, contents.deletions.keys())
        .map(({ record, deletion: { deletedAt, formations, types } }) => ({
          record,
          deletedAt,
          formations,
          type:
            types.find(({ id }) => id === record.typeId) ?? typeById(BUILT_IN_TYPES, record.typeId),
        }))
        .reverse();
    },

    async restore(areaId, ids) {
      const area = await areas.openWhole(areaId);
      const types = await changes.customTypesOf(area);
      const putBack = createPutBack({ formations: [...area.contents.formations.values()], types });
      const deleted = deletedAmong(area.contents, ids);
      const change = {
        restoredRecordIds: deleted.map(({ id }) => id),
        records: deleted.map(({ record, deletion }) => putBack.fit(record, deletion)),
        ...putBack.added,
      };
      return changes.commitPutBack(area, change, types, [...putBack.notices]);
    },

    async erase(areaId, ids) {
      const area = await areas.openWhole(areaId);
      const erased = new Set(deletedAmong(area.contents, ids).map(({ record }) => record));
      const kept = photoUrisOf(
        [...area.contents.records.values()].filter((each) => !erased.has(each)),
      );
      const names = [...photoUrisOf(erased)].filter((name) => !kept.has(name));
      const commit = () => area.commit({ erasedRecordIds: Array.from(erased, ({ id }) => id) });
      try {
        await commit();
      } catch (error) {
        if (!isStorageFull(error)) throw error;
        // The photos have to go first, to make room for the entry.
        await removePhotos(stored, area, names);
        return commit();
      }
      await removePhotos(stored, area, names);
    },
  };
}

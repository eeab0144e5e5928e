import { unusedAreaName, type MappingArea, type OnProgress } from "@outcrop/geology";
import type { Repository } from "../storage";
import { fitTypes, type TypeFit } from "./fit-types";
import { readPhotoFile, type Backup } from "./open-backup";

export interface RestorePlan {
  readonly backup: Backup;
  /** As in the backup, but with an id or name of its own where another area has that one. */
  readonly area: MappingArea;
  /** Absent when the area keeps its own types in place of the shared ones. */
  readonly sharedTypes?: TypeFit;
}

export async function planRestore(
  repository: Repository,
  backup: Backup,
  newId: () => string,
): Promise<RestorePlan> {
  const { area, types, records } = backup.notebook;
  const areas = await repository.areas.list();
  const fit = fitTypes(await repository.recordTypes.list(), types);
  const keepsOwnTypes = fit.unfitted.length > 0 || types.some(({ areaId }) => areaId !== null);
  // A backup's folder is named by the area's id, so those who share a template must not share that.
  const needsNewId = records.length === 0 || areas.some(({ id }) => id === area.id);
  return {
    backup,
    area: {
      ...area,
      id: needsNewId ? newId() : area.id,
      name: unusedAreaName(area.name, areas),
    },
    sharedTypes: keepsOwnTypes ? undefined : fit,
  };
}

/** All or nothing. It never changes an area that is there. */
export function restore(
  repository: Repository,
  { backup: { notebook, photoFiles }, area, sharedTypes }: RestorePlan,
  onProgress?: OnProgress,
): Promise<void> {
  const areaId = area.id;
  return repository.areas.create(
    {
      area,
      types: sharedTypes?.added ?? notebook.types.map((type) => ({ ...type, areaId })),
      formations: notebook.formations.map((formation) => ({ ...formation, areaId })),
      records: notebook.records.map((record) => ({
        ...record,
        areaId,
        typeId: sharedTypes?.matchedIds.get(record.typeId) ?? record.typeId,
      })),
    },
    {
      readPhoto: (localUri) => readPhotoFile(photoFiles.get(localUri)),
      backedUpAt: notebook.backedUpAt,
      onProgress,
    },
  );
}

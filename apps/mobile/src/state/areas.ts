/* What can be done to the list of areas. */
import { areaNamed, sampleArea } from "@outcrop/geology";
import { logging } from "@outcrop/mobile/errors";
import type { AreaSummary, FileFault } from "@outcrop/mobile/storage";
import { backupFolderUri } from "./backups";
import { lastImport } from "./last-import";
import { lastView } from "./last-view";
import { newId, repository } from "./services";

export type AreaListing = Awaited<ReturnType<typeof listAreas>>;

export async function listAreas() {
  return { areas: await repository.areas.list(), faults: repository.faults() };
}

export function acceptDamage(seen: readonly FileFault[]): Promise<void> {
  return repository.acceptDamage(seen);
}

export function getArea(areaId: string): Promise<AreaSummary | undefined> {
  return repository.areas.get(areaId);
}

/** Gives its id. */
export async function createArea(name: string): Promise<string> {
  const now = new Date().toISOString();
  const area = { id: newId(), name, createdAt: now, updatedAt: now };
  await repository.areas.create({ area });
  return area.id;
}

/** Gives the id of the sample area, which is made, whole or not at all, if it is not there. */
export async function findOrCreateSampleArea(): Promise<string> {
  const sample = sampleArea(newId, new Date());
  const existing = areaNamed(sample.area.name, await repository.areas.list());
  if (!existing) await repository.areas.create(sample);
  return (existing ?? sample.area).id;
}

export function renameArea(area: AreaSummary, name: string): Promise<void> {
  return repository.areas.save({ ...area, name, updatedAt: new Date().toISOString() });
}

export async function deleteArea(areaId: string): Promise<void> {
  await repository.areas.delete(areaId);
  for (const preferenceOf of [lastView, lastImport, backupFolderUri])
    await preferenceOf(areaId).remove().catch(logging("Forgetting a deleted area's settings"));
}

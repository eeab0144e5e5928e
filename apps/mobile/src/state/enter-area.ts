import { lastView } from "./last-view";
import { openArea } from "./open-area";
import { loadRecordTypes, loadRecordTypesOf } from "./record-types";
import { repository } from "./services";

/** Opens an area for its screens, which get its record types until `leaving` is aborted. */
export async function enterArea(areaId: string, leaving: AbortSignal) {
  const opened = await openArea(repository, areaId, loadRecordTypes);
  await loadRecordTypesOf(opened, leaving);
  return { ...opened, savedView: await lastView(areaId).read() };
}

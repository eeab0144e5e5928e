/* Changes that span an area's journal, its photo files and the list of types, all or nothing. */
import { BUILT_IN, type RecordType } from "@outcrop/geology";
import { ageNow } from "./area-age";
import { liveRecord, orderedFormations } from "./area-contents";
import { checkedChange, checkedNewTypes } from "./checks";
import type { Renaming, StoredChange } from "./format/contents";
import { TYPES_FOLDER } from "./format/paths";
import type { LoadedArea } from "./loaded-area";
import { withPhotoFiles } from "./photo-files";
import { surroundingsOf } from "./put-back";
import type { AreaChange, ChangeOptions, ChangeOutcome } from "./repository";
import type { SharedTypes } from "./shared-types";
import type { StoredAreas } from "./stored-areas";
import type { StoredFiles } from "./stored-files";
import { undoOf, withRenamings, type PastChange } from "./undo";

/** A change that is known to be valid. It can also do what only the repository itself asks for. */
export type ValidChange = AreaChange & Pick<StoredChange, "restoredRecordIds" | "erasedRecordIds">;

export type AreaChanges = ReturnType<typeof createAreaChanges>;

export function createAreaChanges(stored: StoredFiles, areas: StoredAreas, shared: SharedTypes) {
  const ownTypesOf = (area: LoadedArea) => area.existingHeader().summary.ownTypes;
  const customTypesOf = async (area: LoadedArea) => ownTypesOf(area) ?? (await shared.listWhole());
  const ownerOf = (area: LoadedArea) => (ownTypesOf(area) ? area.id : null);
  /** Those of this run of the app, which is as long as an undo lasts. */
  const renamings: (Renaming & { readonly owner: RecordType["areaId"] })[] = [];

  /** A bed can be saved while the custom types cannot be read. */
  async function customTypesFor(area: LoadedArea, { types, records }: AreaChange) {
    const known = ownTypesOf(area) ?? (await shared.list());
    const isCustom = ({ typeId }: { typeId: string }) => !(typeId in BUILT_IN);
    const needsAll = stored.hasFault(TYPES_FOLDER) && (types?.length || records?.some(isCustom));
    return needsAll ? customTypesOf(area) : known;
  }

  async function commit(
    area: LoadedArea,
    { types = [], deletedRecordIds = [], ...change }: ValidChange,
    customTypes: readonly RecordType[],
    options: ChangeOptions = {},
  ): Promise<ChangeOutcome> {
    if (![types, deletedRecordIds, ...Object.values(change)].some((list) => list?.length))
      return { records: [] };
    const { contents } = area;
    const { records = [], erasedRecordIds = [] } = change;
    const saved = records.map((after) => ({
      id: after.id,
      before: liveRecord(contents, after.id),
      after,
    }));
    const removalOf = (id: string) => ({ id, before: liveRecord(contents, id) });
    const deleted = deletedRecordIds.map(removalOf);
    const erased = erasedRecordIds.map(removalOf);
    const { days: ageDays, at: now } = ageNow(area.existingHeader().age);
    const surroundings = surroundingsOf(deleted, contents, customTypes);
    const deletion = { recordIds: deletedRecordIds, deletedAt: now, ageDays, ...surroundings };
    const deletions = deleted.length > 0 ? [deletion] : undefined;
    const ownTypes = ownTypesOf(area);
    const added = types.map((type) => ({ ...type, areaId: ownerOf(area) }));
    const summary = { updatedAt: now, ...(ownTypes && { ownTypes: [...ownTypes, ...added] }) };

    await withPhotoFiles(stored, area, records, options, () =>
      shared.addWith(ownTypes ? [] : added, (addedTypesIn) =>
        area.commit(
          { ...change, deletions },
          { summary, addedTypesIn, onProgress: options.onProgress },
        ),
      ),
    );
    const changesFormations = change.formations?.length || change.deletedFormationIds?.length;
    return {
      records: [...saved, ...deleted, ...erased],
      ...(changesFormations && { formations: orderedFormations(contents) }),
    };
  }

  async function apply(
    areaId: string,
    change: AreaChange,
    options: ChangeOptions = {},
  ): Promise<PastChange> {
    const area = await areas.openWhole(areaId);
    const { contents } = area;
    const customTypes = await customTypesFor(area, change);
    const types = checkedNewTypes(change.types ?? [], ownerOf(area), customTypes);
    const valid = await checkedChange(change, area, [...customTypes, ...types], options.onProgress);
    const formations = [
      ...(valid.formations ?? []).map((after) => ({ id: after.id, after })),
      ...(valid.deletedFormationIds ?? []).map((id) => ({ id })),
    ].map((transition) => ({ ...transition, before: contents.formations.get(transition.id) }));
    const surroundings = { formations: [...contents.formations.values()], types: customTypes };
    const outcome = await commit(area, { ...valid, types }, customTypes, options);
    return { outcome, formations, types, surroundings, renamingCount: renamings.length };
  }

  /** A record comes back even if a photo's file has gone in the meantime. */
  async function commitPutBack(
    area: LoadedArea,
    change: ValidChange,
    customTypes: readonly RecordType[],
    notices: readonly string[],
  ): Promise<ChangeOutcome> {
    const outcome = await commit(area, change, customTypes, { readPhoto: async () => undefined });
    return { ...outcome, ...(notices.length > 0 && { notice: notices.join(" ") }) };
  }

  /** Leaves the types that the change added. */
  async function undo(areaId: string, past: PastChange): Promise<ChangeOutcome> {
    const area = await areas.openWhole(areaId);
    const customTypes = await customTypesOf(area);
    const since = renamings
      .slice(past.renamingCount)
      .filter(({ owner }) => owner === ownerOf(area));
    const { change, notices } = undoOf(withRenamings(past, since), area.contents, customTypes);
    return commitPutBack(area, change, customTypes, notices);
  }

  function noteRenaming(owner: RecordType["areaId"], renaming: Renaming): void {
    renamings.push({ ...renaming, owner });
  }

  return { customTypesOf, apply, commitPutBack, undo, noteRenaming };
}

/* Changes that span an area's journal, its photo files and the list of types, all or nothing. */
import { areaProblems, BUILT_IN, type RecordType } from "@outcrop/geology";
import { FailedRead } from "../errors";
import { ageNow } from "./area-age";
import { emptyContents, liveRecord, orderedFormations } from "./area-contents";
import { NO_RECORDS } from "./area-counts";
import { checkedChange, checkedNewTypes, refuseProblems } from "./checks";
import type { AreaHeader, StoredChange } from "./format/contents";
import { TYPES_FOLDER } from "./format/paths";
import type { LoadedArea } from "./loaded-area";
import { withPhotoFiles } from "./photo-files";
import { surroundingsOf } from "./put-back";
import type { AreaChange, ChangeOptions, ChangeOutcome, Repository, WholeArea } from "./repository";
import type { SharedTypes } from "./shared-types";
import type { StoredAreas } from "./stored-areas";
import type { StoredFiles } from "./stored-files";
import { undoOf, type PastChange } from "./undo";

/** A change that is known to be valid. It can also do what only the repository itself asks for. */
export type ValidChange = AreaChange & Pick<StoredChange, "restoredRecordIds" | "erasedRecordIds">;

export type AreaChanges = ReturnType<typeof createAreaChanges>;

export function createAreaChanges(stored: StoredFiles, areas: StoredAreas, shared: SharedTypes) {
  const ownTypesOf = (area: LoadedArea) => area.existingHeader().summary.ownTypes;
  const customTypesOf = async (area: LoadedArea) => ownTypesOf(area) ?? (await shared.listWhole());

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
    const {
      summary: { ownTypes },
      age,
    } = area.existingHeader();
    const saved = records.map((after) => ({
      id: after.id,
      before: liveRecord(contents, after.id),
      after,
    }));
    const removalOf = (id: string) => ({ id, before: liveRecord(contents, id) });
    const deleted = deletedRecordIds.map(removalOf);
    const erased = erasedRecordIds.map(removalOf);
    const { days: ageDays, at: now } = ageNow(age);
    const deletions =
      deleted.length > 0
        ? [
            {
              recordIds: deletedRecordIds,
              deletedAt: now,
              ageDays,
              ...surroundingsOf(deleted, contents, customTypes),
            },
          ]
        : undefined;
    const added = types.map((type) => ({ ...type, areaId: ownTypes ? area.id : null }));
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
    const types = checkedNewTypes(
      change.types ?? [],
      ownTypesOf(area) ? areaId : null,
      customTypes,
    );
    const valid = await checkedChange(change, area, [...customTypes, ...types], options.onProgress);
    const formations = [
      ...(valid.formations ?? []).map((after) => ({ id: after.id, after })),
      ...(valid.deletedFormationIds ?? []).map((id) => ({ id })),
    ].map((transition) => ({ ...transition, before: contents.formations.get(transition.id) }));
    const surroundings = { formations: [...contents.formations.values()], types: customTypes };
    const outcome = await commit(area, { ...valid, types }, customTypes, options);
    return { outcome, formations, types, surroundings };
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
    const { change, notices } = undoOf(past, area.contents, customTypes);
    return commitPutBack(area, change, customTypes, notices);
  }

  async function firstHeaderOf({
    id,
    name,
    createdAt,
    updatedAt,
  }: WholeArea["area"]): Promise<AreaHeader> {
    refuseProblems(areaProblems({ name }));
    const renamedAsOf = (await shared.renamings()).at(-1)?.typesEntry;
    if (stored.hasFault(TYPES_FOLDER, "unread")) throw new FailedRead();
    const summary = { id, name: name.trim(), createdAt, updatedAt, ...NO_RECORDS };
    return { summary, age: ageNow(undefined), renamedAsOf };
  }

  const saveArea: Repository["areas"]["save"] = async (saved) => {
    const area = await areas.openWhole(saved.id);
    const first = await firstHeaderOf(saved);
    if (area.header()) await area.commit({}, { summary: first.summary });
    else await area.begin(first);
  };

  const createArea: Repository["areas"]["create"] = async (whole, options = {}) => {
    const {
      area: { id },
      types = [],
    } = whole;
    const { backedUpAt, onProgress } = options;
    const first = await firstHeaderOf(whole.area);
    const isShared = ({ areaId }: RecordType) => areaId === null;
    const own = checkedNewTypes(
      types.filter((type) => !isShared(type)),
      id,
      [],
    );
    const existing = await shared.list();
    const added = checkedNewTypes(types.filter(isShared), null, existing);
    const summary = { ...first.summary, backedUpAt, ...(own.length > 0 && { ownTypes: own }) };
    const { formations, records = [] } = await checkedChange(
      whole,
      { id, contents: emptyContents() },
      summary.ownTypes ?? [...existing, ...added],
      onProgress,
    );
    const contents = { formations, records, notBackedUpIds: backedUpAt ? [] : undefined };

    await shared.addWith(added, (addedTypesIn) =>
      areas.create(id, (area) =>
        withPhotoFiles(stored, area, records, options, () =>
          area.begin({ ...first, summary, addedTypesIn }, contents, onProgress),
        ),
      ),
    );
  };

  return { customTypesOf, apply, commitPutBack, undo, saveArea, createArea };
}

import { NO_FILTER, type OutcropRecord, type Photo, type RecordFilter } from "@outcrop/geology";
import { FailedRead, logging } from "@outcrop/mobile/errors";
import {
  areaIdOf,
  isSame,
  type AppliedChange,
  type AreaChange,
  type ChangeOptions,
  type ChangeOutcome,
  type FileFault,
  type Repository,
  type StoredDraft,
} from "@outcrop/mobile/storage";
import { createStore } from "zustand/vanilla";
import {
  areaDataOf,
  recordById,
  withFilter,
  withFormations,
  withRecords,
  type AreaData,
} from "./area-data";

export interface PutBack {
  readonly records: readonly OutcropRecord[];
  /** For the user: what could not be put back just as it was. */
  readonly notice?: string;
}

export interface Undoable {
  /** Those saved, as stored. */
  readonly records: readonly OutcropRecord[];
  /** Leaves alone what has been edited since. */
  readonly undo: () => Promise<PutBack>;
}

export type OpenArea = Awaited<ReturnType<typeof openArea>>;

/**
 * Loads an area. Each action changes what the screens show only once the repository has it.
 * `reloadTypes` is called after a change that may have added or removed a record type.
 */
export async function openArea(
  repository: Repository,
  areaId: string,
  reloadTypes: () => Promise<void> = async () => {},
) {
  const unreadNow = () =>
    repository.faults(areaId).filter(({ kind, path }) => kind === "unread" && areaIdOf(path));
  /** The files that the screens' data lacks. The repository may have read them since. */
  let unread: readonly FileFault[] = [];

  async function loadData(): Promise<AreaData> {
    const formations = await repository.formations.list(areaId);
    const unreadAtFirst = unreadNow();
    const records = await repository.records.list(areaId);
    unread = [...unreadAtFirst, ...unreadNow()];
    return areaDataOf(formations, records);
  }

  const area = await repository.areas.get(areaId);
  if (!area) throw new Error("This mapping area is not on this device.");
  const loaded = await loadData();
  const data = createStore<AreaData>(() => loaded);

  function show({ records, formations }: ChangeOutcome, isArrival = false): OutcropRecord[] {
    const saved: OutcropRecord[] = [];
    const deletedIds: string[] = [];
    records.forEach(({ id, after }) => (after ? saved.push(after) : deletedIds.push(id)));
    data.setState((state) => {
      let next = isArrival ? { ...withFilter(state, NO_FILTER), arrivals: saved } : state;
      if (formations) next = withFormations(next, formations);
      return withRecords(next, saved, deletedIds);
    });
    return saved;
  }

  const refreshTypes = () => reloadTypes().catch(logging("Reloading the record types"));

  /** For when records have changed by another way than these actions: a renamed choice. */
  async function reload(): Promise<void> {
    const fresh = await loadData();
    await refreshTypes();
    data.setState(({ filter }) => withFilter(fresh, filter));
  }

  /** After a failed read the screens may show old versions, which must not be saved over later ones. */
  async function catchUpFor({ records = [], formations = [] }: AreaChange): Promise<void> {
    const shown = data.getState();
    await reload();
    if (unread.length > 0) throw new FailedRead();
    const whole = data.getState();
    const outdated =
      records.find(({ id }) => !isSame(recordById(shown, id), recordById(whole, id))) ??
      formations.find(
        ({ id }) => !isSame(shown.formationsById.get(id), whole.formationsById.get(id)),
      );
    if (outdated) {
      throw new Error(
        `${outdated.name} has a later version, which could not be read before. Look at it before you change it.`,
      );
    }
  }

  async function store(change: AreaChange, options?: ChangeOptions): Promise<AppliedChange> {
    if (unread.length > 0) await catchUpFor(change);
    return repository.applyChange(areaId, change, options);
  }

  async function showPutBack(outcome: ChangeOutcome): Promise<PutBack> {
    await refreshTypes();
    return { records: show(outcome), notice: outcome.notice };
  }

  const undoOf =
    ({ undo }: AppliedChange) =>
    () =>
      undo().then(showPutBack);

  /** `isArrival` is for an import or a merge, whose records the map goes to. */
  async function applyChange(
    change: AreaChange,
    { isArrival, ...options }: ChangeOptions & { readonly isArrival?: boolean } = {},
  ): Promise<Undoable> {
    const applied = await store(change, options);
    if (change.types?.length) await refreshTypes();
    return { records: show(applied, isArrival), undo: undoOf(applied) };
  }

  return {
    area,
    data,
    applyChange,
    setFilter: (filter: RecordFilter) => data.setState((state) => withFilter(state, filter)),
    getRecord: (id: string) => repository.records.get(areaId, id),

    /** What `onSaved` changes joins the same render, so the map places its symbols once. */
    async saveRecord(
      record: OutcropRecord,
      onSaved: (saved: OutcropRecord, undo: Undoable["undo"]) => void,
      alongWith: readonly OutcropRecord[] = [],
    ): Promise<void> {
      const applied = await store({ records: [...alongWith, record] });
      onSaved(show(applied).at(-1) ?? record, undoOf(applied));
    },

    reload,
    faults: () => [...unread, ...repository.faults(areaId)],
    snapshot: () => repository.areas.snapshot(areaId),

    recentlyDeleted: {
      list: () => repository.recentlyDeleted.list(areaId),
      restore: (ids: readonly string[]) =>
        repository.recentlyDeleted.restore(areaId, ids).then(showPutBack),
      erase: (ids: readonly string[]) => repository.recentlyDeleted.erase(areaId, ids),
    },
    drafts: {
      get: () => repository.drafts.get(areaId),
      save: (draft: StoredDraft) => repository.drafts.save(areaId, draft),
      delete: () => repository.drafts.delete(areaId),
      setAside: () => repository.drafts.setAside(areaId),
    },
    photos: {
      add: (sourceUri: string, fileName: string) =>
        repository.photoFiles.add(areaId, sourceUri, fileName),
      /** A file that cannot be removed now is cleared away on a later run of the app. */
      discard: (photos: readonly Photo[]) =>
        repository.photoFiles.discard(areaId, photos).catch(logging("Discarding photos")),
      open: ({ localUri }: Pick<Photo, "localUri">) =>
        repository.photoFiles.addressOf(areaId, localUri),
      sizeOf: ({ localUri }: Photo) => repository.photoFiles.sizeOf(areaId, localUri),
      read: ({ localUri }: Photo) => repository.photoFiles.read(areaId, localUri),
    },
  };
}

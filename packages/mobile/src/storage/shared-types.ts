import { withItem, type RecordType } from "@outcrop/geology";
import { logging } from "../errors";
import type { AreaHeader, Renaming, TypesEntry } from "./format/contents";
import { TYPES_ENTRY_KIND } from "./format/file-kinds";
import { AREAS_FOLDER, TYPES_FOLDER } from "./format/paths";
import { openJournal } from "./journal";
import type { StoredFiles } from "./stored-files";

const NO_TYPES: TypesEntry = { types: [], renamings: [] };

/** A type that damage took from the later entry comes from the earlier one. */
function merged(earlier: TypesEntry, later: TypesEntry): TypesEntry {
  return {
    types: later.types.reduce<readonly RecordType[]>(withItem, earlier.types),
    renamings:
      later.renamings.length > earlier.renamings.length ? later.renamings : earlier.renamings,
    provisional: later.provisional,
  };
}

export interface SharedTypes {
  list(): Promise<readonly RecordType[]>;
  /** For a change to build on. Throws if the list is unread or of a newer format. */
  listWhole(): Promise<readonly RecordType[]>;
  renamings(): Promise<readonly Renaming[]>;
  store(types: readonly RecordType[], renaming?: Renaming): Promise<void>;
  /** Adds types if `commit` stores the number that it is given in an area's header, and only then. */
  addWith(
    added: readonly RecordType[],
    commit: (addedTypesIn: number | undefined) => Promise<void>,
  ): Promise<void>;
}

/** The custom types of all the areas that have none of their own. */
export function createSharedTypes(
  stored: StoredFiles,
  readHeaders: () => Promise<readonly AreaHeader[]>,
): SharedTypes {
  const journal = openJournal(stored, TYPES_FOLDER, TYPES_ENTRY_KIND);
  let cached: TypesEntry | undefined;

  async function newest(): Promise<TypesEntry> {
    if (cached) return cached;
    const entry = (await journal.readNewest()).reduce(merged, NO_TYPES);
    if (!stored.hasFault(TYPES_FOLDER, "unread")) cached = entry;
    return entry;
  }

  async function list(): Promise<readonly RecordType[]> {
    const { types, provisional } = await newest();
    if (!provisional) return types;
    const { entry, typeIds } = provisional;
    const isConfirmed = (await readHeaders()).some(
      ({ addedTypesIn, summary }) =>
        addedTypesIn === entry || typeIds.some((id) => !summary.ownTypes && summary.typeCounts[id]),
    );
    // The area that would confirm them may be the one that cannot be read.
    const mayBeConfirmed = isConfirmed || stored.hasFault(AREAS_FOLDER);
    return mayBeConfirmed ? types : types.filter(({ id }) => !typeIds.includes(id));
  }

  async function listWhole(): Promise<readonly RecordType[]> {
    const types = await list();
    stored.requireKnown(TYPES_FOLDER);
    return types;
  }

  const renamings = async () => (await newest()).renamings;

  async function append(entry: TypesEntry): Promise<void> {
    cached = undefined;
    await journal.append(entry);
    cached = entry;
  }

  async function store(types: readonly RecordType[], renaming?: Renaming): Promise<void> {
    const added = renaming ? [{ ...renaming, typesEntry: await journal.length() }] : [];
    await append({ types, renamings: [...(await renamings()), ...added] });
  }

  return {
    list,
    listWhole,
    renamings,
    store,
    async addWith(added, commit) {
      if (added.length === 0) return commit(undefined);
      const types = [...(await listWhole()), ...added];
      const provisional = { entry: await journal.length(), typeIds: added.map(({ id }) => id) };
      await append({ types, renamings: await renamings(), provisional });
      try {
        await commit(provisional.entry);
      } finally {
        await listWhole().then(store).catch(logging("Settling the list of types"));
      }
    },
  };
}

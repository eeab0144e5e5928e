import type { OnProgress } from "@outcrop/geology";
import { logging } from "../errors";
import type { Parts, StoredChange } from "./format/contents";
import { partKind } from "./format/file-kinds";
import { areaFolders } from "./format/paths";
import type { StoredFiles } from "./stored-files";

const RECORDS_PER_PART = 2000;
/** The device reads and checks some parts while others are being parsed. */
const READ_AT_ONCE = 5;

/** Changes that do the same, one after another. */
function split(change: StoredChange): StoredChange[] {
  const {
    renamings,
    formations,
    restoredRecordIds,
    records = [],
    notBackedUpIds,
    ...last
  } = change;
  const notBackedUp = notBackedUpIds && new Set(notBackedUpIds);
  const count = Math.max(1, Math.ceil(records.length / RECORDS_PER_PART));
  return Array.from({ length: count }, (_, part) => {
    const share = records.slice(part * RECORDS_PER_PART, (part + 1) * RECORDS_PER_PART);
    return {
      ...(part === 0 && { renamings, formations, restoredRecordIds }),
      records: share,
      notBackedUpIds: notBackedUp && share.map(({ id }) => id).filter((id) => notBackedUp.has(id)),
      ...(part === count - 1 && last),
    };
  });
}

export type PartFiles = ReturnType<typeof openPartFiles>;

/** An area's large changes. Parts count for nothing until an entry names them. */
export function openPartFiles(stored: StoredFiles, areaId: string) {
  const folder = areaFolders(areaId).parts;
  const kind = partKind(areaId);
  const pathOf = (batch: number, part: number) => `${folder}/${batch}/${part}.json`;
  const remove = (batch: number) =>
    stored.files.remove(`${folder}/${batch}`).catch(logging("Removing unused parts"));
  const batchesBut = async (named: ReadonlySet<number>) =>
    (await stored.numbersIn(folder)).filter((batch) => !named.has(batch));

  return {
    remove,

    async read({ batch, count }: Parts, onPart: (change: StoredChange) => void): Promise<void> {
      const paths = Array.from({ length: count }, (_, part) => pathOf(batch, part));
      while (paths.length > 0) {
        const readings = paths.splice(0, READ_AT_ONCE).map((path) => stored.read(path, kind));
        for (const { content } of await Promise.all(readings)) if (content) onPart(content);
      }
    },

    /** A batch is numbered after its entry, so that no number is ever used twice. */
    async write(change: StoredChange, entry: number, onProgress?: OnProgress): Promise<Parts> {
      const batch = Math.max(entry, ((await stored.numbersIn(folder)).at(-1) ?? -1) + 1);
      const parts = split(change);
      try {
        for (const [part, content] of parts.entries()) {
          await stored.create(pathOf(batch, part), content);
          await onProgress?.((part + 1) / parts.length);
        }
      } catch (error) {
        await remove(batch);
        throw error;
      }
      return { batch, count: parts.length };
    },

    /** The parts of an entry that is too damaged to name them. Format 1 numbered them otherwise. */
    async findOf(entry: number): Promise<Parts | undefined> {
      const last = (await stored.numbersIn(`${folder}/${entry}`)).at(-1);
      if (last === undefined) return undefined;
      const { content: isFormat1 } = await stored.inspect<unknown>(pathOf(entry, last), {
        fromFormat1: () => true,
      });
      return isFormat1 === true ? undefined : { batch: entry, count: last + 1 };
    },

    async removeAllBut(named: ReadonlySet<number>): Promise<void> {
      for (const batch of await batchesBut(named)) await remove(batch);
    },

    async pathsOfAllBut(named: ReadonlySet<number>): Promise<string[]> {
      const paths: string[] = [];
      for (const batch of await batchesBut(named))
        for (const part of await stored.numbersIn(`${folder}/${batch}`))
          paths.push(pathOf(batch, part));
      return paths;
    },
  };
}

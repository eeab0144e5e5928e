import { z } from "zod";
import type { FileKind, StoredFiles } from "./stored-files";

const ENTRIES_PER_VOLUME = 200;

export interface Journal<Entry> {
  /** Every entry that can be read, oldest first. */
  readAll(): Promise<Entry[]>;
  /** The newest entry that can be read, at a cost that does not grow with the journal. */
  readLast(): Promise<Entry | undefined>;
  append(entry: Entry): Promise<void>;
}

/**
 * A list of changes that only grows. Each is a file, `<volume>/<number>.json`, so a save costs
 * the same however many came before. A full volume also gets a `pack.json`: a copy of its
 * entries in one file, which is much quicker to open.
 */
export function openJournal<Entry>(
  stored: StoredFiles,
  folder: string,
  schema: FileKind<Entry>,
): Journal<Entry> {
  const packSchema: FileKind<Entry[]> = {
    shape: z.array(schema.shape).length(ENTRIES_PER_VOLUME),
    fromFormat1: (entries) => entries.map((entry) => schema.fromFormat1?.(entry) ?? entry),
  };
  const volumeOf = (number: number) => `${folder}/${Math.floor(number / ENTRIES_PER_VOLUME)}`;
  const pathOf = (number: number) => `${volumeOf(number)}/${number}.json`;
  let knownLength: number | undefined;

  async function findLength(): Promise<number> {
    for (const volume of (await stored.numbersIn(folder)).reverse()) {
      const last = (await stored.numbersIn(`${folder}/${volume}`)).at(-1);
      if (last !== undefined) return last + 1;
    }
    return 0;
  }

  async function readEntries(first: number, count: number): Promise<Entry[]> {
    const reads = Array.from({ length: count }, (_, offset) =>
      stored.read(pathOf(first + offset), schema),
    );
    return (await Promise.all(reads)).filter((entry) => entry !== undefined);
  }

  /** Packs the volume if need be. That is left until now so that no save ever waits for it. */
  async function readFullVolume(first: number): Promise<Entry[]> {
    const packPath = `${volumeOf(first)}/pack.json`;
    const packed = await stored.readCopy(packPath, packSchema);
    if (packed) return packed;
    const entries = await readEntries(first, ENTRIES_PER_VOLUME);
    if (stored.hasFaultUnder(folder)) return entries;
    try {
      await stored.files.remove(packPath);
      await stored.create(packPath, entries);
    } catch {
      // A full disk must not stop the area from opening. The next opening tries again.
    }
    return entries;
  }

  return {
    async readAll() {
      const length = (knownLength = await findLength());
      const loose = length % ENTRIES_PER_VOLUME;
      // The newest are read first: they would show a newer format, which forbids packing.
      const volumes = [await readEntries(length - loose, loose)];
      for (let end = length - loose; end > 0; end -= ENTRIES_PER_VOLUME) {
        volumes.push(await readFullVolume(end - ENTRIES_PER_VOLUME));
      }
      return volumes.reverse().flat();
    },

    async readLast() {
      for (let number = (await findLength()) - 1; number >= 0; number--) {
        const entry = await stored.read(pathOf(number), schema);
        if (entry !== undefined) return entry;
      }
      return undefined;
    },

    async append(entry) {
      stored.assertWritable(folder);
      const number = knownLength ?? (await findLength());
      // If the write throws, only the disk can say whether the number was used.
      knownLength = undefined;
      await stored.create(pathOf(number), entry);
      knownLength = number + 1;
    },
  };
}

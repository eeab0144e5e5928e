import { logging } from "../errors";
import type { FileKind, Reading } from "./format/file-kinds";
import { numbersAmong, type StoredFiles } from "./stored-files";

const ENTRIES_PER_VOLUME = 200;
const PACK_NAME = "pack.json";
const LENGTH_MARKER = /^length-(\d{1,9})$/;

/** The last entries of a full volume: all those since the area's checkpoint. */
interface Pack<Entry> {
  readonly entries: readonly Entry[];
}

export interface Journal<Entry> {
  /** The number that the next entry gets. */
  length(): Promise<number>;
  has(number: number): Promise<boolean>;
  /** Entry `first` and all after it. */
  readFrom(first: number): Promise<Reading<Entry>[]>;
  /** The newest sound entry, then what is left of any after it. It reads no others. */
  readNewest(): Promise<Entry[]>;
  append(entry: Entry): Promise<void>;
  removeBefore(first: number): Promise<void>;
}

/**
 * A list of changes. Each is a file, `<volume>/<number>.json`, so a save costs the same however
 * many came before. A full volume also gets a `pack.json`: a copy of its entries in one file, which
 * is much quicker to open. An empty file, `length-<number>`, shows when the newest has gone missing.
 */
export function openJournal<Entry extends object>(
  stored: StoredFiles,
  folder: string,
  kind: FileKind<Entry>,
): Journal<Entry> {
  const { files } = stored;
  const packKind: FileKind<Pack<Entry>> = {
    fromFormat1(content) {
      const entries = Array.isArray(content)
        ? content.flatMap((entry) => kind.fromFormat1(entry) ?? [])
        : [];
      return entries.length === ENTRIES_PER_VOLUME ? { entries } : undefined;
    },
  };
  const startOf = (number: number) => number - (number % ENTRIES_PER_VOLUME);
  const volumeOf = (number: number) => `${folder}/${Math.floor(number / ENTRIES_PER_VOLUME)}`;
  const pathOf = (number: number) => `${volumeOf(number)}/${number}.json`;
  const packPathOf = (number: number) => `${volumeOf(number)}/${PACK_NAME}`;
  const markerOf = (length: number) => `${folder}/length-${length}`;
  let knownLength: number | undefined;
  let markedLength = 0;

  async function findLength(): Promise<number> {
    const names = await files.list(folder);
    markedLength = Math.max(0, ...names.map((name) => Number(LENGTH_MARKER.exec(name)?.[1] ?? 0)));
    for (const volume of numbersAmong(names).reverse()) {
      const inVolume = await files.list(`${folder}/${volume}`);
      const last = inVolume.includes(PACK_NAME)
        ? (volume + 1) * ENTRIES_PER_VOLUME - 1
        : numbersAmong(inVolume).at(-1);
      if (last !== undefined) return Math.max(last + 1, markedLength);
    }
    return markedLength;
  }

  const length = async () => (knownLength ??= await findLength());

  async function markLength(newLength: number): Promise<void> {
    if (markedLength > 0) await files.rename(markerOf(markedLength), markerOf(newLength));
    else await files.write(markerOf(newLength), "");
    markedLength = newLength;
  }

  function noted(reading: Reading<Entry>): Reading<Entry> {
    if (reading.fault) stored.noteFault(reading.fault);
    return reading;
  }

  function readFiles(first: number, end: number): Promise<Reading<Entry>[]> {
    const numbers = Array.from({ length: end - first }, (_, offset) => first + offset);
    return Promise.all(numbers.map((number) => stored.inspect(pathOf(number), kind).then(noted)));
  }

  async function writePack(path: string, readings: readonly Reading<Entry>[]): Promise<void> {
    await files.remove(path);
    await stored.create(path, { entries: readings.map(({ content }) => content) });
  }

  /** Packs the volume if need be. That is left until now so that no save ever waits for it. */
  async function readFullVolume(first: number, end: number): Promise<Reading<Entry>[]> {
    const { content, fault } = await stored.inspect(packPathOf(first), packKind);
    if (content && content.entries.length >= end - first)
      return content.entries.slice(first - end).map((entry) => ({ content: entry }));
    const readings = await readFiles(first, end);
    if (fault?.kind === "newer" || (fault?.kind === "unread" && stored.hasFault(folder)))
      stored.noteFault(fault);
    if (fault?.kind !== "unread" && !stored.hasFault(folder))
      await writePack(packPathOf(first), readings).catch(logging("Packing a journal's volume"));
    return readings;
  }

  async function inspectEntry(number: number): Promise<Reading<Entry>> {
    const reading = await stored.inspect(pathOf(number), kind);
    const end = startOf(number) + ENTRIES_PER_VOLUME;
    if (reading.fault?.kind !== "damaged" || end > (await length())) return reading;
    const pack = await stored.inspect(packPathOf(number), packKind);
    const content = pack.content?.entries.at(number - end);
    return content ? { content } : reading;
  }

  return {
    length,
    has: (number) => files.exists(pathOf(number)),

    async readFrom(first) {
      const volumes: Reading<Entry>[][] = [];
      // The newest are read first: they would show a newer format, which forbids packing.
      for (let end = await length(); end > first; end = startOf(end - 1)) {
        const read = end % ENTRIES_PER_VOLUME === 0 ? readFullVolume : readFiles;
        volumes.unshift(await read(Math.max(first, startOf(end - 1)), end));
      }
      return volumes.flat();
    },

    async readNewest() {
      stored.forgetFaults(folder);
      const entries: Entry[] = [];
      for (let number = (await length()) - 1; number >= 0; number--) {
        const { content, fault } = noted(await inspectEntry(number));
        if (content) entries.unshift(content);
        if (!fault) break;
      }
      return entries;
    },

    async append(entry) {
      stored.requireKnown(folder);
      const number = await length();
      try {
        await stored.create(pathOf(number), entry);
      } catch (error) {
        // Only the disk can say whether the entry was stored all the same.
        knownLength = undefined;
        if (!(await files.exists(pathOf(number)))) throw error;
      }
      knownLength = number + 1;
      await markLength(knownLength).catch(logging("Marking a journal's length"));
    },

    /** The oldest goes first, so that while it is there, so are all the others. */
    async removeBefore(first) {
      for (const volume of await stored.numbersIn(folder)) {
        const start = volume * ENTRIES_PER_VOLUME;
        if (start >= first) return;
        const isWhollyBefore = start < startOf(first);
        const old = (await stored.numbersIn(volumeOf(start))).filter((number) => number < first);
        for (const number of isWhollyBefore ? old.slice(0, 1) : old)
          await files.remove(pathOf(number));
        if (isWhollyBefore) await files.remove(volumeOf(start));
      }
    },
  };
}

import type { MappingArea, OutcropRecord, OnProgress } from "@outcrop/geology";
import { applyChange, NO_RECORDS, recount, type AreaContents } from "./area-contents";
import {
  areaEntrySchema,
  areaFolders,
  partSchema,
  type AreaChange,
  type AreaEntry,
} from "./format";
import { openJournal } from "./journal";
import type { AreaSummary } from "./repository";
import type { StoredFiles } from "./stored-files";

const RECORDS_PER_PART = 2000;

/** One area, held in memory and written through to its journal. */
export interface AreaStore extends AreaContents {
  /** The batches in the parts folder that the journal has published. */
  readonly batches: ReadonlySet<number>;
  /** Absent while nothing has been saved under this id. */
  summary(): AreaSummary | undefined;
  saveArea(area: MappingArea): Promise<void>;
  commit(change: AreaChange, onProgress?: OnProgress): Promise<void>;
}

/** An area none of whose entries can be read is still listed, so that it is not taken for lost. */
function unreadableArea(stored: StoredFiles, id: string): AreaSummary | undefined {
  if (!stored.hasFaultUnder(areaFolders(id).root)) return undefined;
  const now = new Date().toISOString();
  return { id, name: "Unreadable area", createdAt: now, updatedAt: now, ...NO_RECORDS };
}

export async function readAreaSummary(
  stored: StoredFiles,
  areaId: string,
): Promise<AreaSummary | undefined> {
  const last = await openJournal(stored, areaFolders(areaId).journal, areaEntrySchema).readLast();
  return last?.summary ?? unreadableArea(stored, areaId);
}

export async function loadArea(stored: StoredFiles, areaId: string): Promise<AreaStore> {
  const folders = areaFolders(areaId);
  const journal = openJournal(stored, folders.journal, areaEntrySchema);
  const partPath = (batch: number, part: number) => `${folders.parts}/${batch}/${part}.json`;
  const contents: AreaContents = { formations: new Map(), records: new Map() };
  const batches = new Set<number>();
  let summary: AreaSummary | undefined;

  for (const entry of await journal.readAll()) {
    summary = entry.summary;
    applyChange(contents, entry);
    if (!entry.parts) continue;
    batches.add(entry.parts.batch);
    for (let part = 0; part < entry.parts.count; part++) {
      applyChange(contents, {
        records: await stored.read(partPath(entry.parts.batch, part), partSchema),
      });
    }
  }
  summary ??= unreadableArea(stored, areaId);
  if (
    summary &&
    (stored.hasFaultUnder(folders.root) || summary.recordCount !== contents.records.size)
  ) {
    summary = recount({ ...summary, ...NO_RECORDS }, contents.records.values(), []);
  }

  /** Parts count for nothing until an entry names them, so a large change is all or nothing. */
  async function writeParts(
    records: readonly OutcropRecord[],
    onProgress?: OnProgress,
  ): Promise<AreaEntry["parts"]> {
    const batch = Math.max(-1, ...batches, ...(await stored.numbersIn(folders.parts))) + 1;
    const count = Math.ceil(records.length / RECORDS_PER_PART);
    try {
      for (let part = 0; part < count; part++) {
        const start = part * RECORDS_PER_PART;
        await stored.create(partPath(batch, part), records.slice(start, start + RECORDS_PER_PART));
        await onProgress?.((part + 1) / count);
      }
    } catch (error) {
      await stored.files.remove(`${folders.parts}/${batch}`);
      throw error;
    }
    return { batch, count };
  }

  async function append(
    after: AreaSummary,
    change: AreaChange,
    onProgress?: OnProgress,
  ): Promise<void> {
    stored.assertWritable(folders.root);
    const { records = [], ...rest } = change;
    const body =
      records.length > RECORDS_PER_PART
        ? { ...rest, parts: await writeParts(records, onProgress) }
        : change;
    await journal.append({ summary: after, ...body });
    applyChange(contents, change);
    summary = after;
  }

  return {
    ...contents,
    batches,
    summary: () => summary,
    saveArea: ({ id, name, createdAt, updatedAt }) =>
      append({ ...NO_RECORDS, ...summary, id, name, createdAt, updatedAt }, {}),
    async commit(change, onProgress) {
      if (!summary) throw new Error("This mapping area no longer exists");
      const { records = [], deletedRecordId } = change;
      const replaced = records.map(({ id }) => contents.records.get(id));
      if (deletedRecordId !== undefined) replaced.push(contents.records.get(deletedRecordId));
      const edited = { ...summary, updatedAt: new Date().toISOString() };
      await append(recount(edited, records, replaced), change, onProgress);
    },
  };
}

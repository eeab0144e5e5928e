import {
  BUILT_IN_TYPES,
  changeOrphansValue,
  countOf,
  customKeyOf,
  FIELD_SLOTS,
  typeProblems,
  withItem,
  type RecordType,
} from "@outcrop/geology";
import type { AreaShelf } from "./area-shelf";
import { refuseProblems } from "./checks";
import { TYPES_FOLDER, typesEntrySchema } from "./format";
import { openJournal } from "./journal";
import type { Repository } from "./repository";
import type { StoredFiles } from "./stored-files";

function assertCustom(id: string): void {
  if (BUILT_IN_TYPES.some((type) => type.id === id))
    throw new Error("Built-in types cannot be changed");
}

function tidyType(type: RecordType): RecordType {
  const fields = type.fields.map(({ id, slot, label, kind, choices }) => ({
    id,
    typeId: type.id,
    slot,
    label: label.trim(),
    kind,
    choices: kind === "choice" ? choices?.map((choice) => choice.trim()) : undefined,
  }));
  fields.sort((a, b) => a.slot - b.slot);
  return { ...type, name: type.name.trim(), builtIn: false, kind: "custom", areaId: null, fields };
}

export function typeCollections(
  stored: StoredFiles,
  shelf: AreaShelf,
): Pick<Repository, "recordTypes" | "fieldDefs"> {
  const journal = openJournal(stored, TYPES_FOLDER, typesEntrySchema);
  let held: readonly RecordType[] | undefined;
  const customTypes = async () => (held ??= (await journal.readLast()) ?? []);
  const list = async () => [...BUILT_IN_TYPES, ...(await customTypes())];
  const get = async (id: string) => (await list()).find((type) => type.id === id);
  const areasUsing = async (typeId: string) =>
    (await shelf.summaries()).filter(({ typeCounts }) => typeCounts[typeId]);

  async function store(types: readonly RecordType[]): Promise<void> {
    await journal.append(types);
    held = types;
  }

  async function existing(id: string): Promise<RecordType> {
    const type = await get(id);
    if (!type) throw new Error("This record type no longer exists");
    return type;
  }

  /** The first field whose change would leave values in records with no place, in any area. */
  async function findOrphans(type: RecordType) {
    const saved = await get(type.id);
    for (const slot of FIELD_SLOTS) {
      const [before, after] = [saved, type].map((each) =>
        each?.fields.find((field) => field.slot === slot),
      );
      if (JSON.stringify({ ...before, label: "" }) === JSON.stringify({ ...after, label: "" }))
        continue;
      let recordCount = 0;
      for (const { id } of await areasUsing(type.id)) {
        for (const record of (await shelf.open(id)).records.values()) {
          const value = record[customKeyOf(slot)];
          if (record.typeId === type.id && value && changeOrphansValue(before, after, value))
            recordCount++;
        }
      }
      if (recordCount > 0) return { label: (before ?? after)?.label, recordCount };
    }
    return undefined;
  }

  async function save(untidy: RecordType): Promise<void> {
    assertCustom(untidy.id);
    const type = tidyType(untidy);
    refuseProblems(typeProblems(type, await list()));
    const orphans = await findOrphans(type);
    if (orphans) {
      throw new Error(
        `${orphans.label} has values in ${countOf(orphans.recordCount, "record")} that would no longer fit. Change those records first.`,
      );
    }
    await store(withItem(await customTypes(), type));
  }

  return {
    recordTypes: {
      list,
      get,
      save,
      async delete(id) {
        assertCustom(id);
        const recordCount = (await areasUsing(id)).reduce(
          (sum, area) => sum + (area.typeCounts[id] ?? 0),
          0,
        );
        if (recordCount > 0) return { status: "in-use", recordCount };
        await store((await customTypes()).filter((type) => type.id !== id));
        return { status: "deleted" };
      },
    },
    fieldDefs: {
      list: async (typeId) => (await get(typeId))?.fields ?? [],
      get: async (typeId, id) => (await get(typeId))?.fields.find((field) => field.id === id),
      async save(field) {
        const type = await existing(field.typeId);
        await save({ ...type, fields: withItem(type.fields, field) });
      },
      async delete(typeId, id) {
        const type = await existing(typeId);
        const without = { ...type, fields: type.fields.filter((field) => field.id !== id) };
        const orphans = await findOrphans(without);
        if (orphans) return { status: "in-use", recordCount: orphans.recordCount };
        await save(without);
        return { status: "deleted" };
      },
    },
  };
}

import {
  BUILT_IN_TYPES,
  changeOrphansValue,
  customKeyOf,
  describeType,
  FIELD_SLOTS,
  fieldInSlot,
  withItem,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";
import { liveRecords, withRenaming } from "./area-contents";
import { checkedType, refuseBuiltIn } from "./checks";
import type { Renaming } from "./format/contents";
import { areaFolders } from "./format/paths";
import type { AreaUse, DeleteOutcome, RenamedChoice, Repository } from "./repository";
import type { SharedTypes } from "./shared-types";
import type { StoredAreas } from "./stored-areas";
import type { StoredFiles } from "./stored-files";
import { formatUse } from "./in-use";

/** The area whose own list of types is meant, or `null` for the shared list. */
type Owner = RecordType["areaId"];

function outcomeOf(uses: readonly AreaUse[]): DeleteOutcome {
  const areas = uses.filter(({ recordCount }) => recordCount > 0);
  const recordCount = areas.reduce((sum, area) => sum + area.recordCount, 0);
  areas.sort((a, b) => b.recordCount - a.recordCount);
  return recordCount > 0 ? { status: "in-use", recordCount, areas } : { status: "deleted" };
}

export function typeCollections(
  stored: StoredFiles,
  areas: StoredAreas,
  shared: SharedTypes,
  onRenamed: (owner: Owner, renaming: Renaming) => void,
): Pick<Repository, "recordTypes" | "fieldDefs"> {
  const ownTypesOf = async (areaId?: string) =>
    areaId === undefined ? undefined : (await areas.header(areaId))?.summary.ownTypes;
  const list = async (areaId?: string) => [
    ...BUILT_IN_TYPES,
    ...((await ownTypesOf(areaId)) ?? (await shared.list())),
  ];
  const get = async (id: string, areaId?: string) =>
    (await list(areaId)).find((type) => type.id === id);

  /** The list that an area uses, for a change to build on. */
  async function listToChange(areaId?: Owner) {
    const area = areaId ? await areas.openWhole(areaId) : undefined;
    const ownTypes = area?.existingHeader().summary.ownTypes;
    if (!area || !ownTypes)
      return { owner: null, types: await shared.listWhole(), store: shared.store };
    const store = (types: readonly RecordType[], renaming?: Renaming) =>
      area.commit({ renamings: renaming && [renaming] }, { summary: { ownTypes: types } });
    return { owner: area.id, types: ownTypes, store };
  }

  /** Throws if an area that may have such records cannot be read. */
  async function summariesUsing({ id: typeId, areaId: owner }: Pick<RecordType, "id" | "areaId">) {
    const summaries = (await areas.headers())
      .map(({ summary }) => summary)
      .filter(({ id, ownTypes }) => (ownTypes ? id : null) === owner);
    summaries.forEach(({ id }) => stored.requireKnown(areaFolders(id).root));
    return summaries.filter(({ typeCounts }) => typeCounts[typeId]);
  }

  /** For each test, which areas have records of the type that pass it. It reads each area once. */
  async function findUses(
    type: RecordType,
    tests: readonly ((record: OutcropRecord) => boolean)[],
  ): Promise<DeleteOutcome[]> {
    const uses = tests.map((): AreaUse[] => []);
    for (const { id, name } of tests.length > 0 ? await summariesUsing(type) : []) {
      const { contents } = await areas.peek(id);
      stored.requireKnown(areaFolders(id).root);
      const records = liveRecords(contents).filter(({ typeId }) => typeId === type.id);
      tests.forEach((test, index) =>
        uses[index]?.push({ name, recordCount: records.filter(test).length }),
      );
    }
    return uses.map(outcomeOf);
  }

  async function countUses(type: RecordType, test: (record: OutcropRecord) => boolean) {
    const [use] = await findUses(type, [test]);
    return use?.status === "in-use" ? use.recordCount : 0;
  }

  /** The first field whose change would leave values in records with no place. */
  async function findOrphans(
    saved: RecordType,
    type: RecordType,
    renamed: readonly RenamedChoice[] = [],
  ) {
    const changes = FIELD_SLOTS.map((slot) => ({
      key: customKeyOf(slot),
      before: fieldInSlot(saved, slot),
      after: fieldInSlot(type, slot),
    })).filter(
      ({ before, after }) =>
        JSON.stringify({ ...before, label: "" }) !== JSON.stringify({ ...after, label: "" }),
    );
    const outcomes = await findUses(
      type,
      changes.map(({ key, before, after }) => (record) => {
        const value = withRenaming(record, { typeId: type.id, choices: renamed })[key];
        return Boolean(value && changeOrphansValue(before, after, value));
      }),
    );
    for (const [index, { before, after }] of changes.entries()) {
      const use = outcomes[index];
      if (use?.status === "in-use") return { label: (before ?? after)?.label, use };
    }
    return undefined;
  }

  async function save(edited: RecordType, renamedChoices: readonly RenamedChoice[] = []) {
    const { owner, types, store } = await listToChange(edited.areaId);
    const type = checkedType(edited, owner, types);
    const choices = renamedChoices
      .map(({ slot, from, to }) => ({ slot, from, to: to.trim() }))
      .filter(
        ({ slot, from, to }) => from !== to && fieldInSlot(type, slot)?.choices?.includes(to),
      );
    const saved = types.find(({ id }) => id === type.id);
    const orphans = saved && (await findOrphans(saved, type, choices));
    if (orphans) {
      throw new Error(
        `${orphans.label} has values in ${formatUse(orphans.use)} that would no longer fit. Change those records first.`,
      );
    }
    const renaming = choices.length > 0 ? { typeId: type.id, choices } : undefined;
    await store(withItem(types, type), renaming);
    if (renaming) onRenamed(owner, renaming);
  }

  async function existing(id: string, areaId?: Owner): Promise<RecordType> {
    const type = (await listToChange(areaId)).types.find((each) => each.id === id);
    if (!type) throw new Error("This record type no longer exists");
    return type;
  }

  return {
    recordTypes: {
      list,
      get,
      save,
      async delete(id, areaId) {
        refuseBuiltIn(id);
        const { owner, types, store } = await listToChange(areaId);
        const outcome = outcomeOf(
          (await summariesUsing({ id, areaId: owner })).map(({ name, typeCounts }) => ({
            name,
            recordCount: typeCounts[id] ?? 0,
          })),
        );
        if (outcome.status === "deleted") await store(types.filter((type) => type.id !== id));
        return outcome;
      },
      async countHiddenMeasurements(edited) {
        const saved = (await listToChange(edited.areaId)).types.find(({ id }) => id === edited.id);
        const shown = saved && describeType(saved).angles;
        if (!shown || shown === describeType(edited).angles) return 0;
        return countUses(saved, (record) => record[shown[0]] !== undefined);
      },
      countChoiceUses: (type, slot, choice) =>
        countUses(type, (record) => record[customKeyOf(slot)] === choice),
    },
    fieldDefs: {
      list: async (typeId, areaId) => (await get(typeId, areaId))?.fields ?? [],
      get: async (typeId, id, areaId) =>
        (await get(typeId, areaId))?.fields.find((field) => field.id === id),
      async save(field, areaId) {
        const type = await existing(field.typeId, areaId);
        await save({ ...type, fields: withItem(type.fields, field) });
      },
      async delete(typeId, id, areaId) {
        const type = await existing(typeId, areaId);
        const without = { ...type, fields: type.fields.filter((field) => field.id !== id) };
        const orphans = await findOrphans(type, without);
        if (orphans) return orphans.use;
        await save(without);
        return { status: "deleted" };
      },
    },
  };
}

import {
  BUILT_IN_TYPES,
  symbolOf,
  typeById,
  typeMarks,
  type Measurement,
  type RecordType,
} from "@outcrop/geology";
import { logging } from "@outcrop/mobile/errors";
import { refuseIfInUse, type RenamedChoice } from "@outcrop/mobile/storage";
import { createStore, useStore } from "zustand";
import type { OpenArea } from "./open-area";
import { repository } from "./services";

/** `ownerAreaId` is null while the custom types are the ones that all areas share. */
function catalogueOf(types: readonly RecordType[], ownerAreaId: RecordType["areaId"]) {
  const marks = typeMarks(types);
  return {
    types,
    ownerAreaId,
    typeOf: (typeId: string) => typeById(types, typeId),
    symbolFor: (record: Measurement & { readonly typeId: string }) =>
      symbolOf(typeById(types, record.typeId), record, marks.get(record.typeId)),
  };
}

/** The open area's types. With no area open, the shared ones. */
const recordTypesStore = createStore(() => catalogueOf(BUILT_IN_TYPES, null));

let opened: OpenArea | undefined;

export function useRecordTypes() {
  return useStore(recordTypesStore);
}

export const currentRecordTypes = recordTypesStore.getState;

export async function loadRecordTypes(): Promise<void> {
  const ownerAreaId = opened?.area.ownTypes ? opened.area.id : null;
  const next = catalogueOf(
    await repository.recordTypes.list(ownerAreaId ?? undefined),
    ownerAreaId,
  );
  // New types make the map draw its symbols afresh.
  if (JSON.stringify(next) !== JSON.stringify(currentRecordTypes()))
    recordTypesStore.setState(next);
}

/** Gives the screens this area's types until `leaving` is aborted. */
export async function loadRecordTypesOf(area: OpenArea, leaving: AbortSignal): Promise<void> {
  if (leaving.aborted) return;
  opened = area;
  leaving.addEventListener("abort", () => {
    if (opened !== area) return;
    opened = undefined;
    loadRecordTypes().catch(logging("Loading the shared record types"));
  });
  await loadRecordTypes();
}

export async function saveRecordType(
  type: RecordType,
  renamedChoices: readonly RenamedChoice[] = [],
): Promise<void> {
  const areaId = currentRecordTypes().ownerAreaId;
  await repository.recordTypes.save({ ...type, areaId }, renamedChoices);
  if (renamedChoices.length > 0) await opened?.reload();
  await loadRecordTypes();
}

/** Throws if records use it. */
export async function deleteRecordType(type: RecordType): Promise<{ undo(): Promise<void> }> {
  refuseIfInUse(type.name, await repository.recordTypes.delete(type.id, type.areaId ?? undefined));
  await loadRecordTypes();
  return {
    async undo() {
      // Restoring a deleted record may have brought it back already.
      if (!(await repository.recordTypes.get(type.id, type.areaId ?? undefined)))
        await repository.recordTypes.save(type);
      await loadRecordTypes();
    },
  };
}

/** How many records, in all areas, have a reading that the edited type's symbol would stop showing. */
export function countHiddenMeasurements(edited: RecordType): Promise<number> {
  const areaId = currentRecordTypes().ownerAreaId;
  return repository.recordTypes.countHiddenMeasurements({ ...edited, areaId });
}

/** How many records, in all areas, renaming this choice would change. */
export function countChoiceUses(
  typeId: string,
  { slot, from }: Omit<RenamedChoice, "to">,
): Promise<number> {
  return repository.recordTypes.countChoiceUses(currentRecordTypes().typeOf(typeId), slot, from);
}

import {
  BUILT_IN_TYPES,
  symbolOf,
  typeById,
  typeMarks,
  type Measurement,
  type RecordType,
} from "@outcrop/geology";
import { createStore, useStore } from "zustand";
import { repository } from "./services";

function catalogueOf(types: readonly RecordType[]) {
  const initials = typeMarks(types);
  return {
    types,
    typeOf: (typeId: string) => typeById(types, typeId),
    symbolFor: (record: Measurement & { readonly typeId: string }) =>
      symbolOf(typeById(types, record.typeId), record, initials.get(record.typeId)),
  };
}

export const recordTypesStore = createStore(() => catalogueOf(BUILT_IN_TYPES));

export function useRecordTypes() {
  return useStore(recordTypesStore);
}

export async function loadRecordTypes(): Promise<void> {
  recordTypesStore.setState(catalogueOf(await repository.recordTypes.list()));
}

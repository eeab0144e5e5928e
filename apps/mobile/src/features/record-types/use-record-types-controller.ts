import { LIMITS, type CustomSymbol, type RecordType } from "@outcrop/geology";
import { useListEditing } from "../../components/list-editing";
import { deleteRecordType, saveRecordType, useRecordTypes } from "../../state/record-types";
import { newId } from "../../state/services";
import { blankType, tidyType, withChosenSymbol } from "./type-edits";

export function useRecordTypesController() {
  const { types, ownerAreaId } = useRecordTypes();
  const { run, runUndoable, ...editing } = useListEditing<RecordType>();
  const custom = types.filter(({ builtIn }) => !builtIn);
  return {
    ...editing,
    builtIn: types.filter(({ builtIn }) => builtIn),
    custom,
    areShared: ownerAreaId === null,
    isFull: custom.length >= LIMITS.customTypes,
    addReadyMade: (symbol: CustomSymbol) =>
      run(() =>
        saveRecordType(tidyType(withChosenSymbol(blankType(newId()), symbol, types), types)),
      ),
    remove: (type: RecordType) => runUndoable(`Deleted ${type.name}`, () => deleteRecordType(type)),
  };
}

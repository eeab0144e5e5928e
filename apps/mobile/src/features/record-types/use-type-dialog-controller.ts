import {
  countOf,
  FIELD_SLOTS,
  typeProblems,
  withItem,
  type CustomSymbol,
  type FieldDef,
  type RecordType,
} from "@outcrop/geology";
import type { RenamedChoice } from "@outcrop/mobile/storage";
import { useState } from "react";
import { STAY_OPEN } from "../../components/task-dialog";
import {
  countChoiceUses,
  countHiddenMeasurements,
  saveRecordType,
  useRecordTypes,
} from "../../state/record-types";
import { newId } from "../../state/services";
import { renamedChoices } from "./renamed-choices";
import {
  blankType,
  editableType,
  proposedMark,
  tidyType,
  withChosenSymbol,
  withPlanar,
} from "./type-edits";

/** What saving would do to existing records, a sentence for each. */
async function effectsOnRecords(
  edited: RecordType,
  renames: readonly RenamedChoice[],
): Promise<string[]> {
  const effects: string[] = [];
  const hidden = await countHiddenMeasurements(edited);
  if (hidden > 0)
    effects.push(
      `The new symbol will hide the measurements of ${countOf(hidden, "record")}. They are kept, and show again if you change the symbol back.`,
    );
  for (const rename of renames) {
    const uses = await countChoiceUses(edited.id, rename);
    if (uses > 0)
      effects.push(`“${rename.from}” will become “${rename.to}” in ${countOf(uses, "record")}.`);
  }
  return effects;
}

/** `stored` is absent for a new type. */
export function useTypeDialogController(stored: RecordType | undefined) {
  const { types } = useRecordTypes();
  const [typed, setTyped] = useState(() =>
    stored ? editableType(stored, types) : blankType(newId()),
  );
  const [effectsToConfirm, setEffectsToConfirm] = useState<readonly string[]>([]);
  const tidy = tidyType(typed, types);
  const freeSlot = FIELD_SLOTS.find((slot) => typed.fields.every((field) => field.slot !== slot));
  const change = (values: Partial<RecordType>) => setTyped({ ...typed, ...values });
  const renames = () => (stored ? renamedChoices(stored, tidy) : []);
  const save = () => saveRecordType(tidy, renames());

  return {
    typed,
    problems: typeProblems(tidy, types),
    proposedMark: proposedMark(typed, types),
    change,
    chooseSymbol: (symbol: CustomSymbol) => setTyped(withChosenSymbol(typed, symbol, types)),
    setPlanar: (planar: boolean) => setTyped(withPlanar(typed, planar, stored)),

    /** Absent when the type has all its fields. */
    addField:
      freeSlot &&
      (() => {
        const field = { id: newId(), typeId: typed.id, slot: freeSlot, label: "" };
        change({ fields: [...typed.fields, { ...field, kind: "text" }] });
      }),
    changeField: (field: FieldDef) => change({ fields: withItem(typed.fields, field) }),
    removeField: ({ id }: FieldDef) =>
      change({ fields: typed.fields.filter((field) => field.id !== id) }),

    effectsToConfirm,
    keepEditing: () => setEffectsToConfirm([]),
    save,
    async saveOrAsk() {
      const effects = stored ? await effectsOnRecords(tidy, renames()) : [];
      setEffectsToConfirm(effects);
      return effects.length > 0 ? STAY_OPEN : save();
    },
  };
}

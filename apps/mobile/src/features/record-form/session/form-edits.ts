import { withClock, type AngleKey, type AnglePair, type FormationRole } from "@outcrop/geology";
import type { OpenArea } from "../../../state/open-area";
import type { Draft } from "../draft";
import {
  changedCustom,
  changedRakeEnd,
  changedTopKnown,
  changedType,
  changedValue,
  contactAt,
  madeHorizontal,
  swappedAngles,
  withoutDisplaced,
  type DraftChange,
  type UnitEdge,
} from "../draft-changes";
import type { TypeOf } from "../draft-values";
import { afterKey } from "../keypad-keys";
import type { createFormSaver } from "./form-saver";
import type { FormStore } from "./form-state";

/** The actions behind the form's inputs. */
export function createFormEdits(
  form: FormStore,
  { asEdit }: ReturnType<typeof createFormSaver>,
  { data }: OpenArea,
  typeOf: TypeOf,
) {
  function edit<Args extends unknown[]>(change: (draft: Draft, ...args: Args) => DraftChange) {
    return asEdit((...args: Args) => form.change((draft) => change(draft, ...args)));
  }

  const setValue = edit(changedValue);

  return {
    setValue,
    /** Works on the draft's own text: on a busy tablet, a key can come before the last has been drawn. */
    pressKey: edit((draft, angle: AngleKey, key: string, isFirstKey: boolean) =>
      changedValue(draft, angle, afterKey(draft[angle], key, isFirstKey)),
    ),
    unfoldAngles: edit(() => ({ wantsAngles: true })),
    setCustom: edit(changedCustom),
    setRakeEnd: edit(changedRakeEnd),
    setTopKnown: edit(changedTopKnown),
    setHorizontal: edit(madeHorizontal),
    swapAngles: edit((draft, pair: AnglePair) =>
      swappedAngles(draft, pair, form.getState()?.untouched ?? draft),
    ),
    swapFormations: edit((draft) => ({
      upperFormationId: draft.lowerFormationId,
      lowerFormationId: draft.upperFormationId,
    })),
    setNorth: edit((_, isMagnetic: boolean) => ({ isMagnetic, declinationDeg: undefined })),
    setName: edit((_, name: string) => ({ name })),
    setNotes: edit((_, notes: string) => ({ notes })),
    setClock: edit(({ time }, clockMs: number) => ({
      time: withClock(time, clockMs),
      isTimeSet: true,
    })),
    setType: edit((draft, typeId: string) => changedType(draft, typeOf(typeId), typeOf)),
    setContactAt: edit((draft, edge: UnitEdge) =>
      contactAt(draft, edge, data.getState().formations),
    ),
    dropDisplaced: edit((draft) => withoutDisplaced(draft, typeOf(draft.typeId))),

    setWheelTurning: form.setBusy,
    /** A wheel that was flicked before Save is part of what Save was pressed for. */
    setFormation(role: FormationRole, id: string): void {
      if (form.getState()?.busyInputs.includes(role)) form.change(() => ({ [role]: id }));
      else setValue(role, id);
    },
  };
}

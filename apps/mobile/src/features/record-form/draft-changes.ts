/* What each thing that the user does changes in a draft. */
import {
  describeType,
  NO_FORMATION_ID,
  parseTypedNumber,
  PLANE_ANGLES,
  type AnglePair,
  type AttributeKey,
  type FieldSlot,
  type Formation,
  type RecordType,
} from "@outcrop/geology";
import { matchingSlot, VALUE_KEYS, type ValueKey } from "@outcrop/geology/retype";
import { fieldKeyOf, filledFields, fromKeys, type Draft } from "./draft";
import { displacedFields, storedKeysOf, type TypeOf } from "./draft-values";
import { sidePickedAt, validMeasurement } from "./reading";

export type DraftChange = Partial<Draft>;

function pickedSide(draft: Draft, key: AttributeKey): DraftChange {
  const pickedAt = sidePickedAt(key, validMeasurement(draft));
  return { sidesPickedAt: { ...draft.sidesPickedAt, [key]: pickedAt } };
}

function sideEffectsOf(draft: Draft, key: ValueKey, text: string): DraftChange | false {
  switch (key) {
    case "dipAmount":
      return (
        draft.isDirectionAssumed &&
        parseTypedNumber(text) !== 0 && { dipDirection: "", isDirectionAssumed: false }
      );
    case "dipDirection": {
      // A rake typed before the plane belongs to the first direction that is typed in full.
      const isRetyped = !text.startsWith(draft.dipDirection);
      const tiesRake = isRetyped && draft.rake !== "" && draft.sidesPickedAt.rake === undefined;
      return { isDirectionAssumed: false, ...(tiesRake && pickedSide(draft, "rake")) };
    }
    case "rake":
      return draft.sidesPickedAt.rake === undefined && pickedSide(draft, key);
    case "sense":
    case "wayUp":
      return pickedSide(draft, key);
    default:
      return false;
  }
}

export function changedValue(draft: Draft, key: ValueKey, text: string): DraftChange {
  return { [key]: text, ...sideEffectsOf(draft, key, text) };
}

export function changedRakeEnd(draft: Draft, isRakeFromLeft: boolean): DraftChange {
  return { isRakeFromLeft, ...pickedSide(draft, "rake") };
}

/** On a vertical bed that leaves the side to be picked. */
export function changedTopKnown(draft: Draft, isKnown: boolean): DraftChange {
  const sidesPickedAt = { ...draft.sidesPickedAt, wayUp: undefined };
  return { wayUp: isKnown ? "upright" : "", sidesPickedAt };
}

/** A horizontal line still has a trend. */
export function madeHorizontal(_: Draft, pair: AnglePair): DraftChange {
  return pair === PLANE_ANGLES
    ? { dipAmount: "0", dipDirection: "0", isDirectionAssumed: true }
    : { [pair[0]]: "0" };
}

/** For a direction typed as the steepness. The direction that a record came with is no steepness. */
export function swappedAngles(
  draft: Draft,
  [steepness, azimuth]: AnglePair,
  untouched: Draft,
): DraftChange {
  const isTyped = draft[azimuth] !== untouched[azimuth];
  return {
    ...changedValue(draft, azimuth, draft[steepness]),
    [steepness]: isTyped ? draft[azimuth] : untouched[steepness],
  };
}

export function changedCustom(draft: Draft, slot: FieldSlot, text: string): DraftChange {
  return { custom: { ...draft.custom, [fieldKeyOf(draft.typeId, slot)]: text } };
}

/** A custom value comes along only to a field with the same label. */
export function changedType(draft: Draft, to: RecordType, typeOf: TypeOf): DraftChange {
  const custom = { ...draft.custom };
  for (const { key, typeId, slot, text } of filledFields(draft)) {
    const newSlot = matchingSlot(text, slot, typeOf(typeId), to);
    if (!newSlot || custom[fieldKeyOf(to.id, newSlot)]) continue;
    delete custom[key];
    custom[fieldKeyOf(to.id, newSlot)] = text;
  }
  const wantsAngles = describeType(to).optionalAngles?.some((key) => draft[key] !== "") ?? false;
  return { typeId: to.id, custom, wantsAngles };
}

export type UnitEdge = "top" | "base";

/** The contact at the top or base of the draft's own formation. `formations` are youngest first. */
export function contactAt(
  { formationId }: Draft,
  edge: UnitEdge,
  formations: readonly Formation[],
): DraftChange {
  const upper = formations.findIndex(({ id }) => id === formationId) - (edge === "top" ? 1 : 0);
  return {
    upperFormationId: formations[upper]?.id ?? NO_FORMATION_ID,
    lowerFormationId: formations[upper + 1]?.id ?? NO_FORMATION_ID,
  };
}

/** Drops what has no place under this type, so that it does not go into the notes. */
export function withoutDisplaced(draft: Draft, type: RecordType): DraftChange {
  const storedKeys = storedKeysOf(draft, type);
  const fieldKeys = displacedFields(draft, type).map(({ key }) => key);
  return {
    ...fromKeys(VALUE_KEYS, (key) => (storedKeys.includes(key) ? draft[key] : "")),
    custom: { ...draft.custom, ...fromKeys(fieldKeys, () => "") },
  };
}

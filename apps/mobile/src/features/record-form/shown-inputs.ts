/* Which inputs the form has. It follows from the type's description. */
import {
  ANGLE_PAIRS,
  ATTRIBUTES,
  customKeyOf,
  describeType,
  FIELD_SLOTS,
  fieldInSlot,
  type AngleKey,
  type AnglePair,
  type AttributeKey,
  type ChoiceKey,
  type FieldSlot,
  type FormationRole,
  type Notation,
  type RecordType,
} from "@outcrop/geology";
import { FORMATION_ROLES } from "@outcrop/geology/retype";
import type { Draft } from "./draft";

export interface ShownInputs {
  readonly pairs: readonly AnglePair[];
  readonly details: readonly AttributeKey[];
  readonly roles: readonly FormationRole[];
  readonly slots: readonly FieldSlot[];
}

export function shownInputs(
  { original, wantsAngles }: Pick<Draft, "original" | "wantsAngles">,
  type: RecordType,
): ShownInputs {
  const { angles, optionalAngles, details, formationRoles } = describeType(type);
  const cameWith = original?.typeId === type.id ? original.keys : [];
  return {
    pairs: ANGLE_PAIRS.filter(
      (pair) =>
        pair === angles || (pair === optionalAngles && wantsAngles) || cameWith.includes(pair[0]),
    ),
    details,
    roles: FORMATION_ROLES.filter(
      (role) => formationRoles.includes(role) || cameWith.includes(role),
    ),
    slots: FIELD_SLOTS.filter(
      (slot) => fieldInSlot(type, slot) !== undefined || cameWith.includes(customKeyOf(slot)),
    ),
  };
}

export function isAngleKey(key: AttributeKey): key is AngleKey {
  return ATTRIBUTES[key].kind === "angle";
}

export function isChoiceKey(key: AttributeKey): key is ChoiceKey {
  return ATTRIBUTES[key].kind === "choice";
}

/** The keypad's inputs in the order that they are typed. A Clar compass reads the direction first. */
export function keypadOrderOf({ pairs, details }: ShownInputs, notation: Notation): AngleKey[] {
  const readings = pairs.flatMap(([steepness, azimuth]) =>
    notation === "dip-direction" ? [azimuth, steepness] : [steepness, azimuth],
  );
  return [...readings, ...details.filter(isAngleKey)];
}

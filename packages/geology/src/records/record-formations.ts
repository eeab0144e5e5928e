import { NO_FORMATION_COLOR } from "../colors";
import type { Formation, FormationLinks, FormationRole } from "../entities";
import { formationRolesOf } from "../type-descriptions";

/** Stands for "No formation" where an id is needed: in a filter, a count or a wheel. */
export const NO_FORMATION_ID = "";
export const NO_FORMATION = {
  id: NO_FORMATION_ID,
  name: "No formation",
  colorHex: NO_FORMATION_COLOR,
};

export type FormationsById = ReadonlyMap<string, Formation>;

/** Every formation that a record names, each once. */
export function formationIdsOf({
  formationId,
  upperFormationId,
  lowerFormationId,
}: FormationLinks): string[] {
  const ids = formationId === undefined ? [] : [formationId];
  if (upperFormationId !== undefined && !ids.includes(upperFormationId)) ids.push(upperFormationId);
  if (lowerFormationId !== undefined && !ids.includes(lowerFormationId)) ids.push(lowerFormationId);
  return ids;
}

/** The legend rows that a record counts under, and that a filter finds it by. */
export function legendIdsOf(links: FormationLinks): string[] {
  const ids = formationIdsOf(links);
  return ids.length === 0 ? [NO_FORMATION_ID] : ids;
}

export type ColorSource = FormationLinks & { readonly typeId: string };

/** Its type's roles, and any other in which an import gave it a formation. */
export function rolesOfRecord(record: ColorSource): FormationRole[] {
  return (["formationId", "upperFormationId", "lowerFormationId"] as const).filter(
    (role) => record[role] !== undefined || formationRolesOf(record.typeId).includes(role),
  );
}

/** The formation in its type's first role. An imported contact may name only `formationId`. */
function colorFormationIdOf(record: ColorSource): string | undefined {
  return record[formationRolesOf(record.typeId)[0]] ?? record.formationId;
}

export function symbolColorOf(record: ColorSource, formations: FormationsById): string {
  return (
    formations.get(colorFormationIdOf(record) ?? NO_FORMATION_ID)?.colorHex ?? NO_FORMATION_COLOR
  );
}

/** `Dakota`, or for a contact `Mancos over Dakota`. Empty for a record that names none. */
export function formationPhraseOf(links: FormationLinks, formations: FormationsById): string {
  const [own, upper, lower] = [
    links.formationId,
    links.upperFormationId,
    links.lowerFormationId,
  ].map((id) => formations.get(id ?? NO_FORMATION_ID)?.name);
  if (upper && lower) return `${upper} over ${lower}`;
  if (upper) return `Base of ${upper}`;
  return own ?? (lower ? `Top of ${lower}` : "");
}

import type { Formation } from "../entities";
import { LIMITS } from "../limits";
import { NO_FORMATION } from "../records/record-formations";
import { nameKey } from "../text";
import { nameProblem, type Problems } from "./problems";

export type FormationsByName = ReadonlyMap<string, Formation>;

type CheckedFormation = Pick<Formation, "id" | "name" | "colorHex">;

/** Keyed by `nameKey`. */
export function formationsByName(formations: Iterable<Formation>): Map<string, Formation> {
  return new Map(Array.from(formations, (formation) => [nameKey(formation.name), formation]));
}

export function formationProblems(
  formation: CheckedFormation,
  inArea: FormationsByName,
): Problems<"name" | "colorHex"> {
  const namesake = inArea.get(nameKey(formation.name));
  const isTaken = namesake !== undefined && namesake.id !== formation.id;
  return {
    name: isTaken
      ? { code: "taken", message: `This area already has a formation named ${namesake.name}` }
      : nameProblem(formation.name, LIMITS.formationNameLength),
    colorHex: /^#[0-9A-F]{6}$/i.test(formation.colorHex)
      ? undefined
      : { code: "invalid", message: "Colour must be six hex digits, such as #2E9E5B" },
  };
}

/** Stricter, for a name that is typed or imported. A stored formation may already have the reserved one. */
export function typedFormationProblems(
  formation: CheckedFormation,
  inArea: FormationsByName,
): Problems<"name" | "colorHex"> {
  const problems = formationProblems(formation, inArea);
  if (nameKey(formation.name) !== nameKey(NO_FORMATION.name)) return problems;
  const message = `“${NO_FORMATION.name}” stands for records that have none. Choose another name`;
  return { ...problems, name: { code: "taken", message } };
}

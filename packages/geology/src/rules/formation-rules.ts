import type { Formation } from "../entities";
import { LIMITS } from "../limits";
import { nameKey } from "../text";
import { nameProblem, type Problems } from "./problems";

export type FormationsByName = ReadonlyMap<string, Formation>;

/** Keyed by `nameKey`. */
export function formationsByName(formations: Iterable<Formation>): Map<string, Formation> {
  return new Map(Array.from(formations, (formation) => [nameKey(formation.name), formation]));
}

export function formationProblems(
  formation: Pick<Formation, "id" | "name" | "colorHex">,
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

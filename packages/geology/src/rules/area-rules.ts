import type { MappingArea } from "../entities";
import { LIMITS } from "../limits";
import { nameKey } from "../text";
import { nameProblem, type Problems } from "./problems";

type Named = Pick<MappingArea, "name">;

export function areaProblems({ name }: Named): Problems<"name"> {
  return { name: nameProblem(name, LIMITS.areaNameLength) };
}

/** Two areas may share a name, but are easily mistaken for each other. */
export function areaNamed<Area extends Named>(name: string, areas: readonly Area[]) {
  return areas.find((area) => nameKey(area.name) === nameKey(name));
}

/** The name, or `North Ridge (2)` if an area has it. */
export function unusedAreaName(name: string, areas: readonly Named[]): string {
  let unused = name;
  for (let copy = 2; areaNamed(unused, areas); copy++) {
    const suffix = ` (${copy})`;
    unused = name.slice(0, LIMITS.areaNameLength - suffix.length) + suffix;
  }
  return unused;
}

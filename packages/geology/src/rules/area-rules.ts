import type { MappingArea } from "../entities";
import { LIMITS } from "../limits";
import { nameProblem, type Problems } from "./problems";

export function areaProblems({ name }: Pick<MappingArea, "name">): Problems<"name"> {
  return { name: nameProblem(name, LIMITS.areaNameLength) };
}

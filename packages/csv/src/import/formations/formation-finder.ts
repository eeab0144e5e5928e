import {
  autoColors,
  formationsByName,
  LIMITS,
  nameKey,
  NO_FORMATION,
  type Formation,
} from "@outcrop/geology";
import { CSV_LIMITS } from "../../limits";
import { meansBlank } from "../../text/cell-text";
import { cutToFit, withFound } from "../../text/words";
import type { ImportContext } from "../import-plan";

export function meansNoFormation(name: string): boolean {
  return meansBlank(name) || name === "?" || name.toLowerCase() === NO_FORMATION.name.toLowerCase();
}

/** Past this a cell is no name, but text that has strayed from another column. */
export function longNameProblem(name: string): string | undefined {
  if (name.length <= CSV_LIMITS.nameLength) return undefined;
  return withFound(`A formation's name must be at most ${CSV_LIMITS.nameLength} characters`, name);
}

/** A name that was cut to fit is kept whole on the first line of the description. */
function fullNameOf({ name, description = "" }: Formation): string {
  const [firstLine = ""] = description.slice(0, CSV_LIMITS.nameLength + 1).split("\n");
  const cut = name.lastIndexOf("…");
  return cut > 0 && firstLine.startsWith(name.slice(0, cut)) ? firstLine : name;
}

/** The formation's description with the text from a file in place of the old. */
export function describedAs(formation: Formation, text: string): string | undefined {
  const fullName = fullNameOf(formation);
  if (text === "") return formation.description;
  return fullName === formation.name || text.startsWith(fullName) ? text : `${fullName}\n${text}`;
}

/**
 * Finds an area's formations by the names that a file gives them, and makes those it lacks, in
 * colours that neither the area nor the file has.
 */
export function createFormationFinder(
  { area, formations, newId }: ImportContext,
  colorsInFile: readonly string[] = [],
) {
  const byName = formationsByName(formations);
  for (const formation of formations) byName.set(nameKey(fullNameOf(formation)), formation);
  const nextColor = autoColors([...formations.map(({ colorHex }) => colorHex), ...colorsInFile]);
  const timesCut = new Map<string, number>();
  const created: Formation[] = [];
  let sortOrder = formations.reduce((last, formation) => Math.max(last, formation.sortOrder), -1);

  /** Two long names that begin alike stay two formations. */
  function freeName(fullName: string): string {
    let name = cutToFit(fullName, LIMITS.formationNameLength);
    const stem = nameKey(name);
    while (byName.has(nameKey(name))) {
      const copy = (timesCut.get(stem) ?? 1) + 1;
      timesCut.set(stem, copy);
      name = `${cutToFit(fullName, LIMITS.formationNameLength - ` ${copy}`.length)} ${copy}`;
    }
    return name;
  }

  function create(text: string): Formation {
    const fullName = text.replace(/\s+/g, " ");
    const name = freeName(fullName);
    const description = name === fullName ? undefined : fullName;
    const formation = {
      id: newId(),
      areaId: area.id,
      name,
      colorHex: nextColor(),
      description,
      sortOrder: ++sortOrder,
    };
    byName.set(nameKey(name), formation).set(nameKey(fullName), formation);
    created.push(formation);
    return formation;
  }

  const find = (name: string) => byName.get(nameKey(name));
  return { find, findOrCreate: (name: string) => find(name) ?? create(name), created };
}

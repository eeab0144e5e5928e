import { NO_FORMATION, type Formation } from "@outcrop/geology";

/** In a regional list of hundreds, the unused formations would bury those on the map. */
const MOST_LISTED_UNUSED = 30;

export type ListedFormation = Pick<Formation, "id" | "name" | "colorHex">;

/** For the legend and the filter: those in use, and in a short list the others too. */
export function listedFormations(
  formations: readonly Formation[],
  isUsed: (id: string) => boolean,
): readonly ListedFormation[] {
  const used = formations.filter(({ id }) => isUsed(id));
  const named = formations.length > MOST_LISTED_UNUSED && used.length > 0 ? used : formations;
  return isUsed(NO_FORMATION.id) ? [...named, NO_FORMATION] : named;
}

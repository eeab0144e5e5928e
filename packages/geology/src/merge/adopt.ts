import type { Formation, Origin, OutcropRecord } from "../entities";
import { formationsByName } from "../rules/formation-rules";
import { nameKey } from "../text";

/**
 * Finds their formations among mine, by name and then by id. Mine keep their colours and places,
 * and the rest of theirs follow in their own order.
 */
export function matchFormations(
  mine: readonly Formation[],
  theirs: readonly Formation[],
  areaId: string,
): { readonly added: Formation[]; readonly formationIds: Map<string, string> } {
  const byName = formationsByName(mine);
  const myIds = new Set(mine.map(({ id }) => id));
  let sortOrder = mine.reduce((last, formation) => Math.max(last, formation.sortOrder), -1);
  const added: Formation[] = [];
  const formationIds = new Map<string, string>();
  for (const formation of theirs.slice().sort((a, b) => a.sortOrder - b.sortOrder)) {
    const { id } = byName.get(nameKey(formation.name)) ?? formation;
    formationIds.set(formation.id, id);
    if (!myIds.has(id)) added.push({ ...formation, areaId, sortOrder: ++sortOrder });
  }
  return { added, formationIds };
}

export interface Adoption {
  readonly areaId: string;
  readonly origin: Origin;
  /** From their id to mine. An id that is not listed stays. */
  readonly typeIds: ReadonlyMap<string, string>;
  readonly formationIds: ReadonlyMap<string, string>;
}

/** Another area's records in this area's terms, ready to be compared. */
export function adoptRecords(
  records: readonly OutcropRecord[],
  { areaId, origin, typeIds, formationIds }: Adoption,
): OutcropRecord[] {
  const myId = (id: string | undefined) => id && (formationIds.get(id) ?? id);
  return records.map((record) => ({
    ...record,
    areaId,
    origin,
    typeId: typeIds.get(record.typeId) ?? record.typeId,
    formationId: myId(record.formationId),
    upperFormationId: myId(record.upperFormationId),
    lowerFormationId: myId(record.lowerFormationId),
  }));
}

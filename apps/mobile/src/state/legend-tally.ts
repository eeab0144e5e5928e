import {
  countVariants,
  legendIdsOf,
  type OutcropRecord,
  type SymbolVariants,
} from "@outcrop/geology";

interface Tally {
  /** By formation id. */
  readonly counts: ReadonlyMap<string, number>;
  readonly variants: SymbolVariants;
}

/** What the legend says of some records. Like an index, it is made at the first look-up. */
export interface LegendTally {
  get(): Tally;
  prepare(): void;
  /** Either may be absent. */
  replacing(before: OutcropRecord | undefined, after: OutcropRecord | undefined): LegendTally;
}

function counted(records: readonly OutcropRecord[], step: 1 | -1, soFar?: Tally): Tally {
  const counts = new Map(soFar?.counts);
  const count = (id: string) => counts.set(id, (counts.get(id) ?? 0) + step);
  records.forEach((record) => legendIdsOf(record).forEach(count));
  return { counts, variants: countVariants(records, step, soFar?.variants) };
}

function tallyFrom(get: () => Tally): LegendTally {
  return {
    get,
    prepare: get,
    replacing(before, after) {
      const next = counted(after ? [after] : [], 1, counted(before ? [before] : [], -1, get()));
      return tallyFrom(() => next);
    },
  };
}

export function legendTallyOf(records: readonly OutcropRecord[]): LegendTally {
  let first: Tally | undefined;
  return tallyFrom(() => (first ??= counted(records, 1)));
}

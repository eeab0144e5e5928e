import type { Origin } from "../entities";

const VERBS: Readonly<Record<Origin["kind"], string>> = { import: "Imported", merge: "Merged" };

/** `Recorded here`, `Imported from day-2.csv`. A filter knows an origin by these words. */
export function formatOrigin(origin: Origin | undefined): string {
  if (!origin) return "Recorded here";
  return origin.name ? `${VERBS[origin.kind]} from ${origin.name}` : VERBS[origin.kind];
}

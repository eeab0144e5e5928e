import { nameKey, type FieldDef, type RecordType } from "@outcrop/geology";
import type { RenamedChoice } from "@outcrop/mobile/storage";

/** How many pairs of neighbouring letters two words share. */
function likeness(a: string, b: string): number {
  const [one, other] = [nameKey(a), nameKey(b)];
  return [...one.slice(1)].filter((_, at) => other.includes(one.slice(at, at + 2))).length;
}

function renamesIn(before: FieldDef, after: FieldDef): RenamedChoice[] {
  const [old, now] = [before.choices ?? [], after.choices ?? []];
  const added = now.filter((choice) => !old.includes(choice));
  const candidates = old
    .filter((choice) => !now.includes(choice))
    .flatMap((from) =>
      added.map((to) => {
        const isSameLine = old.indexOf(from) === now.indexOf(to);
        return { from, to, score: likeness(from, to) / from.length + (isSameLine ? 0.5 : 0) };
      }),
    )
    .sort((a, b) => b.score - a.score);

  const renames: RenamedChoice[] = [];
  for (const { from, to } of candidates) {
    if (!renames.some((taken) => taken.from === from || taken.to === to))
      renames.push({ slot: after.slot, from, to });
  }
  return renames;
}

/**
 * Choices are edited as lines of text, so a renaming is a line gone and a line added. They are paired
 * by spelling and by place. That is a guess, which the user confirms before any record changes.
 */
export function renamedChoices(before: RecordType, after: RecordType): RenamedChoice[] {
  return after.fields.flatMap((field) => {
    const old = before.fields.find(({ id }) => id === field.id);
    return old?.kind === "choice" && field.kind === "choice" ? renamesIn(old, field) : [];
  });
}

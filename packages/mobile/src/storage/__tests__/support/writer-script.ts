export const IMPORTED_COUNT = 120;

/**
 * The busy writer's endless list of changes. Each import overwrites the last, which compacts the
 * area, and each restart removes what that left behind.
 */
export function changeAt(number) {
  const round = Math.floor(number / 9);
  return [
    ["import", 1 + (round % 40)],
    ["save", `a${round}`],
    ["import", 41 + (round % 40)],
    ["draft", `early${round}`],
    ["save", `b${round}`],
    ["edit", `a${round}`],
    ["delete", `b${round}`],
    ["restart"],
    ["draft", `late${round}`],
  ][number % 9];
}

/** What the area should hold after the first `count` changes, worked out without the store. */
export function areaAfter(count) {
  const dips = new Map();
  const deleted = [];
  let draft;
  for (let number = 0; number < count; number++) {
    const [kind, subject] = changeAt(number);
    if (kind === "save" || kind === "edit") dips.set(subject, kind === "save" ? 30 : 77);
    if (kind === "delete" && dips.delete(subject)) deleted.unshift(subject);
    if (kind === "draft") draft = { form: subject, pictures: [] };
    if (kind === "import")
      for (let row = 0; row < IMPORTED_COUNT; row++) dips.set(`in${row}`, subject);
  }
  const photographed = [...dips.keys()].filter((id) => !id.startsWith("in"));
  return {
    name: "ridge",
    recordCount: dips.size,
    photoCount: photographed.length,
    notBackedUpCount: dips.size,
    formations: [],
    records: Array.from(dips, ([id, dip]) => `${id}:${dip}`).join(),
    deleted: deleted.join(),
    pictures: [...photographed, ...deleted].map((id) => `picture-${id}`),
    draft,
  };
}

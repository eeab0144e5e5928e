/** The busy writer's endless list of changes. */
export function changeAt(number) {
  const round = Math.floor(number / 6);
  const last = round % 5 === 2 ? ["import", `in${round}-`] : ["draft", `late${round}`];
  return [
    ["save", `a${round}`],
    ["draft", `early${round}`],
    ["save", `b${round}`],
    ["edit", `a${round}`],
    ["delete", `b${round}`],
    last,
  ][number % 6];
}

/** What the area should hold after the first `count` changes, worked out without the store. */
export function areaAfter(count) {
  const dips = new Map();
  let draft;
  for (let number = 0; number < count; number++) {
    const [kind, id] = changeAt(number);
    if (kind === "save" || kind === "edit") dips.set(id, kind === "save" ? 30 : 77);
    if (kind === "delete") dips.delete(id);
    if (kind === "draft") draft = { form: id, pictures: [] };
    if (kind === "import") for (let row = 0; row < 2100; row++) dips.set(id + row, 30);
  }
  const pictures = [...dips.keys()]
    .filter((id) => !id.startsWith("in"))
    .map((id) => `picture-${id}`);
  const records = Array.from(dips, ([id, dip]) => `${id}:${dip}`).join();
  return {
    name: "ridge",
    recordCount: dips.size,
    photoCount: pictures.length,
    formations: [],
    records,
    pictures,
    draft,
  };
}

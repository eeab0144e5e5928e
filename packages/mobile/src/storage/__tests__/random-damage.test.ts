import { formatDayAndTime, formatIsoTime } from "@outcrop/geology";
import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { recordSchema } from "..";
import { record } from "./support/entities";
import { notebookOf, usedNotebook } from "./support/notebook";

/** The line of the byte, and the next one too if the byte is what parts them. */
function linesAt(text, offset) {
  const end = text.indexOf("\n", offset + 1);
  return text.slice(text.lastIndexOf("\n", offset - 1) + 1, end < 0 ? undefined : end);
}

test("random bytes changed in a notebook are reported, and cost only the records on their lines", async () => {
  const { contents: start, restart } = await usedNotebook();
  const original = await restart().records.list("ridge");
  const paths = [...start.keys()].filter((path) => path.endsWith(".json"));
  const hit = fc.noBias(
    fc.record({ path: fc.constantFrom(...paths), at: fc.nat(), byte: fc.nat(255) }),
  );
  const hitsInDifferentFiles = fc.uniqueArray(hit, {
    minLength: 1,
    maxLength: 3,
    selector: ({ path }) => path,
  });

  for (const hits of fc.sample(hitsInDifferentFiles, { seed: 12, numRuns: 400 })) {
    const notebook = notebookOf(new Map(start));
    const touched = {};
    for (const { path, at, byte } of hits) {
      const bytes = new TextEncoder().encode(start.get(path));
      const offset = at % bytes.length;
      if (bytes[offset] === byte) continue;
      bytes[offset] = byte;
      notebook.contents.set(path, bytes);
      touched[path] = linesAt(start.get(path), offset);
    }
    const asFound = new Map([...notebook.contents].filter(([path]) => !path.includes("length-")));

    const store = notebook.restart();
    const listed = await store.records.list("ridge");
    await store.records.save(record("new", { formationId: listed.at(-2).formationId }));

    const lines = Object.values(touched).join("\n");
    const untouched = original.filter(({ id }) => !lines.includes(`"id":"${id}"`));
    expect(untouched.map(({ id }) => listed.find((each) => each.id === id))).toEqual(untouched);
    for (const each of listed) {
      recordSchema.parse(each);
      expect(formatIsoTime(each) + formatDayAndTime(each)).not.toMatch(/NaN|undefined/);
    }
    // The older list of types is read only when the newer one is damaged.
    const isRead = (path) => path !== "types/0/0.json" || "types/0/1.json" in touched;
    expect(
      store
        .faults()
        .map(({ kind, path }) => `${kind} ${path}`)
        .sort(),
    ).toEqual(
      Object.keys(touched)
        .filter(isRead)
        .map((path) => `damaged ${path}`)
        .sort(),
    );
    expect(
      [...asFound].filter(([path, content]) => notebook.contents.get(path) !== content),
    ).toEqual([]);
  }
});

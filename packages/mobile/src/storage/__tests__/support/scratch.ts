import { afterAll } from "@jest/globals";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const root = fs.mkdtempSync(join(tmpdir(), "outcrop-"));
afterAll(() => fs.rmSync(root, { recursive: true }));

/** A new folder, empty or a copy of another. */
export function scratchFolder(copyOf) {
  const folder = fs.mkdtempSync(join(root, "notebook-"));
  if (copyOf) fs.cpSync(copyOf, folder, { recursive: true });
  return folder;
}

/** The text of every file under a folder, by path. A journal's length marker has none. */
export function filesIn(folder) {
  const paths = fs
    .readdirSync(folder, { recursive: true })
    .filter((path) => fs.statSync(join(folder, path)).isFile() && !/length-\d+$/.test(path));
  return Object.fromEntries(
    paths.map((path) => [path.replaceAll("\\", "/"), fs.readFileSync(join(folder, path), "utf8")]),
  );
}

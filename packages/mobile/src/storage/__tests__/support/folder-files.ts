import fs from "node:fs";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";
import type { FileStore } from "../..";

/** A real folder that behaves as a tablet's does: writes in place, and no renaming onto a file. */
export function folderFiles(root: string): FileStore {
  const at = (path: string) => join(root, path);
  async function write(path: string, content: string | Uint8Array) {
    fs.mkdirSync(dirname(at(path)), { recursive: true });
    fs.writeFileSync(at(path), content);
  }
  return {
    list: async (folder) => (fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)) : []),
    exists: async (path) => fs.existsSync(at(path)),
    sizeOf: async (path) => fs.statSync(at(path), { throwIfNoEntry: false })?.size,
    readText: async (path) => fs.readFileSync(at(path), "utf8"),
    readBytes: async (path) => fs.readFileSync(at(path)),
    write,
    copyIn: async (dataUri, path) => write(path, dataUri.replace("data:,", "")),
    async rename(from, to) {
      if (fs.existsSync(at(to))) throw new Error(`${to} already exists`);
      fs.renameSync(at(from), at(to));
    },
    remove: async (path) => fs.rmSync(at(path), { recursive: true, force: true }),
    addressOf: async (path) => ({ uri: pathToFileURL(at(path)).href, release() {} }),
  };
}

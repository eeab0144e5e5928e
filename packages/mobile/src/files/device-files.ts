import { Directory, File, Paths } from "expo-file-system";
import type { FileStore } from "./file-store";

/** A folder in the app's documents, which the system never clears to free space. */
export function openDeviceFiles(rootName: string): FileStore {
  const fileAt = (path: string) => new File(Paths.document, rootName, path);
  const folderAt = (path: string) => new Directory(Paths.document, rootName, path);

  function newFileAt(path: string): File {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    async list(path) {
      const folder = folderAt(path);
      return folder.exists ? folder.list().map((child) => child.name) : [];
    },
    exists: async (path) => fileAt(path).exists,
    sizeOf: async (path) => (fileAt(path).exists ? fileAt(path).size : undefined),
    readText: async (path) => fileAt(path).text(),
    readBytes: async (path) => fileAt(path).bytes(),
    write: async (path, content) => newFileAt(path).write(content),
    copyIn: async (sourceUri, path) => new File(sourceUri).copy(newFileAt(path)),
    // Never pass `overwrite`: it deletes the old file first, and a crash just then loses both.
    rename: async (from, to) => fileAt(from).move(fileAt(to)),
    async remove(path) {
      const folder = folderAt(path);
      if (folder.exists) folder.delete();
      else if (fileAt(path).exists) fileAt(path).delete();
    },
    addressOf: async (path) => ({ uri: fileAt(path).uri, release() {} }),
  };
}

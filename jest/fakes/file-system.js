/* expo-file-system in memory, as strict as its Swift and Kotlin are. */
const { Buffer } = require("node:buffer");

const disk = { files: new Map(), folders: new Set(), isFull: false, pickedFolder: undefined };
const ROOTS = ["file:///documents", "file:///cache", "content://picked"];

disk.reset = () =>
  Object.assign(disk, {
    files: new Map(),
    folders: new Set(ROOTS),
    isFull: false,
    pickedFolder: undefined,
  });

const parentOf = (path) => path.slice(0, path.lastIndexOf("/"));

function check(condition, message) {
  if (!condition) throw new Error(message);
}

class Entry {
  constructor(...parts) {
    const paths = parts.map((part) => part.uri ?? part).filter(Boolean);
    check(paths.length === 1 || !paths[0].startsWith("content:"), "A content URI cannot be joined");
    this.uri = paths.join("/");
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }
  delete() {
    check(this.exists, "Unable to delete: path does not exist");
    for (const entries of [disk.files, disk.folders]) {
      for (const path of [...entries.keys()])
        if (`${path}/`.startsWith(`${this.uri}/`)) entries.delete(path);
    }
  }
}

class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (disk.pickedFolder) return new Directory(disk.pickedFolder);
    throw Object.assign(new Error("The picker was cancelled"), { code: "ERR_PICKER_CANCELLED" });
  }
  get exists() {
    return disk.folders.has(this.uri);
  }
  create(options = {}) {
    if (this.exists) return check(options.idempotent, "It already exists");
    if (options.intermediates) this.parentDirectory.create({ ...options, idempotent: true });
    check(this.parentDirectory.exists, "Its parent does not exist");
    disk.folders.add(this.uri);
  }
  list() {
    check(this.exists, "The folder does not exist");
    return [...disk.files.keys(), ...disk.folders]
      .filter((path) => parentOf(path) === this.uri)
      .map((path) => new Entry(path));
  }
  createDirectory(name) {
    const folder = new Directory(`${this.uri}/${name}`);
    folder.create();
    return folder;
  }
  createFile(name) {
    return new File(`${this.uri}/${name}`);
  }
}

class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  async bytes() {
    check(this.exists, "The file does not exist");
    return new Uint8Array(disk.files.get(this.uri));
  }
  async arrayBuffer() {
    return (await this.bytes()).buffer;
  }
  async text() {
    return Buffer.from(await this.bytes()).toString();
  }
  write(content) {
    check(this.parentDirectory.exists, "Its folder does not exist");
    disk.files.set(this.uri, Buffer.from(disk.isFull ? "" : content));
    check(!disk.isFull, "write failed: ENOSPC (No space left on device)");
  }
  async copy(destination) {
    check(!destination.exists, "Destination already exists");
    destination.write(await this.bytes());
  }
  async move(destination) {
    await this.copy(destination);
    this.delete();
    this.uri = destination.uri;
  }
}

module.exports = {
  disk,
  File,
  Directory,
  Paths: { document: { uri: ROOTS[0] }, cache: { uri: ROOTS[1] } },
};

/* expo-file-system in memory, as strict as its Swift and Kotlin are. */
const { Buffer } = require("node:buffer");
const { createDrive, DRIVE } = require("./picked-drive");

const ROOTS = ["file:///documents", "file:///cache", "file:///tmp", "content://picked"];
const NO_SPACE = "write failed: ENOSPC (No space left on device)";

/** `files` and `folders` hold paths: a file's URI in the app, and `drive:/…` on a picked drive. */
const disk = {
  reset: () =>
    Object.assign(disk, {
      files: new Map(),
      folders: new Set([...ROOTS, DRIVE]),
      isFull: false,
      availableBytes: 64e9,
      drive: undefined,
      /** How often the folder picker has opened. With no drive plugged in, the user cancels it. */
      pickerCount: 0,
    }),
  /** `kind` is `ios`, `android-stick` or `android-cloud`. */
  plugIn: (kind) => (disk.drive = createDrive(kind)),
};

const parentOf = (path) => path.slice(0, path.lastIndexOf("/"));
const lastPartOf = (path) => path.replace(/\/$/, "").split("/").at(-1);
const isTaken = (path) => disk.files.has(path) || disk.folders.has(path);

function check(condition, message) {
  if (!condition) throw new Error(message);
}

class FileSystemPath {
  constructor(...parts) {
    const uris = parts.map((part) => (part.uri ?? part).replace(/\/$/, "")).filter(Boolean);
    check(uris.length === 1 || !uris[0].startsWith("content:"), "A content URI cannot be joined");
    const uri = uris.join("/");
    this.path = disk.drive?.pathOf(uri) ?? uri;
  }
  get drive() {
    return this.path.startsWith(DRIVE) ? disk.drive : undefined;
  }
  get uri() {
    return this.drive?.uriOf(this.path) ?? this.path;
  }
  get isContent() {
    return this.uri.startsWith("content:");
  }
  get isReachable() {
    return !this.drive || (this.drive.isPluggedIn && this.drive.isGranted);
  }
  /** Only the end of the URI, as in the library. */
  get name() {
    return lastPartOf(this.drive ? decodeURIComponent(this.uri) : this.uri);
  }
  get parentDirectory() {
    return new Directory(parentOf(this.path));
  }
  delete() {
    this.drive?.onOperation("delete", this.path);
    check(this.exists, "Unable to delete: path does not exist");
    for (const paths of [disk.files, disk.folders]) {
      for (const path of [...paths.keys()])
        if (`${path}/`.startsWith(`${this.path}/`)) paths.delete(path);
    }
  }
}

class Directory extends FileSystemPath {
  static async pickDirectoryAsync() {
    disk.pickerCount++;
    if (!disk.drive?.isPluggedIn) {
      const code = disk.drive?.cancelCode ?? "ERR_PICKER_CANCELLED";
      throw Object.assign(new Error("The picker was cancelled"), { code });
    }
    disk.drive.isGranted = true;
    return new Directory(DRIVE);
  }
  get exists() {
    return this.isReachable && disk.folders.has(this.path);
  }
  create(options = {}) {
    check(!this.isContent, "Directory.create function does not work with SAF content:// uris");
    if (this.exists) return check(options.idempotent, "It already exists");
    if (options.intermediates) this.parentDirectory.create({ ...options, idempotent: true });
    check(this.parentDirectory.exists, "Its parent does not exist");
    disk.folders.add(this.path);
  }
  list() {
    this.drive?.onOperation("list", this.path);
    // Android's DocumentFile turns a failed listing into an empty one.
    if (this.isContent && !this.exists) return [];
    check(this.exists, "The folder does not exist");
    const childrenIn = (paths) => [...paths.keys()].filter((path) => parentOf(path) === this.path);
    return [
      ...childrenIn(disk.files).map((path) => new File(path)),
      ...childrenIn(disk.folders).map((path) => new Directory(path)),
    ];
  }
  info() {
    if (!this.exists) return { exists: false };
    return { exists: true, files: this.list().map((child) => lastPartOf(child.path)) };
  }
  /** Android gives a name that is taken a number, where iOS refuses it. */
  pathOfNewChild(name) {
    let path = `${this.path}/${name}`;
    this.drive?.onOperation("create", path);
    check(!/[/\\]|^\.{0,2}$/.test(name), "child name must be a single path segment");
    check(this.exists, "file could not be created");
    for (let copy = 1; this.isContent && isTaken(path); copy++)
      path = `${this.path}/${name.replace(/(\.\w+)?$/, ` (${copy})$1`)}`;
    check(!isTaken(path), "It already exists");
    return path;
  }
  createDirectory(name) {
    const path = this.pathOfNewChild(name);
    disk.folders.add(path);
    return new Directory(path);
  }
  createFile(name) {
    const path = this.pathOfNewChild(name);
    disk.files.set(path, Buffer.alloc(0));
    return new File(path);
  }
}

class File extends FileSystemPath {
  get exists() {
    return this.isReachable && disk.files.has(this.path);
  }
  get size() {
    return this.exists ? disk.files.get(this.path).length : null;
  }
  bytesSync() {
    this.drive?.onOperation("read", this.path);
    check(this.exists, "The file does not exist");
    return new Uint8Array(disk.files.get(this.path));
  }
  async bytes() {
    return this.bytesSync();
  }
  async arrayBuffer() {
    return (await this.bytes()).buffer;
  }
  async text() {
    return Buffer.from(await this.bytes()).toString();
  }
  /** For reading only. */
  open() {
    check(this.exists, "The file does not exist");
    const content = disk.files.get(this.path);
    const handle = {
      size: content.length,
      offset: 0,
      readBytes(length) {
        check(handle.offset !== null, "file handle is closed");
        const bytes = new Uint8Array(content.subarray(handle.offset, handle.offset + length));
        handle.offset += bytes.length;
        return bytes;
      },
      close: () => void Object.assign(handle, { size: null, offset: null }),
    };
    return handle;
  }
  /** On a full disk it leaves what fitted. */
  write(content, { append = false } = {}) {
    this.drive?.onOperation("write", this.path);
    check(this.parentDirectory.exists, "Its folder does not exist");
    check(!this.isContent || this.exists, "File.create does not work with SAF content:// uris");
    const old = disk.files.get(this.path) ?? Buffer.alloc(0);
    const bytes = Buffer.from(content);
    const room = this.drive?.freeBytes ?? (disk.isFull ? 0 : Infinity);
    const written = bytes.subarray(0, room);
    if (this.drive) this.drive.freeBytes -= written.length;
    // Android opens a content URI in mode "w", which need not truncate.
    const tail = old.subarray(this.isContent ? written.length : old.length);
    disk.files.set(this.path, Buffer.concat(append ? [old, written] : [written, tail]));
    check(written.length === bytes.length, this.drive?.noSpaceMessage ?? NO_SPACE);
  }
  async copy(destination) {
    check(!destination.exists, "Destination already exists");
    destination.write(await this.bytes());
  }
  /** A rename, so it needs no room. */
  async move(destination) {
    check(this.exists, "The file does not exist");
    check(!destination.exists, "Destination already exists");
    check(destination.parentDirectory.exists, "Its folder does not exist");
    disk.files.set(destination.path, disk.files.get(this.path)).delete(this.path);
    this.path = destination.path;
  }
}

disk.reset();

module.exports = {
  disk,
  File,
  Directory,
  FileMode: { ReadOnly: "r" },
  Paths: {
    document: new Directory(ROOTS[0]),
    cache: new Directory(ROOTS[1]),
    get availableDiskSpace() {
      return disk.isFull ? 0 : disk.availableBytes;
    },
  },
};

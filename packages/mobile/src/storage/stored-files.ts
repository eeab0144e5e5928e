import { FailedRead, readWithRetries } from "../errors";
import { publish, type FileStore } from "../files/file-store";
import { readingOf, type FileKind, type Reading } from "./format/file-kinds";
import { fileTextOf } from "./format/file-text";
import type { FileFault } from "./repository";

const NEWER_FORMAT_MESSAGE =
  "This was saved by a newer version of the app. Update the app to change it.";

function withRetries(files: FileStore): FileStore {
  return {
    ...files,
    list: (folder) => readWithRetries(folder, () => files.list(folder)),
    exists: (path) => readWithRetries(path, () => files.exists(path)),
    sizeOf: (path) => readWithRetries(path, () => files.sizeOf(path)),
    readBytes: (path) => readWithRetries(path, () => files.readBytes(path)),
    addressOf: (path) => readWithRetries(path, () => files.addressOf(path)),
  };
}

/** The numbers of the `7.json` files or `7` folders among these names, in order. */
export function numbersAmong(names: readonly string[]): number[] {
  return names
    .filter((name) => /^\d{1,9}(\.json)?$/.test(name))
    .map((name) => Number.parseInt(name, 10))
    .sort((a, b) => a - b);
}

export type StoredFiles = ReturnType<typeof createStoredFiles>;

/** The notebook's JSON files, and the faults found in them. */
export function createStoredFiles(device: FileStore) {
  const files = withRetries(device);
  const faults = new Map<string, FileFault>();
  const faultsUnder = (folder: string) =>
    [...faults.values()].filter(({ path }) => `${path}/`.startsWith(`${folder}/`));
  const hasFault = (folder: string, kind?: FileFault["kind"]) =>
    faultsUnder(folder).some((fault) => kind === undefined || fault.kind === kind);

  /** A missing file reads as an empty one. */
  async function textOf(path: string): Promise<string> {
    try {
      return await device.readText(path);
    } catch (error) {
      if (!(await device.exists(path))) return "";
      // iOS gives no text for bytes that are not UTF-8. That is damage, and no failed read.
      const text = new TextDecoder().decode(await device.readBytes(path));
      if (text.includes("\uFFFD")) return text;
      throw error;
    }
  }

  /** Reads a file without noting its fault. */
  function inspect<Content>(path: string, kind: FileKind<Content>): Promise<Reading<Content>> {
    return readWithRetries(path, () => textOf(path)).then(
      (text) => readingOf(path, text, kind),
      () => ({ fault: { kind: "unread", path } }),
    );
  }

  function refuseIfNewer(folder: string): void {
    if (hasFault(folder, "newer")) throw new Error(NEWER_FORMAT_MESSAGE);
  }

  return {
    files,
    inspect,
    faults: () => [...faults.values()],
    faultsUnder,
    hasFault,
    noteFault: (fault: FileFault) => void faults.set(fault.path, fault),
    forgetFaults: (folder: string) =>
      faultsUnder(folder).forEach(({ path }) => faults.delete(path)),
    refuseIfNewer,

    /** Throws unless all that the folder holds is known. What damage took is known to be gone. */
    requireKnown(folder: string): void {
      refuseIfNewer(folder);
      if (hasFault(folder, "unread")) throw new FailedRead();
    },

    async read<Content>(path: string, kind: FileKind<Content>): Promise<Reading<Content>> {
      const reading = await inspect(path, kind);
      if (reading.fault) faults.set(path, reading.fault);
      else faults.delete(path);
      return reading;
    },

    /** `path` must be new: a stored file is never rewritten. */
    create: async (path: string, content: object) =>
      publish(files, path, await fileTextOf(content)),

    numbersIn: async (folder: string) => numbersAmong(await files.list(folder)),
  };
}

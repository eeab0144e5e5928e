import type { ZodType } from "zod";
import { publish, type FileStore } from "../files/file-store";
import type { FileFault } from "./repository";

const FORMAT_VERSION = 2;

const NEWER_FORMAT_MESSAGE =
  "This was saved by a newer version of the app. Update the app to change it.";

export interface FileKind<Content> {
  readonly shape: ZodType<Content>;
  readonly fromFormat1?: (content: Content) => Content;
}

type Reading<Content> =
  | { readonly content: Content; readonly fault?: undefined }
  | { readonly content?: undefined; readonly fault: FileFault["kind"] };

export type StoredFiles = ReturnType<typeof createStoredFiles>;

/** JSON files of the form `{ "format": 2, "content": … }`, and the faults found in them. */
export function createStoredFiles(files: FileStore) {
  const faults = new Map<string, FileFault>();
  const faultsUnder = (folder: string) =>
    [...faults.values()].filter(({ path }) => path.startsWith(`${folder}/`));

  async function inspect<Content>(
    path: string,
    schema: FileKind<Content>,
  ): Promise<Reading<Content>> {
    try {
      const { format, content } = JSON.parse(await files.readText(path)) as {
        format: unknown;
        content: unknown;
      };
      if (format === FORMAT_VERSION) return { content: schema.shape.parse(content) };
      if (format === 1) {
        const old = schema.shape.parse(content);
        return { content: schema.fromFormat1?.(old) ?? old };
      }
      return { fault: typeof format === "number" && format > FORMAT_VERSION ? "newer" : "damaged" };
    } catch {
      return { fault: "damaged" };
    }
  }

  return {
    files,
    faults: () => [...faults.values()],
    hasFaultUnder: (folder: string) => faultsUnder(folder).length > 0,
    forgetFaultsUnder: (folder: string) =>
      faultsUnder(folder).forEach(({ path }) => faults.delete(path)),

    assertWritable(folder: string): void {
      if (faultsUnder(folder).some(({ kind }) => kind === "newer"))
        throw new Error(NEWER_FORMAT_MESSAGE);
    },

    /** Gives `undefined` for a file that cannot be used, and notes the fault. */
    async read<Content>(path: string, schema: FileKind<Content>): Promise<Content | undefined> {
      const { content, fault } = await inspect(path, schema);
      if (fault) faults.set(path, { kind: fault, path });
      else faults.delete(path);
      return content;
    },

    /** For a file that only repeats what others hold, so that damage to it loses nothing. */
    async readCopy<Content>(path: string, schema: FileKind<Content>): Promise<Content | undefined> {
      const { content, fault } = await inspect(path, schema);
      if (fault === "newer") faults.set(path, { kind: fault, path });
      return content;
    },

    /** `path` must be new: a stored file is never rewritten. */
    create(path: string, content: unknown): Promise<void> {
      return publish(files, path, JSON.stringify({ format: FORMAT_VERSION, content }));
    },

    /** The numbers of a folder's `7.json` files or `7` subfolders, in order. */
    async numbersIn(folder: string): Promise<number[]> {
      const names = (await files.list(folder)).filter((name) => /^\d{1,9}(\.json)?$/.test(name));
      return names.map((name) => Number.parseInt(name, 10)).sort((a, b) => a - b);
    },
  };
}

import { Directory, File } from "expo-file-system";
import type { Folder, FolderFile, ReadableFolder } from "./folder";

/** Given any other type, Android may add an extension of its own to the name. */
const ANY_TYPE = "application/octet-stream";
/** iOS, and Android's own storage, cards and sticks. */
const URI_ENDS_IN_NAME = /^(file:|content:\/\/com\.android\.externalstorage\.documents\/)/;

/**
 * `name` is only the end of the URI, which on Android's cloud drives is a serial number. There the
 * names come from `info`, which is slow, and are paired with the URIs by their order.
 */
function namedChildren(directory: Directory): [name: string, child: Directory | File][] {
  const children = directory.list();
  if (URI_ENDS_IN_NAME.test(directory.uri)) return children.map((child) => [child.name, child]);

  const names = directory.info().files ?? [];
  const urisOf = (listed: typeof children) => listed.map(({ uri }) => uri).join();
  if (names.length !== children.length || urisOf(directory.list()) !== urisOf(children))
    throw new Error("The folder changed while it was being read. Try again.");
  return children.map((child, index) => [names[index] ?? child.name, child]);
}

function fileOf(name: string, file: File): FolderFile {
  return {
    name,
    get size() {
      return file.size;
    },
    async bytes() {
      const bytes = await file.bytes();
      // A cloud drive that drops out just ends the stream, and that must not pass for a short file.
      if (bytes.length < file.size) throw new Error(`${name} could not be read whole. Try again.`);
      return bytes;
    },
    remove: async () => file.delete(),
  };
}

/** Android's picked folders have no paths to join, so each child is made by its parent. */
function folderOf(name: string, directory: Directory): Folder {
  return {
    name,
    uri: directory.uri,
    async list() {
      const files: FolderFile[] = [];
      const folders: Folder[] = [];
      for (const [childName, child] of namedChildren(directory)) {
        if (child instanceof File) files.push(fileOf(childName, child));
        else folders.push(folderOf(childName, child));
      }
      return { files, folders };
    },
    createFolder: async (childName) => folderOf(childName, directory.createDirectory(childName)),
    async createFile(childName, bytes) {
      const file = directory.createFile(childName, ANY_TYPE);
      await file.write(bytes);
      return fileOf(childName, file);
    },
  };
}

function pickedFolderOf(directory: Directory): Folder {
  // Android puts the volume first: `primary:Backups`.
  const name = URI_ENDS_IN_NAME.test(directory.uri) ? directory.name.replace(/^.*:/, "") : "";
  return folderOf(name, directory);
}

export async function pickFolderToWrite(): Promise<Folder | undefined> {
  try {
    return pickedFolderOf(await Directory.pickDirectoryAsync());
  } catch (error) {
    // ERR_FILE_PICKING_CANCELLED on iOS, ERR_PICKER_CANCELLED on Android.
    if (/_CANCELLED$/.test((error as { code?: string }).code ?? "")) return undefined;
    throw error;
  }
}

export const pickFolderToRead: () => Promise<ReadableFolder | undefined> = pickFolderToWrite;

/** Gives nothing once the drive is unplugged, or on iOS once the app has restarted. */
export function reopenFolder(uri: string): Folder | undefined {
  const directory = new Directory(uri);
  return directory.exists ? pickedFolderOf(directory) : undefined;
}

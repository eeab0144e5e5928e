import type { OnProgress } from "@outcrop/geology";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Dimensions } from "react-native";
import type { Delivery, Parcel } from "./outgoing-files";

const CSV_TYPE = "text/csv";

/** The share sheet takes one file, and refuses a second while it is open. */
async function shareInTurn({ tables }: Parcel): Promise<Delivery> {
  const outbox = new Directory(Paths.cache, "exports");
  outbox.create({ idempotent: true });
  const { width, height } = Dimensions.get("window");
  for (const { name, text } of tables) {
    const file = new File(outbox, name);
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: CSV_TYPE,
      UTI: "public.comma-separated-values-text",
      dialogTitle: name,
      anchor: { x: width / 2, y: height / 2, width: 1, height: 1 },
    });
  }
  return "offered";
}

async function pickFolder(): Promise<Directory | undefined> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // ERR_FILE_PICKING_CANCELLED on iOS, ERR_PICKER_CANCELLED on Android.
    if (/_CANCELLED$/.test((error as { code?: string }).code ?? "")) return undefined;
    throw error;
  }
}

/** Android's picked folders have no paths to join, so each child is made by its parent. */
async function saveToFolder(
  { name, tables, photos }: Parcel,
  onProgress: OnProgress,
): Promise<Delivery> {
  const picked = await pickFolder();
  if (!picked) return "cancelled";
  const taken = new Set(picked.list().map((child) => child.name));
  let freeName = name;
  for (let copy = 2; taken.has(freeName); copy++) freeName = `${name}_${copy}`;
  const folder = picked.createDirectory(freeName);

  for (const table of tables) folder.createFile(table.name, CSV_TYPE).write(table.text);
  for (const [index, photo] of photos.entries()) {
    const source = new File(photo.uri);
    const bytes = await source.bytes();
    folder.createFile(photo.name, source.type).write(bytes);
    await onProgress((index + 1) / photos.length);
  }
  return "saved-to-folder";
}

export function deliver(parcel: Parcel, onProgress: OnProgress): Promise<Delivery> {
  return parcel.photos.length > 0 ? saveToFolder(parcel, onProgress) : shareInTurn(parcel);
}

import { getDocumentAsync, type DocumentPickerOptions } from "expo-document-picker";
import type { ReadableFile } from "./folder";
import { openPicked } from "./open-picked";

export interface PickedFile extends ReadableFile {
  /** `file:` or `content:` on a tablet, and `blob:` in a browser. */
  readonly uri: string;
}

async function pick(options: DocumentPickerOptions): Promise<PickedFile[]> {
  // CSV files arrive under many types, and map files under none, so no type is ruled out.
  const { assets } = await getDocumentAsync({ type: "*/*", base64: false, ...options });
  return (assets ?? []).map((asset) => {
    const file = openPicked(asset);
    return {
      name: asset.name,
      size: file.size,
      uri: asset.uri,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  });
}

/** The picker first copies the file to the cache, with no progress. `inPlace` spares a huge one that. */
export async function pickFile({ inPlace = false } = {}): Promise<PickedFile | undefined> {
  return (await pick({ copyToCacheDirectory: !inPlace }))[0];
}

/** Gives none if the user cancels. */
export function pickFiles(): Promise<PickedFile[]> {
  return pick({ multiple: true });
}

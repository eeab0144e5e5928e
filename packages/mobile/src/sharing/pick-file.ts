import { getDocumentAsync } from "expo-document-picker";
import { openPicked } from "./open-picked";

export interface PickedFile {
  readonly name: string;
  /** Known before anything is read, so that a huge file can be refused at once. */
  readonly size: number;
  bytes(): Promise<Uint8Array>;
}

export async function pickFile(): Promise<PickedFile | undefined> {
  // CSV files arrive under many types, so none is ruled out.
  const [asset] = (await getDocumentAsync({ type: "*/*", base64: false })).assets ?? [];
  if (!asset) return undefined;
  const file = openPicked(asset);
  return {
    name: asset.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

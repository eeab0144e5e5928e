import type { DocumentPickerAsset } from "expo-document-picker";

export function openPicked(asset: DocumentPickerAsset): Pick<Blob, "size" | "arrayBuffer"> {
  if (!asset.file) throw new Error("The browser did not hand over the file");
  return asset.file;
}

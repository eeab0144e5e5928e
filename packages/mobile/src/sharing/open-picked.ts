import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

export function openPicked(asset: DocumentPickerAsset): Pick<Blob, "size" | "arrayBuffer"> {
  return new File(asset.uri);
}

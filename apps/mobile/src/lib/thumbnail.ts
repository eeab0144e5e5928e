import type { FileAddress } from "@outcrop/mobile/storage";

/** A tablet's image view decodes a photo at the size that it shows. */
export function openThumbnail(
  openPhoto: () => Promise<FileAddress>,
  _leaving: AbortSignal,
): Promise<FileAddress> {
  return openPhoto();
}

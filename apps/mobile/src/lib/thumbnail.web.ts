import { createQueue } from "@outcrop/mobile/files";
import type { FileAddress } from "@outcrop/mobile/storage";

const SHORT_SIDE_PX = 400;

const inTurn = createQueue();

async function shrunk(photo: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(photo);
  const scale = Math.min(1, SHORT_SIDE_PX / Math.min(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  const context = canvas.getContext("2d", { willReadFrequently: true })!;
  context.imageSmoothingQuality = "medium";
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob();
}

/**
 * A browser decodes a photo whole however small it is shown, and caches that: 48 MB for 12
 * megapixels. So it gets a small copy, made one photo at a time.
 */
export function openThumbnail(
  openPhoto: () => Promise<FileAddress>,
  leaving: AbortSignal,
): Promise<FileAddress> {
  return inTurn(async () => {
    leaving.throwIfAborted();
    const photo = await openPhoto();
    const blob = await fetch(photo.uri)
      .then((response) => response.blob())
      .finally(photo.release);
    const uri = URL.createObjectURL(await shrunk(blob));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  });
}

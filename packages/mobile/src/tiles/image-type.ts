export type ImageType = "image/png" | "image/jpeg" | "image/webp";

/** How much of each end of a file tells whether it is a whole image. */
export const END_BYTES = 16;

/** `imageTypeOf`, from a file's two ends and its size. */
export function imageTypeOfEnds(
  first: Uint8Array,
  last: Uint8Array,
  size: number,
): ImageType | undefined {
  const head = String.fromCharCode(...first);
  const tail = String.fromCharCode(...last);
  if (head.startsWith("\x89PNG") && tail.includes("IEND")) return "image/png";
  if (head.startsWith("\xFF\xD8\xFF") && tail.includes("\xFF\xD9")) return "image/jpeg";
  if (!head.startsWith("RIFF") || !head.startsWith("WEBP", 8)) return undefined;
  const statedSize = new DataView(first.buffer, first.byteOffset).getUint32(4, true) + 8;
  return statedSize <= size ? "image/webp" : undefined;
}

/**
 * The type of these bytes, if they are an image file from its first byte to its last. Decoding is
 * no test: on a tablet Skia decodes late, and so accepts a tile that was cut off.
 */
export function imageTypeOf(bytes: Uint8Array): ImageType | undefined {
  return imageTypeOfEnds(bytes.subarray(0, END_BYTES), bytes.subarray(-END_BYTES), bytes.length);
}

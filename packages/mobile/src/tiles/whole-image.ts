function textOf(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

/**
 * Whether these bytes are a PNG, JPEG or WebP file from its first byte to its last. Decoding is no
 * test: on a tablet Skia decodes late, and so accepts a tile that was cut off.
 */
export function isWholeImage(bytes: Uint8Array): boolean {
  const head = textOf(bytes.subarray(0, 12));
  const tail = textOf(bytes.subarray(-16));
  if (head.startsWith("\x89PNG")) return tail.includes("IEND");
  if (head.startsWith("\xFF\xD8\xFF")) return tail.includes("\xFF\xD9");
  if (!head.startsWith("RIFF") || !head.endsWith("WEBP")) return false;
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true) + 8 <= bytes.length;
}

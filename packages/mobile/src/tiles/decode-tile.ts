import type { OnProgress } from "@outcrop/geology";
import { Skia, type SkImage } from "@shopify/react-native-skia";
import { imageTypeOf } from "./image-type";
import type { EncodedTile } from "./tiles-at-hand";

/** A small file can hold a huge blank picture. */
const WIDEST_TILE_PX = 1024;

export function decodeTile(bytes: Uint8Array): SkImage | null {
  // The copy has a buffer of its own: `fromBytes` ignores a view's offset.
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes.slice()));
  if (!image || Math.max(image.width(), image.height()) <= WIDEST_TILE_PX) return image;
  image.dispose();
  return null;
}

/** Turns WebP tiles into PNG, since SVG promises only PNG and JPEG. */
export async function withoutWebp(
  tiles: readonly EncodedTile[],
  onProgress: OnProgress,
): Promise<EncodedTile[]> {
  const converted: EncodedTile[] = [];
  for (const tile of tiles) {
    await onProgress(converted.length / tiles.length);
    const image = imageTypeOf(tile.bytes) === "image/webp" ? decodeTile(tile.bytes) : null;
    converted.push(image ? { ...tile, bytes: image.encodeToBytes() } : tile);
    image?.dispose();
  }
  return converted;
}

import { NoSuchTileError, type MapStyle, type TileSource } from "./tile-source";
import { isWholeImage } from "./whole-image";

const TIME_LIMIT_MS = 8000;

/** `userAgent` is for tablets, as OpenStreetMap requires. A browser sends its own. */
export function createHttpTileSource(
  templateOf: (style: MapStyle) => string,
  userAgent?: string,
): TileSource {
  return {
    async getTile(style, z, x, y, signal) {
      const address = templateOf(style).replace(/\{([zxy])\}/g, (_, axis: "z" | "x" | "y") =>
        String({ z, x, y }[axis]),
      );
      const request = new AbortController();
      const abort = () => request.abort();
      const timer = setTimeout(abort, TIME_LIMIT_MS);
      signal?.addEventListener("abort", abort);
      try {
        const response = await fetch(address, {
          signal: request.signal,
          credentials: "omit",
          headers: userAgent ? { "User-Agent": userAgent } : undefined,
        });
        if (response.status === 404 || response.status === 204) throw new NoSuchTileError();
        // OpenStreetMap sends its "blocked" picture as a success.
        if (!response.ok || response.headers.has("X-Blocked"))
          throw new Error(`The tile was refused (${response.status})`);
        const bytes = new Uint8Array(await response.arrayBuffer());
        if (!isWholeImage(bytes)) throw new Error("The answer was not a whole picture");
        return bytes;
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener("abort", abort);
      }
    },
  };
}

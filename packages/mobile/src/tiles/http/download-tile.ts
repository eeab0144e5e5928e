import { BlankTileError, LARGEST_TILE_BYTES, NoSuchTileError, type CachedTile } from "../base-map";
import { formatSize } from "../format-size";
import { imageTypeOf } from "../image-type";

const TIME_LIMIT_MS = 8000;
const CHECK_ADDRESS = "Check the tile address in Settings.";

/** The server answered, with something other than a tile. */
export class RefusedTileError extends Error {
  constructor(
    message: string,
    /** How long the server asks to be left alone. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

/** `Retry-After` is seconds, or a date by the server's own clock. */
function retryAfterMsOf({ headers }: Response): number {
  const value = headers.get("Retry-After") ?? "";
  if (/^\d+$/.test(value)) return Number(value) * 1000;
  return Date.parse(value) - (Date.parse(headers.get("Date") ?? "") || Date.now()) || 0;
}

function refusalOf({ status }: Response): string {
  if (status === 401 || status === 403)
    return `The tile server refused access (${status}). Check the address and its key in Settings.`;
  if (status === 429) return "The tile server is busy (429). The map will try again.";
  if (status >= 500) return `The tile server has a fault (${status}). The map will try again.`;
  return `The tile server refused the request (${status}). ${CHECK_ADDRESS}`;
}

/** Stops as soon as the body is too large, whatever length it claims. */
async function bodyOf(response: Response): Promise<Uint8Array> {
  const reader = response.body?.getReader();
  const chunks: [chunk: Uint8Array, offset: number][] = [];
  let size = 0;
  for (let read = await reader?.read(); read?.value; read = await reader?.read()) {
    chunks.push([read.value, size]);
    size += read.value.length;
    if (size > LARGEST_TILE_BYTES)
      throw new RefusedTileError(
        `A tile was larger than ${formatSize(LARGEST_TILE_BYTES)}. ${CHECK_ADDRESS}`,
      );
  }
  const bytes = new Uint8Array(size);
  for (const [chunk, offset] of chunks) bytes.set(chunk, offset);
  return bytes;
}

async function tileOf(response: Response, cached: CachedTile | undefined): Promise<CachedTile> {
  if (response.status === 304 && cached) return { ...cached, fetchedAt: Date.now() };
  if (response.status === 204) throw new BlankTileError();
  if (response.status === 404)
    throw new NoSuchTileError(`The tile server has no map here (404). ${CHECK_ADDRESS}`);
  if (!response.ok) throw new RefusedTileError(refusalOf(response), retryAfterMsOf(response));
  // OpenStreetMap sends its "blocked" picture as a success.
  if (response.headers.has("X-Blocked"))
    throw new RefusedTileError("The tile server has blocked the app. Choose another in Settings.");
  const bytes = await bodyOf(response);
  if (!imageTypeOf(bytes))
    throw new RefusedTileError(
      "The answer was not a whole picture. The network may want you to sign in.",
    );
  return { bytes, fetchedAt: Date.now(), etag: response.headers.get("ETag") ?? undefined };
}

/** Lets the server answer "unchanged" in place of sending the tile again. */
function conditionOf(cached: CachedTile | undefined): Record<string, string> {
  if (!cached) return {};
  if (cached.etag) return { "If-None-Match": cached.etag };
  return { "If-Modified-Since": new Date(cached.fetchedAt).toUTCString() };
}

interface DownloadOptions {
  /** None in a browser, which sends its own name and conditions, and lets a page add neither. */
  readonly userAgent?: string;
  readonly cached?: CachedTile;
  readonly signal?: AbortSignal;
}

export async function downloadTile(
  address: string,
  { userAgent, cached, signal }: DownloadOptions,
): Promise<CachedTile> {
  const request = new AbortController();
  const abort = () => request.abort();
  const timer = setTimeout(abort, TIME_LIMIT_MS);
  if (signal?.aborted) abort();
  signal?.addEventListener("abort", abort);
  try {
    const response = await fetch(address, {
      signal: request.signal,
      credentials: "omit",
      headers: userAgent ? { "User-Agent": userAgent, ...conditionOf(cached) } : undefined,
    });
    return await tileOf(response, cached);
  } catch (cause) {
    const isLate = request.signal.aborted;
    if (cause instanceof NoSuchTileError) throw cause;
    // Drops whatever is left of the body.
    abort();
    if (cause instanceof RefusedTileError) throw cause;
    const what = isLate ? `took over ${TIME_LIMIT_MS / 1000} seconds` : "cannot be reached";
    throw new Error(`The tile server ${what}.`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
  }
}

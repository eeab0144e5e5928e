import type { OnProgress } from "@outcrop/geology";
import type { CopiedFile, Delivery, Parcel } from "./outgoing-files";

/** Chromium drops downloads that start faster than ten a second. */
const DOWNLOAD_GAP_MS = 120;
const KEEP_BLOB_MS = 60_000;

export async function deliver(
  { tables, photos }: Parcel,
  onProgress: OnProgress,
): Promise<Delivery> {
  const written = tables.map(({ name, text }): CopiedFile => {
    const uri = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
    setTimeout(() => URL.revokeObjectURL(uri), KEEP_BLOB_MS);
    return { name, uri };
  });
  const files = [...written, ...photos];
  for (const [index, { name, uri }] of files.entries()) {
    if (index > 0) await new Promise((resume) => setTimeout(resume, DOWNLOAD_GAP_MS));
    Object.assign(document.createElement("a"), { href: uri, download: name }).click();
    await onProgress((index + 1) / files.length);
  }
  return "downloaded";
}

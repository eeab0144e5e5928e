import type { FileFault } from "../repository";
import type { AreaEntry, DraftFile, StoredChange, TypesEntry } from "./contents";
import {
  FORMAT_VERSION,
  isIntact,
  isIntactAfterOpening,
  parseFields,
  remainsOf,
  type Remains,
} from "./file-text";
import { repairAreaEntry, repairDraft, repairTypesEntry, type Repaired } from "./repair";
import { upgradeAreaEntry, upgradeDraft, upgradePart, upgradeTypesEntry } from "./upgrade";

/** How to read one kind of file when it is not an intact file of today's format. */
export interface FileKind<Content> {
  /** Gives nothing for content that is not sound. */
  readonly fromFormat1: (content: unknown) => Content | undefined;
  readonly repair?: (remains: Remains) => Repaired<Content>;
}

/** With a fault, the content is what could be saved, if anything. */
export interface Reading<Content> {
  readonly content?: Content;
  readonly fault?: FileFault;
}

export function areaEntryKind(areaId: string): FileKind<AreaEntry> {
  return { fromFormat1: upgradeAreaEntry, repair: (remains) => repairAreaEntry(remains, areaId) };
}

export function partKind(areaId: string): FileKind<StoredChange> {
  return { ...areaEntryKind(areaId), fromFormat1: upgradePart };
}

export const TYPES_ENTRY_KIND: FileKind<TypesEntry> = {
  fromFormat1: upgradeTypesEntry,
  repair: repairTypesEntry,
};

export const DRAFT_KIND: FileKind<DraftFile> = { fromFormat1: upgradeDraft, repair: repairDraft };

export async function readingOf<Content>(
  path: string,
  text: string,
  kind: FileKind<Content>,
): Promise<Reading<Content>> {
  // The device works out the checksum on another thread while the text is parsed.
  const checking = isIntact(text);
  const { format, sha256, content } = parseFields(text) ?? {};
  if (await checking) return { content: content as Content };
  if (typeof format === "number" && format > FORMAT_VERSION && !(await isIntactAfterOpening(text)))
    return { fault: { kind: "newer", path } };
  const upgraded = format === 1 && sha256 === undefined ? kind.fromFormat1(content) : undefined;
  if (upgraded) return { content: upgraded };

  const { names = [], ...repaired } = kind.repair?.(remainsOf(text)) ?? {};
  return { ...repaired, fault: { kind: "damaged", path, ...(names.length > 0 && { names }) } };
}

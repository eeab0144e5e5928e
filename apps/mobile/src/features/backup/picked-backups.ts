/* Picked files cannot travel in an address, so they wait here between one screen and the next. */
import type { Backup, FoundBackup } from "@outcrop/mobile/backup";
import { router } from "expo-router";
import { useEffect, useState } from "react";

interface Waiting {
  toRestore?: readonly FoundBackup[];
  toMerge?: Backup;
}

const waiting: Waiting = {};

export function openRestoreScreen(found: readonly FoundBackup[]): void {
  waiting.toRestore = found;
  router.navigate("/restore");
}

export function openMergeScreen(backup: Backup, areaId: string): void {
  waiting.toMerge = backup;
  router.replace({ pathname: "/areas/[areaId]/merge", params: { areaId } });
}

/** Takes what was left for this screen. After a reload there is nothing. */
export function usePicked<Key extends keyof Waiting>(key: Key): Waiting[Key] {
  const [picked] = useState(waiting[key]);
  useEffect(() => void delete waiting[key], [key]);
  return picked;
}

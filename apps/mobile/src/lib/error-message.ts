import { isStorageFull } from "@outcrop/mobile/errors";
import { ZodError } from "zod";

/** What to tell the user. */
export function messageOf(error: unknown): string {
  if (isStorageFull(error)) return "The device's storage is full. Free some space and try again.";
  if (error instanceof ZodError) return "What was stored is damaged.";
  return error instanceof Error ? error.message : String(error);
}

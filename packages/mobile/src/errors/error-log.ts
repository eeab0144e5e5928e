import { z } from "zod";
import { createStore } from "zustand/vanilla";

const MOST_ERRORS = 100;
const MOST_CHARACTERS = 400;

export const errorLogSchema = z
  .array(
    z.object({ at: z.iso.datetime(), doing: z.string(), message: z.string(), count: z.number() }),
  )
  .readonly();

export type LoggedError = z.infer<typeof errorLogSchema>[number];

/** The latest errors, newest first. It leaves the device only if the user shares it. */
export const errorLog = createStore<{ readonly errors: readonly LoggedError[] }>(() => ({
  errors: [],
}));

/** A repeat is counted, so that it cannot crowd others out. */
function withError(errors: readonly LoggedError[], newest: LoggedError): readonly LoggedError[] {
  const same = errors.find(
    ({ doing, message }) => doing === newest.doing && message === newest.message,
  );
  const counted = { ...newest, count: newest.count + (same?.count ?? 0) };
  return [counted, ...errors.filter((error) => error !== same)].slice(0, MOST_ERRORS);
}

/** The path or query of a tile address can hold the user's key. */
function withHostsOnly(text: string): string {
  return text.replace(/(https?:\/\/)(?:[^\s/@]*@)?([^\s/?]+)\S*/g, "$1$2");
}

/** `doing` is what failed: "Caching a tile". */
export function logError(doing: string, error: unknown): void {
  const message = withHostsOnly(String(error).slice(0, MOST_CHARACTERS));
  const newest = { at: new Date().toISOString(), doing, message, count: 1 };
  errorLog.setState(({ errors }) => ({ errors: withError(errors, newest) }));
}

/** For a failure that the user need not hear of: `.catch(logging("Caching a tile"))`. */
export function logging(doing: string): (error: unknown) => void {
  return (error) => logError(doing, error);
}

/** Adds the errors of earlier runs of the app. */
export function restoreErrorLog(earlier: readonly LoggedError[]): void {
  errorLog.setState(({ errors }) => ({ errors: errors.reduceRight(withError, earlier) }));
}

export function clearErrorLog(): void {
  errorLog.setState({ errors: [] });
}

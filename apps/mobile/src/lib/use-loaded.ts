import { logError } from "@outcrop/mobile/errors";
import { useEffect, useState } from "react";
import { messageOf } from "./error-message";

interface Outcome<Value> {
  readonly value?: Value;
  readonly error?: string;
}

/**
 * What `load` gives, asked again whenever `load` changes. Until it answers, both are absent.
 * Its signal is aborted once the value is no longer wanted.
 */
export function useLoaded<Value>(load: (signal: AbortSignal) => Promise<Value>): Outcome<Value> {
  const [latest, setLatest] = useState<Outcome<Value> & { readonly load: unknown }>();
  useEffect(() => {
    const request = new AbortController();
    const settle = (outcome: Outcome<Value>) =>
      request.signal.aborted || setLatest({ ...outcome, load });
    load(request.signal).then(
      (value) => settle({ value }),
      (error) => {
        if (!request.signal.aborted) logError("Loading a screen's content", error);
        settle({ error: messageOf(error) });
      },
    );
    return () => request.abort();
  }, [load]);
  return latest?.load === load ? latest : {};
}

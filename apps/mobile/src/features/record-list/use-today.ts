import { currentDay } from "@outcrop/geology";
import { useSyncExternalStore } from "react";

/** One timer set for midnight would miss it on a tablet that sleeps, or changes its zone. */
const CHECK_EVERY_MS = 10_000;

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

export function useToday(): string {
  return useSyncExternalStore(subscribe, currentDay);
}

import type { StoreApi } from "zustand/vanilla";
import type { AreaData } from "../../state/area-data";

const INDEXES = ["stations", "recordsByName", "recordsById", "recordsByCell", "legend"] as const;
const PAUSE_MS = 400;

/**
 * Builds the indexes one at a time once the map is up, and again after an import, so that neither
 * the first picture nor the first Save waits for them. It goes on until the result is called.
 */
export function keepIndexesReady(data: StoreApi<AreaData>): () => void {
  let timers: ReturnType<typeof setTimeout>[] = [];
  const cancel = () => timers.forEach((timer) => clearTimeout(timer));
  function schedule(): void {
    cancel();
    timers = INDEXES.map((key, turn) =>
      setTimeout(() => data.getState()[key].prepare(), PAUSE_MS * (turn + 1)),
    );
  }
  schedule();
  const unsubscribe = data.subscribe(schedule);
  return () => {
    unsubscribe();
    cancel();
  };
}

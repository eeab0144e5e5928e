import type { OnProgress } from "@outcrop/geology";
import { logError } from "@outcrop/mobile/errors";
import { useEffect, useState } from "react";
import { createStore, useStore } from "zustand";
import { messageOf } from "./error-message";
import { Cancelled, cancellableProgress } from "./cancellable-progress";

export interface TaskState {
  readonly isBusy: boolean;
  readonly progress?: { readonly label: string; readonly fraction: number };
  readonly error?: string;
}

/** `stage` names a stage of long work, and gives the callback by which it reports and is cancelled. */
type Work = (stage: (label: string) => OnProgress) => Promise<unknown>;

function createTask() {
  const state = createStore<TaskState>(() => ({ isBusy: false }));
  let running = new AbortController();

  function stage(label: string): OnProgress {
    const report = (fraction: number) => state.setState({ progress: { label, fraction } });
    report(0);
    return cancellableProgress(running.signal, report);
  }

  return {
    state,
    /** Does nothing while other work is running, so a double tap acts once. */
    async run(work: Work): Promise<void> {
      if (state.getState().isBusy) return;
      running = new AbortController();
      state.setState({ isBusy: true }, true);
      try {
        await work(stage);
        state.setState({ isBusy: false }, true);
      } catch (error) {
        const isCancelled = error instanceof Cancelled;
        if (!isCancelled) logError(state.getState().progress?.label ?? "Running an action", error);
        state.setState({ isBusy: false, error: isCancelled ? undefined : messageOf(error) }, true);
      }
    },
    cancel: () => running.abort(),
  };
}

/** Runs a screen's asynchronous work, one piece at a time. Leaving the screen cancels it. */
export function useTask() {
  const [{ state, run, cancel }] = useState(createTask);
  useEffect(() => cancel, [cancel]);
  return { ...useStore(state), run, cancel };
}

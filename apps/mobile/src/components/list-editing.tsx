/* What the screens for formations and for record types share. */
import { IconButton } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { dismissToasts } from "@outcrop/ui/toast";
import { useEffect, useId, useState } from "react";
import { useTask } from "../lib/use-task";
import { offerUndo } from "./offer-undo";

const ERROR_MS = 10_000;

/** Which item's dialog is open, and the last error. An error goes with time or the next action. */
export function useListEditing<Item>() {
  const task = useTask();
  const topic = useId();
  const [editing, setEditing] = useState<{ readonly item?: Item }>();
  const [isErrorShown, setIsErrorShown] = useState(true);

  useEffect(() => () => dismissToasts(topic), [topic]);
  useEffect(() => {
    if (task.error === undefined) return;
    const timer = setTimeout(() => setIsErrorShown(false), ERROR_MS);
    return () => clearTimeout(timer);
  }, [task.error]);

  function run(work: () => Promise<unknown>): Promise<void> {
    setIsErrorShown(true);
    return task.run(work);
  }

  return {
    editing,
    /** With no item, a new one. */
    edit(item?: Item): void {
      setIsErrorShown(false);
      setEditing({ item });
    },
    stopEditing: () => setEditing(undefined),
    error: isErrorShown ? task.error : undefined,
    dismissError: () => setIsErrorShown(false),
    run,
    runUndoable: (done: string, work: () => Promise<{ undo: Parameters<typeof offerUndo>[1] }>) =>
      run(async () => offerUndo(done, (await work()).undo, topic)),
  };
}

export function ListError({
  error,
  dismissError,
}: Pick<ReturnType<typeof useListEditing>, "error" | "dismissError">) {
  return (
    <Notice tone="danger" text={error}>
      <IconButton label="Dismiss error" icon="x" tone="danger" onPress={dismissError} />
    </Notice>
  );
}

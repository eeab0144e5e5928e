import { Button } from "@outcrop/ui/button";
import { Dialog } from "@outcrop/ui/dialog";
import { Notice } from "@outcrop/ui/notice";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useTask } from "../lib/use-task";

export const STAY_OPEN = Symbol("stay open");

interface TaskDialogProps {
  readonly title: string;
  readonly actionLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  /** While true, the action only brings up the inputs' errors. */
  readonly hasProblems?: boolean;
  /** The dialog closes after this, unless it gives `STAY_OPEN`. If it throws, the dialog says why. */
  readonly action: () => Promise<unknown>;
  readonly onClose: () => void;
  readonly children: (form: {
    readonly showsProblems: boolean;
    readonly submit: () => void;
  }) => ReactNode;
}

export function TaskDialog({
  title,
  actionLabel,
  cancelLabel = "Cancel",
  isDestructive,
  hasProblems,
  action,
  onClose,
  children,
}: TaskDialogProps) {
  const [attempts, setAttempts] = useState(0);
  const task = useTask();

  function submit(): void {
    setAttempts(attempts + 1);
    if (!hasProblems)
      void task.run(() => action().then((outcome) => outcome === STAY_OPEN || onClose()));
  }

  return (
    <Dialog
      title={title}
      attempts={attempts}
      onClose={onClose}
      actions={
        <>
          {task.error !== undefined && (
            <View className="w-full">
              <Notice tone="danger" text={task.error} />
            </View>
          )}
          <Button label={cancelLabel} onPress={onClose} />
          <Button
            label={actionLabel}
            variant={isDestructive ? "danger" : "primary"}
            disabled={task.isBusy}
            onPress={submit}
            className="min-w-28"
          />
        </>
      }
    >
      {children({ showsProblems: attempts > 0, submit })}
    </Dialog>
  );
}

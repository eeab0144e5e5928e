import { countOf, type OutcropRecord } from "@outcrop/geology";
import { Notice } from "@outcrop/ui/notice";
import { Progress } from "@outcrop/ui/progress";
import type { ComponentProps } from "react";
import { STAY_OPEN, TaskDialog } from "../../components/task-dialog";
import { useTask } from "../../lib/use-task";
import type { Correction, OnCorrect } from "./corrections";

export interface QuestionProps {
  readonly records: readonly OutcropRecord[];
  /** Takes the dialog away once the correction is made. */
  readonly onCorrect: OnCorrect;
  readonly onClose: () => void;
}

interface ContentProps extends Pick<ComponentProps<typeof TaskDialog>, "children"> {
  /** The title, before the count of records. */
  readonly verb: string;
  /** Absent until the inputs are right. */
  readonly correction?: () => Correction;
}

/** Asks what a correction needs, and makes it. After a failure the answers are still there. */
export function Question({
  records,
  onCorrect,
  onClose,
  verb,
  correction,
  children,
}: QuestionProps & ContentProps) {
  const { run, cancel, progress, error } = useTask();

  async function apply() {
    if (correction) await run((stage) => onCorrect(correction(), stage("Changing the records")));
    return STAY_OPEN;
  }

  return (
    <TaskDialog
      title={`${verb} ${countOf(records.length, "record")}`}
      actionLabel="Apply"
      hasProblems={!correction}
      action={apply}
      onClose={onClose}
    >
      {(form) =>
        progress ? (
          <Progress {...progress} onCancel={cancel} />
        ) : (
          <>
            <Notice tone="danger" text={error && `Nothing was changed. ${error}`} />
            {children(form)}
          </>
        )
      }
    </TaskDialog>
  );
}

import { areaNamed, areaProblems, countOf } from "@outcrop/geology";
import type { AreaSummary } from "@outcrop/mobile/storage";
import { Notice } from "@outcrop/ui/notice";
import { Text } from "@outcrop/ui/text";
import { TextBox } from "@outcrop/ui/text-box";
import { useState } from "react";
import { TaskDialog } from "../../components/task-dialog";
import { notBackedUpText } from "../backup/backup-wording";

interface AreaNameDialogProps {
  /** Absent for a new area. */
  readonly currentName?: string;
  readonly others: readonly AreaSummary[];
  readonly onSave: (name: string) => Promise<void>;
  readonly onClose: () => void;
}

export function AreaNameDialog({ currentName, others, onSave, onClose }: AreaNameDialogProps) {
  const [name, setName] = useState(currentName ?? "");
  const problem = areaProblems({ name }).name;
  const isNew = currentName === undefined;
  const verb = isNew ? "Create" : "Save";
  const namesake = name === currentName ? undefined : areaNamed(name, others);
  return (
    <TaskDialog
      title={isNew ? "New mapping area" : "Rename area"}
      actionLabel={namesake ? `${verb} anyway` : verb}
      hasProblems={problem !== undefined}
      action={() => onSave(name)}
      onClose={onClose}
    >
      {({ showsProblems, submit }) => (
        <>
          <TextBox
            label="Area name"
            autoFocus
            autoCapitalize="words"
            value={name}
            onChangeText={setName}
            onSubmitEditing={namesake ? undefined : submit}
            error={showsProblems ? problem?.message : undefined}
          />
          <Notice
            tone="caution"
            text={
              namesake &&
              `There is already an area named ${namesake.name}, with ${countOf(namesake.recordCount, "record")}. Do you want two of that name?`
            }
          />
        </>
      )}
    </TaskDialog>
  );
}

interface DeleteAreaDialogProps {
  readonly area: AreaSummary;
  readonly onDelete: () => Promise<void>;
  readonly onClose: () => void;
}

export function DeleteAreaDialog({ area, onDelete, onClose }: DeleteAreaDialogProps) {
  const contents = `${countOf(area.recordCount, "record")} and ${countOf(area.photoCount, "photo")}`;
  const warning = notBackedUpText(area);
  return (
    <TaskDialog
      title={`Delete ${area.name}?`}
      actionLabel="Delete"
      isDestructive
      action={onDelete}
      onClose={onClose}
    >
      {() => (
        <>
          <Text>{`This removes its formations, ${contents} from this device. It cannot be undone.`}</Text>
          <Notice
            tone="caution"
            text={
              warning &&
              `${warning}. To keep a copy, open the area and choose Export, then Back up.`
            }
          />
        </>
      )}
    </TaskDialog>
  );
}

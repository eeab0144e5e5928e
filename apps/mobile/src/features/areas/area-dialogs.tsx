import { areaProblems, countOf } from "@outcrop/geology";
import type { AreaSummary } from "@outcrop/mobile/storage";
import { Text } from "@outcrop/ui/text";
import { TextBox } from "@outcrop/ui/text-box";
import { useState } from "react";
import { TaskDialog } from "../../components/task-dialog";

interface AreaNameDialogProps {
  /** Absent for a new area. */
  readonly currentName?: string;
  readonly onSave: (name: string) => Promise<void>;
  readonly onClose: () => void;
}

export function AreaNameDialog({ currentName, onSave, onClose }: AreaNameDialogProps) {
  const [name, setName] = useState(currentName ?? "");
  const problem = areaProblems({ name }).name;
  const isNew = currentName === undefined;
  return (
    <TaskDialog
      title={isNew ? "New mapping area" : "Rename area"}
      actionLabel={isNew ? "Create" : "Save"}
      hasProblems={problem !== undefined}
      action={() => onSave(name)}
      onClose={onClose}
    >
      {({ showsProblems, submit }) => (
        <TextBox
          label="Area name"
          autoFocus
          autoCapitalize="words"
          value={name}
          onChangeText={setName}
          onSubmitEditing={submit}
          error={showsProblems ? problem?.message : undefined}
        />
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
  return (
    <TaskDialog
      title={`Delete ${area.name}?`}
      actionLabel="Delete"
      isDestructive
      action={onDelete}
      onClose={onClose}
    >
      {() => (
        <Text>{`This removes its formations, ${contents} from this device. It cannot be undone.`}</Text>
      )}
    </TaskDialog>
  );
}

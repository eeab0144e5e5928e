import { countElsewhere, keptByBoth, type ReadRecords } from "@outcrop/csv";
import { countOf } from "@outcrop/geology";
import type { Comparison, MergeChoice } from "@outcrop/geology/merge";
import { Button } from "@outcrop/ui/button";
import { Dialog } from "@outcrop/ui/dialog";
import { Notice } from "@outcrop/ui/notice";
import { Text } from "@outcrop/ui/text";
import { mergeCounts, MergeDifferences } from "../../../components/merge-differences";

interface DuplicatesDialogProps {
  readonly read: ReadRecords;
  readonly comparison: Comparison;
  readonly onChoose: (choice: MergeChoice) => void;
  readonly onCancel: () => void;
}

function adviceOn(comparison: Comparison): string {
  if (comparison.differing.length > 0)
    return "Overwrite changes only the values below, and keeps your photos. Keep both adds the rows that differ beside your records.";
  return keptByBoth(comparison).length > 0
    ? "None differs, so Skip and Overwrite leave them alone. Keep both adds them a second time."
    : "None differs, and both were kept before, so each choice leaves them alone.";
}

export function DuplicatesDialog({ read, comparison, onChoose, onCancel }: DuplicatesDialogProps) {
  const { same, differing } = comparison;
  const { types, formations } = read.context;
  const elsewhereCount = countElsewhere(comparison);
  const how = read.withoutIds.length > 0 ? "already in this area" : "with an id already in use";
  return (
    <Dialog
      title={`${countOf(same.length + differing.length, "row")} ${how}`}
      onClose={onCancel}
      actions={
        <>
          <Button label="Cancel" variant="link" onPress={onCancel} />
          <Button label="Overwrite" tone="danger" onPress={() => onChoose("theirs")} />
          <Button label="Skip" onPress={() => onChoose("mine")} />
          <Button label="Keep both" onPress={() => onChoose("both")} />
        </>
      }
    >
      <Text variant="strong">{mergeCounts(comparison)}</Text>
      <Text tone="muted">{adviceOn(comparison)}</Text>
      {elsewhereCount > 0 && (
        <Notice
          tone="caution"
          text={`The position is far from your record's in ${countOf(elsewhereCount, "row")}. If the file only numbers its records as yours are, choose Keep both.`}
        />
      )}
      <MergeDifferences
        pairs={differing}
        types={types.concat(read.choices.newTypes ?? [])}
        formations={new Map(formations.concat(read.newFormations).map((each) => [each.id, each]))}
        theirsLabel="In the file"
      />
    </Dialog>
  );
}

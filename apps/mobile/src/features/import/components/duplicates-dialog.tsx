import type { DuplicateChoice, ReadRecords } from "@outcrop/csv";
import { countOf, formatCount } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Dialog } from "@outcrop/ui/dialog";
import { Text } from "@outcrop/ui/text";

interface DuplicatesDialogProps extends Pick<ReadRecords, "duplicateCount" | "elsewhereCount"> {
  readonly onChoose: (choice: DuplicateChoice) => void;
  readonly onCancel: () => void;
}

export function DuplicatesDialog({
  duplicateCount,
  elsewhereCount,
  onChoose,
  onCancel,
}: DuplicatesDialogProps) {
  return (
    <Dialog
      title={`${countOf(duplicateCount, "row")} with an id already in use`}
      onClose={onCancel}
      actions={
        <>
          <Button label="Cancel" variant="link" onPress={onCancel} />
          <Button label="Overwrite" tone="danger" onPress={() => onChoose("overwrite")} />
          <Button label="Skip" onPress={() => onChoose("skip")} />
          <Button label="Keep both" onPress={() => onChoose("keep-both")} />
        </>
      }
    >
      <Text>
        {elsewhereCount === 0
          ? "Each lies at the same place as the record that has its id, so they are probably the same records."
          : `Lying somewhere else than the record with the same id: ${formatCount(elsewhereCount)}. Those are probably different records, numbered alike.`}
      </Text>
      <Text tone="muted">Overwriting replaces the values of a record and keeps its photos.</Text>
    </Dialog>
  );
}

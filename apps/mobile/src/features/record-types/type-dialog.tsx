import {
  customSymbolOf,
  describeType,
  FIELD_LIMIT_MESSAGE,
  fieldProblems,
  firstProblem,
  type RecordType,
} from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { Text } from "@outcrop/ui/text";
import { TextBox } from "@outcrop/ui/text-box";
import { Switch } from "@outcrop/ui/toggles";
import { TaskDialog } from "../../components/task-dialog";
import { FieldEditor } from "./components/field-editor";
import { SymbolChoice } from "./components/symbol-choice";
import { tidyField } from "./type-edits";
import { useTypeDialogController } from "./use-type-dialog-controller";

const SHAPE_NOTES = {
  plane: "It has a dip, and is drawn along its strike.",
  line: "It has a trend and a plunge, and is drawn as an arrow.",
  point: "It has no angles, and marks a place.",
} as const;

interface TypeDialogProps {
  /** Absent for a new one. */
  readonly type?: RecordType;
  readonly onClose: () => void;
}

export function TypeDialog({ type, onClose }: TypeDialogProps) {
  const controller = useTypeDialogController(type);
  const { typed, problems, proposedMark, change, addField, effectsToConfirm } = controller;

  // In place of the inputs, so that no two native dialogs are stacked.
  if (effectsToConfirm.length > 0)
    return (
      <TaskDialog
        title="Change existing records?"
        actionLabel="Change"
        cancelLabel="Keep editing"
        action={() => controller.save().then(onClose)}
        onClose={controller.keepEditing}
      >
        {() => effectsToConfirm.map((effect, index) => <Text key={index}>{effect}</Text>)}
      </TaskDialog>
    );

  return (
    <TaskDialog
      title={type ? "Edit record type" : "New record type"}
      actionLabel="Save"
      hasProblems={firstProblem(problems) !== undefined}
      action={controller.saveOrAsk}
      onClose={onClose}
    >
      {({ showsProblems, submit }) => (
        <>
          <SymbolChoice value={customSymbolOf(typed)} onChange={controller.chooseSymbol} />
          <TextBox
            label="Type name"
            value={typed.name}
            error={showsProblems ? problems.name?.message : undefined}
            onChangeText={(name) => change({ name })}
            onSubmitEditing={submit}
          />
          <TextBox
            label="Mark"
            placeholder={proposedMark ?? "Beside the symbol, such as S1"}
            value={typed.mark ?? proposedMark ?? ""}
            error={showsProblems ? problems.mark?.message : undefined}
            onChangeText={(mark) => change({ mark })}
            onSubmitEditing={submit}
          />
          <Switch label="Planar" isOn={typed.planar} onChange={controller.setPlanar} />
          <Text variant="small" tone="muted" className="-mt-4">
            {SHAPE_NOTES[describeType(typed).shape]}
          </Text>
          {typed.fields.map((field) => (
            <FieldEditor
              key={field.id}
              field={field}
              problems={showsProblems ? fieldProblems(tidyField(field), typed.fields) : {}}
              onChange={controller.changeField}
              onRemove={() => controller.removeField(field)}
            />
          ))}
          <Notice tone="accent" text={addField ? undefined : FIELD_LIMIT_MESSAGE} />
          <Button
            label="Add field"
            icon="plus"
            variant="tonal"
            isRepeatable
            disabled={!addField}
            onPress={() => addField?.()}
          />
        </>
      )}
    </TaskDialog>
  );
}

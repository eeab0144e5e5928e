import {
  FIELD_LIMIT_MESSAGE,
  FIELD_SLOTS,
  fieldProblems,
  firstProblem,
  typeProblems,
  withItem,
  type FieldDef,
  type RecordType,
} from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { TextBox } from "@outcrop/ui/text-box";
import { Switch } from "@outcrop/ui/toggles";
import { Text } from "@outcrop/ui/text";
import { useState } from "react";
import { TaskDialog } from "../../components/task-dialog";
import { loadRecordTypes, useRecordTypes } from "../../state/record-types";
import { newId, repository } from "../../state/services";
import { FieldEditor } from "./field-editor";

function blankType(): RecordType {
  return {
    id: newId(),
    name: "",
    builtIn: false,
    kind: "custom",
    planar: true,
    areaId: null,
    fields: [],
  };
}

/** Choices are typed one to a line, and a blank line is not a choice. */
function withoutBlankChoices(field: FieldDef): FieldDef {
  return { ...field, choices: field.choices?.filter((choice) => choice.trim() !== "") };
}

async function saveType(type: RecordType): Promise<void> {
  await repository.recordTypes.save(type);
  await loadRecordTypes();
}

export function TypeDialog({
  type,
  onClose,
}: {
  readonly type?: RecordType;
  readonly onClose: () => void;
}) {
  const { types } = useRecordTypes();
  const [typed, setTyped] = useState(() => type ?? blankType());
  const change = (values: Partial<RecordType>) => setTyped({ ...typed, ...values });
  const tidy = { ...typed, fields: typed.fields.map(withoutBlankChoices) };
  const problems = typeProblems(tidy, types);
  const freeSlot = FIELD_SLOTS.find((slot) => typed.fields.every((field) => field.slot !== slot));

  return (
    <TaskDialog
      title={type ? "Edit record type" : "New record type"}
      actionLabel="Save"
      hasProblems={firstProblem(problems) !== undefined}
      action={() => saveType(tidy)}
      onClose={onClose}
    >
      {({ showsProblems, submit }) => (
        <>
          <TextBox
            label="Type name"
            autoFocus={!type}
            value={typed.name}
            error={showsProblems ? problems.name?.message : undefined}
            onChangeText={(name) => change({ name })}
            onSubmitEditing={submit}
          />
          <Switch label="Planar" isOn={typed.planar} onChange={(planar) => change({ planar })} />
          <Text variant="small" tone="muted" className="-mt-4">
            {typed.planar
              ? "It has a dip, and is drawn with a strike symbol."
              : "It has no dip, and is drawn as a dot."}
          </Text>
          {typed.fields.map((field) => (
            <FieldEditor
              key={field.id}
              field={field}
              problems={showsProblems ? fieldProblems(withoutBlankChoices(field), tidy.fields) : {}}
              onChange={(changed) => change({ fields: withItem(typed.fields, changed) })}
              onRemove={() => change({ fields: typed.fields.filter(({ id }) => id !== field.id) })}
            />
          ))}
          <Notice tone="accent" text={freeSlot ? undefined : FIELD_LIMIT_MESSAGE} />
          <Button
            label="Add field"
            icon="plus"
            variant="tonal"
            isRepeatable
            disabled={!freeSlot}
            onPress={() =>
              freeSlot &&
              change({
                fields: [
                  ...typed.fields,
                  { id: newId(), typeId: typed.id, slot: freeSlot, label: "", kind: "text" },
                ],
              })
            }
          />
        </>
      )}
    </TaskDialog>
  );
}

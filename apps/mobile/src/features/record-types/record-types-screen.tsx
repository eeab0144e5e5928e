import { LIMITS, TYPE_LIMIT_MESSAGE, type RecordKind, type RecordType } from "@outcrop/geology";
import { Button, IconButton } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { Row, RowGroup, Section } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Text } from "@outcrop/ui/text";
import { router } from "expo-router";
import { useState } from "react";
import { TypeSymbol } from "../../components/type-symbol";
import { refuseIfInUse } from "../../lib/delete-outcome";
import { useTask } from "../../lib/use-task";
import { loadRecordTypes, useRecordTypes } from "../../state/record-types";
import { repository } from "../../state/services";
import { TypeDialog } from "./type-dialog";

const BUILT_IN_DETAILS: Partial<Record<RecordKind, string>> = {
  contact: "A plane, between an upper and a lower formation",
  other: "A dot, with a measurement if you want one",
};

function detailOf({ kind, planar, fields }: RecordType): string {
  return (
    BUILT_IN_DETAILS[kind] ??
    [planar ? "A plane" : "A dot", ...fields.map(({ label }) => label)].join(" · ")
  );
}

async function deleteType({ id, name }: RecordType): Promise<void> {
  refuseIfInUse(name, await repository.recordTypes.delete(id));
  await loadRecordTypes();
}

export function RecordTypesScreen() {
  const { types } = useRecordTypes();
  const { run, error } = useTask();
  const [editing, setEditing] = useState<{ readonly type?: RecordType }>();
  const custom = types.filter(({ builtIn }) => !builtIn);
  const isFull = custom.length >= LIMITS.customTypes;
  const rowProps = (type: RecordType) => ({
    title: type.name,
    detail: detailOf(type),
    picture: <TypeSymbol typeId={type.id} />,
  });

  return (
    <Screen
      title="Record Types"
      onBack={router.back}
      footer={
        <>
          <Notice tone="danger" text={error} />
          <Notice tone="accent" text={isFull ? TYPE_LIMIT_MESSAGE : undefined} />
          <Button
            label="Add type"
            icon="plus"
            variant="primary"
            disabled={isFull}
            onPress={() => setEditing({})}
          />
        </>
      }
    >
      <Section title="Built in">
        <RowGroup>
          {types
            .filter(({ builtIn }) => builtIn)
            .map((type) => (
              <Row key={type.id} {...rowProps(type)} />
            ))}
        </RowGroup>
      </Section>
      <Section title="Custom, for all areas">
        {custom.length === 0 && (
          <Text tone="muted">
            None yet. Add a type for what else you record, such as foliation, veins or samples.
          </Text>
        )}
        <RowGroup>
          {custom.map((type) => (
            <Row key={type.id} {...rowProps(type)} onPress={() => setEditing({ type })}>
              <IconButton
                label={`Delete ${type.name}`}
                icon="trash-2"
                tone="muted"
                onPress={() => run(() => deleteType(type))}
              />
            </Row>
          ))}
        </RowGroup>
      </Section>
      {editing && <TypeDialog type={editing.type} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

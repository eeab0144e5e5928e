import { TYPE_LIMIT_MESSAGE, type RecordType } from "@outcrop/geology";
import { Button, IconButton } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { Row, RowGroup, Section } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Text } from "@outcrop/ui/text";
import { router } from "expo-router";
import { ListError } from "../../components/list-editing";
import { TypeSymbol } from "../../components/type-symbol";
import { ReadyMadeTypes } from "./components/ready-made-types";
import { TypeDialog } from "./type-dialog";
import { summaryOf } from "./type-edits";
import { useRecordTypesController } from "./use-record-types-controller";

function rowPropsOf(type: RecordType) {
  return { title: type.name, detail: summaryOf(type), picture: <TypeSymbol typeId={type.id} /> };
}

export function RecordTypesScreen() {
  const controller = useRecordTypesController();
  const { builtIn, custom, isFull, editing, edit } = controller;

  return (
    <Screen
      title="Record Types"
      onBack={router.back}
      footer={
        <>
          <ListError error={controller.error} dismissError={controller.dismissError} />
          <Notice tone="accent" text={isFull ? TYPE_LIMIT_MESSAGE : undefined} />
          <Button
            label="Add type"
            icon="plus"
            variant="primary"
            disabled={isFull}
            onPress={() => edit()}
          />
        </>
      }
    >
      <Section title={`Custom, for ${controller.areShared ? "all areas" : "this area only"}`}>
        {custom.length === 0 && (
          <Text tone="muted">None yet. Tap a ready-made type, or add one of your own.</Text>
        )}
        <RowGroup>
          {custom.map((type) => (
            <Row key={type.id} {...rowPropsOf(type)} onPress={() => edit(type)}>
              <IconButton
                label={`Delete ${type.name}`}
                icon="trash-2"
                tone="muted"
                onPress={() => controller.remove(type)}
              />
            </Row>
          ))}
        </RowGroup>
      </Section>
      {!isFull && <ReadyMadeTypes types={custom} onAdd={controller.addReadyMade} />}
      <Section title="Built in">
        <RowGroup>
          {builtIn.map((type) => (
            <Row key={type.id} {...rowPropsOf(type)} />
          ))}
        </RowGroup>
      </Section>
      {editing && <TypeDialog type={editing.item} onClose={controller.stopEditing} />}
    </Screen>
  );
}

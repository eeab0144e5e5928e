import type { Formation } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { EmptyState } from "@outcrop/ui/empty-state";
import { Section } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { router } from "expo-router";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { ListError } from "../../components/list-editing";
import { Paged } from "../../components/paged";
import { FormationDialog } from "./formation-dialog";
import { FormationRow } from "./formation-row";
import { useFormationsController } from "./use-formations-controller";

export function FormationsScreen() {
  const controller = useFormationsController();
  const { formations, editing, edit, move, remove, scrollRef } = controller;

  const rowOf = (formation: Formation, index: number) => (
    <FormationRow
      formation={formation}
      onEdit={() => edit(formation)}
      onUp={index > 0 ? () => move(index, index - 1) : undefined}
      onDown={index < formations.length - 1 ? () => move(index, index + 1) : undefined}
      onDelete={() => remove(formation)}
    />
  );

  return (
    <Screen
      title="Formations"
      onBack={router.back}
      scrollRef={scrollRef}
      footer={
        <>
          <ListError error={controller.error} dismissError={controller.dismissError} />
          <Button label="Add formation" icon="plus" variant="primary" onPress={() => edit()} />
        </>
      }
    >
      {formations.length === 0 ? (
        <EmptyState
          icon="layers"
          title="No formations in this area"
          advice="Add the units that you expect to meet, youngest first, or import a colleague's list. Their colours colour the symbols."
        />
      ) : (
        <View onLayout={controller.onListLayout}>
          <Section title="Youngest at the top">
            <Paged items={formations} noun="formations" {...controller.page}>
              {(page, start) => (
                <Sortable.Grid
                  key={`${start} ${controller.failedMoves}`}
                  data={page}
                  rowGap={8}
                  customHandle
                  dragActivationDelay={0}
                  dragActivationFailOffset={Infinity}
                  activeItemScale={1.02}
                  enableActiveItemSnap={false}
                  overDrag="vertical"
                  itemEntering={null}
                  itemExiting={null}
                  scrollableRef={scrollRef}
                  renderItem={({ item, index }) => rowOf(item, start + index)}
                  onDragEnd={({ fromIndex, toIndex }) =>
                    void move(start + fromIndex, start + toIndex)
                  }
                />
              )}
            </Paged>
          </Section>
        </View>
      )}
      {editing && (
        <FormationDialog
          formation={editing.item}
          onSaved={editing.item ? undefined : controller.showAdded}
          onClose={controller.stopEditing}
        />
      )}
    </Screen>
  );
}

import type { Formation } from "@outcrop/geology";
import { Button, IconButton } from "@outcrop/ui/button";
import { EmptyState } from "@outcrop/ui/empty-state";
import { Icon } from "@outcrop/ui/icon";
import { Notice } from "@outcrop/ui/notice";
import { Row, Section } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Swatch } from "@outcrop/ui/swatch";
import { router } from "expo-router";
import { useState } from "react";
import { View, type ScrollView } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { Paged } from "../../components/paged";
import { FormationDialog } from "./formation-dialog";
import { useFormationsController } from "./use-formations-controller";

export function FormationsScreen() {
  const { formations, error, move, remove } = useFormationsController();
  const [editing, setEditing] = useState<{ readonly formation?: Formation }>();
  const scrollRef = useAnimatedRef<ScrollView>();

  const rowOf = (formation: Formation, index: number) => (
    <View className="flex-row items-center rounded-large bg-surface">
      <Sortable.Handle>
        <View testID={`drag ${formation.name}`} className="h-16 w-12 items-center justify-center">
          <Icon name="menu" tone="muted" />
        </View>
      </Sortable.Handle>
      <View className="-ml-4 flex-1">
        <Row
          title={formation.name}
          detail={formation.description}
          picture={<Swatch color={formation.colorHex} className="size-6" />}
          onPress={() => setEditing({ formation })}
        >
          <IconButton
            label={`Move ${formation.name} up`}
            icon="chevron-up"
            tone="muted"
            disabled={index === 0}
            onPress={() => move(index, index - 1)}
          />
          <IconButton
            label={`Move ${formation.name} down`}
            icon="chevron-down"
            tone="muted"
            disabled={index === formations.length - 1}
            onPress={() => move(index, index + 1)}
          />
          <IconButton
            label={`Delete ${formation.name}`}
            icon="trash-2"
            tone="muted"
            onPress={() => remove(formation)}
          />
        </Row>
      </View>
    </View>
  );

  return (
    <Screen
      title="Formations"
      onBack={router.back}
      scrollRef={scrollRef}
      footer={
        <>
          <Notice tone="danger" text={error} />
          <Button
            label="Add formation"
            icon="plus"
            variant="primary"
            onPress={() => setEditing({})}
          />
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
        <Section title="Youngest at the top">
          <Paged items={formations} noun="formations">
            {(page, start) => (
              <Sortable.Grid
                key={start}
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
      )}
      {editing && (
        <FormationDialog formation={editing.formation} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}

import { quoted } from "@outcrop/csv";
import { Section } from "@outcrop/ui/rows";
import { Text } from "@outcrop/ui/text";
import { Checkbox } from "@outcrop/ui/toggles";
import { View } from "react-native";
import { Paged } from "../../../components/paged";
import type { ChoiceControlProps } from "../use-records-controller";

export function SpareColumns({ read, choices, onChoose }: ChoiceControlProps) {
  if (read.spareColumns.length === 0) return null;
  return (
    <Section title="Other columns">
      <Text variant="small" tone="muted">
        Those that are ticked go into the notes, as “Header: value”.
      </Text>
      <Paged items={read.spareColumns} noun="columns">
        {(page) => (
          <View className="flex-row flex-wrap rounded-large bg-surface">
            {page.map(({ column, name, isInNotes }) => (
              <View key={column} className="w-64 max-w-full">
                <Checkbox
                  label={quoted(name)}
                  isOn={choices.inNotes?.get(column) ?? isInNotes}
                  onChange={(isOn) =>
                    onChoose({ inNotes: new Map(choices.inNotes).set(column, isOn) })
                  }
                />
              </View>
            ))}
          </View>
        )}
      </Paged>
    </Section>
  );
}

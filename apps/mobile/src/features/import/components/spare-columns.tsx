import { quoted, type SpareColumn } from "@outcrop/csv";
import { Section } from "@outcrop/ui/rows";
import { Text } from "@outcrop/ui/text";
import { Checkbox } from "@outcrop/ui/toggles";
import { View } from "react-native";
import { Paged } from "../../../components/paged";

type KeptColumns = ReadonlyMap<number, boolean>;

interface SpareColumnsProps {
  readonly spare: readonly SpareColumn[];
  readonly keptIn: "notes" | "description";
  /** The user's ticks, which show at once while the rows are read again. */
  readonly keptColumns: KeptColumns | undefined;
  readonly onChange: (keptColumns: KeptColumns) => void;
}

export function SpareColumns({ spare, keptIn, keptColumns, onChange }: SpareColumnsProps) {
  if (spare.length === 0) return null;
  return (
    <Section title="Other columns">
      <Text variant="small" tone="muted">
        Those that are ticked go into the {keptIn}, as “Header: value”.
      </Text>
      <Paged items={spare} noun="columns">
        {(page) => (
          <View className="flex-row flex-wrap rounded-large bg-surface">
            {page.map(({ column, name, isKept }) => (
              <View key={column} className="w-64 max-w-full">
                <Checkbox
                  label={quoted(name)}
                  isOn={keptColumns?.get(column) ?? isKept}
                  onChange={(isOn) => onChange(new Map(keptColumns).set(column, isOn))}
                />
              </View>
            ))}
          </View>
        )}
      </Paged>
    </Section>
  );
}

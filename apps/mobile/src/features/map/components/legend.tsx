import { countVariants, formatCount, isFiltering, symbolKeyOf } from "@outcrop/geology";
import { FrostedPanel } from "@outcrop/ui/frosted-panel";
import { Icon } from "@outcrop/ui/icon";
import { Pressable } from "@outcrop/ui/pressable";
import { Swatch } from "@outcrop/ui/swatch";
import { SymbolIcon } from "@outcrop/ui/symbol";
import { Text } from "@outcrop/ui/text";
import { useThemeColor } from "@outcrop/ui/theme";
import { useState } from "react";
import { FlatList, ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { AreaData } from "../../../state/area-data";
import { useAreaData, useOpenArea } from "../../../state/open-area-context";
import { useRecordTypes } from "../../../state/record-types";
import { listedFormations, type ListedFormation } from "../listed-formations";

/** The two lists scroll apart, so that hundreds of formations cannot bury the key. */
const FORMATIONS_SHARE = 0.6;

const countOn = ({ legend }: AreaData, id: string) => legend.get().counts.get(id) ?? 0;

function FormationRow({ formation }: { readonly formation: ListedFormation }) {
  const count = useStore(useOpenArea().data, (data) => countOn(data, formation.id));
  return (
    <View className="flex-row items-center gap-2 px-4 py-1">
      <Swatch color={formation.colorHex} />
      <Text variant="small" className="flex-1">
        {formation.name}
      </Text>
      <Text variant="small" tone="muted">
        {formatCount(count)}
      </Text>
    </View>
  );
}

function formationsInLegend(data: AreaData): ListedFormation[] {
  const isInUse = (id: string) => countOn(data, id) > 0;
  return listedFormations(data.formations, isInUse).filter(
    ({ id }) => !isFiltering(data.filter) || isInUse(id),
  );
}

function Formations({ tallestDp }: { readonly tallestDp: number }) {
  const isFiltered = isFiltering(useAreaData("filter"));
  const listed = useStore(useOpenArea().data, useShallow(formationsInLegend));
  return (
    <FlatList
      tabIndex={0}
      persistentScrollbar
      data={listed}
      style={{ maxHeight: tallestDp, flexShrink: 0 }}
      renderItem={({ item }) => <FormationRow formation={item} />}
      ListEmptyComponent={
        <Text variant="small" tone="muted" className="px-4">
          {isFiltered ? "Nothing matches" : "No formations yet"}
        </Text>
      }
    />
  );
}

function SymbolKey() {
  const ink = useThemeColor("ink");
  // Most saves bring no new variant, and then the key is not drawn again.
  const examples = useStore(
    useOpenArea().data,
    useShallow(({ legend }) => [...legend.get().variants.values()].map(({ example }) => example)),
  );
  const rows = symbolKeyOf(countVariants(examples), useRecordTypes().types);
  return (
    <ScrollView
      tabIndex={0}
      persistentScrollbar
      role="group"
      aria-label="Key to the symbols"
      className="mt-1.5 border-t border-line"
      contentContainerClassName="pt-1"
    >
      {rows.map(({ label, symbol }) => (
        <View key={label} className="flex-row items-center gap-1 pl-2 pr-4">
          <SymbolIcon symbol={symbol} color={ink} hasHalo={false} width={52} height={30} />
          <Text variant="small" className="flex-1">
            {label}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
}

interface LegendProps {
  readonly startsOpen: boolean;
  readonly tallestDp: number;
}

export function Legend({ startsOpen, tallestDp }: LegendProps) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  const hasSymbols = useAreaData("shown").length > 0;

  return (
    <FrostedPanel
      role="region"
      aria-label="Legend"
      className={isOpen ? "w-60 max-w-full pb-3" : ""}
    >
      <Pressable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="flex-row items-center justify-between gap-2 px-4"
      >
        <Text variant="strong">Legend</Text>
        <Icon name={isOpen ? "chevron-down" : "chevron-up"} />
      </Pressable>
      {isOpen && (
        <View style={{ maxHeight: tallestDp }}>
          <Formations tallestDp={hasSymbols ? tallestDp * FORMATIONS_SHARE : tallestDp} />
          {hasSymbols && <SymbolKey />}
        </View>
      )}
    </FrostedPanel>
  );
}

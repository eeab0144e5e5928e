import { Section } from "@outcrop/ui/rows";
import { Segments } from "@outcrop/ui/segments";
import { Switch } from "@outcrop/ui/toggles";
import { View } from "react-native";
import { useSettings } from "../../state/settings";
import { saveSetting } from "./save-setting";

const SYMBOL_SIZES = [
  { value: "small", label: "Small" },
  { value: "medium", label: "Medium" },
  { value: "large", label: "Large" },
] as const;

export function SymbolsSection() {
  const { symbolSize, showsNames } = useSettings();
  return (
    <Section title="Symbols">
      <Segments
        label="Symbol size"
        options={SYMBOL_SIZES}
        value={symbolSize}
        onChange={(value) => saveSetting({ symbolSize: value })}
      />
      <View className="rounded-large bg-surface px-4 py-1">
        <Switch
          label="Record names on the map"
          isOn={showsNames}
          onChange={(isOn) => saveSetting({ showsNames: isOn })}
        />
      </View>
    </Section>
  );
}

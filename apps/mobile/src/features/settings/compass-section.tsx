import { BUILT_IN, FORMATION_PALETTE, formatReading, symbolOf } from "@outcrop/geology";
import { Section } from "@outcrop/ui/rows";
import { CompassRose } from "@outcrop/ui/symbol";
import { Text } from "@outcrop/ui/text";
import { View } from "react-native";
import { useSettings } from "../../state/settings";
import { ChoiceRows } from "./choice-rows";
import { saveSetting } from "./save-setting";

const NOTATIONS = [
  { value: "strike-dip", label: "Strike / dip" },
  { value: "dip-direction", label: "Dip direction / dip" },
  { value: "quadrant", label: "Quadrant" },
] as const;
const NOTATION_NOTES = {
  "strike-dip": "",
  "dip-direction": ", typed in that order, as a Clar compass reads",
  quadrant: "",
};
const NORTHS = [
  { value: "true", label: "True north" },
  { value: "magnetic", label: "Magnetic north" },
] as const;
const NORTH_NOTES = {
  true: "You have set the compass’s declination. Directions are stored as typed.",
  magnetic:
    "The app adds the declination for the place and date, and shows the sum. Records already made stay as they are.",
};
const EXAMPLE = { dipAmount: 30, dipDirection: 120 };

export function CompassSection() {
  const { notation, north } = useSettings();
  return (
    <>
      <Section title="My compass reads from">
        <ChoiceRows
          label="My compass reads from"
          options={NORTHS}
          detailOf={(value) => NORTH_NOTES[value]}
          value={north}
          onChange={(value) => saveSetting({ north: value })}
        />
      </Section>
      <Section title="Strike convention">
        <ChoiceRows
          label="Readings"
          options={NOTATIONS}
          detailOf={(value) => formatReading(EXAMPLE, value) + NOTATION_NOTES[value]}
          value={notation}
          onChange={(value) => saveSetting({ notation: value })}
        />
        <View className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-2 rounded-large border border-line p-3">
          <CompassRose
            size={120}
            symbol={symbolOf(BUILT_IN.bedding, EXAMPLE)}
            color={FORMATION_PALETTE[0].hex}
          />
          <Text variant="small" className="min-w-52 flex-1">
            {`Right-hand rule: looking along strike, the plane dips to your right. You enter dip and dip direction, and strike is the dip direction less 90°. A dip of 30 toward 120 reads ${formatReading(EXAMPLE, notation)}.`}
          </Text>
        </View>
      </Section>
    </>
  );
}

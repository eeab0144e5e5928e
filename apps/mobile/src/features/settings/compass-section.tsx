import { BUILT_IN, FORMATION_PALETTE, formatReading, symbolOf } from "@outcrop/geology";
import { Section } from "@outcrop/ui/rows";
import { Segments } from "@outcrop/ui/segments";
import { CompassRose } from "@outcrop/ui/symbol";
import { Text } from "@outcrop/ui/text";
import { View } from "react-native";
import { useSettings, type Settings } from "../../state/settings";

const NOTATIONS = [
  { value: "strike-dip", label: "Strike / dip" },
  { value: "dip-direction", label: "Dip direction / dip" },
  { value: "quadrant", label: "Quadrant" },
] as const;
const NORTHS = [
  { value: "true", label: "True north" },
  { value: "magnetic", label: "Magnetic north" },
] as const;
const NORTH_NOTES = {
  true: "For a compass whose declination you have set. Directions are stored as you type them.",
  magnetic:
    "For a compass set to no declination. The app adds the declination for the place and date to each direction that you type, and shows the sum. Records already made stay as they are.",
};
const EXAMPLE = { dipAmount: 30, dipDirection: 120 };

export function CompassSection({
  onChange,
}: {
  readonly onChange: (change: Partial<Settings>) => void;
}) {
  const { notation, north } = useSettings();
  return (
    <>
      <Section title="Strike convention">
        <Segments
          label="Readings"
          options={NOTATIONS}
          value={notation}
          onChange={(value) => onChange({ notation: value })}
        />
        <View className="flex-row items-center gap-4 rounded-large border border-line p-3">
          <CompassRose
            size={120}
            symbol={symbolOf(BUILT_IN.bedding, EXAMPLE)}
            color={FORMATION_PALETTE[0].hex}
          />
          <Text variant="small" className="flex-1">
            {`Right-hand rule: looking along strike, the plane dips to your right. You enter dip and dip direction, and strike is the dip direction less 90°. A dip of 30 toward 120 reads ${formatReading(EXAMPLE, notation)}.`}
          </Text>
        </View>
      </Section>
      <Section title="My compass reads from">
        <Segments
          label="My compass reads from"
          options={NORTHS}
          value={north}
          onChange={(value) => onChange({ north: value })}
        />
        <Text variant="small" tone="muted">
          {NORTH_NOTES[north]}
        </Text>
      </Section>
    </>
  );
}

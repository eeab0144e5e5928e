import { formatLatLon } from "@outcrop/geology";
import { Section } from "@outcrop/ui/rows";
import { Segments } from "@outcrop/ui/segments";
import { Text } from "@outcrop/ui/text";
import { useSettings } from "../../state/settings";
import { ChoiceRows } from "./choice-rows";
import { saveSetting } from "./save-setting";

const DISTANCES = [
  { value: "metres", label: "Metres" },
  { value: "feet", label: "Feet" },
] as const;
const COORDINATES = [
  { value: "decimal", label: "Decimal degrees" },
  { value: "dms", label: "Degrees, minutes, seconds" },
  { value: "utm", label: "UTM" },
] as const;
const EXAMPLE = { lat: 38.21437, lon: -111.50862 };

export function UnitsSection() {
  const { distanceUnit, coordinateFormat } = useSettings();
  return (
    <Section title="Units">
      <Segments
        label="Distances"
        options={DISTANCES}
        value={distanceUnit}
        onChange={(value) => saveSetting({ distanceUnit: value })}
      />
      <ChoiceRows
        label="Coordinates"
        options={COORDINATES}
        detailOf={(format) => formatLatLon(EXAMPLE, format)}
        value={coordinateFormat}
        onChange={(value) => saveSetting({ coordinateFormat: value })}
      />
      <Text variant="small" tone="muted">
        These change what is shown. CSV files are always in metres and decimal degrees.
      </Text>
    </Section>
  );
}

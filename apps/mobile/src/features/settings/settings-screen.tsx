import { BUILT_IN, formatReading, FORMATION_PALETTE, symbolOf } from "@outcrop/geology";
import { Notice } from "@outcrop/ui/notice";
import { Section } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Segments } from "@outcrop/ui/segments";
import { CompassRose } from "@outcrop/ui/symbol";
import { Text } from "@outcrop/ui/text";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { messageOf } from "../../lib/error-message";
import { changeSettings, tileTemplateOf, useSettings, type Settings } from "../../state/settings";
import { TileAddress } from "./tile-address";
import { TileCacheRow } from "./tile-cache-row";

const STYLES = [
  { value: "satellite", label: "Satellite" },
  { value: "street", label: "Street" },
] as const;
const DISTANCES = [
  { value: "metres", label: "Metres" },
  { value: "feet", label: "Feet" },
] as const;
const COORDINATES = [
  { value: "decimal", label: "Decimal degrees" },
  { value: "dms", label: "Degrees, minutes, seconds" },
] as const;
const EXAMPLE = { dipAmount: 30, dipDirection: 120 };

export function SettingsScreen() {
  const settings = useSettings();
  const [error, setError] = useState<string>();
  const change = (values: Partial<Settings>) =>
    changeSettings(values).catch((cause) => setError(messageOf(cause)));

  return (
    <Screen title="Settings" onBack={router.back}>
      <Notice tone="danger" text={error} />
      <Section title="Map style">
        <Segments
          label="Map style"
          options={STYLES}
          value={settings.mapStyle}
          onChange={(mapStyle) => change({ mapStyle })}
        />
      </Section>
      <Section title="Units">
        <Segments
          label="Distances"
          options={DISTANCES}
          value={settings.distanceUnit}
          onChange={(distanceUnit) => change({ distanceUnit })}
        />
        <Segments
          label="Coordinates"
          options={COORDINATES}
          value={settings.coordinateFormat}
          onChange={(coordinateFormat) => change({ coordinateFormat })}
        />
        <Text variant="small" tone="muted">
          These change what is shown. Exports are always in metres and decimal degrees.
        </Text>
      </Section>
      <Section title="Strike convention">
        <View className="flex-row items-center gap-4 rounded-large border border-line p-3">
          <CompassRose
            size={120}
            symbol={symbolOf(BUILT_IN.bedding, EXAMPLE)}
            color={FORMATION_PALETTE[0].hex}
          />
          <Text variant="small" className="flex-1">
            {`Right-hand rule: looking along strike, the plane dips to your right. You enter dip and dip direction from true north, and strike is the dip direction less 90°. A dip of 30 toward 120 reads ${formatReading(EXAMPLE)}.`}
          </Text>
        </View>
      </Section>
      <Section title="Map tiles">
        {STYLES.map(({ value: style, label }) => (
          <TileAddress
            key={style}
            style={style}
            label={`${label} tile address`}
            template={tileTemplateOf(settings, style)}
            onChange={(template) =>
              change({ tileTemplates: { ...settings.tileTemplates, [style]: template } })
            }
          />
        ))}
        <TileCacheRow />
      </Section>
      <Section title="Privacy">
        <Text>The app sends nothing but tile requests and what you choose to share.</Text>
      </Section>
    </Screen>
  );
}

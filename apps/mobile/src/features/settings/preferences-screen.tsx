import { Notice } from "@outcrop/ui/notice";
import { Section } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Segments } from "@outcrop/ui/segments";
import { Text } from "@outcrop/ui/text";
import { Switch } from "@outcrop/ui/toggles";
import { router } from "expo-router";
import { useState } from "react";
import { messageOf } from "../../lib/error-message";
import { changeSettings, tileTemplateOf, useSettings, type Settings } from "../../state/settings";
import { CompassSection } from "./compass-section";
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
  { value: "utm", label: "UTM" },
] as const;
const SYMBOL_SIZES = [
  { value: "small", label: "Small" },
  { value: "medium", label: "Medium" },
  { value: "large", label: "Large" },
] as const;

export function PreferencesScreen() {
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
      <Section title="Symbols">
        <Segments
          label="Symbol size"
          options={SYMBOL_SIZES}
          value={settings.symbolSize}
          onChange={(symbolSize) => change({ symbolSize })}
        />
        <Switch
          label="Record names on the map"
          isOn={settings.showsNames}
          onChange={(showsNames) => change({ showsNames })}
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
      <CompassSection onChange={change} />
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

import { Section } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { Text } from "@outcrop/ui/text";
import { router, useLocalSearchParams } from "expo-router";
import { ErrorLogSection } from "../error-log/error-log-section";
import { BaseMapSection } from "./base-map-section";
import { CompassSection } from "./compass-section";
import { SymbolsSection } from "./symbols-section";
import { TilesSection } from "./tiles-section";
import { UnitsSection } from "./units-section";

export function PreferencesScreen() {
  const { areaId } = useLocalSearchParams<{ areaId?: string }>();
  return (
    <Screen title="Settings" onBack={router.back}>
      <BaseMapSection areaId={areaId} />
      <SymbolsSection />
      <CompassSection />
      <UnitsSection />
      <TilesSection />
      <ErrorLogSection />
      <Section title="Privacy">
        <Text>The app sends nothing but tile requests and what you choose to share.</Text>
      </Section>
    </Screen>
  );
}

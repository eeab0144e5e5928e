import { countOf } from "@outcrop/geology";
import type { AxisFit, SeriesPoints } from "@outcrop/geology/stereonet";
import { Text } from "@outcrop/ui/text";
import { View } from "react-native";
import { useSettings } from "../../../state/settings";
import { netFiguresOf, NO_FIT_REASONS, seriesNameOf } from "../net-summary";

export function FitFigures({
  chosen,
  fit,
}: {
  readonly chosen: SeriesPoints;
  readonly fit: AxisFit;
}) {
  const figures = netFiguresOf(fit, chosen.series, useSettings().notation);
  return (
    <View className="gap-1 rounded-large border border-line px-3.5 py-2.5">
      <Text variant="label">
        {`${seriesNameOf(chosen.series)}, ${countOf(chosen.points.length, "reading")}`}
      </Text>
      {"axis" in fit ? (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          {figures.map(({ label, value }, index) => (
            <View key={label} role="group" aria-label={label} className="justify-between">
              <Text variant="caption" tone="muted">
                {label}
              </Text>
              <Text selectable variant={index === 0 ? "title" : "strong"}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      ) : (
        <Text variant="small" tone="muted">
          {NO_FIT_REASONS[fit.pattern]}
        </Text>
      )}
    </View>
  );
}

import type { LatLon, OutcropRecord } from "@outcrop/geology";
import { recordAtNetPlace } from "@outcrop/geology/stereonet";
import { IconButton } from "@outcrop/ui/button";
import { Segments } from "@outcrop/ui/segments";
import { Text } from "@outcrop/ui/text";
import { useState } from "react";
import { ScrollView, View, type LayoutRectangle } from "react-native";
import { PanelHeader } from "../../components/panel-header";
import { RecordRow } from "../record-list/record-row";
import { FitFigures } from "./components/fit-figures";
import { NetFigure } from "./components/net-figure";
import { SeriesChoices } from "./components/series-choices";
import { useStereonetController } from "./use-stereonet-controller";

const SCOPES = [
  { value: "area", label: "Whole area" },
  { value: "view", label: "Map view" },
] as const;
const NO_READINGS = {
  area: "No readings to plot. Record a dip or a plunge, or clear the filter.",
  view: "No readings in view. Move the map, or choose Whole area.",
} as const;
/** In a panel this much wider than it is tall, the net stands beside its figures. */
const SIDE_BY_SIDE_FROM = 1.3;
const SMALLEST_NET_DP = 220;
/** What stays in sight below the net: the selected record, the figures and a sign of more. */
const BELOW_NET_DP = 190;

interface StereonetPanelProps {
  /** Whether a place is on the map's screen. It must change only when the map comes to rest. */
  readonly isInView: (place: LatLon) => boolean;
  readonly selected?: OutcropRecord;
  /** A tap on a point, or with no record on the bare net. */
  readonly onSelect: (record: OutcropRecord | undefined) => void;
  readonly onOpen: (record: OutcropRecord) => void;
  readonly onClose: () => void;
}

export function StereonetPanel({
  isInView,
  selected,
  onSelect,
  onOpen,
  onClose,
}: StereonetPanelProps) {
  const { scope, points, groups, chosen, fit, choose } = useStereonetController(isInView);
  const [room, setRoom] = useState<LayoutRectangle>();
  const { width = 0, height = 0 } = room ?? {};
  const isWide = width > SIDE_BY_SIDE_FROM * height;
  const sizeDp = isWide
    ? Math.min(height, width * 0.55)
    : Math.min(width, Math.max(SMALLEST_NET_DP, height - BELOW_NET_DP));

  return (
    <View role="region" aria-label="Stereonet" className="flex-1">
      <PanelHeader title="Stereonet">
        <IconButton label="Close" icon="x" onPress={onClose} />
      </PanelHeader>
      <View
        className={`flex-1 items-center ${isWide ? "flex-row" : ""}`}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        {sizeDp > 0 && (
          <NetFigure
            sizeDp={sizeDp}
            groups={groups}
            chosen={chosen}
            fit={fit}
            selected={selected}
            onTap={(place, reach) => onSelect(recordAtNetPlace(points, place, reach, selected?.id))}
          />
        )}
        <ScrollView className="flex-1 self-stretch" contentContainerClassName="gap-2 px-4 pb-4">
          {selected && (
            <View className="overflow-hidden rounded-large">
              <RecordRow record={selected} isSelected onPress={onOpen} />
            </View>
          )}
          {chosen ? (
            <FitFigures chosen={chosen} fit={fit} />
          ) : (
            <Text tone="muted" className="py-4 text-center">
              {NO_READINGS[scope]}
            </Text>
          )}
          <Segments
            label="Readings to plot"
            options={SCOPES}
            value={scope}
            onChange={(value) => choose({ scope: value })}
          />
          {chosen && (
            <SeriesChoices
              groups={groups}
              chosen={chosen}
              onChoose={(seriesKey) => choose({ seriesKey })}
            />
          )}
        </ScrollView>
      </View>
    </View>
  );
}

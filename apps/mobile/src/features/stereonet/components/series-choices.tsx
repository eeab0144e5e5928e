import { formatCount } from "@outcrop/geology";
import type { SeriesPoints } from "@outcrop/geology/stereonet";
import { Pressable } from "@outcrop/ui/pressable";
import { Text } from "@outcrop/ui/text";
import { useThemeColor } from "@outcrop/ui/theme";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { useRecordTypes } from "../../../state/record-types";
import { netMarkOf } from "../net-marks";
import { seriesNameOf } from "../net-summary";

interface SeriesChoicesProps {
  readonly groups: readonly SeriesPoints[];
  readonly chosen: SeriesPoints;
  readonly onChoose: (seriesKey: string) => void;
}

/** The key to the marks, which also picks the series to be fitted. */
export function SeriesChoices({ groups, chosen, onChoose }: SeriesChoicesProps) {
  const { types } = useRecordTypes();
  const ink = useThemeColor("ink");
  return (
    <View role="radiogroup" aria-label="Type to fit" className="flex-row flex-wrap gap-1.5">
      {groups.map(({ series, points }) => {
        const isOn = series.key === chosen.series.key;
        return (
          <Pressable
            key={series.key}
            role="radio"
            aria-checked={isOn}
            onPress={() => onChoose(series.key)}
            className={`max-w-full flex-row items-center gap-1.5 rounded-[12px] border-2 px-2.5 ${isOn ? "border-accent bg-raised" : "border-transparent bg-surface"}`}
          >
            <Svg aria-hidden width={14} height={14} viewBox="-7 -7 14 14">
              <Path d={`M0 0${netMarkOf(series, types)}`} fill={ink} />
            </Svg>
            <Text variant="label" tone={isOn ? "accent" : "ink"} className="shrink">
              {seriesNameOf(series)}
            </Text>
            <Text variant="caption" tone="muted">
              {formatCount(points.length)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

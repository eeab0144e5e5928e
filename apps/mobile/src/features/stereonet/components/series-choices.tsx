import { formatCount } from "@outcrop/geology";
import type { SeriesPoints } from "@outcrop/geology/stereonet";
import { Radio, RadioGroup } from "@outcrop/ui/radio";
import { Text } from "@outcrop/ui/text";
import { useThemeColor } from "@outcrop/ui/theme";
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
    <RadioGroup
      label="Type to fit"
      value={chosen.series.key}
      onChange={onChoose}
      className="flex-row flex-wrap gap-1.5"
    >
      {groups.map(({ series, points }) => {
        const isOn = series.key === chosen.series.key;
        return (
          <Radio
            key={series.key}
            value={series.key}
            label={`${seriesNameOf(series)} ${formatCount(points.length)}`}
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
          </Radio>
        );
      })}
    </RadioGroup>
  );
}

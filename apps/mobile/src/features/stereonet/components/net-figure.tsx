import { symbolColorOf, type OutcropRecord } from "@outcrop/geology";
import {
  greatCircleOf,
  netGrid,
  netPlaceOf,
  netPointsOf,
  planeWithPole,
  type AxisFit,
  type NetPlace,
  type SeriesPoints,
  type UnitVector,
} from "@outcrop/geology/stereonet";
import { LABEL_FONT_FAMILY, useThemeColor } from "@outcrop/ui/theme";
import { View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type TapGestureHandlerEventPayload,
} from "react-native-gesture-handler";
import { Circle, G, Path, Svg, Text } from "react-native-svg";
import { useAreaData } from "../../../state/open-area-context";
import { useRecordTypes } from "../../../state/record-types";
import { netLayersOf } from "../net-layers";
import { curvePath, marksPath, netMarkOf } from "../net-marks";

/** Room round the rim for N, and for the marks that lie on it. */
const MARGIN_DP = 20;
const FINGER_DP = 24;
/** The net is on light paper in both themes. */
const INK = "#1E1E1E";
const FIT_MARK = "m-9 0h18m-9 -9v18";
const GRID = netGrid();

interface Sized {
  readonly radiusDp: number;
}

function Paper({ radiusDp }: Sized) {
  const [paper, ink] = [useThemeColor("paper"), useThemeColor("ink")];
  return (
    <>
      <Circle r={radiusDp} fill={paper} stroke={INK} strokeWidth={1.2} />
      <Path
        d={GRID.map((curve) => curvePath(curve, radiusDp)).join("")}
        stroke={INK}
        strokeOpacity={0.16}
        strokeWidth={0.7}
      />
      <Text
        y={-radiusDp - 7}
        fill={ink}
        fontFamily={LABEL_FONT_FAMILY}
        fontSize={15}
        textAnchor="middle"
      >
        N
      </Text>
    </>
  );
}

function circleAbout(pole: UnitVector, radiusDp: number): string {
  return curvePath(greatCircleOf(planeWithPole(pole)), radiusDp);
}

function Points({ groups, chosen, radiusDp }: Sized & Pick<NetFigureProps, "groups" | "chosen">) {
  const layers = netLayersOf(
    groups,
    useRecordTypes().types,
    useAreaData("formationsById"),
    radiusDp,
  );
  return [false, true].map((isChosen) => (
    <G key={String(isChosen)} opacity={isChosen ? 1 : 0.7} stroke={INK} strokeWidth={0.9}>
      {layers
        .filter(({ seriesKey }) => (seriesKey === chosen?.series.key) === isChosen)
        .map(({ key, color, path }) => (
          <Path key={key} d={path} fill={color} />
        ))}
    </G>
  ));
}

/** A cross on the mean or the fold axis, and the plane square to it, which a mean line has none of. */
function Fit({ fit, chosen, radiusDp }: Sized & Pick<NetFigureProps, "fit" | "chosen">) {
  if (!("axis" in fit)) return null;
  const cross = marksPath(FIT_MARK, [netPlaceOf(fit.axis)], radiusDp);
  return (
    <>
      {(fit.pattern === "girdle" || chosen?.series.plots === "poles") && (
        <Path
          d={circleAbout(fit.axis, radiusDp)}
          stroke={INK}
          strokeWidth={1.6}
          strokeDasharray="7 5"
        />
      )}
      <Path d={cross} stroke="#FFFFFF" strokeWidth={5} />
      <Path d={cross} stroke={INK} strokeWidth={2.4} />
    </>
  );
}

function Selection({ record, radiusDp }: Sized & { readonly record: OutcropRecord }) {
  const { types, typeOf } = useRecordTypes();
  const color = symbolColorOf(record, useAreaData("formationsById"));
  const accent = useThemeColor("accent");
  return netPointsOf([record], typeOf).map((point) => (
    <G key={point.series.key} stroke={accent} strokeWidth={2.5}>
      {point.series.plots === "poles" && <Path d={circleAbout(point, radiusDp)} />}
      <Circle cx={point.x * radiusDp} cy={point.y * radiusDp} r={10} fill="#FFFFFF" />
      <Path
        d={marksPath(netMarkOf(point.series, types), [point], radiusDp)}
        fill={color}
        stroke={INK}
        strokeWidth={0.9}
      />
    </G>
  ));
}

interface NetFigureProps {
  readonly sizeDp: number;
  readonly groups: readonly SeriesPoints[];
  readonly chosen?: SeriesPoints;
  readonly fit: AxisFit;
  readonly selected?: OutcropRecord;
  /** `reach` is a finger's, on the net's own scale. */
  readonly onTap: (place: NetPlace, reach: number) => void;
}

export function NetFigure({ sizeDp, groups, chosen, fit, selected, onTap }: NetFigureProps) {
  const halfDp = sizeDp / 2;
  const radiusDp = halfDp - MARGIN_DP;
  function reportTap({ x, y }: TapGestureHandlerEventPayload): void {
    onTap({ x: (x - halfDp) / radiusDp, y: (y - halfDp) / radiusDp }, FINGER_DP / radiusDp);
  }
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(FINGER_DP / 2)
    .onStart(reportTap);

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label="Equal-area net, lower hemisphere"
        style={{ width: sizeDp, height: sizeDp }}
      >
        <Svg width={sizeDp} height={sizeDp} viewBox={`${-halfDp} ${-halfDp} ${sizeDp} ${sizeDp}`}>
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Paper radiusDp={radiusDp} />
            <Points groups={groups} chosen={chosen} radiusDp={radiusDp} />
            <Fit fit={fit} chosen={chosen} radiusDp={radiusDp} />
            {selected && <Selection record={selected} radiusDp={radiusDp} />}
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
}

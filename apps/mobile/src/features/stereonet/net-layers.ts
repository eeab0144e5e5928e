import { symbolColorOf, type FormationsById, type RecordType } from "@outcrop/geology";
import { uncoveredPoints, type NetPoint, type SeriesPoints } from "@outcrop/geology/stereonet";
import { marksPath, netMarkOf } from "./net-marks";

export interface NetLayer {
  readonly key: string;
  readonly seriesKey: string;
  readonly color: string;
  readonly path: string;
}

/** One path for each series and colour, however many records there are. */
export function netLayersOf(
  groups: readonly SeriesPoints[],
  types: readonly RecordType[],
  formations: FormationsById,
  radiusDp: number,
): NetLayer[] {
  return groups.flatMap(({ series, points }) => {
    const byColor = new Map<string, NetPoint[]>();
    for (const point of uncoveredPoints(points)) {
      const color = symbolColorOf(point.record, formations);
      if (!byColor.has(color)) byColor.set(color, []);
      byColor.get(color)?.push(point);
    }
    const mark = netMarkOf(series, types);
    return Array.from(byColor, ([color, own]) => ({
      key: series.key + color,
      seriesKey: series.key,
      color,
      path: marksPath(mark, own, radiusDp),
    }));
  });
}

/* Records as points on the net. */
import type { OutcropRecord, RecordType } from "../entities";
import { slipLineOf } from "../slip";
import { describeType } from "../type-descriptions";
import { poleOf, vectorOf, type UnitVector } from "./directions";
import { netPlaceOf, type NetPlace } from "./projection";

/** The points that share a mark and are fitted together. */
export interface NetSeries {
  readonly key: string;
  readonly type: RecordType;
  readonly plots: "poles" | "lines" | "slip lines";
}

export interface NetPoint extends UnitVector, NetPlace {
  readonly record: OutcropRecord;
  readonly series: NetSeries;
}

/** Of the points in one cell of a grid this many across, only one is drawn. */
const CELLS_ACROSS = 64;
const CELL_SIZE = 2 / CELLS_ACROSS;

function seriesOfType(type: RecordType) {
  const { shape } = describeType(type);
  const series = (plots: NetSeries["plots"]) => ({ key: `${type.id} ${plots}`, type, plots });
  return {
    poles: shape === "line" ? undefined : series("poles"),
    lines: shape === "plane" ? undefined : series("lines"),
    slipLines: series("slip lines"),
  };
}

/** A type that is drawn as a point, such as Other, plots whichever reading a record of it holds. */
export function netPointsOf(
  records: readonly OutcropRecord[],
  typeOf: (typeId: string) => RecordType,
): NetPoint[] {
  const byTypeId = new Map<string, ReturnType<typeof seriesOfType>>();
  const points: NetPoint[] = [];
  function add(record: OutcropRecord, series: NetSeries, vector: UnitVector): void {
    const { x, y } = netPlaceOf(vector);
    points.push({
      east: vector.east,
      north: vector.north,
      down: vector.down,
      x,
      y,
      record,
      series,
    });
  }

  records.forEach((record) => {
    const { typeId, dipAmount, dipDirection, plunge, trend } = record;
    let own = byTypeId.get(typeId);
    if (!own) byTypeId.set(typeId, (own = seriesOfType(typeOf(typeId))));
    if (own.poles && dipAmount !== undefined && dipDirection !== undefined)
      add(record, own.poles, poleOf({ dipAmount, dipDirection }));
    if (own.lines && plunge !== undefined && trend !== undefined)
      add(record, own.lines, vectorOf({ plunge, trend }));
    const slipLine = slipLineOf(record);
    if (slipLine) add(record, own.slipLines, vectorOf(slipLine));
  });
  return points;
}

export interface SeriesPoints {
  readonly series: NetSeries;
  readonly points: readonly NetPoint[];
}

/** Bedding first, as on the map. */
export function groupedBySeries(points: readonly NetPoint[]): SeriesPoints[] {
  const groups = new Map<string, { series: NetSeries; points: NetPoint[] }>();
  points.forEach((point) => {
    const group = groups.get(point.series.key);
    if (group) group.points.push(point);
    else groups.set(point.series.key, { series: point.series, points: [point] });
  });
  const rankOf = ({ series }: SeriesPoints) => describeType(series.type).rank;
  return [...groups.values()].sort(
    (a, b) => rankOf(b) - rankOf(a) || (a.series.key < b.series.key ? -1 : 1),
  );
}

/** Leaves out the points that a newer one would all but cover. A stray point is always kept. */
export function uncoveredPoints(points: readonly NetPoint[]): NetPoint[] {
  const cells = new Array<NetPoint | undefined>((CELLS_ACROSS + 1) ** 2).fill(undefined);
  points.forEach((point) => {
    const column = ((point.x + 1) / CELL_SIZE) | 0;
    cells[column + (CELLS_ACROSS + 1) * (((point.y + 1) / CELL_SIZE) | 0)] = point;
  });
  return cells.filter((point) => point !== undefined);
}

/** The record nearest to a tap. Where several lie on one spot, each tap gives the next. */
export function recordAtNetPlace(
  points: readonly NetPoint[],
  tap: NetPlace,
  reach: number,
  selectedId: string | undefined,
): OutcropRecord | undefined {
  const apart = (a: NetPlace, b: NetPlace) => Math.hypot(a.x - b.x, a.y - b.y);
  const inReach = points.filter((point) => apart(point, tap) <= reach);
  if (inReach.length === 0) return undefined;
  const nearest = inReach.reduce((best, point) =>
    apart(point, tap) <= apart(best, tap) ? point : best,
  );
  const pile = inReach.filter((point) => apart(point, nearest) < CELL_SIZE / 2);
  const selected = pile.findIndex(({ record }) => record.id === selectedId);
  return (selected < 0 ? nearest : pile.at(selected - 1))?.record;
}

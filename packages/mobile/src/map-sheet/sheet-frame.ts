/*
 * Where the ground lies on the paper, in millimetres from its top left corner.
 *
 *   +--------------------------+--------+
 *   |  map, with UTM ticks     | title  |
 *   |                          | scale  |
 *   |                          | legend |
 *   +--------------------------+        |
 *   |  projection and credit   |        |
 *   +--------------------------+--------+
 */
import { formatCount, RADIANS_PER_DEGREE, type LatLon } from "@outcrop/geology";
import {
  latLonOf,
  metresPerDp,
  toWorld,
  type Camera,
  type Point,
  type Viewport,
} from "../map/camera";

export const PAPERS = ["A4", "A3"] as const;
export type Paper = (typeof PAPERS)[number];

/** 10,000 stands for 1:10,000. */
export const SCALES = [
  100, 200, 500, 1000, 2000, 2500, 5000, 10_000, 15_000, 20_000, 25_000, 50_000, 100_000, 200_000,
  250_000, 500_000, 750_000, 1_000_000, 2_500_000, 5_000_000,
] as const;

/** A medium dip number is then about 7 points, as on printed maps. */
export const MM_PER_DP = 0.16;

const PAPER_MM = { A4: { width: 297, height: 210 }, A3: { width: 420, height: 297 } };
const COLUMN_MM = { A4: 58, A3: 72 };
const NOTES_MM = 13;
const MARGIN_MM = { left: 14, top: 14, right: 10, bottom: 11, between: 10 };
const WGS84_ECCENTRICITY_SQUARED = 0.00669438;

export interface Box extends Point, Viewport {}

export interface SheetFrame {
  readonly paper: Paper;
  readonly scale: number;
  readonly page: Viewport;
  readonly map: Box;
  readonly column: Box;
  /** The screen that would show just what the map does. */
  readonly camera: Camera;
  readonly viewport: Viewport;
  /** Takes a point of that screen. */
  toPaper(point: Point): Point;
  /** Takes fractions of the map's width and height. */
  placeAt(across: number, down: number): LatLon;
}

export function formatScale(scale: number): string {
  return `1:${formatCount(scale)}`;
}

function mapBoxOf(paper: Paper): Box {
  const { left, top, right, bottom, between } = MARGIN_MM;
  const { width, height } = PAPER_MM[paper];
  return {
    x: left,
    y: top,
    width: width - left - between - COLUMN_MM[paper] - right,
    height: height - top - NOTES_MM - bottom,
  };
}

/**
 * Web Mercator takes the Earth for a sphere, which at the equator makes north–south distances 0.7%
 * too long. A ruler would find that, so each direction gets the ellipsoid's own radius.
 */
function groundMmPerDp(camera: Camera): Point {
  const onSphere = 1000 * metresPerDp(camera.y, camera.zoom);
  const sine = Math.sin(latLonOf(camera).lat * RADIANS_PER_DEGREE);
  const w = Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sine ** 2);
  return { x: onSphere / w, y: (onSphere * (1 - WGS84_ECCENTRICITY_SQUARED)) / w ** 3 };
}

/** The largest of the round scales at which all of a view is on the paper. */
export function scaleToFit(paper: Paper, camera: Camera, viewport: Viewport): number {
  const { width, height } = mapBoxOf(paper);
  const ground = groundMmPerDp(camera);
  const exact = Math.max(
    (viewport.width * ground.x) / width,
    (viewport.height * ground.y) / height,
  );
  return SCALES.find((scale) => scale >= exact) ?? Math.max(...SCALES);
}

export function sheetFrameOf(paper: Paper, middle: Point, scale: number): SheetFrame {
  const map = mapBoxOf(paper);
  const atZoom0 = groundMmPerDp({ ...middle, zoom: 0 });
  const camera = { ...middle, zoom: Math.log2(atZoom0.y / scale / MM_PER_DP) };
  // East–west is stretched and never squeezed, so symbols that were placed apart stay apart.
  const mmPerDpAcross = (MM_PER_DP * atZoom0.x) / atZoom0.y;
  const viewport = { width: map.width / mmPerDpAcross, height: map.height / MM_PER_DP };
  return {
    paper,
    scale,
    page: PAPER_MM[paper],
    map,
    column: {
      x: map.x + map.width + MARGIN_MM.between,
      y: map.y,
      width: COLUMN_MM[paper],
      height: map.height + NOTES_MM,
    },
    camera,
    viewport,
    toPaper: ({ x, y }) => ({ x: map.x + x * mmPerDpAcross, y: map.y + y * MM_PER_DP }),
    placeAt: (across, down) =>
      latLonOf(
        toWorld({ x: across * viewport.width, y: down * viewport.height }, camera, viewport),
      ),
  };
}

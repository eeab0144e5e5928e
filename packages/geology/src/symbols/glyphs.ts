/*
 * Every shape that the map draws, as SVG paths in dp about the record's position, with y down.
 * Each is drawn striking north with its tick to the east, so turning it clockwise by the strike
 * points the tick down dip.
 */
import type { RecordKind } from "../entities";
import type { Attitude } from "../orientation";

export interface Glyph {
  readonly key: string;
  /** Drawn `strokeDp` wide with round caps and joins. May be empty. */
  readonly strokePath: string;
  /** Filled. May be empty. */
  readonly fillPath: string;
  readonly strokeDp: number;
  /** No ink, halo aside, lies further than this from the position. */
  readonly radiusDp: number;
  /** How far the ink reaches down dip and up dip, for placing labels clear of it. */
  readonly downDipDp: number;
  readonly upDipDp: number;
}

/** How far the halo shows beyond the ink on each side. */
export const HALO_DP = 1.5;

export type PlanarKind = Exclude<RecordKind, "other">;

interface Pen {
  readonly lineDp: number;
  readonly strokeDp: number;
  readonly tickDp: number;
  /** Radius of the circle around the horizontal symbol's cross. */
  readonly horizontalDp: number;
  /** Radius of an open circle at the centre. */
  readonly hubDp?: number;
  /** Half the width of a filled box at the foot of the tick. */
  readonly boxDp?: number;
  readonly unmeasured: { readonly strokePath: string; readonly fillPath?: string };
}

function circle(radius: number): string {
  return `M${-radius} 0A${radius} ${radius} 0 1 0 ${radius} 0A${radius} ${radius} 0 1 0 ${-radius} 0Z`;
}

function box(left: number, right: number, halfHeight: number): string {
  return `M${left} ${-halfHeight}H${right}V${halfHeight}H${left}Z`;
}

const PLAIN: Pen = {
  lineDp: 36,
  strokeDp: 3,
  tickDp: 10,
  horizontalDp: 11,
  unmeasured: { strokePath: circle(6) },
};

const PENS: Readonly<Record<PlanarKind, Pen>> = {
  bedding: PLAIN,
  custom: PLAIN,
  contact: {
    lineDp: 48,
    strokeDp: 2,
    tickDp: 14,
    horizontalDp: 12,
    hubDp: 4,
    unmeasured: { strokePath: circle(8), fillPath: circle(2.5) },
  },
  fault: {
    lineDp: 52,
    strokeDp: 5,
    tickDp: 12,
    horizontalDp: 14,
    unmeasured: { strokePath: "M0 -9L9 0L0 9L-9 0Z" },
  },
  joint: {
    ...PLAIN,
    tickDp: 12,
    boxDp: 5,
    horizontalDp: 12,
    unmeasured: { strokePath: box(-6, 6, 6) },
  },
};

const BOX_DEPTH_DP = 6.5;
const UNMEASURED_REACH_DP = 9;

function planarGlyphs(kind: PlanarKind): Readonly<Record<Attitude, Glyph>> {
  const { lineDp, strokeDp, tickDp, horizontalDp, hubDp = 0, boxDp, unmeasured } = PENS[kind];
  const strikeLine = (half: number) =>
    `M0 ${-half}V${-hubDp}M0 ${hubDp}V${half}${hubDp ? circle(hubDp) : ""}`;
  const tick = (length: number) => `M${Math.sign(length) * hubDp} 0H${length}`;
  const reach = (radius: number, downDip = radius, upDip = downDip) => ({
    strokeDp,
    radiusDp: radius + strokeDp / 2,
    downDipDp: downDip + strokeDp / 2,
    upDipDp: upDip + strokeDp / 2,
  });
  return {
    inclined: {
      key: `${kind}-inclined`,
      strokePath: strikeLine(lineDp / 2) + tick(tickDp),
      fillPath: boxDp ? box(0, BOX_DEPTH_DP, boxDp) : "",
      ...reach(lineDp / 2, tickDp, hubDp),
    },
    vertical: {
      key: `${kind}-vertical`,
      strokePath: strikeLine(lineDp / 2) + tick(tickDp) + tick(-tickDp),
      fillPath: boxDp ? box(-boxDp, boxDp, boxDp) : "",
      ...reach(lineDp / 2, tickDp),
    },
    horizontal: {
      key: `${kind}-horizontal`,
      strokePath:
        circle(horizontalDp) + strikeLine(horizontalDp) + tick(horizontalDp) + tick(-horizontalDp),
      fillPath: boxDp ? box(-boxDp + 1, boxDp - 1, boxDp - 1) : "",
      ...reach(horizontalDp),
    },
    unmeasured: {
      key: `${kind}-unmeasured`,
      fillPath: "",
      ...unmeasured,
      ...reach(UNMEASURED_REACH_DP),
      strokeDp: Math.min(strokeDp, PLAIN.strokeDp),
    },
  };
}

export const PLANAR_GLYPHS = {
  bedding: planarGlyphs("bedding"),
  contact: planarGlyphs("contact"),
  fault: planarGlyphs("fault"),
  joint: planarGlyphs("joint"),
  custom: planarGlyphs("custom"),
} as const;

/** The upright symbol, with its tick carried on through the strike line into a loop. */
export const OVERTURNED_GLYPH: Glyph = {
  ...PLANAR_GLYPHS.bedding.inclined,
  key: "bedding-overturned",
  strokePath: `${PLANAR_GLYPHS.bedding.inclined.strokePath}M0 0H-3A5 5 0 0 0 -3 10H0`,
  upDipDp: 9.5,
};

const DOT_DP = 6;

export const DOT_GLYPH: Glyph = {
  key: "dot",
  strokePath: "",
  fillPath: circle(DOT_DP),
  strokeDp: 0,
  radiusDp: DOT_DP,
  downDipDp: DOT_DP,
  upDipDp: DOT_DP,
};

export const ALL_GLYPHS: readonly Glyph[] = [
  ...Object.values(PLANAR_GLYPHS).flatMap((glyphs) => Object.values(glyphs)),
  OVERTURNED_GLYPH,
  DOT_GLYPH,
];

/* A contact's or a fault's line, along any track. Its kind shapes it, and its certainty breaks it. */
import type { Measurement } from "../attributes";
import { dot, line, pointToward, type Ink, type InkPoint } from "./ink";

export interface Track {
  readonly lengthDp: number;
  readonly isClosed: boolean;
  /** The point that far along the track, and that far to one side of it. */
  at(alongDp: number, asideDp: number): InkPoint;
}

type Span = readonly [fromDp: number, toDp: number];

const WAVE_LENGTH_DP = 11;
const WAVE_HEIGHT_DP = 1.9;
const HACHURE_DP = 3;
const HACHURE_PITCH_DP = 4.6;
const CURVE_STEP_DP = 1.2;

/** Along the strike line, from north to south. */
export function straightTrack(fromY: number, toY: number): Track {
  return { lengthDp: toY - fromY, isClosed: false, at: (along, aside) => [aside, fromY + along] };
}

export function ringTrack(radiusDp: number): Track {
  const lengthDp = 2 * Math.PI * radiusDp;
  return {
    lengthDp,
    isClosed: true,
    at: (along, aside) => pointToward((360 * along) / lengthDp, radiusDp + aside),
  };
}

/** Marks of about that length and gap, fitted so that an open track begins and ends with one. */
function spansAlong({ lengthDp, isClosed }: Track, markDp: number, gapDp: number): Span[] {
  const fullDp = isClosed ? lengthDp : lengthDp + gapDp;
  const count = Math.max(2, Math.round(fullDp / (markDp + gapDp)));
  const stretch = lengthDp / (count * (markDp + gapDp) - (isClosed ? 0 : gapDp));
  return Array.from({ length: count }, (_, index) => {
    const from = index * (markDp + gapDp) * stretch;
    return [from, from + markDp * stretch];
  });
}

function hachures(track: Track, widthDp: number, certainty: Measurement["certainty"]): Ink[] {
  const pitchDp = HACHURE_PITCH_DP * (certainty === "inferred" ? 1.7 : 1);
  return spansAlong(track, 0, pitchDp).flatMap(([along]) => {
    const ends = [track.at(along, -HACHURE_DP), track.at(along, HACHURE_DP)];
    return certainty === "concealed"
      ? ends.map((end) => dot(widthDp * 0.55, end))
      : line(widthDp * 0.85, ...ends);
  });
}

export function trace(
  track: Track,
  widthDp: number,
  { contactKind, certainty }: Measurement = {},
): Ink[] {
  if (contactKind === "gradational") return hachures(track, widthDp, certainty);
  const isWavy = contactKind === "unconformity";
  const waves = track.isClosed ? Math.round(track.lengthDp / WAVE_LENGTH_DP) : 1.5;
  const pointAt = (along: number) =>
    track.at(
      along,
      isWavy ? WAVE_HEIGHT_DP * Math.sin((2 * Math.PI * waves * along) / track.lengthDp) : 0,
    );
  if (certainty === "concealed") {
    const radiusDp = Math.max(1.3, widthDp * 0.45);
    return spansAlong(track, 0, 2 * radiusDp + 3).map(([along], index) =>
      dot(radiusDp, track.at(along, isWavy ? WAVE_HEIGHT_DP * (-1) ** index : 0)),
    );
  }
  const spans: Span[] =
    certainty === "inferred"
      ? spansAlong(track, widthDp + 3.5, widthDp + 3.5)
      : [[0, track.lengthDp]];
  return spans.map(([from, to]) => {
    const steps = isWavy || track.isClosed ? Math.ceil((to - from) / CURVE_STEP_DP) : 1;
    const points = Array.from({ length: steps + 1 }, (_, step) =>
      pointAt(from + ((to - from) * step) / steps),
    );
    return line(widthDp, ...points);
  });
}

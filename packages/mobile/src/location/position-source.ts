import type { LatLon } from "@outcrop/geology";

export interface Fix extends LatLon {
  /** Absent when the device does not know it. */
  readonly accuracyM?: number;
  readonly takenAtMs: number;
}

export type LocationTrouble = "denied" | "services-off";

export interface PositionListener {
  onFix(fix: Fix): void;
  /** There is no position now: for a known reason, or (`undefined`) just no signal. */
  onLost(trouble: LocationTrouble | undefined): void;
}

export interface PositionSource {
  /** For how long after it was taken a fix still says where the user is. */
  readonly freshForMs: number;
  /** Reports fixes until the returned function is called. `mayAsk` allows a permission prompt. */
  watch(listener: PositionListener, mayAsk: boolean): () => void;
}

interface DevicePosition {
  readonly coords: {
    readonly latitude: number;
    readonly longitude: number;
    readonly accuracy: number | null;
  };
  readonly timestamp: number;
}

/** Seven places are a centimetre. An accuracy of 0, like none, means that it is unknown. */
export function fixOf({ coords, timestamp }: DevicePosition): Fix {
  return {
    lat: Number(coords.latitude.toFixed(7)),
    lon: Number(coords.longitude.toFixed(7)),
    accuracyM:
      coords.accuracy && coords.accuracy > 0 ? Number(coords.accuracy.toPrecision(3)) : undefined,
    takenAtMs: timestamp,
  };
}

import { firstProblem, positionProblems, type Elevation, type LatLon } from "@outcrop/geology";

export interface Fix extends LatLon, Elevation {
  /** Absent when the device does not know it. */
  readonly accuracyM?: number;
  readonly takenAtMs: number;
}

export type LocationTrouble = "denied" | "approximate" | "services-off";

export interface PositionListener {
  onFix(fix: Fix): void;
  /** There is no position now: for a known reason, or (`undefined`) just no signal. */
  onLost(trouble: LocationTrouble | undefined): void;
}

export interface PositionSource {
  /** For how long after it was taken a fix still says where the user is. */
  readonly freshForMs: number;
  /** Reports fixes until the returned function is called. `claimPrompt` allows one permission prompt. */
  watch(listener: PositionListener, claimPrompt: () => boolean): () => void;
}

interface DevicePosition {
  readonly coords: {
    readonly latitude: number;
    readonly longitude: number;
    readonly accuracy: number | null;
  };
  readonly timestamp: number;
}

export function elevationAbove(
  datum: Elevation["elevationDatum"],
  altitudeM: number | null,
): Elevation {
  if (altitudeM === null || !Number.isFinite(altitudeM)) return {};
  return { elevationM: Number(altitudeM.toFixed(1)), elevationDatum: datum };
}

/**
 * Nothing for what is no position: a receiver with no lock may report 0, 0, and iOS marks a bad
 * fix with a negative accuracy. An accuracy of 0 is unknown. Seven places are a centimetre.
 */
export function fixOf(
  { coords, timestamp }: DevicePosition,
  elevation: Elevation,
): Fix | undefined {
  const { latitude: lat, longitude: lon } = coords;
  const accuracyM = coords.accuracy ?? 0;
  const isOnEarth = !firstProblem(positionProblems({ lat, lon })) && (lat !== 0 || lon !== 0);
  if (!isOnEarth || !Number.isFinite(accuracyM) || accuracyM < 0) return undefined;
  return {
    lat: Number(lat.toFixed(7)),
    lon: Number(lon.toFixed(7)),
    accuracyM: accuracyM > 0 ? Number(accuracyM.toPrecision(3)) : undefined,
    ...elevation,
    takenAtMs: timestamp,
  };
}

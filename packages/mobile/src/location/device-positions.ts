import * as Location from "expo-location";
import { Platform } from "react-native";
import { logError } from "../errors";
import { createSkewCorrector } from "./clock-skew";
import {
  elevationAbove,
  fixOf,
  type LocationTrouble,
  type PositionSource,
} from "./position-source";

const RETRY_MS = 2000;
/** Android's watch never reports an error, so a silence this long is looked into. */
const SILENCE_MS = 15_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's dialog asks for network location, and refusing it would refuse the GPS too.
  mayShowUserSettingsDialog: false,
};

/** Android gives 0 for an unknown altitude, and iOS gives it an accuracy that is not positive. */
function elevationOf({ altitude, altitudeAccuracy }: Location.LocationObjectCoords) {
  return Platform.OS === "ios"
    ? elevationAbove("sea level", (altitudeAccuracy ?? 0) > 0 ? altitude : null)
    : elevationAbove("ellipsoid", altitude || null);
}

async function findTrouble(claimPrompt: () => boolean): Promise<LocationTrouble | undefined> {
  // Services come first: with them off, iOS reports the permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return "services-off";
  const { granted, android, ios } = await (claimPrompt()
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return "denied";
  return android?.accuracy === "coarse" || ios?.accuracy === "reduced" ? "approximate" : undefined;
}

/** A watch, because `getCurrentPositionAsync` has no time limit and may answer with an old fix. */
export const devicePositions: PositionSource = {
  freshForMs: 5000,

  watch({ onFix, onLost }, claimPrompt) {
    const corrected = createSkewCorrector();
    let isStopped = false;
    let subscription: Location.LocationSubscription | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function checkIn(delayMs: number): void {
      clearTimeout(timer);
      if (!isStopped) timer = setTimeout(check, delayMs);
    }

    /** On iOS any error ends the watch, and the settings can change while the app is open. */
    function endWatch(): void {
      subscription?.remove();
      subscription = undefined;
      checkIn(RETRY_MS);
    }

    function onPosition(position: Location.LocationObject): void {
      const fix = fixOf(position, elevationOf(position.coords));
      if (fix) onFix(corrected(fix));
      checkIn(SILENCE_MS);
    }

    /** A watch that is only silent is left running: the receiver may be close to its first fix. */
    async function check(): Promise<void> {
      try {
        const trouble = await findTrouble(claimPrompt);
        if (trouble || !subscription) onLost(trouble);
        if (!trouble && !isStopped)
          subscription ??= await Location.watchPositionAsync(WATCH_OPTIONS, onPosition, endWatch);
        if (trouble || isStopped) endWatch();
        else checkIn(SILENCE_MS);
      } catch (error) {
        logError("Starting the GPS", error);
        checkIn(SILENCE_MS);
      }
    }

    void check();
    return () => {
      isStopped = true;
      endWatch();
    };
  },
};

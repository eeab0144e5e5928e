import * as Location from "expo-location";
import { createSkewCorrector } from "./clock-skew";
import { fixOf, type PositionSource } from "./position-source";

const RESTART_MS = 2000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's dialog asks for network location, and refusing it would refuse the GPS too.
  mayShowUserSettingsDialog: false,
};

/** A watch, because `getCurrentPositionAsync` has no time limit and may answer with an old fix. */
export const devicePositions: PositionSource = {
  freshForMs: 5000,

  watch({ onFix, onLost }, mayAsk) {
    const corrected = createSkewCorrector();
    let isStopped = false;
    let subscription: Location.LocationSubscription | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function release(): void {
      clearTimeout(timer);
      subscription?.remove();
      subscription = undefined;
    }

    /** On iOS any error ends the watch, and location can be switched on while the app is open. */
    function restartSoon(): void {
      release();
      if (!isStopped) timer = setTimeout(() => start(false).catch(restartSoon), RESTART_MS);
    }

    async function start(asks: boolean): Promise<void> {
      // Services come first: with them off, iOS reports the permission as denied.
      if (!(await Location.hasServicesEnabledAsync())) {
        onLost("services-off");
        return restartSoon();
      }
      const { granted } = await (asks
        ? Location.requestForegroundPermissionsAsync()
        : Location.getForegroundPermissionsAsync());
      onLost(granted ? undefined : "denied");
      if (!granted || isStopped) return;
      subscription = await Location.watchPositionAsync(
        WATCH_OPTIONS,
        (position) => onFix(corrected(fixOf(position))),
        restartSoon,
      );
      if (isStopped) release();
    }

    start(mayAsk).catch(restartSoon);
    return () => {
      isStopped = true;
      release();
    };
  },
};

/* expo-location as its Swift and Kotlin behave, with a receiver for tests to work. */
const { Platform } = require("react-native");

const isIos = Platform.OS === "ios";
const watches = new Set();
const NO_ALTITUDE = { altitude: 0, altitudeAccuracy: isIos ? -1 : 0 };

const gps = {
  watches,
  /** `permission` is "undetermined", "denied", "approximate" or "precise"; `answer` is what a prompt makes it. */
  reset() {
    watches.clear();
    Object.assign(gps, {
      permission: "undetermined",
      answer: "precise",
      servicesEnabled: true,
      timesAsked: 0,
      altitude: undefined,
    });
  },
  fix(latitude, longitude, accuracy = 4, ageMs = 0) {
    const { altitude } = gps;
    const height = altitude === undefined ? NO_ALTITUDE : { altitude, altitudeAccuracy: 6 };
    for (const { onFix } of watches)
      onFix({
        coords: { latitude, longitude, accuracy, ...height },
        timestamp: Date.now() - ageMs,
      });
  },
  /** On iOS that is an error, which ends the watch. On Android the watch only falls silent. */
  switchOff() {
    gps.servicesEnabled = false;
    for (const watch of isIos ? [...watches] : [])
      if (watches.delete(watch)) watch.onError("Cannot obtain current location");
  },
};

async function getForegroundPermissionsAsync() {
  const permission = isIos && !gps.servicesEnabled ? "denied" : gps.permission;
  const isApproximate = permission === "approximate";
  const granted = isApproximate || permission === "precise";
  return {
    granted,
    status: granted ? "granted" : permission,
    canAskAgain: !isIos || permission !== "denied",
    ...(isIos
      ? { ios: { accuracy: isApproximate ? "reduced" : "full" } }
      : { android: { accuracy: granted ? (isApproximate ? "coarse" : "fine") : "none" } }),
  };
}

module.exports = {
  gps,
  Accuracy: { BestForNavigation: 6 },
  hasServicesEnabledAsync: async () => gps.servicesEnabled,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync() {
    gps.timesAsked++;
    if (gps.permission === "undetermined") gps.permission = gps.answer;
    return getForegroundPermissionsAsync();
  },
  async watchPositionAsync(_options, onFix, onError) {
    if (!(await getForegroundPermissionsAsync()).granted)
      throw new Error("Not authorized to use location services");
    const watch = { onFix, onError };
    watches.add(watch);
    return { remove: () => watches.delete(watch) };
  },
};

/* expo-location, with a receiver for tests to work. */
const watches = new Set();

const gps = {
  watches,
  reset() {
    watches.clear();
    Object.assign(gps, { granted: true, servicesEnabled: true, timesAsked: 0 });
  },
  fix(latitude, longitude, accuracy = 4, ageMs = 0) {
    for (const { onFix } of watches)
      onFix({ coords: { latitude, longitude, accuracy }, timestamp: Date.now() - ageMs });
  },
  /** As on iOS, an error ends the watch. */
  fail() {
    for (const watch of [...watches])
      if (watches.delete(watch)) watch.onError("Cannot obtain current location");
  },
};

module.exports = {
  gps,
  Accuracy: { BestForNavigation: 6 },
  hasServicesEnabledAsync: async () => gps.servicesEnabled,
  getForegroundPermissionsAsync: async () => ({ granted: gps.granted }),
  async requestForegroundPermissionsAsync() {
    gps.timesAsked++;
    return { granted: gps.granted };
  },
  async watchPositionAsync(_options, onFix, onError) {
    const watch = { onFix, onError };
    watches.add(watch);
    return { remove: () => watches.delete(watch) };
  },
};

import { elevationAbove, fixOf, type PositionSource } from "./position-source";

export const devicePositions: PositionSource = {
  // A browser reports only changes, so a running watch's last fix is where the user still is.
  freshForMs: Infinity,

  watch({ onFix, onLost }) {
    const watchId = navigator.geolocation.watchPosition(
      (position) => {
        const fix = fixOf(position, elevationAbove("ellipsoid", position.coords.altitude));
        if (fix) onFix(fix);
        else onLost(undefined);
      },
      (error) => onLost(error.code === error.PERMISSION_DENIED ? "denied" : undefined),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};

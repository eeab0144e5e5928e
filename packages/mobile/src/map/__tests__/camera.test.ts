import { expect, test } from "@jest/globals";
import {
  latLonOf,
  metresPerDp,
  toScreen,
  toWorld,
  worldPointOf,
  zoomedAbout,
} from "../camera/camera-math";
import { cameraOnAll } from "../camera/old-framing";
import { scaleBarOf } from "../camera/scale-bar";

const SCREEN = { width: 800, height: 800 };

// From the table in OpenStreetMap's "Zoom levels", times the cosine of the latitude.
test.each([
  [0, 17, 1.194],
  [60, 17, 0.597],
  [-60, 10, 76.437],
])("at latitude %p and zoom %p a dp is %p m", (lat, zoom, metres) => {
  expect(metresPerDp(worldPointOf({ lat, lon: 0 }).y, zoom)).toBeCloseTo(metres, 2);
});

test.each([
  [17, "metres", "100 m", 100],
  [17, "feet", "200 ft", 60.96],
  [10, "metres", "10 km", 10_000],
  [10, "feet", "5 mi", 8046.72],
  [22, "metres", "2 m", 2],
])("at zoom %p in %s the scale bar is %s", (zoom, unit, label, lengthM) => {
  expect(scaleBarOf({ x: 0.5, y: 0.5, zoom }, 100, unit)).toEqual({
    label,
    lengthM: expect.closeTo(lengthM),
  });
});

test("a pinch keeps the ground under the fingers, even past the last zoom", () => {
  const [camera, fingers] = [
    { x: 0.3, y: 0.7, zoom: 20.5 },
    { x: 123, y: 654 },
  ];
  const zoomed = zoomedAbout(camera, 3, fingers, SCREEN);
  expect(zoomed.zoom).toBe(22);
  expect(toScreen(toWorld(fingers, camera, SCREEN), zoomed, SCREEN)).toEqual({
    x: expect.closeTo(123),
    y: expect.closeTo(654),
  });
});

test("showing all the records of Taveuni shows the island, not the whole world", () => {
  const camera = cameraOnAll(
    [
      { lat: -16.8, lon: 179.9 },
      { lat: -16.9, lon: -179.8 },
    ],
    SCREEN,
  );
  expect(latLonOf(camera)).toEqual({ lat: expect.closeTo(-16.85), lon: expect.closeTo(-179.95) });
  expect(camera.zoom).toBeGreaterThan(11);
});

test("showing all the records leaves none under the legend", () => {
  const places = [
    { lat: 1, lon: 1 },
    { lat: 2, lon: 2 },
  ];
  const camera = cameraOnAll(places, SCREEN, { width: 280, height: 400 });
  const [southWest, northEast] = places.map((place) =>
    toScreen(worldPointOf(place), camera, SCREEN),
  );
  expect(southWest.x).toBeGreaterThan(279);
  expect(northEast.x).toBeLessThan(750);
});

import { expect, test } from "@jest/globals";
import {
  frameAll,
  framePlace,
  isUncovered,
  isInBounds,
  latLonOf,
  metresPerDp,
  scaleBarOf,
  toScreen,
  toWorld,
  visibleBounds,
  worldPointOf,
  zoomedAbout,
} from "../camera";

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
  const camera = frameAll(
    [
      { lat: -16.8, lon: 179.9 },
      { lat: -16.9, lon: -179.8 },
    ],
    { viewport: SCREEN, covered: [] },
  );
  expect(latLonOf(camera)).toEqual({ lat: expect.closeTo(-16.85), lon: expect.closeTo(-179.95) });
  expect(camera.zoom).toBeGreaterThan(11);
});

const LEGEND = { x: 16, y: 400, width: 280, height: 380 };
const TOOLBAR = { x: 300, y: 16, width: 484, height: 56 };
const BUTTONS = { x: 720, y: 500, width: 64, height: 280 };
const CONTROLLED = { viewport: SCREEN, covered: [LEGEND, TOOLBAR, BUTTONS] };
const OUTCROP = { lat: 38.2, lon: -111.5 };
const screenPointOf = (place, camera) => toScreen(worldPointOf(place), camera, SCREEN);

test.each([
  ["a tall area goes beside the legend", 0.2, 1, { left: 340, top: 116, right: 468, bottom: 756 }],
  ["a wide area goes above it", 1, 0.2, { left: 44, top: 214, right: 756, bottom: 356 }],
])("showing all the records, %s, with room for their symbols", (_, lon, lat, box) => {
  const corners = [
    { lat, lon: 0 },
    { lat: 0, lon },
  ];
  const camera = frameAll(corners, CONTROLLED);
  const [first, last] = corners.map((corner) => screenPointOf(corner, camera));
  expect([first.x, first.y, last.x, last.y].map(Math.round)).toEqual(Object.values(box));
});

test.each([
  ["the middle of the map", CONTROLLED.covered, 400],
  ["just above a panel that covers the middle", [{ x: 0, y: 300, width: 800, height: 500 }], 256],
  ["the middle when nothing is left uncovered", [{ x: 0, y: 0, ...SCREEN }], 400],
])("a saved record goes to %s", (_, covered, y) => {
  const camera = framePlace(OUTCROP, { x: 0, y: 0, zoom: 15 }, { viewport: SCREEN, covered });
  expect(screenPointOf(OUTCROP, camera)).toEqual({ x: expect.closeTo(400), y: expect.closeTo(y) });
  expect(camera.zoom).toBe(15);
});

test.each([
  [400, 400, true],
  [100, 200, true],
  [100, 600, false],
  [310, 600, false],
  [400, 790, false],
])("a symbol at %p, %p shows whole: %p", (x, y, showsWhole) => {
  const camera = { ...worldPointOf(OUTCROP), zoom: 16 };
  const place = latLonOf(toWorld({ x, y }, camera, SCREEN));
  expect(isUncovered(place, camera, CONTROLLED)).toBe(showsWhole);
});

test.each([
  [60, 196],
  [140, 156],
])("a fan with leaders of %p is kept as clear of a panel as there is room for", (leaderDp, y) => {
  const screen = {
    viewport: SCREEN,
    covered: [{ x: 0, y: 300, width: 800, height: 500 }],
    leaderDp,
  };
  expect(screenPointOf(OUTCROP, framePlace(OUTCROP, { zoom: 15 }, screen)).y).toBeCloseTo(y);
});

test("a view across the 180° meridian holds both sides of it, and not Greenwich", () => {
  // At zoom 10, 400 dp is 0.55°.
  const bounds = visibleBounds({ x: 1, y: 0.5, zoom: 10 }, SCREEN);
  const longitudes = [179.4, 179.5, -179.5, -179.4, 0];
  expect(longitudes.filter((lon) => isInBounds({ lat: 0.5, lon }, bounds))).toEqual([
    179.5, -179.5,
  ]);
  expect(isInBounds({ lat: 0.6, lon: 180 }, bounds)).toBe(false);
});

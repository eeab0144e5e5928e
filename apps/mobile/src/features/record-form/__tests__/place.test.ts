import { expect, test } from "@jest/globals";
import { currentPlace, placeProblems, splitPlace, textOfPlace, withTypedPlace } from "../place";

const place = { source: "gps", lat: 38.2, lon: -111.5, accuracyM: 4, elevationM: 2100 };

test.each([false, true])("a position's own text (UTM: %p) leaves it a GPS position", (isUtm) => {
  expect(currentPlace(withTypedPlace({ place }, textOfPlace(place, isUtm)))).toBe(place);
});

test("a changed position is manual, with no accuracy or elevation", () => {
  expect(currentPlace(withTypedPlace({ place }, { lat: "38.3", lon: "-111.5" }))).toEqual({
    source: "manual",
    lat: 38.3,
    lon: -111.5,
  });
});

test("UTM is shown with the word north or south, and 12S is refused", () => {
  const typed = textOfPlace(place, true);
  expect(typed).toEqual({ zone: "12 north", easting: "456221", northing: "4228124" });
  expect(Object.keys(placeProblems({ typedPlace: { ...typed, zone: "12S" } }))).toEqual(["zone"]);
});

test.each([
  ["39.1234, -108.6543", 39.1234, -108.6543],
  ["39.1234,-108.6543", 39.1234, -108.6543],
  ["(39.1234 -108.6543)", 39.1234, -108.6543],
  ["39,1234; 8,6543", 39.1234, 8.6543],
  ["39, 20", 39, 20],
  ["33°54′00″S 151°12′00″E", -33.9, 151.2],
  ["−33.900000, 151.200000", -33.9, 151.2],
  ["55 south, 524492.131 E, 5250246.288 N", -42.9, 147.3],
])("%p pasted into one input is %p, %p", (text, lat, lon) => {
  expect(currentPlace({ typedPlace: splitPlace(text) })).toMatchObject({
    lat: expect.closeTo(lat, 6),
    lon: expect.closeTo(lon, 6),
  });
});

test.each(["39,1234", "33 54", "33 54 00 S", "39.1234", "1 2 3 4"])(
  "%p is not cut in two",
  (text) => {
    expect(splitPlace(text)).toBeUndefined();
  },
);

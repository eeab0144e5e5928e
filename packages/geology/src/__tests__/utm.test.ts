import { expect, test } from "@jest/globals";
import { formatLatLon, latLonOfUtm, parseUtmZone, utmOf } from "..";

// The metres are GDAL's.
test.each([
  [38.2, -111.5, 12, "north", 456220.694, 4228123.946],
  [-42.9, 147.3, 55, "south", 524492.131, 5250246.288],
])("%p, %p is zone %p %s, %p, %p", (lat, lon, number, hemisphere, eastingM, northingM) => {
  const zone = { number, hemisphere };
  expect(utmOf({ lat, lon })).toEqual({
    zone,
    eastingM: expect.closeTo(eastingM, 2),
    northingM: expect.closeTo(northingM, 2),
  });
  expect(latLonOfUtm({ zone, eastingM, northingM })).toEqual({
    lat: expect.closeTo(lat, 7),
    lon: expect.closeTo(lon, 7),
  });
});

test.each([
  ["Bergen", 60.39, 5.32, 32],
  ["Ny-Ålesund", 78.92, 11.93, 33],
  ["the antimeridian", 10, 180, 60],
])("%s is in its published zone", (_, lat, lon, number) => {
  expect(utmOf({ lat, lon }).zone.number).toBe(number);
});

test("UTM is shown with the hemisphere in words, and gives way to degrees near a pole", () => {
  expect(formatLatLon({ lat: 38.2, lon: -111.5 }, "utm")).toBe("12 north, 456221 E, 4228124 N");
  expect(formatLatLon({ lat: -85, lon: 10 }, "utm")).toBe("−85.000000, 10.000000");
});

test.each([
  ["36 north", { number: 36, hemisphere: "north" }],
  [" 50  South", { number: 50, hemisphere: "south" }],
  ["16T", { number: 16, hemisphere: "north" }],
  ["55G", { number: 55, hemisphere: "south" }],
  ["12S", undefined],
  ["12", undefined],
  ["61 north", undefined],
])("the zone %p is %p", (text, zone) => {
  expect(parseUtmZone(text)).toEqual(zone);
});

import { expect, test } from "@jest/globals";
import { BUILT_IN } from "@outcrop/geology";
import { angleFacts, otherFacts } from "../record-facts";

const FAULT = {
  name: "NR-017b",
  lat: 38.2,
  lon: -111.5,
  locationSource: "gps",
  dipAmount: 60,
  dipDirection: 120,
};
const byLabel = (facts) =>
  Object.fromEntries(facts.flat().map(({ label, value }) => [label, value]));

function factsOf(values, distanceUnit = "metres") {
  const record = { ...FAULT, ...values };
  return byLabel(
    otherFacts(record, {
      type: BUILT_IN.fault,
      station: [{ name: "NR-017" }, record],
      formations: new Map(),
      settings: { notation: "strike-dip", coordinateFormat: "utm", distanceUnit },
    }),
  );
}

test("the detail gives a fault's slip, its station, UTM and where it came from", () => {
  expect(
    factsOf({ sense: "normal", rake: 45, origin: { kind: "merge", name: "Ridge" } }),
  ).toMatchObject({
    Sense: "Normal, with a sinistral part",
    Rake: "45° from NE; slip line 37.8 → 056.6",
    Formation: "No formation",
    Station: "NR-017, with 2 readings",
    Location: "12 north, 456221 E, 4228124 N",
    Source: "Merged from Ridge",
  });
});

test("a declination comes with what the compass read", () => {
  expect(factsOf({ dipDirection: 309.8, declinationDeg: 9.8 }).Declination).toBe(
    "9.8° east, applied to 300 magnetic",
  );
  expect(factsOf({ dipDirection: 355, declinationDeg: -14 }).Declination).toBe(
    "14° west, applied to 009 magnetic",
  );
});

test("an elevation names its datum, and may lie below it", () => {
  expect(factsOf({ elevationM: -86, elevationDatum: "sea level" }, "feet").Elevation).toBe(
    "282 ft below sea level",
  );
  expect(factsOf({ elevationM: 912.4, elevationDatum: "ellipsoid" }).Elevation).toBe(
    "912 m above the WGS 84 ellipsoid",
  );
  expect(factsOf({ elevationM: 0 }).Elevation).toBe("0 m");
});

test("angles follow the notation, and a line has no strike", () => {
  expect(byLabel(angleFacts(FAULT, "quadrant"))).toEqual({
    Strike: "N30E",
    Dip: "60",
    "Dip direction": "S60E",
  });
  expect(byLabel(angleFacts({ plunge: 20, trend: 7 }, "strike-dip"))).toEqual({
    Plunge: "20",
    Trend: "007",
  });
});

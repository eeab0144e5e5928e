import { expect, test } from "@jest/globals";
import { stationAt, stationsOf } from "@outcrop/geology";
import { listRowsOf, startIndexOf } from "../list-rows";

const at = (name, lat, day) => ({ name, lat, lon: 8, observedAt: `2027-06-${day}T09:00:00.000Z` });
const RECORDS = [at("1", 47, 14), at("2", 47.1, 14), at("3", 47.0000001, 14), at("1b", 47, 15)];
const stationOf = (record) => stationAt(stationsOf(RECORDS), record);

test("a station that is visited again moves up whole, under the day of its newest reading", () => {
  const rows = listRowsOf(
    RECORDS,
    stationOf,
    () => true,
    () => false,
  );
  expect(rows.map(({ record, station, day }) => [record.name, station.length, day])).toEqual([
    ["1", 2, "2027-06-15"],
    ["1b", 2, undefined],
    ["3", 1, "2027-06-14"],
    ["2", 1, undefined],
  ]);
});

test("a page may end inside a station", () => {
  const rows = listRowsOf(
    RECORDS,
    stationOf,
    () => true,
    (_, index) => index === 1,
  );
  expect(rows.map(({ record }) => record.name)).toEqual(["1"]);
});

test("the list opens where it was left, unless a newly selected record is out of sight there", () => {
  expect([undefined, 41, 90, 1].map((index) => startIndexOf(40, index))).toEqual([40, 40, 88, 0]);
});

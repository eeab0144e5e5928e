import { expect, test } from "@jest/globals";
import { formatDistance } from "..";

test("an elevation below sea level keeps its digits", () => {
  expect([formatDistance(-86, "metres"), formatDistance(-86, "feet")]).toEqual([
    "-86 m",
    "-282 ft",
  ]);
});

import { expect, jest, test } from "@jest/globals";
import { loadTypeface } from "../render/load-typeface";

jest.useFakeTimers();

const fails = () => Promise.reject(new Error("No such asset"));
const loads = async () => "ours";

test.each([
  ["loads", [loads], ["ours"]],
  ["never answers", [() => new Promise(() => {})], ["the system's"]],
  ["is damaged", [async () => null], ["the system's"]],
  ["fails once", [fails, loads], ["ours"]],
  ["fails for some seconds", [fails, fails, fails, loads], ["the system's", "ours"]],
])("the map gets a font when its own %s", async (_, tries, expected) => {
  const given = [];
  const load = () => (tries.length > 1 ? tries.shift() : tries[0])();
  void loadTypeface(
    load,
    () => "the system's",
    (typeface) => given.push(typeface),
  );
  await jest.advanceTimersByTimeAsync(5000);
  expect(given).toEqual(expected);
});

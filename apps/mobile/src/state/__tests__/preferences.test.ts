import { beforeEach, expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { preference } from "../preferences";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

function failReads(count) {
  for (let read = 0; read < count; read++)
    AsyncStorage.getItem.mockRejectedValueOnce(new Error("EIO"));
}

const north = () => preference("north", z.string());
beforeEach(() => north().write("magnetic"));

test("a preference whose read fails once is read again", async () => {
  failReads(1);
  expect(await north().read()).toBe("magnetic");
});

test("a preference that could not be read is not written over", async () => {
  const unread = north();
  failReads(3);
  expect(await unread.read()).toBeUndefined();
  await expect(unread.write("true")).rejects.toThrow("could not be read");
  expect(await north().read()).toBe("magnetic");
});

import { beforeEach, expect, test } from "@jest/globals";
import { clearErrorLog, errorLog, isStorageFull, logError } from "..";

beforeEach(clearErrorLog);

test("a repeated error is counted, and does not push others out", () => {
  logError("Saving", new Error("EIO"));
  for (let tile = 0; tile < 500; tile++) logError("Caching a tile", new Error("ENOSPC"));
  expect(errorLog.getState().errors).toMatchObject([
    { doing: "Caching a tile", message: "Error: ENOSPC", count: 500 },
    { doing: "Saving", count: 1 },
  ]);
});

test("the log stays small", () => {
  for (let number = 0; number < 500; number++) logError("Saving", `${number} ${"x".repeat(9000)}`);
  const { errors } = errorLog.getState();
  expect(errors[0].message).toMatch(/^499 /);
  expect(JSON.stringify(errors).length).toBeLessThan(60_000);
});

test("a tile address is logged without its key", () => {
  logError(
    "Loading a tile",
    "403 from https://me:secret@tiles.example/secret/1.png?key=secret today",
  );
  expect(errorLog.getState().errors[0].message).toBe("403 from https://tiles.example today");
});

test.each([
  [new DOMException("The quota has been exceeded.", "QuotaExceededError"), true],
  [new Error("write failed: ENOSPC (No space left on device)"), true],
  [new Error("You can’t save the file “1.json” because the volume “User” is out of space."), true],
  [new Error("EIO: i/o error"), false],
])("%s is a full disk: %s", (error, isFull) => {
  expect(isStorageFull(error)).toBe(isFull);
});

import { expect, jest, test } from "@jest/globals";
import { sampleArea } from "@outcrop/geology";
import { randomUUID } from "node:crypto";
import { disk, File } from "../../../../../../jest/fakes/file-system";
import { findOrCreateSampleArea, listAreas } from "../../../state/areas";

test("a sample area that fills the disk at any write leaves no area behind", async () => {
  const { write } = File.prototype;
  let writesLeft = 0;
  jest.spyOn(File.prototype, "write").mockImplementation(function (...args) {
    disk.isFull = writesLeft-- <= 0;
    return write.apply(this, args);
  });

  let failures = 0;
  while (!(await findOrCreateSampleArea().catch(() => false))) {
    expect((await listAreas()).areas).toEqual([]);
    writesLeft = ++failures;
  }
  expect(failures).toBeGreaterThan(0);
  const { areas } = await listAreas();
  expect(areas).toHaveLength(1);
  expect(areas[0].recordCount).toBe(sampleArea(randomUUID, new Date()).records.length);
});

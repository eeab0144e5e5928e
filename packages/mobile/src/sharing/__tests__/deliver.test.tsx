import { expect, test } from "@jest/globals";
import { deliver } from "..";
import { disk, File, Paths } from "../../../../../jest/fakes/file-system";

function deliverWithPhoto() {
  const photo = new File(Paths.document, "p.jpg");
  photo.write("picture");
  return deliver(
    {
      name: "Ridge",
      tables: [{ name: "r.csv", text: "rows" }],
      photos: [{ name: "a_1.jpg", uri: photo.uri }],
    },
    () => {},
  );
}

test("an export with photos goes into a new folder, and never over an earlier one", async () => {
  disk.pickedFolder = "content://picked";
  expect([await deliverWithPhoto(), await deliverWithPhoto()]).toEqual([
    "saved-to-folder",
    "saved-to-folder",
  ]);
  expect([...disk.files].filter(([path]) => path.startsWith("content:")).map(String)).toEqual([
    "content://picked/Ridge/r.csv,rows",
    "content://picked/Ridge/a_1.jpg,picture",
    "content://picked/Ridge_2/r.csv,rows",
    "content://picked/Ridge_2/a_1.jpg,picture",
  ]);
});

test("closing the folder picker is not an error", async () => {
  expect(await deliverWithPhoto()).toBe("cancelled");
});

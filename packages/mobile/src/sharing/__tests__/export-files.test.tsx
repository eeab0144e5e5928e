import { expect, test } from "@jest/globals";
import { Platform } from "react-native";
import { exportFiles } from "..";
import { disk } from "../../../../../jest/fakes/file-system";
import { shareSheet } from "../../../../../jest/fakes/sharing";

const DRIVES = Platform.OS === "ios" ? ["ios"] : ["android-stick", "android-cloud"];
const TABLE = { name: "r.csv", mimeType: "text/csv", text: "rows" } as const;

function exportWithPhotos() {
  return exportFiles({
    folderName: "Ridge",
    files: [TABLE],
    photos: [
      { name: "a_1.jpg", read: async () => undefined },
      { name: "a_2.jpg", read: async () => new TextEncoder().encode("picture") },
    ],
  });
}

test("files with no photos go to the share sheet one after another", async () => {
  const sheet = { name: "map.svg", mimeType: "image/svg+xml", text: "<svg/>" } as const;
  expect((await exportFiles({ files: [TABLE, sheet] })).status).toBe("shared");
  expect(shareSheet.shared).toEqual({ "r.csv": "rows", "map.svg": "<svg/>" });
});

test.each(DRIVES)("on %s, photos go into a new folder, and a lost one is named", async (kind) => {
  disk.plugIn(kind);
  await exportWithPhotos();
  expect(await exportWithPhotos()).toEqual({ status: "saved-to-folder", missing: ["a_1.jpg"] });
  expect([...disk.files].map(String)).toEqual([
    "drive:/Ridge/r.csv,rows",
    "drive:/Ridge/a_2.jpg,picture",
    "drive:/Ridge_2/r.csv,rows",
    "drive:/Ridge_2/a_2.jpg,picture",
  ]);
});

test("closing the folder picker is not an error", async () => {
  disk.plugIn(DRIVES[0]).isPluggedIn = false;
  expect((await exportWithPhotos()).status).toBe("cancelled");
});

import { beforeEach, expect, test } from "@jest/globals";
import { dismissToasts, toastStore } from "@outcrop/ui/toast";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getDocumentAsync } from "expo-document-picker";
import { screen } from "expo-router/testing-library";
import { mbtilesOf } from "../../../../../../e2e/support/mbtiles";
import { GRID_TILE } from "../../../../../../e2e/support/tile-server";
import { disk } from "../../../../../../jest/fakes/file-system";
import { shareSheet } from "../../../../../../jest/fakes/sharing";
import { press, sees, startInNewArea } from "../../../__tests__/support/tablet";
import { loadSettings, settingsStore } from "../../../state/settings";

let mapFile;
beforeEach(async () => {
  await AsyncStorage.clear();
  mapFile ??= await mbtilesOf([[15, 6200, 20_100, GRID_TILE]]);
});

async function addMapFile(name) {
  const uri = `file:///tmp/${name}`;
  disk.files.set(uri, mapFile);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, uri }] });
  await press("Add map file");
}

test("settings stored by version 0.1 load, and one unknown value costs no other", async () => {
  const stored = {
    mapStyle: "street",
    distanceUnit: "feet",
    coordinateFormat: "dms",
    tileTemplates: { street: "https://tiles.example/{z}/{x}/{y}" },
  };
  for (const more of [{}, { symbolSize: "huge" }]) {
    await AsyncStorage.setItem("settings", JSON.stringify({ ...stored, ...more }));
    await loadSettings();
    expect(settingsStore.getState()).toMatchObject({
      ...stored,
      north: "true",
      symbolSize: "medium",
    });
  }
});

test("settings that cannot be read are said to be so, and can be tried again", async () => {
  await AsyncStorage.setItem("settings", JSON.stringify({ north: "magnetic" }));
  await AsyncStorage.getItem.withImplementation(
    () => Promise.reject(new Error("EIO")),
    loadSettings,
  );
  const [{ text, action }] = toastStore.getState();
  expect(text).toMatch("could not be read");
  dismissToasts();
  await action.run();
  expect(settingsStore.getState().north).toBe("magnetic");
});

test("offline, an area keeps its map file when the next is added, and shares a map sheet on it", async () => {
  await startInNewArea();
  sees("Offline – showing cached map");
  await press("Back", "Settings");
  await addMapFile("Ridge.mbtiles");
  await addMapFile("Valley.mbtiles");
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: false }),
  );
  await press("Back", "North Ridge");
  sees("Ridge");
  expect(screen.queryByText("Offline – showing cached map")).toBeNull();

  await press("Export", "Export map sheet");
  const [[name, svg]] = Object.entries(shareSheet.shared);
  expect(name).toMatch(/^North-Ridge_.*_map_A4_\d+\.svg$/);
  expect(svg).toContain(GRID_TILE.toString("base64"));
  expect(svg).toContain("Base map: Ridge");
});

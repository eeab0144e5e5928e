/* The screens over the native file system and pickers, on each kind of drive. */
import { afterEach, beforeEach, describe, expect, jest, test } from "@jest/globals";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { router, Stack } from "expo-router";
import { Platform } from "react-native";
import { disk } from "../../../../../../jest/fakes/file-system";
import { deleteArea } from "../../../state/areas";
import { repository } from "../../../state/services";
import { AreaLayout } from "../../areas/area-layout";
import { AreasScreen } from "../../areas/areas-screen";
import { BackupSection } from "../backup-section";
import { MergeScreen } from "../merge-screen";
import { RestoreScreen } from "../restore-screen";
import { area, shot } from "./support/areas";

const DRIVES = Platform.OS === "ios" ? ["ios"] : ["android-stick", "android-cloud"];
const PICTURE = new Uint8Array(100_000).fill(7);
const readPhoto = async () => PICTURE;

const settle = () => act(() => jest.advanceTimersByTimeAsync(600));
const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const photoSizesOnDrive = () =>
  [...disk.files].filter(([path]) => /^drive:.*jpg$/.test(path)).map(([, { length }]) => length);

async function press(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByText(label));
    await settle();
  }
}

async function goHome() {
  act(() => router.back());
  await settle();
}

beforeEach(async () => {
  const contents = { area: area("ridge", { name: "Ridge" }), records: [shot("1"), shot("2")] };
  await repository.areas.create(contents, { readPhoto });
  renderRouter({
    _layout: () => <Stack />,
    index: AreasScreen,
    restore: RestoreScreen,
    "areas/[areaId]/_layout": AreaLayout,
    "areas/[areaId]/index": BackupSection,
    "areas/[areaId]/merge": MergeScreen,
  });
  await settle();
  await press("Ridge");
});

afterEach(() => deleteArea("ridge"));

describe.each(DRIVES)("on %s", (kind) => {
  test("a second backup adds only the new photo, and Restore brings back the newest", async () => {
    const drive = disk.plugIn(kind);
    await press("Back up");
    sees("Backed up 2 records and 2 photos, and checked what was written.");
    await repository.applyChange("ridge", { records: [shot("3")] }, { readPhoto });
    drive.restartApp();
    await press("Back up");
    sees(/^Backed up 3 records and 3 photos \(1 new\)/);
    // iOS has forgotten the folder, and Android has not.
    expect(disk.pickerCount).toBe(kind === "ios" ? 2 : 1);
    expect(photoSizesOnDrive()).toEqual([100_000, 100_000, 100_000]);

    await deleteArea("ridge");
    await goHome();
    await press("Restore");
    sees(/^3 records · 3 photos/);
    await press("Restore area");
    expect(screen).toHavePathname("/areas/ridge");
    expect(await repository.records.list("ridge")).toEqual([shot("1"), shot("2"), shot("3")]);
    expect(await repository.photoFiles.sizeOf("ridge", "file-of-of-3.jpg")).toBe(100_000);
  });

  test("Merge brings back a record that only the backup still has, with its photo", async () => {
    disk.plugIn(kind);
    await press("Back up");
    await repository.applyChange("ridge", { deletedRecordIds: ["2"] });
    await repository.recentlyDeleted.erase("ridge", ["2"]);
    await goHome();
    await press("Restore", "Merge into Ridge");
    sees(/^1 new, 1 the same/);
    fireEvent.press(screen.getByRole("button", { name: "Merge" }));
    await settle();
    const { photos } = await repository.records.get("ridge", "2");
    expect(await repository.photoFiles.sizeOf("ridge", photos[0].localUri)).toBe(100_000);
  });

  test("a full drive is named, and the photo that it cut short is mended", async () => {
    const drive = Object.assign(disk.plugIn(kind), { freeBytes: 150_000 });
    await press("Back up");
    sees(/^The drive that you picked is full/);
    sees("2 records not backed up");
    expect(photoSizesOnDrive()[1]).toBeLessThan(50_000);
    drive.freeBytes = Infinity;
    await press("Back up");
    expect(photoSizesOnDrive()).toEqual([100_000, 100_000]);
    expect(screen.queryByText(/not backed up/)).toBeNull();
  });
});

test("with the last drive unplugged the picker opens, and closing it is no error", async () => {
  const drive = disk.plugIn(DRIVES[0]);
  await press("Back up");
  drive.isPluggedIn = false;
  await press("Back up");
  expect(disk.pickerCount).toBe(2);
  expect(screen.queryByRole("alert")).toBeNull();
});

test("Cancel stops after the photo in hand, and the records still count as not backed up", async () => {
  // A slow photo, after which the screen gets a turn.
  disk.plugIn(DRIVES[0]).onOperation = (_, path) =>
    path.endsWith("jpg") && jest.setSystemTime(Date.now() + 1000);
  fireEvent.press(screen.getByText("Back up"));
  await act(async () => {});
  await press("Cancel");
  expect(photoSizesOnDrive()).toEqual([100_000]);
  sees("2 records not backed up");
  expect(screen.queryByRole("alert")).toBeNull();
});

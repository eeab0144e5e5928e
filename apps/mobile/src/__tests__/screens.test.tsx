import { expect, jest, test } from "@jest/globals";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getDocumentAsync } from "expo-document-picker";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { join } from "node:path";
import { BackHandler, Dimensions, Platform } from "react-native";
import { File, Paths } from "../../../../jest/fakes/file-system";
import { camera } from "../../../../jest/fakes/image-picker";
import { gps } from "../../../../jest/fakes/location";
import { shareSheet } from "../../../../jest/fakes/sharing";

// The router's test helper swaps in a mock that runs no worklets. The real library runs them.
jest.dontMock("react-native-reanimated");

const settle = () => act(() => jest.advanceTimersByTimeAsync(300));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function press(...names) {
  for (const name of names) {
    await settle();
    fireEvent.press(screen.getByRole("button", { name }));
  }
  await settle();
}

function pickFormation(name, position) {
  if (Platform.OS === "android") return fireEvent.press(screen.getByRole("radio", { name }));
  const wheel = screen.UNSAFE_getByType("RNCPicker");
  expect(wheel.props.items[position].label).toBe(name);
  fireEvent(wheel, "change", {
    nativeEvent: { newValue: wheel.props.items[position].value, newIndex: position },
  });
}

async function pickClock(clock) {
  const picked = new Date(`${clock}Z`);
  jest
    .spyOn(DateTimePickerAndroid, "open")
    .mockImplementation(({ onValueChange }) => onValueChange({}, picked));
  await press("Date and time");
  if (Platform.OS === "android") return;
  fireEvent(
    screen.UNSAFE_getByProps({ mode: "datetime", display: "spinner" }),
    "valueChange",
    {},
    picked,
  );
  await press("Done");
}

/** A list has no rows until it is given a size, and they take no taps until they have theirs. */
async function layOutRecordList() {
  await settle();
  for (const [hostType, height] of [
    ["RCTScrollView", 700],
    ["View", 68],
  ]) {
    const views = screen.UNSAFE_getByProps({ recycleItems: true }).findAllByType(hostType);
    act(() =>
      views.forEach(({ props }) =>
        props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width: 360, height } } }),
      ),
    );
    await settle();
  }
}

test("a day through every screen, on the tablet's own adapters", async () => {
  Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } });
  const backListeners = jest.spyOn(BackHandler, "addEventListener");
  const errors = jest.spyOn(console, "error");
  renderRouter(join(__dirname, "../../app"));
  await press("Create area");
  type("Area name", "North Ridge");
  await press("Create", "Formations", "Add formation");
  type("Formation name", "Madison");
  await press("Save", "Back", "Record Types", "Add type");
  type("Type name", "Vein");
  await press("Save", "Back", "Settings");
  sees(/Right-hand rule/);
  await press("Back");

  act(() => gps.fix(38.7, -109.5));
  await press("New record", "9", "5", "Next", "1", "2", "0", "Save");
  sees("Dip must be 0–90");
  expect(screen.getByLabelText("Dip")).toHaveProp("showSoftInputOnFocus", false);
  await press("Next", "3", "0", "Take Photo", "Enter manually");
  expect(["numbers-and-punctuation", "default"]).toContain(
    screen.getByLabelText("Latitude").props.keyboardType,
  );
  type("Latitude", "-33.9");
  pickFormation("Madison", 1);
  await pickClock("2027-06-14T09:05:00");
  if (Platform.OS === "android") act(() => void backListeners.mock.lastCall[1]());
  else await press("Back");
  await press("Keep editing", "Save");

  await layOutRecordList();
  await press(/^NR-001/);
  expect(screen.getByLabelText("Strike")).toHaveTextContent(/030/);
  await press("Photo 1");
  sees("Photo 1 of 1");
  camera.status = "denied";
  await press("Close photos", "Edit");
  expect(screen.getByRole("button", { name: "Take Photo" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeEnabled();
  await press("Choose from Library", "Save", "Filter", "Done", "Import");

  const csv = new File(Paths.cache, "picked.csv");
  csv.write("lat;lon;type;dip;dip direction\n1,5;2;vein;80;200");
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: csv.uri, name: "picked.csv" }] });
  await press("Choose file", "Import records");
  sees("1 imported");
  await press("Done", "Export");
  expect(gps.watches.size).toBe(0);
  fireEvent.press(screen.getByRole("checkbox", { name: "Formations" }));
  await press("Export CSV");
  const [records, formations] = Object.values(shareSheet.shared);
  expect(records).toMatch(/,Vein,NR-002,1.5,2,,,80,200,110,/);
  expect(records).toMatch(
    /,bedding,NR-001,-33.9,-109.5,,2027-06-14T09:05:00.{6},30,120,30,Madison,.*_2\.jpg/,
  );
  expect(formations).toMatch("Madison,#E4502A,,1");
  expect(errors).not.toHaveBeenCalled();
});

/* Every screen, on the tablet's own adapters. One file, since each file loads the whole app again. */
import { expect, jest, test } from "@jest/globals";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getDocumentAsync } from "expo-document-picker";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { BackHandler, Platform, TextInput } from "react-native";
import { File, Paths } from "../../../../jest/fakes/file-system";
import { camera } from "../../../../jest/fakes/image-picker";
import { gps } from "../../../../jest/fakes/location";
import { shareSheet } from "../../../../jest/fakes/sharing";
import { layOutRecordList, press, sees, settle, startInNewArea, tap, type } from "./support/tablet";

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

async function addFormations(...names) {
  await press("Formations");
  for (const name of names) {
    await press("Add formation");
    type("Formation name", name);
    await press("Save");
  }
}

async function openForm() {
  await settle();
  act(() => gps.fix(38.7, -109.5));
  await press("New record");
}

test("the keypad, the wheel, the clock and a typed position reach the export", async () => {
  await startInNewArea();
  await addFormations("Madison");
  await press("Back");
  await openForm();
  expect(screen.getByLabelText("Dip")).toHaveProp("showSoftInputOnFocus", false);
  await press("9", "5", "Next", "1", "2", "0", "Save");
  sees("Dip must be 0–90");
  type("Dip", "30");
  await press("Enter manually");
  expect(["numbers-and-punctuation", "default"]).toContain(
    screen.getByLabelText("Latitude").props.keyboardType,
  );
  type("Latitude", "-33.9");
  pickFormation("Madison", 1);
  await pickClock("2026-06-14T09:05:00");
  await press("Save", "Export");
  expect(gps.watches.size).toBe(0);
  await tap("checkbox", "Formations");
  await press("Export CSV");
  const [records, formations] = Object.values(shareSheet.shared);
  expect(records).toMatch(
    /,bedding,NR-001,-33.9,-109.5,,2026-06-14T09:05:00.{6},30,120,30,Madison,/,
  );
  expect(formations).toMatch("Madison,#E4502A,,1");
});

test("going back from a changed form asks first", async () => {
  const backListeners = jest.spyOn(BackHandler, "addEventListener");
  await startInNewArea();
  await openForm();
  await press("3", "0");
  if (Platform.OS === "android") act(() => void backListeners.mock.lastCall[1]());
  else await press("Back");
  await press("Keep editing");
  expect(screen.getByLabelText("Dip")).toHaveDisplayValue("30");
});

test("the detail shows a photo, and the library still works with the camera refused", async () => {
  await startInNewArea();
  await openForm();
  await press("3", "Next", "9", "5", "Take Photo", "Save");
  await layOutRecordList();
  await press(/^NR-001/);
  expect(screen.getByLabelText("Strike")).toHaveTextContent(/005/);
  await press("Photo 1");
  sees("Photo 1 of 1");
  camera.status = "denied";
  await press("Close photos", "Edit");
  expect(screen.getByRole("button", { name: "Take Photo" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeEnabled();
  await press("Choose from Library", "Save", "Export", "Export CSV");
  expect(Object.values(shareSheet.shared)[0]).toMatch(/\.jpg;.*\.jpg/);
});

test("the form takes the keyboard from the search box, and hides the list from a screen reader", async () => {
  await startInNewArea();
  await settle();
  const { blur } = screen.UNSAFE_getByType(TextInput).instance;
  blur.mockClear();
  await openForm();
  expect(blur.mock.contexts.map(({ props }) => props["aria-label"])).toEqual(["Search records"]);
  for (const label of ["Search records", "Legend"])
    expect(screen.queryByLabelText(label)).toBeNull();
  await press("Cancel");
  for (const label of ["Search records", "Legend"])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test("a deleted record is restored, and plotted on the stereonet", async () => {
  await startInNewArea();
  await openForm();
  await press("3", "Next", "9", "5", "Save");
  await layOutRecordList();
  await press(/^NR-001/, "Delete");
  await press("Recently deleted", "Restore NR-001");
  sees("No deleted records");
  await press("Back", "Stereonet");
  fireEvent(screen.getByText("Bedding, 1 reading"), "layout", {
    nativeEvent: { layout: { width: 440, height: 700 } },
  });
  expect(screen.getByLabelText(/^Equal-area net/)).toBeOnTheScreen();
});

test("a picked file is imported into a custom type, and filtered", async () => {
  await startInNewArea();
  await press("Record Types", "Add type");
  await tap("radio", "Vein");
  await press("Save", "Back", "Settings");
  sees(/Right-hand rule/);
  const csv = new File(Paths.cache, "picked.csv");
  await csv.write("lat;lon;type;dip;dip direction\n1,5;2;vein;80;200");
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: csv.uri, name: "picked.csv" }] });
  await press("Back", "Import", "Choose file", "Import records");
  sees("1 imported");
  await press("Done", "Filter");
  await tap("checkbox", "Vein");
  await press("Done", "Export", "Export CSV");
  expect(Object.values(shareSheet.shared)[0]).toMatch(/,Vein,NR-001,1.5,2,,,80,200,110,/);
});

test("a dragged formation that cannot be stored goes back to its place", async () => {
  await startInNewArea();
  await addFormations("Amsden", "Madison");
  const grid = () => screen.UNSAFE_getAllByProps({ customHandle: true })[0];
  const dragged = grid();
  const write = jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw new Error("No space left on device");
  });
  act(() => dragged.props.onDragEnd({ fromIndex: 1, toIndex: 0 }));
  await settle();
  write.mockRestore();
  sees(/storage is full/);
  expect(grid() === dragged).toBe(false);
  expect(grid().props.data.map(({ name }) => name)).toEqual(["Amsden", "Madison"]);
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.queryByText(/storage is full/)).toBeNull();
});

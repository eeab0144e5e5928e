import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking, Platform } from "react-native";
import { gps } from "../../../../../../jest/fakes/location";
import { press, sees, settle, startInNewArea, tap, type } from "../../../__tests__/support/tablet";
import { repository } from "../../../state/services";

async function storedRecords() {
  const [area] = await repository.areas.list();
  return repository.records.list(area.id);
}

test("approximate location is named, with a way to the settings", async () => {
  gps.permission = "approximate";
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await startInNewArea();
  await press("New record", "Open settings");
  sees(/^Only approximate location is allowed/);
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText("Latitude")).toBeOnTheScreen();
});

test("an iPad's bar of shortcuts stays down for an angle", async () => {
  await startInNewArea();
  await press("New record");
  expect(screen.getByLabelText("Dip")).toHaveProp("disableKeyboardShortcuts", true);
});

test("Save stores the formation that the wheel comes to rest on", async () => {
  await startInNewArea();
  await press("New record", "New formation");
  type("Formation name", "Madison");
  fireEvent(screen.getByLabelText("Formation name"), "submitEditing");
  await settle();
  act(() => gps.fix(38.7, -109.5));

  if (Platform.OS === "ios") {
    const wheel = screen.UNSAFE_getByType("RNCPicker");
    expect(wheel.props.selectedIndex).toBe(1);
    for (const touch of ["touchStart", "touchEnd"]) fireEvent(wheel, touch);
    await press("Save");
    expect(await storedRecords()).toEqual([]);
    fireEvent(wheel, "change", { nativeEvent: { newValue: "", newIndex: 0 } });
    await settle();
  } else {
    expect(screen.getByRole("radio", { name: "Madison" })).toBeChecked();
    expect(screen.getByLabelText("Formation")).toHaveProp("keyboardShouldPersistTaps", "handled");
    await tap("radio", "No formation");
    await press("Save");
  }
  expect((await storedRecords()).map(({ formationId }) => formationId)).toStrictEqual([undefined]);
});

import { afterEach, expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { TapWatcher } from "../components/double-tap";
import { OptionalSegments } from "../components/segments";
import { Select } from "../components/select";
import { dismissToasts, showToast } from "../components/toast";
import { ToastOutlet } from "../components/toast-outlet";
import { Checkbox, Switch } from "../components/toggles";

jest.useFakeTimers();
afterEach(() => act(dismissToasts));

const SENSES = ["Normal", "Reverse"].map((label) => ({ label, value: label }));
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const isChecked = (role, name) => screen.queryByRole(role, { name, checked: true }) !== null;

function Controls() {
  const [values, setValues] = useState({ photos: false, planar: false });
  const set = (key) => (value) => setValues({ ...values, [key]: value });
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <TapWatcher testID="window">
        <Checkbox label="Photos" isOn={values.photos} onChange={set("photos")} />
        <Switch label="Planar" isOn={values.planar} onChange={set("planar")} />
        <OptionalSegments
          label="Sense"
          options={SENSES}
          value={values.sense}
          onChange={set("sense")}
        />
        <Select
          label="Fill"
          options={[{ label: "Quartz", value: 7 }]}
          value={values.fill}
          onChange={set("fill")}
        />
      </TapWatcher>
    </SafeAreaInsetsContext>
  );
}

/** In the order of React Native's events: the press comes before the touch's end has bubbled. */
function tap(role, name, timestamp) {
  const event = { nativeEvent: { pageX: 50, pageY: 50, timestamp, changedTouches: [] } };
  fireEvent(screen.getByTestId("window"), "touchStart", event);
  fireEvent.press(screen.getByRole(role, { name }), event);
  fireEvent(screen.getByTestId("window"), "touchEnd", event);
}

test.each([
  ["checkbox", "Photos", 0],
  ["switch", "Planar", 10_000],
  ["radio", "Reverse", 20_000],
])("a %s turns on with a double tap, and off with a later tap", (role, name, startMs) => {
  render(<Controls />);
  tap(role, name, startMs);
  tap(role, name, startMs + 200);
  expect(isChecked(role, name)).toBe(true);
  tap(role, name, startMs + 1000);
  tap(role, name, startMs + 1200);
  expect(isChecked(role, name)).toBe(false);
  // A screen reader's press is no touch, and always counts.
  press(role, name);
  expect(isChecked(role, name)).toBe(true);
});

test("a select's list avoids the keyboard and takes the first tap, and no other value is lost", () => {
  render(<Controls />);
  press("checkbox", "Photos");
  press("radio", "Normal");
  press("button", /^Fill/);
  const list = screen.UNSAFE_getByType("RCTScrollView");
  expect(list.props.keyboardShouldPersistTaps).toBe("handled");
  expect(screen.UNSAFE_getByProps({ behavior: "padding" }).type).toBe(KeyboardAvoidingView);
  press("radio", "Quartz");
  expect(screen.getByRole("button", { name: "Fill: Quartz" })).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: "Quartz" })).toBeNull();
  expect([isChecked("checkbox", "Photos"), isChecked("radio", "Normal")]).toEqual([true, true]);
});

test("a plain toast passes, while Undos wait in turn, and one that fails can be tried again", async () => {
  const undo = jest.fn().mockRejectedValueOnce(new Error("Storage is full"));
  render(
    <>
      <ToastOutlet />
      <ToastOutlet isFloating />
    </>,
  );
  act(() => {
    for (const text of ["Deleted A", "Deleted B"])
      showToast({ text, topic: "deleted", action: { label: "Undo", run: () => undo(text) } });
    showToast({ text: "Saved" });
  });
  const shown = () => screen.queryAllByRole("status").map(({ props }) => props.children);
  expect(shown()).toEqual(["Deleted B", "Saved"]);
  act(() => jest.advanceTimersByTime(60_000));
  expect(shown()).toEqual(["Deleted B"]);
  for (const next of [["Storage is full"], ["Deleted A"], []]) {
    await act(async () => press("button", "Undo"));
    expect(shown()).toEqual(next);
  }
  expect(undo.mock.calls.flat()).toEqual(["Deleted B", "Deleted B", "Deleted A"]);
});

test("a change of screen gives a plain toast no more time", () => {
  render(<ToastOutlet key="map" />, { wrapper: TapWatcher });
  act(() => showToast({ text: "Saved" }));
  act(() => jest.advanceTimersByTime(3000));
  screen.rerender(<ToastOutlet key="export" />);
  expect(screen.getByText("Saved")).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText("Saved")).toBeNull();
});

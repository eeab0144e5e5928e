/* The whole app on a native preset, used through the names that a screen reader would find. */
import { afterEach, beforeEach, expect, jest } from "@jest/globals";
import { openDeviceFiles } from "@outcrop/mobile/files";
import { createFileRepository } from "@outcrop/mobile/storage";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { Dimensions } from "react-native";
import { gps } from "../../../../../jest/fakes/location";
import { repository } from "../../state/services";

const ROUTES = join(__dirname, "../../../app");

// The router would load these inside the first test. With a cold cache Babel then compiles
// thousands of modules on that test's clock.
for (const route of readdirSync(ROUTES, { recursive: true }))
  if (route.endsWith(".tsx")) jest.requireActual(join(ROUTES, route));

let errors;

beforeEach(() => {
  // The fake disk has been emptied, so the repository must forget what it read.
  Object.assign(repository, createFileRepository(openDeviceFiles("notebook")));
  // The app asks only once in its life, which here spans the tests.
  gps.permission = "precise";
  errors = jest.spyOn(console, "error").mockClear();
});
afterEach(() => expect(errors).not.toHaveBeenCalled());

export const settle = () => act(() => jest.advanceTimersByTimeAsync(300));
export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
export const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

export async function tap(role, name) {
  await settle();
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function press(...names) {
  for (const name of names) await tap("button", name);
}

/** Starts a fresh install in landscape, and opens the map of a new area. */
export async function startInNewArea() {
  Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } });
  renderRouter(ROUTES);
  await press("Create area");
  type("Area name", "North Ridge");
  await press("Create");
}

/** A list has no rows until it is given a size, and they take no taps until they have theirs. */
export async function layOutRecordList() {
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

import { afterEach, beforeEach, jest } from "@jest/globals";
import { BUILT_IN_TYPES, typeById } from "@outcrop/geology";
import { openDeviceFiles } from "@outcrop/mobile/files";
import { createPositionTracker, devicePositions } from "@outcrop/mobile/location";
import { createFileRepository } from "@outcrop/mobile/storage";
import { randomUUID } from "node:crypto";
import { disk } from "../../../../../../../jest/fakes/file-system";
import { openArea } from "../../../../state/open-area";
import { placeQuestion } from "../../location-advice";
import { createFormSession } from "../../session/form-session";

let quit = () => {};

beforeEach(() => void jest.useFakeTimers({ now: new Date("2027-06-14T15:05:00Z") }));
afterEach(() => quit());

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const storedPictures = () =>
  [...disk.files]
    .filter(([path]) => path.includes("/photos/"))
    .map(([, content]) => String(content));

/** Starts the app on the tablet's own adapters. Calling it again is a restart after a crash. */
export async function startApp({
  customTypes = [],
  files = openDeviceFiles("notebook"),
  whileClosed = () => {},
} = {}) {
  quit();
  await whileClosed();
  const repository = createFileRepository(files);
  const now = new Date().toISOString();
  if (!(await repository.areas.get("ridge")))
    await repository.areas.save({
      id: "ridge",
      name: "North Ridge",
      createdAt: now,
      updatedAt: now,
    });
  const opened = await openArea(repository, "ridge");
  const positions = createPositionTracker(devicePositions);
  const onSaved = jest.fn();
  const form = createFormSession(opened, {
    positions,
    newId: randomUUID,
    typeOf: (id) => typeById([...BUILT_IN_TYPES, ...customTypes], id),
    onSaved,
  });
  quit = () => {
    positions.stop();
    jest.clearAllTimers();
  };
  form.connect();
  positions.start();
  const recoveryError = await form.recover().catch((error) => error);
  await wait();
  const state = form.store.getState;
  const saving = (press) => async () => {
    press();
    await wait();
  };
  return {
    form,
    opened,
    positions,
    onSaved,
    recoveryError,
    state,
    draft: () => state()?.draft,
    question: () => placeQuestion(state().locating, state().draft.place, "metres"),
    records: () => opened.data.getState().records,
    measure(dip = "30", direction = "120") {
      form.setValue("dipAmount", dip);
      form.setValue("dipDirection", direction);
    },
    save: saving(form.save),
    saveAndAddAnother: saving(form.saveAndAddAnother),
  };
}

import { afterEach, beforeEach, jest } from "@jest/globals";
import { BUILT_IN_TYPES, typeById } from "@outcrop/geology";
import { openDeviceFiles } from "@outcrop/mobile/files";
import { createPositionTracker, devicePositions } from "@outcrop/mobile/location";
import { createFileRepository } from "@outcrop/mobile/storage";
import { randomUUID } from "node:crypto";
import { disk } from "../../../../../../../jest/fakes/file-system";
import { openArea } from "../../../../state/open-area";
import { createFormSession } from "../../session/form-session";

beforeEach(() => void jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const storedPictures = () =>
  [...disk.files]
    .filter(([path]) => path.includes("/photos/"))
    .map(([, content]) => String(content));

/** Starts the app on the tablet's own adapters. Calling it again is a restart after a crash. */
export async function startApp() {
  jest.clearAllTimers();
  const repository = createFileRepository(openDeviceFiles("notebook"));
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
  const form = createFormSession(opened, {
    repository,
    positions,
    newId: randomUUID,
    typeOf: (id) => typeById(BUILT_IN_TYPES, id),
    onSaved() {},
  });
  form.connect();
  positions.start();
  await form.recover();
  await wait();
  return {
    form,
    positions,
    draft: form.store.draft,
    state: form.store.getState,
    records: () => opened.data.getState().records,
    measure: () => form.change({ dipAmount: "30", dipDirection: "120" }),
    async save() {
      form.save();
      await wait();
    },
    async saveAndAddAnother(tapAtMs = Date.now()) {
      form.saveAndAddAnother(tapAtMs);
      await wait();
    },
  };
}

/* The real repository and the real folder adapter. Only the disks beneath them are stand-ins. */
import { beforeEach, jest } from "@jest/globals";
import {
  backUp,
  findBackups,
  fitMergeTypes,
  mergeChangeOf,
  openBackup,
  planRestore,
  previewMerge,
  restore,
} from "@outcrop/mobile/backup";
import { createFileRepository, createMemoryFiles } from "@outcrop/mobile/storage";
import { createHash, randomUUID } from "node:crypto";
import { disk } from "../../../../../../../jest/fakes/file-system";
import { pickFolderToWrite } from "../../../../../../../packages/mobile/src/sharing/pick-folder";
import { backupCsv } from "../../../../state/backup-csv";

jest.mock("expo-file-system", () =>
  jest.requireActual("../../../../../../../jest/fakes/file-system"),
);

export { disk };

export function plugInEmptyDrive() {
  disk.reset();
  disk.plugIn("android-stick");
}
beforeEach(plugInEmptyDrive);

export const EVENING = new Date("2027-06-15T00:30:00.000Z");
export const sha256 = async (text) => createHash("sha256").update(text).digest("hex");
export const pictureOf = (name) => new TextEncoder().encode(`picture-${name}`);

/** The text of each file on the drive whose name ends so, by its name. */
export function onDrive(ending = "") {
  return Object.fromEntries(
    [...disk.files]
      .filter(([path]) => path.endsWith(ending))
      .map(([path, bytes]) => [path.split("/").at(-1), String(bytes)]),
  );
}

export function changeOnDrive(ending, change) {
  const path = [...disk.files.keys()].findLast((each) => each.endsWith(ending));
  const changed = change(String(disk.files.get(path)));
  if (changed === undefined) disk.files.delete(path);
  else disk.files.set(path, Buffer.from(changed));
}

export async function newestBackup() {
  const [newest] = await findBackups(await pickFolderToWrite());
  return openBackup(newest, () => {});
}

export function tabletOn(files = createMemoryFiles()) {
  const repository = createFileRepository(files);

  async function preview(backup, answers = {}) {
    const mine = await repository.areas.snapshot("ridge");
    return previewMerge({
      mine,
      backup,
      types: fitMergeTypes(mine, backup.notebook),
      answers: new Map(Object.entries(answers)),
      sizeOf: ({ localUri }) => repository.photoFiles.sizeOf("ridge", localUri),
    });
  }

  return {
    files,
    repository,
    preview,
    async backUp({ areaId = "ridge", now = EVENING, stage = () => () => {} } = {}) {
      const picked = await pickFolderToWrite();
      return backUp({ repository, ...backupCsv }, { areaId, picked, now, stage });
    },
    async restore(onProgress) {
      const plan = await planRestore(repository, await newestBackup(), randomUUID);
      await restore(repository, plan, onProgress);
      return plan;
    },
    async merge(choice, answers) {
      const previewed = await preview(await newestBackup(), answers);
      const { change, readPhoto } = mergeChangeOf(previewed, () => choice, EVENING.toISOString());
      return repository.applyChange("ridge", change, { readPhoto });
    },
    /** All that a user could see after a restart, with what is in each photo. */
    async everything() {
      const reopened = createFileRepository(files);
      const areas = [];
      for (const { id } of await reopened.areas.list()) {
        const { area, formations, types, records } = await reopened.areas.snapshot(id);
        const pictures = [];
        for (const { localUri } of records.flatMap(({ photos = [] }) => photos)) {
          const bytes = await reopened.photoFiles.read(id, localUri);
          pictures.push(bytes && Buffer.from(bytes).toString("latin1"));
        }
        areas.push({ area, formations, types, records, pictures });
      }
      const sharedTypes = (await reopened.recordTypes.list()).filter(({ builtIn }) => !builtIn);
      return { areas, sharedTypes, faults: reopened.faults() };
    },
  };
}

export async function tabletWith(contents, files) {
  const tablet = tabletOn(files);
  await tablet.repository.areas.create(contents, { readPhoto: async (name) => pictureOf(name) });
  return tablet;
}

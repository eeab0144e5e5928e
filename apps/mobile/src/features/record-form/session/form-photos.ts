import { countOf, LIMITS, type Photo } from "@outcrop/geology";
import { logError } from "@outcrop/mobile/errors";
import { choosePhotos, recoverPhotos, takePhoto, type PickedPhoto } from "@outcrop/mobile/photos";
import { messageOf } from "../../../lib/error-message";
import type { OpenArea } from "../../../state/open-area";
import type { DraftKeeper } from "./draft-keeper";
import type { FormStore } from "./form-state";

export function createFormPhotos(
  form: FormStore,
  keeper: DraftKeeper,
  files: OpenArea["photos"],
  newId: () => string,
) {
  const room = () => LIMITS.photosPerRecord - (form.draft()?.photos.length ?? 0);

  /** A photo joins the draft only once its file is in the notebook. */
  async function copyIn(picked: readonly PickedPhoto[], recordId: string): Promise<void> {
    const pictures = picked.filter(({ isPicture }) => isPicture);
    const fitting = pictures.slice(0, room());
    for (const { uri, extension, takenAt, width, height } of fitting) {
      const id = newId();
      const localUri = await files.add(uri, `${id}.${extension}`);
      const photo = { id, recordId, localUri, takenAt, width, height };
      if (form.draft()?.recordId !== recordId) return files.discard([photo]);
      form.change(({ photos }) => ({ photos: [...photos, photo] }));
      await keeper.keepNow();
    }
    const refusals = picked
      .filter(({ isPicture }) => !isPicture)
      .map(({ fileName = "That file" }) => `${fileName} is not a picture that can be shown.`);
    const leftOut = pictures.length - fitting.length;
    if (leftOut > 0)
      refusals.push(`${countOf(leftOut, "photo")} did not fit. Add them to another record.`);
    if (refusals.length > 0) fail(refusals.join(" "));
  }

  /** A Save that was waiting for the photo stops, so that the user sees why it is missing. */
  function fail(photoError: string): void {
    if (form.phase()?.name === "waiting")
      form.enter({ name: "not-saved", reason: "Not saved yet." });
    form.update({ photoError });
  }

  async function add(pick: () => Promise<PickedPhoto[]>): Promise<void> {
    const draft = form.draft();
    if (!draft || room() <= 0) return;
    const picking = newId();
    form.update({ photoError: undefined });
    // The picker closes, and leaves Save in reach, before it has encoded its pictures.
    form.setBusy(picking, true);
    try {
      // Android may kill the app while the picker is open.
      await keeper.keepNow({ evenIfUntouched: true });
      await copyIn(await pick(), draft.recordId);
    } catch (error) {
      logError("Adding a photo", error);
      fail(`The photo could not be added. ${messageOf(error)}`);
    }
    form.setBusy(picking, false);
  }

  return {
    take: () => add(takePhoto),
    choose: () => add(() => choosePhotos(room())),
    recover: () => add(recoverPhotos),

    remove: (photo: Photo) =>
      form.update(({ draft, removedPhotos }) => {
        const index = draft.photos.indexOf(photo);
        if (index < 0) return {};
        return {
          draft: { ...draft, photos: draft.photos.filter((other) => other !== photo) },
          removedPhotos: [...removedPhotos, { photo, index }],
          photoError: undefined,
        };
      }),

    undoRemoval: () =>
      form.update(({ draft, removedPhotos }) => {
        const last = removedPhotos.at(-1);
        if (!last || room() <= 0) return {};
        const photos = [...draft.photos];
        photos.splice(last.index, 0, last.photo);
        return { draft: { ...draft, photos }, removedPhotos: removedPhotos.slice(0, -1) };
      }),
  };
}

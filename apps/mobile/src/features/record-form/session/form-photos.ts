import { countOf, LIMITS, type Photo } from "@outcrop/geology";
import { choosePhotos, recoverPhotos, takePhoto, type PickedPhoto } from "@outcrop/mobile/photos";
import type { Repository } from "@outcrop/mobile/storage";
import { messageOf } from "../../../lib/error-message";
import type { DraftKeeper } from "./draft-keeper";
import type { FormStore } from "./form-state";

interface PhotoServices {
  readonly repository: Repository;
  readonly newId: () => string;
}

export function createFormPhotos(
  form: FormStore,
  keeper: DraftKeeper,
  areaId: string,
  { repository, newId }: PhotoServices,
) {
  const room = () => LIMITS.photosPerRecord - (form.draft()?.photos.length ?? 0);
  let copying: Promise<unknown> = Promise.resolve();

  /** A photo joins the draft only once its file is in the notebook. */
  async function copyIn(picked: readonly PickedPhoto[], recordId: string): Promise<void> {
    const fitting = picked.slice(0, room());
    for (const { uri, extension, width, height } of fitting) {
      const id = newId();
      const localUri = await repository.photoFiles.add(areaId, uri, `${id}.${extension}`);
      const photo = { id, recordId, localUri, takenAt: new Date().toISOString(), width, height };
      if (form.draft()?.recordId !== recordId)
        return repository.photoFiles.release(areaId, [photo]);
      form.change(({ photos }) => ({ photos: [...photos, photo] }));
      await keeper.keepNow();
    }
    const leftOut = picked.length - fitting.length;
    if (leftOut > 0)
      form.setState({
        photoError: `${countOf(leftOut, "photo")} did not fit. Add them to another record.`,
      });
  }

  async function add(pick: () => Promise<PickedPhoto[]>): Promise<void> {
    const draft = form.draft();
    if (!draft || room() <= 0) return;
    form.setState({ photoError: undefined });
    try {
      // Android may kill the app while the picker is open.
      await keeper.keepNow({ evenIfUntouched: true });
      const copy = copyIn(await pick(), draft.recordId);
      copying = Promise.allSettled([copying, copy]);
      await copy;
    } catch (error) {
      form.setState({ photoError: `The photo could not be added. ${messageOf(error)}` });
    }
  }

  /** A file that cannot be removed now is cleared away on a later run of the app. */
  const release = (photos: readonly Photo[]) =>
    repository.photoFiles.release(areaId, photos).catch(() => {});

  return {
    take: () => add(takePhoto),
    choose: () => add(() => choosePhotos(room())),
    recover: () => add(recoverPhotos),
    release,
    /** Resolves when no picked photo is still on its way into the draft. */
    settled: () => copying,
    async remove(photo: Photo): Promise<void> {
      form.change(({ photos }) => ({ photos: photos.filter(({ id }) => id !== photo.id) }));
      await keeper.keepNow();
      await release([photo]);
    },
  };
}

export type FormPhotos = ReturnType<typeof createFormPhotos>;

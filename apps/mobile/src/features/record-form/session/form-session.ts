import {
  nextRecordName,
  unusedRecordNames,
  type LatLon,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";
import type { PositionTracker } from "@outcrop/mobile/location";
import type { Repository } from "@outcrop/mobile/storage";
import type { OpenArea } from "../../../state/open-area";
import { isChanged, type Draft, type Place } from "../draft";
import { fittedToType } from "../draft-values";
import {
  draftAfter,
  draftBeside,
  draftDuplicating,
  draftEditing,
  pressedPlaceAt,
  type Fresh,
} from "../new-drafts";
import { createDraftKeeper } from "./draft-keeper";
import { createFormLocator } from "./form-locator";
import { createFormPhotos } from "./form-photos";
import { createFormSaver } from "./form-saver";
import { createFormStore, type FormState } from "./form-state";

export interface FormServices {
  readonly repository: Repository;
  readonly positions: PositionTracker;
  readonly newId: () => string;
  readonly typeOf: (typeId: string) => RecordType;
  readonly onSaved: (
    record: OutcropRecord,
    undo?: () => Promise<{ records: readonly OutcropRecord[]; notice?: string }>,
  ) => void;
}

export type FormSession = ReturnType<typeof createFormSession>;

/** The record form of one open area, from opening to Save or Discard. It outlives every render. */
export function createFormSession(opened: OpenArea, services: FormServices) {
  const { repository, positions, newId, typeOf } = services;
  const form = createFormStore();
  const locator = createFormLocator(form, positions);
  const keeper = createDraftKeeper(form, repository, opened.area.id);
  const photos = createFormPhotos(form, keeper, opened.area.id, services);

  function fresh(): Fresh {
    const { lastEntered, records } = opened.data.getState();
    const areaName = opened.area.name;
    const name = lastEntered
      ? nextRecordName(lastEntered.name, areaName)
      : unusedRecordNames(records, areaName)();
    return { recordId: newId(), name, now: new Date() };
  }

  /** Puts another draft in the form, or none, and clears away what only the last one held. */
  function show(draft: Draft | undefined, state?: Partial<FormState>): void {
    const last = form.getState().entry;
    form.reset({ entry: draft && { draft, untouched: draft }, ...state });
    locator.hold();
    if (last)
      void keeper
        .keepNow()
        .then(() => photos.release([...last.draft.photos, ...last.untouched.photos]));
  }

  const saver = createFormSaver({
    form,
    locator,
    photos,
    opened,
    typeOf,
    onSaved(saved, after) {
      if (after === "close") show(undefined);
      else {
        show(draftBeside(saved, fresh()), { savedName: saved.name });
        locator.keepNear(saved.locationSource === "gps" ? saved : positions.currentFix());
      }
      services.onSaved(saved);
    },
  });

  const { endingWait } = saver;

  const setPlace = endingWait((place: Place) => {
    form.setState({ isPlacing: false });
    locator.hold();
    form.change({ place });
  });

  /** Nothing opens over a form that is already open. */
  function whenClosed<Args extends unknown[]>(open: (...args: Args) => void) {
    return (...args: Args) => (form.draft() ? undefined : open(...args));
  }

  const nextDraft = (place?: Place) =>
    draftAfter(opened.data.getState().lastEntered, fresh(), place);

  const session = {
    store: form,
    isOpen: () => form.draft() !== undefined,
    addHere: whenClosed((record: OutcropRecord) => show(draftBeside(record, fresh()))),
    stopPlacing: () => form.setState({ isPlacing: false }),
    takesLongPress: () =>
      form.getState().isPlacing || (form.draft()?.place.source ?? "pending") === "pending",
    stepBack(): boolean {
      if (!form.draft()) return false;
      if (form.getState().isPlacing) session.stopPlacing();
      else session.cancel();
      return true;
    },
    change: endingWait(form.change),
    setPlace,
    photos: { ...photos, take: endingWait(photos.take), choose: endingWait(photos.choose) },
    save: saver.save,
    saveAndAddAnother: saver.saveAndAddAnother,
    saveNow: saver.saveNow,

    openNew: whenClosed(() => {
      show(nextDraft());
      locator.acquire();
    }),
    openEdit: whenClosed((record: OutcropRecord) => show(draftEditing(record))),
    openDuplicate: whenClosed((record: OutcropRecord) => show(draftDuplicating(record, fresh()))),

    /** A long press on the map moves the open record there, or starts one. */
    placeAt(pressed: LatLon): void {
      if (form.draft()) setPlace(pressedPlaceAt(pressed));
      else show(nextDraft(pressedPlaceAt(pressed)));
    },

    reacquire(): void {
      positions.retry();
      locator.acquire();
    },

    /** Closes the form and then calls `then`, after asking if anything would be lost. */
    cancel(then: () => void = () => {}): void {
      const { entry, isSaving } = form.getState();
      if (isSaving) return;
      if (entry && isChanged(entry))
        return form.setState({ afterDiscard: then, waitingSave: undefined });
      show(undefined);
      then();
    },

    discard(): void {
      const { afterDiscard } = form.getState();
      show(undefined);
      afterDiscard?.();
    },

    /** Brings back the form that a crash or a force-quit interrupted. */
    async recover(): Promise<void> {
      const entry = await keeper.recover();
      if (!entry) return;
      form.reset({
        entry: { ...entry, draft: fittedToType(entry.draft, typeOf(entry.draft.typeId)) },
        news: "This form was still open when the app closed. It is as you left it.",
      });
      locator.hold();
      await photos.recover();
    },

    /** Follows the GPS and keeps the draft until the returned function is called. */
    connect(): () => void {
      const stops = [
        locator.connect(),
        keeper.connect(),
        form.subscribe(saver.saveIfWaitIsOver),
        positions.tracking.subscribe(saver.saveIfWaitIsOver),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
  return session;
}

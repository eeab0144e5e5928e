import type { LatLon, OutcropRecord } from "@outcrop/geology";
import type { PositionTracker } from "@outcrop/mobile/location";
import type { OpenArea, Undoable } from "../../../state/open-area";
import { settingsStore } from "../../../state/settings";
import { isDescribed, type Draft } from "../draft";
import { changedType } from "../draft-changes";
import type { TypeOf } from "../draft-values";
import { checking, seeking, SETTLED } from "../locating";
import {
  blankDraft,
  carriedFormations,
  draftDuplicating,
  draftEditing,
  placeSharedWith,
} from "../new-drafts";
import { hasTypedDirection } from "../north";
import { currentPlace, pressedPlaceAt, type Place } from "../place";
import { createDraftKeeper } from "./draft-keeper";
import { createFormEdits } from "./form-edits";
import { createFormLocator } from "./form-locator";
import { createFormMover } from "./form-mover";
import { createFormPhotos } from "./form-photos";
import { createFormSaver } from "./form-saver";
import { createFormStore, EDITING, hasAnythingToLose, type OpenForm } from "./form-state";
import { createRecordSeries } from "./record-series";

export interface FormServices {
  readonly positions: PositionTracker;
  readonly newId: () => string;
  readonly typeOf: TypeOf;
  /** An Edit comes with its `undo`, which also puts back a station that moved with it. */
  readonly onSaved: (record: OutcropRecord, undo?: Undoable["undo"]) => void;
}

export type FormSession = ReturnType<typeof createFormSession>;

const readsMagnetic = () => settingsStore.getState().north === "magnetic";

/** The record form of one open area, from opening to Save or Discard. It outlives every render. */
export function createFormSession(opened: OpenArea, services: FormServices) {
  const { positions, newId, typeOf } = services;
  const form = createFormStore();
  const series = createRecordSeries(opened, typeOf);
  const locator = createFormLocator(form, positions, series);
  const mover = createFormMover(form, locator, positions);
  const keeper = createDraftKeeper(form, opened);
  const photos = createFormPhotos(form, keeper, opened.photos, newId);

  const isOpen = () => form.getState() !== undefined;
  const blank = () => blankDraft(newId(), readsMagnetic());

  function openNamed(draft: Draft, rest?: Partial<OpenForm>): void {
    form.open({ ...draft, name: series.nameFor(draft) }, rest);
  }

  /** What a reading takes over from the one before it at the same station. */
  const sameAs = (record: OutcropRecord) => ({
    typeId: typeOf(record.typeId).id,
    ...carriedFormations(record),
  });

  /** After "Save and add another", a time that the user set holds for the station. */
  function openBeside(record: OutcropRecord, place: Place, justSaved?: Draft): void {
    const time = justSaved?.isTimeSet && { time: justSaved.time, isTimeSet: true };
    openNamed(
      { ...blank(), ...sameAs(record), ...time, place, station: series.stationOf(record) },
      { locating: locator.locatingAt(place), savedName: justSaved && record.name },
    );
  }

  /** Closes the form, or lets `next` replace it, and clears away the photos that were never saved. */
  function finish(next: () => void = form.close): void {
    const last = form.getState();
    if (!last) return;
    const added = [...last.draft.photos, ...last.removedPhotos.map(({ photo }) => photo)];
    next();
    void keeper.keepNow().then((isCleared) => isCleared && void opened.photos.discard(added));
  }

  const saver = createFormSaver({
    form,
    locator,
    opened,
    typeOf,
    onNothingToSave: finish,
    onSaved({ draft, record, undo, after }) {
      series.noteSaved(draft);
      if (after === "close") finish();
      else finish(() => openBeside(record, placeSharedWith(record), draft));
      services.onSaved(record, draft.editing && undo);
    },
  });
  const { asEdit } = saver;

  /** Nothing opens over a form that is already open. */
  function whenClosed<Args extends unknown[]>(open: (...args: Args) => void) {
    return (...args: Args) => (isOpen() ? undefined : open(...args));
  }

  /** A thumb resting on the map must not move a record that has a place. */
  function takesLongPress(): boolean {
    const state = form.getState();
    if (!state || state.phase.name === "placing") return true;
    return !state.draft.place && !currentPlace(state.draft);
  }

  /** Closes the form and then calls `onDiscarded`, after asking if anything would be lost. */
  function cancel(onDiscarded: () => void = () => {}): void {
    const state = form.getState();
    if (state?.phase.name === "saving") return;
    if (state && hasAnythingToLose(state))
      return form.enter({ name: "asking-to-discard", onDiscarded });
    finish();
    onDiscarded();
  }

  /** A reading that is not stored yet is off the compass that the setting describes. */
  function takeNorth(): void {
    const untouched = form.getState()?.untouched;
    if (untouched && !hasTypedDirection(untouched)) form.fillIn({ isMagnetic: readsMagnetic() });
  }

  return {
    store: form.readable,
    isOpen,

    openNew: whenClosed(() =>
      openNamed({ ...blank(), ...series.nextPlace() }, { locating: seeking(Date.now()) }),
    ),
    openEdit: whenClosed((record: OutcropRecord) =>
      form.open(draftEditing(record, typeOf(record.typeId), readsMagnetic())),
    ),
    openDuplicate: whenClosed((record: OutcropRecord) => {
      const draft = draftDuplicating(record, typeOf(record.typeId), blank());
      const isFromGps = draft.place?.source === "gps";
      openNamed(draft, { locating: isFromGps ? checking(record, Date.now()) : SETTLED });
    }),
    addHere: whenClosed((record: OutcropRecord) =>
      openBeside(record, locator.placeChosen(placeSharedWith(record))),
    ),

    /** The name of the station that `joinStation` would add this draft to. */
    stationToJoin(draft: Draft): string | undefined {
      const record = series.recordToJoin(draft);
      return record && series.stationOf(record).name;
    },
    joinStation: asEdit(() => {
      const state = form.getState();
      const record = state && series.recordToJoin(state.draft);
      if (!record) return;
      const place = locator.placeChosen(placeSharedWith(record));
      form.update({ locating: locator.locatingAt(place), movedFrom: undefined });
      form.fillIn({ place, typedPlace: undefined, station: series.stationOf(record) });
      if (!isDescribed(state)) form.propose(sameAs(record));
      locator.proposeName();
    }),

    ...createFormEdits(form, saver, opened, typeOf),
    takePhoto: asEdit(photos.take),
    choosePhotos: asEdit(photos.choose),
    removePhoto: asEdit(photos.remove),
    undoPhotoRemoval: asEdit(photos.undoRemoval),

    takesLongPress,
    /** A long press on the map starts a record there, or moves the open one. */
    placeAt(pressed: LatLon): void {
      if (!isOpen())
        openNamed({ ...blank(), ...series.nextPlace(), place: pressedPlaceAt(pressed) });
      else if (takesLongPress()) asEdit(mover.pressAt)(pressed);
    },
    startPlacing: asEdit(mover.startPlacing),
    stopPlacing: mover.stopPlacing,
    enterManually: asEdit(mover.enterManually),
    pinPlaceInputs: mover.pinPlaceInputs,
    typePlace: asEdit(mover.typePlace),
    reacquire: asEdit(mover.reacquire),
    undoMove: asEdit(mover.undoMove),
    acceptFix: locator.acceptFix,
    keepPlace: locator.keepPlace,

    save: () => saver.save("close"),
    saveAndAddAnother: () => saver.save("another"),
    answerMove: saver.answerMove,
    freeStorageAndSave: saver.freeStorageAndSave,

    cancel,
    keepEditing: () => form.enter(EDITING),
    discard(): void {
      const phase = form.phase();
      finish();
      if (phase?.name === "asking-to-discard") phase.onDiscarded();
    },
    /** For the system's Back. Says whether the form took it. */
    stepBack(): boolean {
      const phase = form.phase();
      if (phase?.name === "placing") mover.stopPlacing();
      else if (phase) cancel();
      return phase !== undefined;
    },

    /** Brings back the form that a crash or a force-quit interrupted. Its type may be gone by now. */
    async recover(): Promise<void> {
      const stored = await keeper.recover();
      if (!stored) return;
      const { draft, untouched } = stored;
      const type = typeOf(draft.typeId);
      form.open(
        type.id === draft.typeId ? draft : { ...draft, ...changedType(draft, type, typeOf) },
        {
          untouched,
          locating: locator.locatingAfterRestart(stored),
          news: "This form was still open when the app closed. It is as you left it.",
        },
      );
      if (!draft.editing && series.isInUse(draft.name))
        form.propose({ name: series.nameFor(draft) });
      if (!hasTypedDirection(draft)) takeNorth();
      await photos.recover();
    },

    /** Follows the GPS and keeps the draft until the returned function is called. */
    connect(): () => void {
      // The locator hears of each change first, so that Save goes by the place as it then is.
      const stops = [
        locator.connect(),
        keeper.connect(),
        form.subscribe(saver.proceed),
        positions.tracking.subscribe(saver.proceed),
        // Settings that could not be read at first may arrive while a form is open.
        settingsStore.subscribe((now, before) => now.north !== before.north && takeNorth()),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

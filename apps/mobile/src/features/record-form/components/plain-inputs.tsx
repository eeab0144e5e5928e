import { clockOf, formatDayAndTime, observedTimeFromClock, observedTimeOf } from "@outcrop/geology";
import { DateTimeField } from "@outcrop/ui/date-time-field";
import { Segments } from "@outcrop/ui/segments";
import { TextBox } from "@outcrop/ui/text-box";
import { TypeSymbol } from "../../../components/type-symbol";
import { useRecordTypes } from "../../../state/record-types";
import { changedType } from "../draft-values";
import { useDraft, useDraftType, useFormSession, useProblem } from "../use-form";

export function TypePicker() {
  const { change } = useFormSession();
  const { types } = useRecordTypes();
  const options = types.map(({ id, name }) => ({
    value: id,
    label: name,
    picture: <TypeSymbol typeId={id} />,
  }));
  return (
    <Segments
      label="Type"
      options={options}
      value={useDraftType().id}
      onChange={(id) => change((draft) => changedType(draft, id))}
    />
  );
}

export function NameInput() {
  const { change } = useFormSession();
  const value = useDraft(({ name }) => name);
  return (
    <TextBox
      label="Name"
      value={value}
      error={useProblem("name")}
      onChangeText={(name) => change({ name })}
    />
  );
}

export function NotesInput() {
  const { change } = useFormSession();
  const value = useDraft(({ notes }) => notes);
  return (
    <TextBox
      label="Notes"
      multiline
      className="grow"
      value={value}
      onChangeText={(notes) => change({ notes })}
    />
  );
}

/** The time is edited on the clock that it was recorded by, wherever the tablet is now. */
export function TimeInput() {
  const { change } = useFormSession();
  const time = useDraft((draft) => draft.time);

  function setClock(clockMs: number): void {
    const { utcOffsetMinutes } =
      time.observedAt === undefined ? observedTimeOf(new Date(clockMs)) : time;
    change({ time: observedTimeFromClock(clockMs, utcOffsetMinutes) });
  }

  return (
    <DateTimeField
      label="Date and time"
      clock={clockOf(time)}
      text={formatDayAndTime(time)}
      onChange={setClock}
    />
  );
}

import { clockOf, formatDayAndTime } from "@outcrop/geology";
import { DateTimeField } from "@outcrop/ui/date-time-field";
import { Pressable } from "@outcrop/ui/pressable";
import { Segments } from "@outcrop/ui/segments";
import { Text } from "@outcrop/ui/text";
import { TextBox } from "@outcrop/ui/text-box";
import { View } from "react-native";
import { TypeSymbol } from "../../../components/type-symbol";
import { useRecordTypes } from "../../../state/record-types";
import { useDraft, useDraftType, useFormSession, useProblem } from "../use-form";

export function TypePicker({ perRow }: { readonly perRow: number }) {
  const { setType } = useFormSession();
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
      perRow={perRow}
      value={useDraftType().id}
      onChange={setType}
    />
  );
}

/** With it, the offer to add the record to the station nearby. */
export function NameInput() {
  const { setName, stationToJoin, joinStation } = useFormSession();
  const name = useDraft((draft) => draft.name);
  const station = useDraft(stationToJoin);
  return (
    <>
      <TextBox
        label="Name"
        className="flex-1"
        value={name}
        error={useProblem("name")}
        onChangeText={setName}
      />
      {station !== undefined && (
        <Pressable
          onPress={joinStation}
          className="min-h-14 w-22 items-center justify-center rounded-large bg-accent-wash px-4"
        >
          <Text variant="label" tone="accent" numberOfLines={2} className="max-w-full text-center">
            {`Add to ${station}`}
          </Text>
        </Pressable>
      )}
    </>
  );
}

export function NotesInput({ className }: { readonly className: string }) {
  const { setNotes } = useFormSession();
  const notes = useDraft((draft) => draft.notes);
  return (
    <TextBox
      label="Notes"
      multiline
      className={className}
      value={notes}
      error={useProblem("notes")}
      onChangeText={setNotes}
    />
  );
}

/** The time is edited on the clock that it was recorded by, wherever the tablet is now. */
export function TimeInput({ className }: { readonly className?: string }) {
  const { setClock } = useFormSession();
  const time = useDraft((draft) => draft.time);
  return (
    <View className={className}>
      <DateTimeField
        label="Date and time"
        clock={clockOf(time)}
        text={formatDayAndTime(time)}
        onChange={setClock}
      />
    </View>
  );
}

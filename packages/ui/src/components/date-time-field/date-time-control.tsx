import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";
import { Button } from "../button";
import { DialogFrame } from "../dialog";
import { Pressable } from "../pressable";
import { Text } from "../text";
import { useLabelClearance } from "../text-box";
import type { DateTimeProps } from "./date-time-props";

/** The pickers are run in UTC, so that they show the reading itself wherever the tablet is. */
const timeZoneName = "UTC";

function dateOf(clock: string | undefined): Date {
  const now = new Date();
  return new Date(clock ? `${clock}Z` : now.getTime() - now.getTimezoneOffset() * 60_000);
}

/** Android has no picker for both, so it asks for the day and then the time. */
function askOnAndroid(value: Date, onChange: DateTimeProps["onChange"]): void {
  const ask = (mode: "date" | "time", from: Date, then: (picked: Date) => void) =>
    DateTimePickerAndroid.open({
      mode,
      value: from,
      timeZoneName,
      is24Hour: true,
      onValueChange: (_, picked) => then(picked),
    });
  ask("date", value, (day) => ask("time", day, (moment) => onChange(moment.getTime())));
}

export function DateTimeControl({ label, clock, text, onChange }: DateTimeProps) {
  const [picked, setPicked] = useState<Date>();
  const clearance = useLabelClearance();
  const open = () =>
    Platform.OS === "android" ? askOnAndroid(dateOf(clock), onChange) : setPicked(dateOf(clock));
  const close = () => setPicked(undefined);

  return (
    <>
      <Pressable
        aria-label={label}
        aria-valuetext={text}
        onPress={open}
        style={clearance}
        className="grow justify-center px-3 pb-1"
      >
        <Text>{text}</Text>
      </Pressable>
      {picked && (
        <DialogFrame
          title={label}
          onClose={close}
          actions={
            <>
              <Button label="Cancel" onPress={close} />
              <Button
                label="Done"
                variant="primary"
                onPress={() => {
                  onChange(picked.getTime());
                  close();
                }}
              />
            </>
          }
        >
          <DateTimePicker
            mode="datetime"
            display="spinner"
            value={picked}
            timeZoneName={timeZoneName}
            onValueChange={(_, next) => setPicked(next)}
            style={{ alignSelf: "center" }}
          />
        </DialogFrame>
      )}
    </>
  );
}

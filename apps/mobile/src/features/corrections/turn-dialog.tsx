import {
  countOf,
  formatReading,
  isWithin,
  parseTypedNumber,
  roundToTenth,
  turnedBy,
} from "@outcrop/geology";
import { hasDirection } from "@outcrop/geology/retype";
import { Notice } from "@outcrop/ui/notice";
import { Text } from "@outcrop/ui/text";
import { SIGNED_NUMBER_KEYBOARD, TextBox } from "@outcrop/ui/text-box";
import { Checkbox } from "@outcrop/ui/toggles";
import { useState } from "react";
import { View } from "react-native";
import { useSettings } from "../../state/settings";
import { namesSide, turn } from "./corrections";
import { Question, type QuestionProps } from "./question";

/** A turn this large mends a misread compass, unless the user says otherwise. */
const BLUNDER_FROM_DEG = 90;

export function TurnDialog(props: QuestionProps) {
  const { records } = props;
  const { notation } = useSettings();
  const [typed, setTyped] = useState("");
  const [saysDeclination, setSaysDeclination] = useState<boolean>();
  const [{ directed, uncorrected, sidedCount }] = useState(() => {
    const directed = records.filter(hasDirection);
    const uncorrected = directed.filter(({ declinationDeg }) => !declinationDeg);
    return { directed, uncorrected, sidedCount: directed.filter(namesSide).length };
  });

  const angleDeg = roundToTenth(parseTypedNumber(typed) ?? NaN);
  const isLarge = Math.abs(angleDeg) >= BLUNDER_FROM_DEG;
  const isDeclination = saysDeclination ?? !isLarge;
  const mostDeg = isDeclination ? 180 : 360;
  const isValid = isWithin(angleDeg, -mostDeg, mostDeg);
  const turning = isDeclination ? uncorrected : directed;
  const example = turning.at(-1);

  return (
    <Question
      {...props}
      verb="Turn"
      correction={isValid ? () => turn(records, angleDeg, isDeclination) : undefined}
    >
      {({ showsProblems, submit }) => (
        <>
          <TextBox
            autoFocus
            label="Degrees clockwise"
            keyboardType={SIGNED_NUMBER_KEYBOARD}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={submit}
            error={
              showsProblems && !isValid ? `Degrees must be −${mostDeg} to ${mostDeg}` : undefined
            }
          />
          <Text variant="small" tone="muted">
            Dip directions and trends turn; rake and sense stay. For a declination, east is positive
            and west negative.
          </Text>
          <View className="-mx-4">
            <Checkbox
              label="It is a forgotten declination"
              isOn={isDeclination}
              onChange={setSaysDeclination}
            />
          </View>
          {example && (
            <Text variant="strong">
              {`${example.name}: ${formatReading(example, notation)} becomes ${isValid ? formatReading(turnedBy(example, angleDeg), notation) : "…"}`}
            </Text>
          )}
          {turning.length < directed.length && (
            <Notice
              tone="caution"
              text={`This leaves out ${countOf(directed.length - turning.length, "record")} that already had a declination added.`}
            />
          )}
          {isLarge && !isDeclination && sidedCount > 0 && (
            <Notice
              tone="caution"
              text={`On ${countOf(sidedCount, "record")} the rake's end, the down side or the top turns with the plane. Check that side afterwards.`}
            />
          )}
        </>
      )}
    </Question>
  );
}

import { ErrorText } from "@outcrop/ui/text";
import { TextBox } from "@outcrop/ui/text-box";
import { useRef, useState, type Dispatch, type Ref, type SetStateAction } from "react";
import { Platform, View, type TextInput } from "react-native";
import { afterKey, type AngleInput } from "../keypad-entry";
import { useDraft, useFormSession, useProblem } from "../use-form";
import { Keypad } from "./keypad";

/** Where the next key goes, from the keypad or a keyboard, and whether it replaces what is there. */
interface Cursor {
  readonly input: AngleInput;
  readonly isFirstKey: boolean;
}

interface AngleFieldProps {
  readonly input: AngleInput;
  readonly label: string;
  readonly cursor: Cursor;
  readonly setCursor: Dispatch<SetStateAction<Cursor>>;
  readonly onEnter: () => void;
  readonly ref: Ref<TextInput>;
}

/** A real input, so that a hardware keyboard works, for which the system's keyboard stays down. */
function AngleField({ input, cursor, setCursor, onEnter, ...props }: AngleFieldProps) {
  const { change } = useFormSession();
  const text = useDraft((draft) => draft[input]);
  const isActive = cursor.input === input;
  const isWrong = useProblem(input) !== undefined;
  const startAfresh = () => setCursor({ input, isFirstKey: true });
  return (
    <TextBox
      {...props}
      isReading
      className="flex-1"
      state={isActive ? (isWrong ? "wrong" : "active") : "idle"}
      value={text}
      // Not `selectTextOnFocus`: browsers and Android apply that late, to digits already typed.
      selection={isActive && cursor.isFirstKey && text ? { start: 0, end: text.length } : undefined}
      onChangeText={(typed) => {
        setCursor({ input, isFirstKey: false });
        change({ [input]: typed });
      }}
      // On a tablet the focus event can arrive after the next digit, which it must not make first.
      onFocus={() => setCursor((now) => (now.input === input ? now : { input, isFirstKey: true }))}
      // A tablet's input reports a tap by the first of these, and a browser's by the second.
      onPressIn={startAfresh}
      onPointerUp={startAfresh}
      onSubmitEditing={onEnter}
      blurOnSubmit={false}
      autoFocus={input === "dipAmount"}
      showSoftInputOnFocus={false}
      inputMode={Platform.OS === "web" ? "none" : undefined}
    />
  );
}

function AngleProblem({ input }: { readonly input: AngleInput }) {
  return <ErrorText className="px-1">{useProblem(input)}</ErrorText>;
}

export function AngleEntry() {
  const { change, save } = useFormSession();
  const dipField = useRef<TextInput>(null);
  const directionField = useRef<TextInput>(null);
  const [cursor, setCursor] = useState<Cursor>({ input: "dipAmount", isFirstKey: true });

  function moveTo(input: AngleInput): void {
    setCursor({ input, isFirstKey: true });
    (input === "dipAmount" ? dipField : directionField).current?.focus();
  }

  function pressKey(key: string): void {
    const { input, isFirstKey } = cursor;
    if (isFirstKey) setCursor({ input, isFirstKey: false });
    change((draft) => ({ [input]: afterKey(draft[input], key, isFirstKey) }));
  }

  return (
    <View className="grow gap-1.5">
      <View className="flex-row gap-1.5">
        <AngleField
          ref={dipField}
          input="dipAmount"
          label="Dip"
          cursor={cursor}
          setCursor={setCursor}
          onEnter={() => moveTo("dipDirection")}
        />
        <AngleField
          ref={directionField}
          input="dipDirection"
          label="Dip direction"
          cursor={cursor}
          setCursor={setCursor}
          onEnter={save}
        />
      </View>
      <Keypad
        onKey={pressKey}
        onNext={() => moveTo(cursor.input === "dipAmount" ? "dipDirection" : "dipAmount")}
        onHorizontal={() => {
          change({ dipAmount: "0", dipDirection: "0" });
          moveTo("dipAmount");
        }}
      />
      {/* Below the keys, so that a message never moves one from under the finger. */}
      <AngleProblem input="dipAmount" />
      <AngleProblem input="dipDirection" />
    </View>
  );
}

import { ErrorText } from "@outcrop/ui/text";
import { TextField } from "@outcrop/ui/text-field";
import { useRef, useState, type Ref } from "react";
import { Platform, View, type TextInput } from "react-native";
import { afterKey, type AngleInput } from "../keypad-entry";
import { useDraft, useFormSession, useProblem } from "../use-form";
import { Keypad } from "./keypad";

interface AngleFieldProps {
  readonly input: AngleInput;
  readonly label: string;
  readonly isActive: boolean;
  readonly onFocus: () => void;
  readonly onEnter: () => void;
  readonly ref: Ref<TextInput>;
}

/** A real input, so that a hardware keyboard works, for which the system's keyboard stays down. */
function AngleField({ input, isActive, onEnter, ...props }: AngleFieldProps) {
  const { change } = useFormSession();
  const isWrong = useProblem(input) !== undefined;
  return (
    <TextField
      {...props}
      isReading
      className="flex-1"
      state={isActive ? (isWrong ? "wrong" : "active") : "idle"}
      value={useDraft((draft) => draft[input])}
      onChangeText={(text) => change({ [input]: text })}
      onSubmitEditing={onEnter}
      autoFocus={input === "dipAmount"}
      selectTextOnFocus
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
  const [active, setActive] = useState<AngleInput>("dipAmount");
  const isFirstKey = useRef(true);

  /** On a tablet the focus event can arrive after the next digit, which it must not make first. */
  function activate(input: AngleInput): void {
    if (input !== active) isFirstKey.current = true;
    setActive(input);
  }

  function moveTo(input: AngleInput): void {
    isFirstKey.current = true;
    setActive(input);
    (input === "dipAmount" ? dipField : directionField).current?.focus();
  }

  function pressKey(key: string): void {
    change((draft) => ({ [active]: afterKey(draft[active], key, isFirstKey.current) }));
    isFirstKey.current = false;
  }

  return (
    <View className="grow gap-1.5">
      <View className="flex-row gap-1.5">
        <AngleField
          ref={dipField}
          input="dipAmount"
          label="Dip"
          isActive={active === "dipAmount"}
          onFocus={() => activate("dipAmount")}
          onEnter={() => moveTo("dipDirection")}
        />
        <AngleField
          ref={directionField}
          input="dipDirection"
          label="Dip direction"
          isActive={active === "dipDirection"}
          onFocus={() => activate("dipDirection")}
          onEnter={() => save("close")}
        />
      </View>
      <Keypad
        onKey={pressKey}
        onNext={() => moveTo(active === "dipAmount" ? "dipDirection" : "dipAmount")}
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

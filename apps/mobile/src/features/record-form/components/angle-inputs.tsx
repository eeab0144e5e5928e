import { ATTRIBUTES, BUILT_IN, PLANE_ANGLES, symbolOf, type AngleKey } from "@outcrop/geology";
import { TextBox } from "@outcrop/ui/text-box";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type Dispatch,
  type Ref,
  type SetStateAction,
} from "react";
import { Platform, View, type TextInput } from "react-native";
import { useSteadyCallback } from "../../../lib/use-steady-callback";
import { useSettings } from "../../../state/settings";
import type { Draft } from "../draft";
import { draftAttitude } from "../reading";
import { keypadOrderOf } from "../shown-inputs";
import { useDraft, useFormSession, useProblem, useShownInputs } from "../use-form";
import { Keypad } from "./keypad";

const HORIZONTAL_PLANE = symbolOf(BUILT_IN.bedding, { dipAmount: 0, dipDirection: 0 });
const HORIZONTAL_LINE = symbolOf(
  { kind: "custom", planar: false, symbol: "lineation" },
  { plunge: 0, trend: 90 },
);

/** Where the next key goes, from the keypad or a keyboard, and whether it replaces what is there. */
interface Cursor {
  readonly angle: AngleKey;
  readonly isFirstKey: boolean;
}

interface AngleBoxProps {
  readonly angle: AngleKey;
  readonly cursor: Cursor;
  readonly setCursor: Dispatch<SetStateAction<Cursor>>;
  readonly onEnter: () => void;
  readonly autoFocus: boolean;
  readonly ref: Ref<TextInput>;
}

/** A real input, so that a hardware keyboard works, for which the system's keyboard stays down. */
function AngleBox({ angle, cursor, setCursor, onEnter, ...props }: AngleBoxProps) {
  const { setValue } = useFormSession();
  const { label, isAzimuth } = ATTRIBUTES[angle];
  const text = useDraft((draft) => draft[angle]);
  const isActive = cursor.angle === angle;
  const isWrong = useProblem(angle) !== undefined;
  const startAfresh = () => setCursor({ angle, isFirstKey: true });
  return (
    <TextBox
      {...props}
      label={label}
      isReading
      className={isAzimuth ? "grow basis-26" : "grow basis-20"}
      state={isWrong ? "wrong" : isActive ? "active" : "idle"}
      value={text}
      // Not `selectTextOnFocus`: browsers and Android apply that late, to digits already typed.
      selection={isActive && cursor.isFirstKey && text ? { start: 0, end: text.length } : undefined}
      onChangeText={(typed) => {
        setCursor({ angle, isFirstKey: false });
        setValue(angle, typed);
      }}
      // On a tablet the focus event can arrive after the next digit, which it must not make first.
      onFocus={() => setCursor((now) => (now.angle === angle ? now : { angle, isFirstKey: true }))}
      // A tablet's input reports a tap by the first of these, and a browser's by the second.
      onPressIn={startAfresh}
      onPointerUp={startAfresh}
      onSubmitEditing={onEnter}
      blurOnSubmit={false}
      showSoftInputOnFocus={false}
      // Otherwise an iPad shows its bar of shortcuts, over Save.
      disableKeyboardShortcuts
      inputMode={Platform.OS === "web" ? "none" : undefined}
    />
  );
}

/** The boxes of every angle that the type takes, and the one keypad that fills them. */
export function AngleInputs() {
  const { store, pressKey, setHorizontal, save } = useFormSession();
  const shown = useShownInputs();
  const [pair = PLANE_ANGLES] = shown.pairs;
  const order = keypadOrderOf(shown, useSettings().notation);
  // A horizontal plane has no rake.
  const angles = useDraft((draft) =>
    order.filter(
      (angle) =>
        !ATTRIBUTES[angle].attitudes ||
        draft[angle] !== "" ||
        draftAttitude(draft) !== "horizontal",
    ),
  );
  const [first = pair[0]] = angles;
  const boxes = useRef<Partial<Record<AngleKey, TextInput | null>>>({});
  const [cursor, setCursor] = useState<Cursor>({ angle: first, isFirstKey: true });
  if (!angles.includes(cursor.angle)) setCursor({ angle: first, isFirstKey: true });
  const angleAfter = (angle: AngleKey) => angles[angles.indexOf(angle) + 1];

  function moveTo(angle: AngleKey): void {
    setCursor({ angle, isFirstKey: true });
    boxes.current[angle]?.focus();
  }

  // After Swap the steepness may be still to come, and must not replace the direction.
  const followSwap = useEffectEvent((now?: Draft, before?: Draft) => {
    const [steepness, azimuth] = pair;
    if (now?.[steepness] === "" && now[azimuth] !== "" && now[azimuth] === before?.[steepness])
      moveTo(steepness);
  });
  useEffect(() => store.subscribe((now, before) => followSwap(now?.draft, before?.draft)), [store]);

  function enter(angle: AngleKey): void {
    const next = angleAfter(angle);
    if (next) moveTo(next);
    else save();
  }

  // With these, a key press does not render the keypad again.
  const onKey = useSteadyCallback((key: string) => {
    if (cursor.isFirstKey) setCursor({ ...cursor, isFirstKey: false });
    pressKey(cursor.angle, key, cursor.isFirstKey);
  });
  const onNext = useSteadyCallback(() => moveTo(angleAfter(cursor.angle) ?? first));
  const onHorizontal = useSteadyCallback(() => {
    setHorizontal(pair);
    moveTo(pair === PLANE_ANGLES ? first : pair[1]);
  });

  return (
    <View className="grow gap-1">
      <View className="flex-row flex-wrap gap-1">
        {angles.map((angle) => (
          <AngleBox
            key={angle}
            ref={(box) => void (boxes.current[angle] = box)}
            angle={angle}
            cursor={cursor}
            setCursor={setCursor}
            onEnter={() => enter(angle)}
            autoFocus={angle === first}
          />
        ))}
      </View>
      <Keypad
        horizontalSymbol={pair === PLANE_ANGLES ? HORIZONTAL_PLANE : HORIZONTAL_LINE}
        onKey={onKey}
        onNext={onNext}
        onHorizontal={onHorizontal}
      />
    </View>
  );
}

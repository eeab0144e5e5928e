import { Picker } from "@react-native-picker/picker";
import { useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";
import { useThemeColor } from "../../theme";
import { TapArea } from "../pressable";
import { LockHint } from "./lock-hint";
import { useWheelLock } from "./use-wheel-lock";
import { WHEEL_HEIGHT_DP, type WheelProps } from "./wheel-props";

/** The picker reports only once it is at rest, and not at all after a touch that did not turn it. */
const LONGEST_SPIN_MS = 4000;

export function Wheel({ label, options, value, needsTap, onChange, onTurningChange }: WheelProps) {
  const ink = useThemeColor("ink");
  const { isLocked, keepFree } = useWheelLock(needsTap);
  const spin = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isTurning = useRef(false);

  function setTurning(isNowTurning: boolean): void {
    clearTimeout(spin.current);
    if (isNowTurning !== isTurning.current) onTurningChange?.(isNowTurning);
    isTurning.current = isNowTurning;
  }

  function letGo(): void {
    keepFree();
    clearTimeout(spin.current);
    spin.current = setTimeout(() => setTurning(false), LONGEST_SPIN_MS);
  }

  const stop = useEffectEvent(() => setTurning(false));
  useEffect(() => () => stop(), []);

  return (
    <View>
      <View
        onTouchStart={() => setTurning(true)}
        onTouchMove={keepFree}
        onTouchEnd={letGo}
        onTouchCancel={letGo}
      >
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(chosen) => {
            onChange(chosen);
            setTurning(false);
          }}
          itemStyle={{ height: WHEEL_HEIGHT_DP, fontSize: 18, color: ink }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} color={ink} />
          ))}
        </Picker>
      </View>
      {isLocked && (
        <TapArea accessible={false} className="absolute inset-0" onPress={keepFree}>
          <LockHint />
        </TapArea>
      )}
    </View>
  );
}

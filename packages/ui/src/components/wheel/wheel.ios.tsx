import { Picker } from "@react-native-picker/picker";
import { useThemeColor } from "../../theme";
import { WHEEL_HEIGHT_DP, type WheelProps } from "./wheel-props";

export function Wheel({ label, options, value, onChange }: WheelProps) {
  const ink = useThemeColor("ink");
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      itemStyle={{ height: WHEEL_HEIGHT_DP, fontSize: 18, color: ink }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} color={ink} />
      ))}
    </Picker>
  );
}

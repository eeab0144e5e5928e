import Feather from "@expo/vector-icons/Feather";
import { withUniwind } from "uniwind";
import { TONES, type Tone } from "../text";

const StyledFeather = withUniwind(Feather);

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly tone?: Tone;
  readonly size?: number;
}

export function Icon({ name, tone = "ink", size = 20 }: IconProps) {
  return <StyledFeather aria-hidden name={name} size={size} className={TONES[tone]} />;
}

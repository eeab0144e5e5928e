import { CUSTOM_SYMBOLS, type CustomSymbol } from "@outcrop/geology";
import { Segments, type ChoiceProps } from "@outcrop/ui/segments";
import { useWindowDimensions } from "react-native";
import { NewTypeSymbol } from "../../../components/type-symbol";

const FOUR_ACROSS_FROM_DP = 350;

const OPTIONS = Object.values(CUSTOM_SYMBOLS).map(({ symbol, name, shape }) => ({
  value: symbol,
  label: name,
  picture: <NewTypeSymbol type={{ kind: "custom", planar: shape === "plane", symbol }} />,
}));

export function SymbolChoice(props: Pick<ChoiceProps<CustomSymbol>, "value" | "onChange">) {
  const { width, fontScale } = useWindowDimensions();
  const perRow = width / fontScale >= FOUR_ACROSS_FROM_DP ? 4 : 2;
  return <Segments label="Symbol" options={OPTIONS} perRow={perRow} {...props} />;
}

import { SymbolIcon } from "@outcrop/ui/symbol";
import { useThemeColor } from "@outcrop/ui/theme";
import { useRecordTypes } from "../state/record-types";

/** A record type's symbol as a key shows it: striking east–west, in the colour of text. */
export function TypeSymbol({ typeId }: { readonly typeId: string }) {
  const symbol = useRecordTypes().symbolFor({ typeId, dipAmount: 45, dipDirection: 0 });
  return (
    <SymbolIcon
      symbol={symbol}
      color={useThemeColor("ink")}
      hasHalo={false}
      width={48}
      height={symbol.typeLabel ? 28 : 24}
    />
  );
}

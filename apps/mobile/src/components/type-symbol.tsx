import { symbolOf, type DescribedType, type SymbolGeometry } from "@outcrop/geology";
import { SymbolIcon } from "@outcrop/ui/symbol";
import { useThemeColor } from "@outcrop/ui/theme";
import { useRecordTypes } from "../state/record-types";

/** A plane that strikes, and a line that trends, to the east: both fit a low, wide box. */
const EXAMPLE = { dipAmount: 45, dipDirection: 0, plunge: 45, trend: 90 };

function InkedSymbol({ symbol }: { readonly symbol: SymbolGeometry }) {
  return (
    <SymbolIcon
      symbol={symbol}
      color={useThemeColor("ink")}
      hasHalo={false}
      width={48}
      height={26}
    />
  );
}

/** A record type's symbol and mark as a key shows them, in the colour of text. */
export function TypeSymbol({ typeId }: { readonly typeId: string }) {
  return <InkedSymbol symbol={useRecordTypes().symbolFor({ typeId, ...EXAMPLE })} />;
}

/** The same for a type that is not stored yet. */
export function NewTypeSymbol({ type }: { readonly type: DescribedType }) {
  return <InkedSymbol symbol={symbolOf(type, EXAMPLE)} />;
}

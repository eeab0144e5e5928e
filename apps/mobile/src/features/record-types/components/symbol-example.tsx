import { symbolOf, type DescribedType } from "@outcrop/geology";
import { SymbolIcon } from "@outcrop/ui/symbol";
import { useThemeColor } from "@outcrop/ui/theme";

/** A plane that strikes, and a line that trends, to the east: both fit a low, wide box. */
const EXAMPLE = { dipAmount: 45, dipDirection: 0, plunge: 45, trend: 90 };

/** The symbol of a type that may not be stored yet. */
export function SymbolExample({ symbol }: Required<Pick<DescribedType, "symbol">>) {
  const geometry = symbolOf({ kind: "custom", planar: false, symbol }, EXAMPLE);
  return (
    <SymbolIcon
      symbol={geometry}
      color={useThemeColor("ink")}
      hasHalo={false}
      width={48}
      height={26}
    />
  );
}

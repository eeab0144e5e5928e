import { Sheet } from "@outcrop/ui/sheet";
import type { MapLayout } from "../map-layout";
import { useIsFormOpen, useMapSession, useMapState } from "../use-map-session";
import { FilterChoices } from "./filter-choices";
import { AreaRecords, RecordsUnderFinger } from "./map-panel";
import { ToolList } from "./toolbar";

const TOOLS_HEIGHT_DP = 420;

export function MapSheets({ layout: { isSplit, viewport } }: { readonly layout: MapLayout }) {
  const { closeSheet, closePanel } = useMapSession();
  const sheet = useMapState("sheet");
  const panel = useMapState("panel");
  const tallDp = Math.max(TOOLS_HEIGHT_DP, viewport.height * 0.72);

  if (useIsFormOpen()) return null;
  if (sheet === "tools")
    return (
      <Sheet key={sheet} label="Tool list" heightDp={TOOLS_HEIGHT_DP} onClose={closeSheet}>
        <ToolList />
      </Sheet>
    );
  if (sheet === "filter")
    return (
      <Sheet
        key={sheet}
        label="Filter choices"
        heightDp={isSplit ? viewport.height - 80 : tallDp}
        leftDp={isSplit ? viewport.width : undefined}
        onClose={closeSheet}
      >
        <FilterChoices onDone={closeSheet} />
      </Sheet>
    );
  if (isSplit) return null;
  if (sheet === "list")
    return (
      <Sheet key={sheet} label="Record list" heightDp={tallDp} onClose={closeSheet}>
        <AreaRecords onClose={closeSheet} />
      </Sheet>
    );
  if (panel.kind !== "choice") return null;
  return (
    <Sheet label="Choose a record" heightDp={TOOLS_HEIGHT_DP} onClose={closePanel}>
      <RecordsUnderFinger records={panel.records} />
    </Sheet>
  );
}

import { Sheet } from "@outcrop/ui/sheet";
import { useIsFormOpen } from "../../record-form/use-form";
import type { MapLayout } from "../map-layout";
import { useMapSession, useMapState } from "../use-map-session";
import { AreaRecords } from "./area-records";
import { FilterChoices } from "./filter-choices";
import { ToolList } from "./toolbar";

const TOOLS_HEIGHT_DP = 484;

export function BottomSheets({
  layout: { isSplit, viewport, canvasSize },
}: {
  readonly layout: MapLayout;
}) {
  const { closeSheet } = useMapSession();
  const sheet = useMapState("sheet");
  const tallDp = Math.max(TOOLS_HEIGHT_DP, canvasSize.height * 0.72);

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
  if (isSplit || sheet !== "list") return null;
  return (
    <Sheet key={sheet} label="Record list" heightDp={tallDp} onClose={closeSheet}>
      <AreaRecords onClose={closeSheet} />
    </Sheet>
  );
}

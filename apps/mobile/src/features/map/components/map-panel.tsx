import { countOf, type Timeline } from "@outcrop/geology";
import { IconButton } from "@outcrop/ui/button";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PanelHeader } from "../../../components/panel-header";
import { RecordDetail } from "../../record-detail/record-detail";
import { RecordForm } from "../../record-form/record-form";
import { RecordList } from "../../record-list/record-list";
import { RecordRows } from "../../record-list/record-rows";
import type { MapLayout } from "../map-layout";
import { useIsFormOpen, useMapSession, useMapState } from "../use-map-session";

export function AreaRecords({ onClose }: { readonly onClose?: () => void }) {
  const { setQuery, selectInList } = useMapSession();
  return (
    <RecordList
      query={useMapState("query")}
      onQueryChange={setQuery}
      selected={useMapState("selected")}
      onPress={selectInList}
      onClose={onClose}
    />
  );
}

export function RecordsUnderFinger({ records }: { readonly records: Timeline }) {
  const { closePanel, selectOnMap } = useMapSession();
  return (
    <View role="region" aria-label="Records here" className="flex-1 pt-2">
      <PanelHeader title={`${countOf(records.length, "record")} here`}>
        <IconButton label="Close" icon="x" onPress={closePanel} />
      </PanelHeader>
      <RecordRows
        key={records[0]?.id}
        records={records}
        selected={useMapState("selected")}
        onPress={(record) => selectOnMap([record])}
      />
    </View>
  );
}

function PanelContent({ isSplit, panelWidth }: MapLayout) {
  const { form, deleteRecord, closePanel } = useMapSession();
  const panel = useMapState("panel");
  const selected = useMapState("selected");

  if (useIsFormOpen()) return <RecordForm widthDp={panelWidth} />;
  if (panel.kind === "detail" && selected) {
    return (
      <RecordDetail
        key={selected.id}
        record={selected}
        onEdit={form.openEdit}
        onDuplicate={form.openDuplicate}
        onDelete={deleteRecord}
        onClose={closePanel}
      />
    );
  }
  if (!isSplit) return null;
  return panel.kind === "choice" ? <RecordsUnderFinger records={panel.records} /> : <AreaRecords />;
}

/** One view is the side panel in landscape and the page in portrait, so turning remounts nothing. */
export function MapPanel({
  layout,
  isShown,
}: {
  readonly layout: MapLayout;
  readonly isShown: boolean;
}) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      aria-hidden={!isShown}
      pointerEvents={isShown ? "auto" : "none"}
      // Not `hidden`: that would reset the scroll of a form that has stepped aside, and turn its wheels.
      className={`absolute inset-y-0 right-0 bg-ground ${layout.isSplit ? "border-l border-line" : ""} ${isShown ? "" : "opacity-0"}`}
      style={{
        width: layout.panelWidth,
        paddingTop: top,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: layout.isSplit ? 0 : left,
      }}
    >
      <PanelContent {...layout} />
    </View>
  );
}

import { countOf, type LatLon } from "@outcrop/geology";
import { isInBounds, visibleBounds, type Camera } from "@outcrop/mobile/map";
import { IconButton } from "@outcrop/ui/button";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { outOfSightIf } from "../../../components/out-of-sight";
import { PanelHeader } from "../../../components/panel-header";
import { deletion } from "../../corrections/corrections";
import { RecordDetail } from "../../record-detail/record-detail";
import { RecordForm } from "../../record-form/record-form";
import { useIsFormOpen } from "../../record-form/use-form";
import { RecordRows } from "../../record-list/record-rows";
import { StereonetPanel } from "../../stereonet/stereonet-panel";
import { LIST_WIDTH_DP, type MapLayout } from "../map-layout";
import { topPanelOf, type Crowd } from "../map-state";
import {
  useMapSession,
  useMapState,
  useShownRecord,
  useShownRecords,
  useTopPanel,
} from "../use-map-session";
import { AreaRecords } from "./area-records";
import { MapCover } from "./map-cover";

const EDGE_DP = 1;
const EDGES = { side: "border-l border-line", bottom: "border-t border-line", page: "" };

function CrowdList({ ids }: Pick<Crowd, "ids">) {
  const { closePanel, openDetail } = useMapSession();
  const records = useShownRecords(ids);
  return (
    <View role="region" aria-label="Records here" className="flex-1 pt-2">
      <PanelHeader title={`${countOf(records.length, "record")} here`}>
        <IconButton label="Close" icon="x" onPress={closePanel} />
      </PanelHeader>
      <RecordRows
        key={records[0]?.id}
        records={records}
        isListed={({ id }) => ids.has(id)}
        selected={useShownRecord("selectedId")}
        onPress={(record) => openDetail(record, "reveal")}
      />
    </View>
  );
}

interface PanelContentProps {
  readonly layout: MapLayout;
  /** Where the camera last came to rest. */
  readonly view: Camera;
}

function AreaStereonet({ layout, view }: PanelContentProps) {
  const { select, openDetail, closePanel } = useMapSession();
  const bounds = visibleBounds(view, layout.viewport);
  return (
    <StereonetPanel
      isInView={(place: LatLon) => isInBounds(place, bounds)}
      selected={useShownRecord("selectedId")}
      onSelect={select}
      onOpen={(record) => openDetail(record, "reveal")}
      onClose={closePanel}
    />
  );
}

function PanelContent({ layout, view }: PanelContentProps) {
  const { form, correct, closePanel } = useMapSession();
  const panel = useTopPanel();
  const crowd = useMapState("crowd");
  const selected = useShownRecord("selectedId");

  if (panel === "form") return <RecordForm widthDp={layout.panel.width} />;
  if (panel === "detail" && selected) {
    return (
      <RecordDetail
        key={selected.id}
        record={selected}
        coversMap={!layout.isSplit}
        onEdit={form.openEdit}
        onAddHere={form.addHere}
        onDuplicate={form.openDuplicate}
        onDelete={(record) => correct(deletion([record]))}
        onClose={closePanel}
      />
    );
  }
  if (crowd) return <CrowdList ids={crowd.ids} />;
  return panel === "stereonet" ? <AreaStereonet layout={layout} view={view} /> : null;
}

/** It waits unseen under the form, so that Save has one row to add and not the whole list. */
function SideList() {
  const isDue = useStore(useMapSession().store, (state) => topPanelOf(state, false) === "list");
  const isHidden = useIsFormOpen();
  const { top, right, bottom } = useSafeAreaInsets();
  if (!isDue) return null;
  return (
    <View
      {...outOfSightIf(isHidden, "absolute")}
      style={{ top, right, bottom, width: LIST_WIDTH_DP - EDGE_DP }}
    >
      <AreaRecords />
    </View>
  );
}

/** One view is the side panel in landscape and the page in portrait, so turning remounts nothing. */
export function MapPanel({
  isShown,
  isFilled,
  layout,
  view,
}: PanelContentProps & { readonly isShown: boolean; readonly isFilled: boolean }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { place, width, height } = layout.panel;
  return (
    <View
      aria-hidden={!isShown}
      pointerEvents={isShown ? "auto" : "none"}
      // Not `hidden`: that would reset the scroll of a form that has stepped aside, and turn its wheels.
      className={`absolute bottom-0 right-0 bg-ground ${EDGES[place]} ${isShown ? "" : "opacity-0"}`}
      style={{
        width,
        height: place === "bottom" ? height : "100%",
        paddingTop: place === "bottom" ? 0 : top,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: place === "side" ? 0 : left,
      }}
    >
      {place !== "page" && <MapCover className="absolute inset-0" />}
      {isFilled && <PanelContent layout={layout} view={view} />}
      {isFilled && layout.isSplit && <SideList />}
    </View>
  );
}

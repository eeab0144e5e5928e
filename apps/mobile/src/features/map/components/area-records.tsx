import { Button } from "@outcrop/ui/button";
import { ToastOutlet } from "@outcrop/ui/toast-outlet";
import { router } from "expo-router";
import { View } from "react-native";
import { useAreaData, useOpenArea } from "../../../state/open-area-context";
import { CorrectionBar } from "../../corrections/correction-bar";
import { RecordList } from "../../record-list/record-list";
import { useMapSession, useMapState, useShownRecord, useShownRecords } from "../use-map-session";

function ListTools() {
  const { setTicked, closeSheet } = useMapSession();
  const params = { areaId: useOpenArea().area.id };
  return (
    <View className="flex-row flex-wrap justify-between px-2">
      <Button
        label="Select"
        icon="check-square"
        variant="link"
        disabled={useAreaData("shown").length === 0}
        onPress={() => setTicked(new Set())}
      />
      <Button
        label="Recently deleted"
        variant="link"
        tone="muted"
        onPress={() => {
          closeSheet();
          router.navigate({ pathname: "/areas/[areaId]/recently-deleted", params });
        }}
      />
    </View>
  );
}

function TickedTools({ ids }: { readonly ids: ReadonlySet<string> }) {
  return <CorrectionBar records={useShownRecords(ids)} onCorrect={useMapSession().correct} />;
}

/** With `onClose`, it is in a sheet over the map and its messages. */
export function AreaRecords({ onClose }: { readonly onClose?: () => void }) {
  const { setQuery, setTicked, openDetail } = useMapSession();
  const tickedIds = useMapState("tickedIds");
  return (
    <>
      <RecordList
        query={useMapState("query")}
        onQueryChange={setQuery}
        selected={useShownRecord("selectedId")}
        onOpen={(record) => openDetail(record, "approach")}
        tickedIds={tickedIds}
        onTickedChange={setTicked}
        onClose={onClose}
      />
      {onClose && <ToastOutlet isFloating />}
      <View className="border-t border-line">
        {tickedIds ? <TickedTools ids={tickedIds} /> : <ListTools />}
      </View>
    </>
  );
}

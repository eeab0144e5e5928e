import { Button } from "@outcrop/ui/button";
import { ToastOutlet } from "@outcrop/ui/toast-outlet";
import { router } from "expo-router";
import { View } from "react-native";
import { useAreaData, useOpenArea } from "../../../state/open-area-context";
import { CorrectionBar } from "../../corrections/correction-bar";
import { useIsFormOpen } from "../../record-form/use-form";
import { RecordList } from "../../record-list/record-list";
import { useSearch } from "../../record-list/use-search";
import { useMapSession, useMapState, useShownRecord } from "../use-map-session";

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

/** With `onClose`, it is in a sheet over the map and its messages. */
export function AreaRecords({ onClose }: { readonly onClose?: () => void }) {
  const { setQuery, setTicked, openDetail, scrollMemory, setCorrecting, correct } = useMapSession();
  const tickedIds = useMapState("tickedIds");
  const query = useMapState("query");
  const search = useSearch(query);
  const ticked = tickedIds && search.found.filter(({ id }) => tickedIds.has(id));
  return (
    <>
      <RecordList
        query={query}
        onQueryChange={setQuery}
        isCovered={useIsFormOpen()}
        search={search}
        scrollMemory={scrollMemory}
        selected={useShownRecord("selectedId")}
        justSavedId={useMapState("justSavedId")}
        onOpen={(record) => openDetail(record, "approach")}
        tickedIds={tickedIds}
        tickedCount={ticked?.length ?? 0}
        onTickedChange={setTicked}
        onClose={onClose}
      />
      {onClose && <ToastOutlet isFloating />}
      <View className="border-t border-line">
        {ticked ? (
          <CorrectionBar records={ticked} onAsk={setCorrecting} onCorrect={correct} />
        ) : (
          <ListTools />
        )}
      </View>
    </>
  );
}

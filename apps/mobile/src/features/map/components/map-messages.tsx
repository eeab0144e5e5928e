import { formatCount, isFiltering, NO_FILTER } from "@outcrop/geology";
import { Banner } from "@outcrop/ui/banner";
import { Button } from "@outcrop/ui/button";
import { ToastOutlet } from "@outcrop/ui/toast-outlet";
import { useState } from "react";
import { FaultNotice } from "../../../components/fault-notice";
import type { BaseMapBanner } from "../../../state/base-maps";
import { useAreaData, useOpenArea } from "../../../state/open-area-context";
import { useIsPlacing } from "../../record-form/use-form";
import { useMapSession } from "../use-map-session";

function FilterBanner() {
  const { setFilter } = useOpenArea();
  const counts = `${formatCount(useAreaData("shown").length)} of ${formatCount(useAreaData("records").length)}`;
  if (!isFiltering(useAreaData("filter"))) return null;
  return (
    <Banner icon="filter" text={counts}>
      <Button label="Clear" variant="link" onPress={() => setFilter(NO_FILTER)} />
    </Banner>
  );
}

export interface MapMessagesProps {
  readonly banner?: BaseMapBanner;
  /** A page lies over the whole map, so toasts wait instead of passing unseen. */
  readonly isCovered: boolean;
}

export function MapMessages({ banner, isCovered }: MapMessagesProps) {
  const { form } = useMapSession();
  const [faults] = useState(useOpenArea().faults);
  return (
    <>
      {useIsPlacing() && (
        <Banner icon="map-pin" text="Long-press the map where the record belongs">
          <Button label="Back to form" variant="link" onPress={form.stopPlacing} />
        </Banner>
      )}
      <FaultNotice faults={faults} />
      <FilterBanner />
      {banner && <Banner icon={banner.icon} text={banner.text} detail={banner.cause} />}
      {!isCovered && <ToastOutlet />}
    </>
  );
}

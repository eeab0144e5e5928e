import { exportStem } from "@outcrop/csv";
import { currentDay } from "@outcrop/geology";
import { mapSheetSvg, scaleToFit, sheetFrameOf, type Paper } from "@outcrop/mobile/map-sheet";
import { exportFiles } from "@outcrop/mobile/sharing";
import { tilesAtHand, withoutWebp } from "@outcrop/mobile/tiles";
import { useCallback, useState } from "react";
import { useLoaded } from "../../lib/use-loaded";
import { useTask } from "../../lib/use-task";
import { useBaseMap } from "../../state/base-maps";
import { lastView } from "../../state/last-view";
import { useOpenArea } from "../../state/open-area-context";
import { useRecordTypes } from "../../state/record-types";
import { useSettings } from "../../state/settings";
import { useMapLayout } from "../map/use-map-layout";

const NO_TILES =
  " It has no base map, since this device has no tiles for that ground at that scale.";

export function useMapSheetController() {
  const { area, data } = useOpenArea();
  const { types } = useRecordTypes();
  const { symbolSize, showsNames, distanceUnit } = useSettings();
  const baseMap = useBaseMap(area.id);
  const { viewport } = useMapLayout();
  const view = useLoaded(useCallback(() => lastView(area.id).read(), [area.id])).value;
  const [paper, setPaper] = useState<Paper>("A4");
  const [chosenScale, setScale] = useState<number>();
  const [outcome, setOutcome] = useState<string>();
  const task = useTask();

  if (!view) return undefined;
  const fittingScale = scaleToFit(paper, view, viewport);
  const scale = chosenScale ?? fittingScale;

  const start = () =>
    task.run(async (stage) => {
      setOutcome(undefined);
      const frame = sheetFrameOf(paper, view, scale);
      const { camera, viewport: shownDp } = frame;
      const found = await tilesAtHand(baseMap, camera, shownDp, stage("Gathering the base map"));
      const tiles = await withoutWebp(found, stage("Drawing the map sheet"));
      const { records, shown, formations } = data.getState();
      const day = currentDay();
      const text = mapSheetSvg(frame, {
        title: area.name,
        day,
        records: shown,
        areaRecordCount: records.length,
        types,
        formations,
        symbolSize,
        showsNames,
        distanceUnit,
        tiles,
        credit: baseMap.credit,
      });
      const name = `${exportStem(area.name, day)}_map_${paper}_${scale}.svg`;
      await exportFiles({ files: [{ name, mimeType: "image/svg+xml", text }] });
      setOutcome(
        `Made ${name}. Print it at 100% to keep the scale.${tiles.length > 0 ? "" : NO_TILES}`,
      );
    });

  return { paper, setPaper, scale, fittingScale, setScale, outcome, task, start };
}

import { exportStem, formationsCsv, photoFileNames, recordsCsv } from "@outcrop/csv";
import { countOf, formatIsoTime, observedTimeOf, type Timeline } from "@outcrop/geology";
import { deliver, type CopiedFile, type Delivery, type TextFile } from "@outcrop/mobile/sharing";
import { useState } from "react";
import { useTask } from "../../lib/use-task";
import { useAreaData, useOpenArea } from "../../state/open-area-context";
import { useRecordTypes } from "../../state/record-types";
import { repository } from "../../state/services";

interface ExportChoices {
  readonly records: boolean;
  readonly formations: boolean;
  readonly photos: boolean;
  readonly scope: "all" | "filter";
}

const OUTCOMES: Readonly<Record<Exclude<Delivery, "cancelled">, string>> = {
  offered: "Handed to the share sheet:",
  "saved-to-folder": "Saved in the folder that you chose:",
  downloaded: "Downloaded:",
};

/** A photo whose file is lost must not hold up the export of everything else. */
async function photoFilesOf(areaId: string, records: Timeline) {
  const found: CopiedFile[] = [];
  const missing: string[] = [];
  for (const [photo, name] of photoFileNames(records)) {
    await repository.photoFiles.uriOf(areaId, photo).then(
      (uri) => found.push({ name, uri }),
      () => missing.push(name),
    );
  }
  return { found, missing };
}

export function useExportController() {
  const { area } = useOpenArea();
  const { types } = useRecordTypes();
  const formations = useAreaData("formations");
  const [choices, setChoices] = useState<ExportChoices>({
    records: true,
    formations: false,
    photos: false,
    scope: "all",
  });
  const records = useAreaData(choices.scope === "all" ? "records" : "shown");
  const [outcome, setOutcome] = useState<string>();
  const task = useTask();

  const start = () =>
    task.run(async (stage) => {
      setOutcome(undefined);
      const name = exportStem(area.name, formatIsoTime(observedTimeOf(new Date())).slice(0, 10));
      const tables: TextFile[] = [];
      if (choices.records)
        tables.push({
          name: `${name}_records.csv`,
          text: await recordsCsv(
            { area, formations, types, records },
            stage("Writing the records"),
          ),
        });
      if (choices.formations)
        tables.push({ name: `${name}_formations.csv`, text: formationsCsv(formations) });
      const { found, missing } = await photoFilesOf(
        area.id,
        choices.records && choices.photos ? records : [],
      );

      const delivery = await deliver(
        { name, tables, photos: found },
        stage("Handing over the files"),
      );
      if (delivery === "cancelled") return;
      const sent = [
        ...tables.map((table) => table.name),
        found.length > 0 && countOf(found.length, "photo"),
      ];
      setOutcome(`${OUTCOMES[delivery]} ${sent.filter(Boolean).join(", ")}`);
      if (missing.length > 0)
        throw new Error(`These photos are no longer on this device: ${missing.join(", ")}`);
    });

  return {
    choices,
    choose: (change: Partial<ExportChoices>) => setChoices({ ...choices, ...change }),
    records,
    outcome,
    task,
    start,
  };
}

import {
  exportStem,
  formationsCsv,
  needsDetailColumns,
  photoFileNames,
  recordsCsv,
} from "@outcrop/csv";
import { countOf, currentDay } from "@outcrop/geology";
import { exportFiles, type ExportOutcome } from "@outcrop/mobile/sharing";
import { useMemo, useState } from "react";
import { useTask } from "../../lib/use-task";
import { useAreaData, useOpenArea } from "../../state/open-area-context";
import { useRecordTypes } from "../../state/record-types";

interface ExportChoices {
  readonly records: boolean;
  /** Until the user says, it follows what the records need. */
  readonly details?: boolean;
  readonly formations: boolean;
  readonly photos: boolean;
  readonly scope: "all" | "filter";
}

const OUTCOMES: Readonly<Record<Exclude<ExportOutcome["status"], "cancelled">, string>> = {
  shared: "Handed to the share sheet:",
  "saved-to-folder": "Saved in the folder that you chose:",
  downloaded: "Downloaded:",
};

const csvFile = (name: string, text: string) =>
  ({ name: `${name}.csv`, mimeType: "text/csv", text }) as const;

export function useExportController() {
  const opened = useOpenArea();
  const { area } = opened;
  const { types } = useRecordTypes();
  const formations = useAreaData("formations");
  const [choices, setChoices] = useState<ExportChoices>({
    records: true,
    formations: false,
    photos: false,
    scope: "all",
  });
  const records = useAreaData(choices.scope === "all" ? "records" : "shown");
  const needsDetails = useMemo(() => needsDetailColumns({ records, types }), [records, types]);
  const hasDetailColumns = choices.details ?? needsDetails;
  const [outcome, setOutcome] = useState<string>();
  const task = useTask();

  const start = () =>
    task.run(async (stage) => {
      setOutcome(undefined);
      const stem = exportStem(area.name, currentDay());
      // Part of an area must never replace, or pass for, the same day's whole export.
      const recordsStem = choices.scope === "all" ? stem : `${stem}_filtered`;
      const files = [];
      if (choices.records) {
        const source = { area, formations, types, records, hasDetailColumns };
        const text = await recordsCsv(source, stage("Writing the records"));
        files.push(csvFile(`${recordsStem}_records`, text));
      }
      if (choices.formations) files.push(csvFile(`${stem}_formations`, formationsCsv(formations)));
      const photos = Array.from(
        photoFileNames(choices.records && choices.photos ? records : []),
        ([photo, name]) => ({ name, read: () => opened.photos.read(photo) }),
      );

      const { status, missing } = await exportFiles(
        { files, photos, folderName: recordsStem },
        stage("Handing over the files"),
      );
      if (status === "cancelled") return;
      const photoCount = photos.length - missing.length;
      const sent = [
        ...files.map(({ name }) => name),
        photoCount > 0 && countOf(photoCount, "photo"),
      ];
      setOutcome(`${OUTCOMES[status]} ${sent.filter(Boolean).join(", ")}`);
      if (missing.length > 0)
        throw new Error(`These photos are no longer on this device: ${missing.join(", ")}`);
    });

  return {
    choices,
    choose: (change: Partial<ExportChoices>) => setChoices({ ...choices, ...change }),
    records,
    needsDetails,
    hasDetailColumns,
    outcome,
    task,
    start,
  };
}

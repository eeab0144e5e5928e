import { exportStem, formationsCsv, recordsCsv } from "@outcrop/csv";
import { BUILT_IN_TYPES } from "@outcrop/geology";
import { photoName, type BackupServices } from "@outcrop/mobile/backup";

/** A backup's CSV files are an export's, but name the photos as the backup does. */
export const backupCsv: Pick<BackupServices, "fileStem" | "csvOf"> = {
  fileStem: exportStem,
  async csvOf(table, contents, onProgress) {
    if (table === "formations") return formationsCsv(contents.formations);
    const types = [...BUILT_IN_TYPES, ...contents.types];
    return recordsCsv({ ...contents, types, photoNameOf: photoName }, onProgress);
  },
};

import type { OnProgress } from "@outcrop/geology";
import type { Repository } from "../storage";
import type { Table } from "./file-names";
import type { Notebook } from "./notebook-file";

export type AreaEntities = Pick<Notebook, "area" | "formations" | "types" | "records">;

/** What writing a backup needs from the layers beside this one. */
export interface BackupServices {
  readonly repository: Repository;
  /** `North-Ridge_<suffix>`. */
  fileStem(areaName: string, suffix: string): string;
  csvOf(table: Table, contents: AreaEntities, onProgress: OnProgress): Promise<string>;
}

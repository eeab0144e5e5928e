import type { Formation, OutcropRecord, OnProgress, RecordFilter } from "@outcrop/geology";
import type { Batch, Repository } from "@outcrop/mobile/storage";
import { createStore } from "zustand/vanilla";
import { areaDataOf, withFilter, withFormations, withRecordChange } from "./area-data";

export type OpenArea = Awaited<ReturnType<typeof openArea>>;

/** Loads an area. Each action changes what the screens show only once the repository has it. */
export async function openArea(repository: Repository, areaId: string) {
  const area = await repository.areas.get(areaId);
  if (!area) throw new Error("This mapping area is not on this device.");
  const load = async () =>
    areaDataOf(await repository.formations.list(areaId), await repository.records.list(areaId));
  const loaded = await load();
  const data = createStore(() => loaded);

  async function reloadFormations(): Promise<void> {
    const formations = await repository.formations.list(areaId);
    data.setState((state) => withFormations(state, formations));
  }

  function replace(id: string | undefined, after: OutcropRecord | undefined): void {
    data.setState((state) => {
      const before =
        id === undefined ? undefined : state.records.findLast((record) => record.id === id);
      return withRecordChange(state, before, after);
    });
  }

  return {
    area,
    data,
    setFilter: (filter: RecordFilter) => data.setState((state) => withFilter(state, filter)),

    /** What `onSaved` changes joins the same render, so the map places its symbols once. */
    async saveRecord(
      record: OutcropRecord,
      onSaved: (saved: OutcropRecord) => void,
    ): Promise<void> {
      const existing = await repository.records.get(areaId, record.id);
      const saved = await repository.records.save(record);
      replace(existing?.id, saved);
      onSaved(saved);
    },
    async deleteRecord(id: string): Promise<void> {
      await repository.records.delete(areaId, id);
      replace(id, undefined);
    },
    async saveFormations(formations: readonly Formation[]): Promise<void> {
      await repository.saveBatch(areaId, { formations });
      await reloadFormations();
    },
    async deleteFormation(id: string) {
      const outcome = await repository.formations.delete(areaId, id);
      await reloadFormations();
      return outcome;
    },
    async saveImport(batch: Batch, onProgress: OnProgress): Promise<void> {
      await repository.saveBatch(areaId, batch, onProgress);
      data.setState({ ...(await load()), arrivals: batch.records }, true);
    },
  };
}

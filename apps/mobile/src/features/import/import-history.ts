import type { ImportReport } from "@outcrop/csv";
import { logging } from "@outcrop/mobile/errors";
import { createStore } from "zustand";
import { lastImport, type LastImport } from "../../state/last-import";
import type { OpenArea, Undoable } from "../../state/open-area";

interface HistoryState {
  readonly last?: LastImport;
  readonly undo?: Undoable["undo"];
}

function createImportHistory(areaId: string) {
  const stored = lastImport(areaId);
  const state = createStore<HistoryState>(() => ({}));
  void stored.read().then((last) => state.setState((now) => ({ last, ...now })));

  function keep(last: LastImport, undo?: Undoable["undo"]): void {
    state.setState({ last, undo });
    stored.write(last).catch(logging("Keeping an import's report"));
  }

  return {
    state,
    add: (fileName: string, report: ImportReport, undo: Undoable["undo"] | undefined) =>
      keep({ ...report, fileName, errorCount: report.errors.length }, undo),
    async undoLast(): Promise<void> {
      const { last, undo } = state.getState();
      if (!last || !undo) return;
      const { notice = "" } = await undo();
      keep({ ...last, undone: `This import was undone. ${notice}`.trim() });
    },
  };
}

const histories = new WeakMap<OpenArea["data"], ReturnType<typeof createImportHistory>>();

/** It outlasts the Import screen: an import can be undone for as long as its area stays open. */
export function importHistoryOf({ area, data }: OpenArea) {
  const history = histories.get(data) ?? createImportHistory(area.id);
  histories.set(data, history);
  return history;
}

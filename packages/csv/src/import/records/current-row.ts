import type { ValueKey } from "@outcrop/geology/merge";
import { meansBlank, readTextCell } from "../../text/cell-text";
import { withFound } from "../../text/words";
import type { RecordColumn, RecordColumns } from "../columns/targets";

/** The row being read, and what each part of the reading has to say about it. */
export class CurrentRow {
  /** Lines for the record's notes: whatever has no other place. */
  readonly notes: string[] = [];
  readonly warnings: string[] = [];
  /** With any of these, the row is skipped. */
  readonly problems: string[] = [];
  /** Values that it has a cell for but could not give, and that overwriting must leave alone. */
  readonly unreadKeys: ValueKey[] = [];

  constructor(
    readonly cells: readonly string[],
    private readonly columns: RecordColumns,
  ) {}

  text(target: RecordColumn): string {
    const column = this.columns[target];
    const cell = column !== undefined && this.cells[column];
    return cell ? readTextCell(cell) : "";
  }

  /** The text, with `N/A` and the like as blank. */
  value(target: RecordColumn): string {
    const column = this.columns[target];
    const cell = column !== undefined && this.cells[column];
    if (!cell) return "";
    const text = readTextCell(cell);
    return meansBlank(text) ? "" : text;
  }

  keep(label: string, text: string): void {
    if (text) this.notes.push(`${label}: ${text}`);
  }

  /** Keeps a value that could not be used, and lists the row. */
  keepUnread(label: string, text: string, why = `${label} could not be read`): void {
    this.keep(label, text);
    this.warnings.push(`${withFound(why, text)}. It is kept in the notes`);
  }
}

import { prepareSearch, searchFor } from "@outcrop/geology";
import { useDeferredValue, useEffect, useMemo, useRef } from "react";
import { useAreaData } from "../../state/open-area-context";
import { useRecordTypes } from "../../state/record-types";

/** A few milliseconds' work with no JIT. */
const PREPARED_AT_ONCE = 2000;

export type Search = ReturnType<typeof useSearch>;

/** What the filter and the search leave. It may lag behind the typing. */
export function useSearch(typed: string) {
  const shown = useAreaData("shown");
  const formations = useAreaData("formations");
  const { types } = useRecordTypes();
  const query = useDeferredValue(typed);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  /** Reads the records while the keyboard comes up, so that the first key does not wait for that. */
  function prepare(): void {
    function prepareFrom(start: number): void {
      const end = start + PREPARED_AT_ONCE;
      prepareSearch(shown.slice(start, end));
      if (end < shown.length) timer.current = setTimeout(() => prepareFrom(end));
    }
    clearTimeout(timer.current);
    prepareFrom(0);
  }

  const matches = useMemo(() => searchFor(query, types, formations), [query, types, formations]);
  const found = useMemo(() => (matches ? shown.filter(matches) : shown), [matches, shown]);
  return { query, matches, found, prepare };
}

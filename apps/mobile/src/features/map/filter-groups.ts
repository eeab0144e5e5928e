import {
  dayOf,
  formatDayOrToday,
  formatOrigin,
  formationIdsOf,
  NO_FORMATION_ID,
  type RecordFilter,
  type RecordType,
} from "@outcrop/geology";
import type { AreaData } from "../../state/area-data";
import { listedFormations } from "./listed-formations";

export interface FilterChoice {
  readonly id: string;
  readonly name: string;
  readonly colorHex?: string;
}

interface FilterGroup {
  readonly key: keyof RecordFilter;
  /** In the singular. */
  readonly noun: string;
  readonly choices: readonly FilterChoice[];
  /** Only this many show at first, so that the groups below stay in reach. */
  readonly foldedCount?: number;
}

/** What an area can be filtered by. Whatever is ticked is offered, so that it can be unticked. */
export function filterGroupsOf(
  { records, formations, filter }: Pick<AreaData, "records" | "formations" | "filter">,
  types: readonly RecordType[],
  today: string,
): FilterGroup[] {
  const days = new Set(filter.days);
  const origins = new Set([formatOrigin(undefined), ...filter.origins]);
  const formationIds = new Set([NO_FORMATION_ID, ...filter.formationIds]);
  const addFormation = (id: string) => formationIds.add(id);
  records.forEach((record) => {
    days.add(dayOf(record));
    if (record.origin) origins.add(formatOrigin(record.origin));
    formationIdsOf(record).forEach(addFormation);
  });
  const newestFirst = new Set([today, ...[...days].sort().reverse()]);
  const hasOrigins = origins.size > 1 || filter.origins.size > 0;

  const groups: FilterGroup[] = [
    {
      key: "days",
      noun: "day",
      choices: [...newestFirst].map((id) => ({ id, name: formatDayOrToday(id, today) })),
      foldedCount: 2,
    },
    { key: "typeIds", noun: "type", choices: types },
    {
      key: "formationIds",
      noun: "formation",
      choices: listedFormations(formations, (id) => formationIds.has(id)),
      foldedCount: 30,
    },
    {
      key: "origins",
      noun: "source",
      choices: hasOrigins ? [...origins].map((id) => ({ id, name: id })) : [],
    },
  ];
  return groups.filter(({ choices }) => choices.length > 0);
}

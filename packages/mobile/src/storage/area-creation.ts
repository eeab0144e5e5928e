import { areaProblems, type MappingArea } from "@outcrop/geology";
import { FailedRead } from "../errors";
import { ageNow } from "./area-age";
import { emptyContents } from "./area-contents";
import { NO_RECORDS } from "./area-counts";
import { checkedChange, checkedNewTypes, refuseProblems } from "./checks";
import type { AreaHeader } from "./format/contents";
import { TYPES_FOLDER } from "./format/paths";
import { withPhotoFiles } from "./photo-files";
import type { Repository } from "./repository";
import type { SharedTypes } from "./shared-types";
import type { StoredAreas } from "./stored-areas";
import type { StoredFiles } from "./stored-files";

export function areaCreation(
  stored: StoredFiles,
  areas: StoredAreas,
  shared: SharedTypes,
): Pick<Repository["areas"], "save" | "create"> {
  /** A new area must know which renamings came before it, so as not to follow them. */
  async function firstHeaderOf(area: MappingArea): Promise<AreaHeader> {
    refuseProblems(areaProblems(area));
    const renamedAsOf = (await shared.renamings()).at(-1)?.typesEntry;
    if (stored.hasFault(TYPES_FOLDER, "unread")) throw new FailedRead();
    const { id, name, createdAt, updatedAt } = area;
    const summary = { id, name: name.trim(), createdAt, updatedAt, ...NO_RECORDS };
    return { summary, age: ageNow(undefined), renamedAsOf };
  }

  return {
    async save(saved) {
      const area = await areas.openWhole(saved.id);
      const first = await firstHeaderOf(saved);
      if (area.header()) await area.commit({}, { summary: first.summary });
      else await area.begin(first);
    },

    async create({ types = [], ...whole }, options = {}) {
      const { id } = whole.area;
      const { backedUpAt, onProgress } = options;
      const first = await firstHeaderOf(whole.area);
      const forArea = types.filter(({ areaId }) => areaId !== null);
      const forAll = types.filter(({ areaId }) => areaId === null);
      const ownTypes = forArea.length > 0 ? checkedNewTypes(forArea, id, []) : undefined;
      const existing = await shared.list();
      const added = checkedNewTypes(forAll, null, existing);
      const { formations, records = [] } = await checkedChange(
        whole,
        { id, contents: emptyContents() },
        ownTypes ?? [...existing, ...added],
        onProgress,
      );
      const summary = { ...first.summary, backedUpAt, ownTypes };
      const contents = { formations, records, notBackedUpIds: backedUpAt ? [] : undefined };

      await shared.addWith(added, (addedTypesIn) =>
        areas.create(id, (area) =>
          withPhotoFiles(stored, area, records, options, () =>
            area.begin({ ...first, summary, addedTypesIn }, contents, onProgress),
          ),
        ),
      );
    },
  };
}

import { nameKey, type RecordType } from "@outcrop/geology";
import { fitTypes, type TypeFit } from "./fit-types";
import type { AreaEntities } from "./services";

/** A type of theirs that does not fit. The user says which of mine its records become. */
export interface TypeQuestion {
  readonly type: RecordType;
  readonly recordCount: number;
  readonly suggestedId?: string;
}

export interface MergeTypes extends Omit<TypeFit, "unfitted"> {
  readonly questions: readonly TypeQuestion[];
}

/** A type that none of their records uses takes none of my room, unless it comes in a template. */
export function fitMergeTypes(mine: AreaEntities, theirs: AreaEntities): MergeTypes {
  const recordsOf = (type: RecordType) => theirs.records.filter(({ typeId }) => typeId === type.id);
  const myTypeIds = new Map(mine.records.map(({ id, typeId }) => [id, typeId]));
  /** What an earlier merge made of it. */
  const earlierMatchOf = (type: RecordType) =>
    recordsOf(type)
      .map(({ id }) => myTypeIds.get(id))
      .find(Boolean);

  const wanted = theirs.types.filter(
    (type) => theirs.records.length === 0 || recordsOf(type).length > 0,
  );
  const { unfitted, ...fit } = fitTypes(mine.types, wanted);
  const questions = unfitted.map((type) => {
    const relative =
      mine.types.find(({ id }) => id === type.id) ??
      mine.types.find(({ name }) => nameKey(name) === nameKey(type.name));
    return {
      type,
      recordCount: recordsOf(type).length,
      suggestedId: relative?.id ?? earlierMatchOf(type),
    };
  });
  return { ...fit, questions: questions.filter(({ recordCount }) => recordCount > 0) };
}

/* A backup is a file from outside, so all of it meets the rules for what is typed. */
import {
  areaProblems,
  BUILT_IN_TYPES,
  firstProblem,
  forEachWithProgress,
  formationIdsOf,
  formationProblems,
  LIMITS,
  nameKey,
  recordProblems,
  typeProblems,
  type Formation,
  type OnProgress,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";
import { z, type ZodType } from "zod";
import {
  areaSchema,
  formationSchema,
  isSafeName,
  recordSchema,
  recordTypeSchema,
} from "../storage";
import { damaged, type Notebook } from "./notebook-file";

export const fileSizesSchema = z.object({ fileSizes: z.record(z.string(), z.number()) });

const outlineSchema = fileSizesSchema.extend({
  backedUpAt: z.iso.datetime(),
  area: z.unknown(),
  formations: z.array(z.unknown()),
  types: z.array(z.unknown()),
  records: z.array(z.unknown()),
});

const namedSchema = z.object({ name: z.string().min(1).max(LIMITS.recordNameLength) });

function recordFault(
  record: OutcropRecord,
  types: ReadonlyMap<string, RecordType>,
  formationIds: ReadonlySet<string>,
): string | undefined {
  const type = types.get(record.typeId);
  if (!type) return "Its type is not in the backup";
  if (!formationIdsOf(record).every((id) => formationIds.has(id)))
    return "Its formation is not in the backup";
  for (const { id, recordId } of record.photos ?? []) {
    if (!isSafeName(id)) return "A photo's id is not a plain name";
    if (recordId !== record.id) return "It has another record's photo";
  }
  return firstProblem(recordProblems(record, type))?.message;
}

/** Gives back the very entities that it was given, so that no field can be dropped on the way. */
export async function checkedNotebook(
  fileName: string,
  content: unknown,
  onProgress?: OnProgress,
): Promise<Notebook> {
  const outline = outlineSchema.safeParse(content).data;
  if (!outline) throw damaged(fileName, "a part of it is missing");

  async function checkEach<Entity extends { readonly id: string; readonly name: string }>(
    noun: string,
    values: readonly unknown[],
    schema: ZodType<Entity>,
    faultOf: (entity: Entity) => string | undefined,
  ): Promise<Set<string>> {
    const ids = new Set<string>();
    await forEachWithProgress(values, onProgress, (value, index) => {
      function refuse(fault: string): never {
        const name = namedSchema.safeParse(value).data?.name;
        throw damaged(fileName, `${noun} ${name ? `"${name}"` : index + 1}. ${fault}`);
      }
      const { data: entity, error } = schema.safeParse(value);
      if (error) refuse(`Its ${error.issues[0]?.path.join(" ") || "content"} is not valid`);
      const fault = ids.has(entity.id) ? `Another ${noun} has its id` : faultOf(entity);
      if (fault !== undefined) refuse(fault);
      ids.add(entity.id);
    });
    return ids;
  }

  await checkEach("area", [outline.area], areaSchema, (area) =>
    isSafeName(area.id) ? firstProblem(areaProblems(area))?.message : "Its id is not a plain name",
  );

  const formations = new Map<string, Formation>();
  const formationIds = await checkEach("formation", outline.formations, formationSchema, (each) => {
    const problem = firstProblem(formationProblems(each, formations));
    formations.set(nameKey(each.name), each);
    return problem?.message;
  });

  const types = new Map(BUILT_IN_TYPES.map((type) => [type.id, type]));
  await checkEach("type", outline.types, recordTypeSchema, (type) => {
    if (types.has(type.id)) return "A built-in type has its id";
    const problem = firstProblem(typeProblems(type, [...types.values()]));
    types.set(type.id, type);
    return problem?.code === "too-many" ? "There are too many types or fields" : problem?.message;
  });

  await checkEach("record", outline.records, recordSchema, (record) =>
    recordFault(record, types, formationIds),
  );
  return content as Notebook;
}

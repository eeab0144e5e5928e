/* Changes a notebook until it is killed, and prints the number of each change once it is acknowledged. */
import { writeSync } from "node:fs";
import { createFileRepository } from "../..";
import { addPhoto, area, record, records } from "./entities";
import { folderFiles } from "./folder-files";
import { changeAt, IMPORTED_COUNT } from "./writer-script";

async function main() {
  const open = () => createFileRepository(folderFiles(process.argv[2]));
  let store = open();
  await store.areas.save(area());
  const perform = {
    save: async (id) => store.records.save(record(id, { photos: [await addPhoto(store, id, id)] })),
    edit: async (id) =>
      store.records.save({ ...(await store.records.get("ridge", id)), dipAmount: 77 }),
    delete: (id) => store.records.delete("ridge", id),
    draft: (id) => store.drafts.save("ridge", { form: id, photoUris: [] }),
    import: (dipAmount) =>
      store.applyChange("ridge", {
        records: records(IMPORTED_COUNT, "in").map((each) => ({ ...each, dipAmount })),
      }),
    restart: () => (store = open()).records.list("ridge"),
  };
  for (let done = 0; done < 100_000; done++) {
    writeSync(1, `${done}\n`);
    const [kind, id] = changeAt(done);
    await perform[kind](id);
  }
}

void main();

const STAMPS = { createdAt: "2027-06-14T15:05:00.000Z", updatedAt: "2027-06-14T15:05:00.000Z" };

export const area = (id = "ridge", more) => ({ id, name: id, ...STAMPS, ...more });

export const formation = (name, more) => ({
  id: name,
  areaId: "ridge",
  name,
  colorHex: "#2E9E5B",
  sortOrder: 0,
  ...more,
});

export const record = (id, more) => ({
  id,
  areaId: "ridge",
  typeId: "bedding",
  name: id,
  lat: 38.7,
  lon: -109.5,
  locationSource: "gps",
  dipAmount: 30,
  dipDirection: 120,
  ...STAMPS,
  ...more,
});

export const records = (count, prefix = "r") =>
  Array.from({ length: count }, (_, index) => record(`${prefix}${index}`));

export const field = (slot, more) => ({
  id: `field${slot}`,
  typeId: "Vein",
  slot,
  label: `Field ${slot}`,
  kind: "text",
  ...more,
});

export const customType = (name, fields = []) => ({
  id: name,
  name,
  builtIn: false,
  kind: "custom",
  planar: true,
  areaId: null,
  fields,
});

export const photo = (recordId, id) => ({
  id,
  recordId,
  localUri: `${id}.jpg`,
  takenAt: STAMPS.createdAt,
  width: 4,
  height: 3,
});

/** Gives `picture-<id>` for `<id>.jpg`. */
export const readPhoto = async (name) =>
  new TextEncoder().encode(`picture-${name.replace(".jpg", "")}`);

/** Copies in a file whose content is `picture-<id>`. */
export async function addPhoto(repository, recordId, id) {
  await repository.photoFiles.add("ridge", `data:,picture-${id}`, `${id}.jpg`);
  return photo(recordId, id);
}

export const idsOf = async (listing) => (await listing).map(({ id }) => id);

export const deletedIdsIn = async (repository, areaId = "ridge") =>
  (await repository.recentlyDeleted.list(areaId)).map((deleted) => deleted.record.id);

/** A type with the choices quartz and calcite in slot 1. */
export const veinType = (choices = ["quartz", "calcite"]) =>
  customType("Vein", [field(1, { label: "Fill", kind: "choice", choices })]);

/** All that a user could see of a notebook, with each photo's content in place of its row. */
export async function everythingIn(repository, files) {
  const areas = {};
  for (const {
    id,
    name,
    recordCount,
    photoCount,
    notBackedUpCount,
  } of await repository.areas.list()) {
    const picturesAt = (uris) =>
      Promise.all(uris.map((uri) => files.readText(`areas/${id}/photos/${uri}`)));
    const picturesOf = (list) =>
      picturesAt(list.flatMap(({ photos = [] }) => photos.map(({ localUri }) => localUri)));
    const listed = await repository.records.list(id);
    const deleted = (await repository.recentlyDeleted.list(id)).map((each) => each.record);
    const draft = await repository.drafts.get(id);
    areas[id] = {
      name,
      recordCount,
      photoCount,
      notBackedUpCount,
      formations: (await repository.formations.list(id)).map((each) => each.name),
      records: listed.map((each) => `${each.id}:${each.custom1 ?? each.dipAmount}`).join(),
      deleted: deleted.map((each) => each.id).join(),
      pictures: await picturesOf([...listed, ...deleted]),
      draft: draft && { form: draft.form, pictures: await picturesAt(draft.photoUris) },
    };
  }
  return {
    areas,
    types: (await repository.recordTypes.list()).map(({ name, fields }) => [name, fields]),
    faults: repository.faults(),
  };
}

export const TYPES_FOLDER = "types";
export const AREAS_FOLDER = "areas";
/** Holds an empty file, named by its id, for each area that is half deleted or half created. */
export const DELETED_FOLDER = "deleted";

const SAFE_NAME = /^[A-Za-z0-9_-][A-Za-z0-9._-]*$/;

export function isSafeName(name: string): boolean {
  return SAFE_NAME.test(name);
}

export function pathIn(folder: string, name: string): string {
  if (!isSafeName(name)) throw new Error(`"${name}" cannot name a file`);
  return `${folder}/${name}`;
}

export function areaFolders(areaId: string) {
  const root = pathIn(AREAS_FOLDER, areaId);
  return {
    root,
    journal: `${root}/journal`,
    parts: `${root}/parts`,
    photos: `${root}/photos`,
    draft: `${root}/draft`,
    damaged: `${root}/damaged`,
    /** Holds an empty file, of the same name, for each photo that a damaged file may have named. */
    keptPhotos: `${root}/damaged/photos`,
  };
}

/** The area that a file belongs to, if any. */
export function areaIdOf(path: string): string | undefined {
  const [folder, areaId] = path.split("/");
  return folder === AREAS_FOLDER ? areaId : undefined;
}

export function photoPath(areaId: string, name: string): string {
  return pathIn(areaFolders(areaId).photos, name);
}

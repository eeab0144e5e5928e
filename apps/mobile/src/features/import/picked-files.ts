import { readTable, refusePastLimit, type PickedPhoto, type RecordsFile } from "@outcrop/csv";
import type { OnProgress, Photo } from "@outcrop/geology";
import type { PickedFile } from "@outcrop/mobile/sharing";
import { Image } from "react-native";
import type { OpenArea } from "../../state/open-area";

const PICTURE = /\.(?:jpe?g|png|webp|gif|heic|heif|avif|tiff?|bmp)$/i;

export interface ImportFile extends RecordsFile {
  /** Those picked together with it, by name. */
  readonly pictures: ReadonlyMap<string, PickedFile>;
}

function measured({ name, size, uri }: PickedFile): Promise<PickedPhoto> {
  return new Promise((resolve, reject) =>
    Image.getSize(
      uri,
      (width, height) => resolve({ name, size, width, height }),
      () => reject(new Error(`${name} cannot be opened as a picture. Pick the files without it.`)),
    ),
  );
}

async function photosOf(pictures: readonly PickedFile[], opened: OpenArea, onProgress: OnProgress) {
  const inArea = opened.data.getState().records.flatMap(({ photos }) => photos ?? []);
  const files: PickedPhoto[] = [];
  const sizesInArea = new Map<Photo, number | undefined>();
  const step = () =>
    onProgress((files.length + sizesInArea.size) / (pictures.length + inArea.length));
  for (const picture of pictures) {
    await step();
    files.push(await measured(picture));
  }
  for (const photo of inArea) {
    await step();
    sizesInArea.set(photo, await opened.photos.sizeOf(photo));
  }
  return { files, sizesInArea };
}

/** Reads the one table among the picked files. Throws, naming the cause, if it cannot. */
export async function readPickedFiles(
  picked: readonly PickedFile[],
  opened: OpenArea,
  stage: (label: string) => OnProgress,
): Promise<ImportFile> {
  const pictures = picked.filter(({ name }) => PICTURE.test(name));
  const [csv, another] = picked.filter(({ name }) => !PICTURE.test(name));
  if (!csv) throw new Error("Pick the CSV file together with its photos.");
  if (another) throw new Error(`Pick one CSV file at a time: ${csv.name} or ${another.name}.`);
  refusePastLimit(csv.size, "bytes");
  const onProgress = stage(`Reading ${csv.name}`);
  return {
    name: csv.name,
    table: await readTable(await csv.bytes(), onProgress),
    photos:
      pictures.length > 0
        ? await photosOf(pictures, opened, stage("Looking at the photos"))
        : undefined,
    pictures: new Map(pictures.map((picture) => [picture.name, picture])),
  };
}

import type { Instant } from "@outcrop/geology";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

/** A picture in the system's cache, to be copied at once. */
export interface PickedPhoto {
  readonly uri: string;
  readonly fileName?: string;
  /** A browser lets the user pick any file. */
  readonly isPicture: boolean;
  readonly extension: string;
  readonly takenAt: Instant;
  readonly width: number;
  readonly height: number;
}

/** In the compatible form, iOS gives JPEG and not HEIC. */
const OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ["images"],
  quality: 0.8,
  exif: true,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** EXIF has `2027:06:14 09:05:00`, in the device's zone unless an offset is given. A browser reads none. */
function takenAtOf({ exif, file }: ImagePicker.ImagePickerAsset): Instant {
  const clock = String(exif?.DateTimeOriginal).replace(/^(\d{4}):(\d\d):(\d\d) /, "$1-$2-$3T");
  const takenAtMs = Date.parse(clock + (exif?.OffsetTimeOriginal ?? ""));
  return new Date(takenAtMs || file?.lastModified || Date.now()).toISOString();
}

function pickedPhotoOf(asset: ImagePicker.ImagePickerAsset): PickedPhoto {
  const { uri, mimeType = "", width, height } = asset;
  // On a tablet the file's own name is right even where the picker has converted the picture.
  const [, kind = "jpg"] = /\.(\w{3,4})$/.exec(uri) ?? /^image\/(\w{3,4})$/.exec(mimeType) ?? [];
  return {
    uri,
    fileName: asset.fileName ?? undefined,
    // A tablet's picker offers only pictures, and may not know their size.
    isPicture: asset.type !== "video" && (width > 0 || !asset.file),
    extension: kind.toLowerCase().replace("jpeg", "jpg"),
    takenAt: takenAtOf(asset),
    width,
    height,
  };
}

function photosOf(result: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return result.assets?.map(pickedPhotoOf) ?? [];
}

/** Gives nothing if the user cancels or refuses the camera. */
export async function takePhoto(): Promise<PickedPhoto[]> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return [];
  return photosOf(
    await ImagePicker.launchCameraAsync({ ...OPTIONS, cameraType: ImagePicker.CameraType.back }),
  );
}

/** `atMost` must be 1 or more: the picker reads 0 as no limit. */
export async function choosePhotos(atMost: number): Promise<PickedPhoto[]> {
  return photosOf(
    await ImagePicker.launchImageLibraryAsync({
      ...OPTIONS,
      // Below full quality iOS encodes the picture again, without its EXIF.
      ...(Platform.OS === "ios" && { quality: 1 }),
      allowsMultipleSelection: atMost > 1,
      selectionLimit: atMost,
    }),
  );
}

/** What the user picked while Android had killed the app behind the camera. */
export async function recoverPhotos(): Promise<PickedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  if (result && "code" in result) throw new Error(result.message);
  return result ? photosOf(result) : [];
}

import * as ImagePicker from "expo-image-picker";

/** A picture in the system's cache, to be copied at once. */
export interface PickedPhoto {
  readonly uri: string;
  readonly extension: string;
  readonly width: number;
  readonly height: number;
}

/** Below full quality, and in the compatible form, iOS gives JPEG and not HEIC. */
const OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ["images"],
  quality: 0.8,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function pickedPhotoOf({
  uri,
  mimeType = "",
  width,
  height,
}: ImagePicker.ImagePickerAsset): PickedPhoto {
  // On a tablet the file's own name is right even where the picker has converted the picture.
  const [, kind = "jpg"] = /\.(\w{3,4})$/.exec(uri) ?? /^image\/(\w{3,4})$/.exec(mimeType) ?? [];
  return { uri, extension: kind.toLowerCase().replace("jpeg", "jpg"), width, height };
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

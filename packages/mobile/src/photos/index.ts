export { isCameraDenied, openAppSettings } from "./camera-permission";
export { choosePhotos, recoverPhotos, takePhoto, type PickedPhoto } from "./photo-picker";

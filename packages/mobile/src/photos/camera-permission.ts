import { getCameraPermissionsAsync, PermissionStatus } from "expo-image-picker";
import { Linking } from "react-native";

export async function isCameraDenied(): Promise<boolean> {
  return (await getCameraPermissionsAsync()).status === PermissionStatus.DENIED;
}

export function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}

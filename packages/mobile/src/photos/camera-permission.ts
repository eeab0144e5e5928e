import { getCameraPermissionsAsync } from "expo-image-picker";
import { Linking } from "react-native";

/** Once Android's "Only this time" has run out, the status is "denied" though it will ask again. */
export async function isCameraDenied(): Promise<boolean> {
  const { granted, canAskAgain } = await getCameraPermissionsAsync();
  return !granted && !canAskAgain;
}

export function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}

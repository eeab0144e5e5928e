/** In a browser expo-image-picker always answers "granted", so the browser itself is asked. */
export async function isCameraDenied(): Promise<boolean> {
  return (await navigator.permissions.query({ name: "camera" })).state === "denied";
}

export async function openAppSettings(): Promise<void> {
  throw new Error("A page cannot open the browser's settings. Use the icon beside the address.");
}

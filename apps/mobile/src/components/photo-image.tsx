import type { Photo } from "@outcrop/geology";
import { Icon } from "@outcrop/ui/icon";
import { Image } from "expo-image";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { openThumbnail } from "../lib/thumbnail";
import { useLoaded } from "../lib/use-loaded";
import { useOpenArea } from "../state/open-area-context";

interface PhotoImageProps {
  readonly photo: Photo;
  readonly label: string;
  /** A thumbnail is decoded at its own size, and a full-size photo whole, for zooming. */
  readonly size: "thumbnail" | "full";
}

/** The address is released once the photo leaves the screen. */
function usePhotoUri({ localUri }: Photo, isThumbnail: boolean) {
  const { photos } = useOpenArea();
  return useLoaded(
    useCallback(
      async (leaving: AbortSignal) => {
        const open = () => photos.open({ localUri });
        const { uri, release } = await (isThumbnail ? openThumbnail(open, leaving) : open());
        if (leaving.aborted) release();
        else leaving.addEventListener("abort", release);
        return uri;
      },
      [photos, localUri, isThumbnail],
    ),
  );
}

/** Fills its parent. */
export function PhotoImage({ photo, label, size }: PhotoImageProps) {
  const isThumbnail = size === "thumbnail";
  const { value: uri, error } = usePhotoUri(photo, isThumbnail);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (error !== undefined || isUnreadable) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${label} cannot be read`}
        className="flex-1 items-center justify-center bg-danger-wash"
      >
        <Icon name="alert-circle" tone="danger" />
      </View>
    );
  }
  if (uri === undefined) return null;
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={label}
      contentFit={isThumbnail ? "cover" : "contain"}
      enforceEarlyResizing={isThumbnail}
      allowDownscaling={isThumbnail}
      cachePolicy="memory"
      onError={() => setIsUnreadable(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}
